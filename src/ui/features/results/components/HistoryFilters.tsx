import { Pill } from '@ui/shared/components/Pill';
import { Stack } from '@ui/shared/components/Stack';
import { SearchField } from '@ui/shared/forms/SearchField';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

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
      <SearchField
        label={t('search')}
        value={value.search}
        onChange={search => onChange({ ...value, search })}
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
