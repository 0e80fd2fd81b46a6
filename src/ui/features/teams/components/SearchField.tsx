import { plainName } from '@turnout/core/plainName';
import type { Option } from '@ui/shared/components/choice';
import { Icon } from '@ui/shared/components/Icon';
import { Row } from '@ui/shared/components/Row';
import { RowGroup } from '@ui/shared/components/RowGroup';
import { Stack } from '@ui/shared/components/Stack';
import { Text } from '@ui/shared/components/Text';
import { Touchable } from '@ui/shared/components/Touchable';
import { Field, type FieldProps } from '@ui/shared/forms/Field';
import { TextField } from '@ui/shared/forms/TextField';
import { Sheet } from '@ui/shared/overlays/Sheet';
import { SPACE } from '@ui/shared/theme/tokens';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

const MOST_SHOWN = 8;

export type Findable = Option<string> & { detail: string; keywords: string };

type Search = {
  searchLabel: string;
  options: Findable[];
  /** Offered until something is typed. */
  suggestions: Findable[];
  value: string;
  onChange(value: string): void;
};

const opensWith = (text: string, wanted: string) => plainName(text).startsWith(wanted);

/** Those that start with what was typed come first. */
function find(options: Findable[], wanted: string): Findable[] {
  const found = options.filter(({ value, label, keywords }) =>
    plainName(`${value},${label},${keywords}`).includes(wanted),
  );
  const best = found.filter(
    ({ label, detail }) => opensWith(label, wanted) || opensWith(detail, wanted),
  );
  return [...new Set([...best, ...found])];
}

function SearchResults({ searchLabel, options, suggestions, value, onChange }: Search) {
  const { t } = useTranslation('teams');
  const [typed, setTyped] = useState('');
  const found = typed.trim() ? find(options, plainName(typed)) : suggestions;
  return (
    <Stack gap="md" style={styles.results}>
      <TextField
        label={searchLabel}
        value={typed}
        onChange={setTyped}
        inputMode="search"
        autoCorrect={false}
      />
      {found.length > 0 && (
        <RowGroup>
          {found.slice(0, MOST_SHOWN).map(option => (
            <Row
              key={option.value}
              title={option.label}
              detail={option.detail}
              trailing={option.value === value && <Icon name="check" tone="accent" />}
              onPress={() => onChange(option.value)}
            />
          ))}
        </RowGroup>
      )}
      {found.length > MOST_SHOWN && <Text tone="secondary">{t('settings.moreFound')}</Text>}
      {found.length === 0 && !!typed && <Text tone="secondary">{t('settings.nothingFound')}</Text>}
    </Stack>
  );
}

type SearchFieldProps = FieldProps & Search & { valueLabel: string; disabled?: boolean };

/** Chooses from a list that is too long to scroll through. */
export function SearchField({
  label,
  hint,
  error,
  valueLabel,
  disabled,
  ...search
}: SearchFieldProps) {
  const [isOpen, setIsOpen] = useState(false);

  function choose(value: string) {
    search.onChange(value);
    setIsOpen(false);
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}: ${valueLabel}`}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
        style={styles.opener}
      >
        <Text variant="input" style={styles.value}>
          {valueLabel}
        </Text>
        <Icon name={disabled ? 'lock-outline' : 'magnify'} tone="secondary" />
      </Touchable>
      <Sheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <SearchResults {...search} onChange={choose} />
      </Sheet>
    </Field>
  );
}

const styles = StyleSheet.create({
  opener: { flex: 1, flexDirection: 'row', alignItems: 'center', padding: SPACE.md },
  value: { flex: 1 },
  // Keeps the search box from jumping as the results come and go.
  results: { minHeight: 340 },
});
