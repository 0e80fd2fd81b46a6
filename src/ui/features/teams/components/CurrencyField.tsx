import { useTable } from '@ui/shared/hooks/useTeam';
import { useLocale } from '@ui/shared/i18n/useFormats';
import { data as isoCurrencies } from 'currency-codes';
import { useTranslation } from 'react-i18next';

import { LookupField } from './LookupField';

const CURRENCIES = isoCurrencies
  // ISO 4217 files metals, bond units and test codes under countries named ZZ01 and so on.
  .filter(({ countries }) => !/^zz/i.test(countries.join()))
  .map(({ code, currency, countries }) => ({
    value: code,
    label: currency,
    detail: code,
    keywords: countries.join(),
  }));

export function CurrencyField(field: { value: string; onChange(code: string): void }) {
  const { t } = useTranslation(['teams', 'errors']);
  const { currency: ofPhone } = useLocale();
  const isInUse = Object.keys(useTable('expenses')).length > 0;
  return (
    <LookupField
      {...field}
      {...t('settings.currency', { returnObjects: true })}
      hint={isInUse ? t('errors:currency_in_use') : undefined}
      disabled={isInUse}
      valueLabel={field.value}
      options={CURRENCIES}
      suggestions={CURRENCIES.filter(({ value }) => value === field.value || value === ofPhone)}
    />
  );
}
