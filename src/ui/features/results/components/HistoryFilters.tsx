import { Icon } from '@ui/shared/components/Icon';
import { Pill } from '@ui/shared/components/Pill';
import { Stack } from '@ui/shared/components/Stack';
import { TextField } from '@ui/shared/forms/TextField';
import { SPACE } from '@ui/shared/theme/tokens';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { HistoryFilter } from '../hooks/useHistory';

type HistoryFiltersProps = {
  years: number[];
  value: HistoryFilter;
  onChange(filter: HistoryFilter): void;
};

export function HistoryFilters({ years, value, onChange }: HistoryFiltersProps) {
  const { t } = useTranslation('results', { keyPrefix: 'history' });
  return (
    <Stack gap="md">
      <TextField
        label={t('search')}
        value={value.search}
        onChange={search => onChange({ ...value, search })}
        inputMode="search"
        enterKeyHint="search"
        autoCorrect={false}
        clearButtonMode="while-editing"
        trailing={
          <View style={styles.magnifier}>
            <Icon name="magnify" tone="secondary" />
          </View>
        }
      />
      {years.length > 1 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
        >
          <Stack row gap="sm">
            {[undefined, ...years].map(year => (
              <Pill
                key={String(year)}
                label={String(year ?? t('allYears'))}
                isChosen={year === value.year}
                onPress={() => onChange({ ...value, year })}
              />
            ))}
          </Stack>
        </ScrollView>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ magnifier: { alignSelf: 'center', paddingRight: SPACE.md } });
