import { plainName } from '@turnout/core/wording/spelling';
import type { Option } from '@ui/shared/components/choice';
import { Icon } from '@ui/shared/components/Icon';
import { Row } from '@ui/shared/components/Row';
import { RowGroup } from '@ui/shared/components/RowGroup';
import { Stack } from '@ui/shared/components/Stack';
import { Text } from '@ui/shared/components/Text';
import { Field, type FieldProps } from '@ui/shared/forms/Field';
import { FieldButton } from '@ui/shared/forms/FieldButton';
import { SearchField } from '@ui/shared/forms/SearchField';
import { Sheet } from '@ui/shared/overlays/Sheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

const MOST_SHOWN = 8;

type Findable = Option<string> & { detail: string; keywords: string };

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
      <SearchField label={searchLabel} value={typed} onChange={setTyped} />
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

type LookupFieldProps = FieldProps & Search & { valueLabel: string; disabled?: boolean };

/** Chooses from a list that is too long to scroll through. */
export function LookupField({
  label,
  hint,
  error,
  valueLabel,
  disabled,
  ...search
}: LookupFieldProps) {
  const [isOpen, setIsOpen] = useState(false);

  function choose(value: string) {
    search.onChange(value);
    setIsOpen(false);
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <FieldButton
        aria-label={`${label}: ${valueLabel}`}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
        text={valueLabel}
        icon={disabled ? 'lock-outline' : 'magnify'}
      />
      <Sheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <SearchResults {...search} onChange={choose} />
      </Sheet>
    </Field>
  );
}

const styles = StyleSheet.create({
  // Keeps the search box from jumping as the results come and go.
  results: { minHeight: 340 },
});
