import { useLocale } from '@ui/shared/i18n/useFormats';
import { rawTimeZones } from '@vvo/tzdb';
import { useTranslation } from 'react-i18next';

import { LookupField } from './LookupField';

const ZONES = rawTimeZones.map(zone => ({
  value: zone.name,
  label: zone.mainCities.slice(0, 2).join(', '),
  detail: `${zone.countryName} · ${zone.alternativeName}`,
  keywords: [zone.countryName, zone.alternativeName, ...zone.mainCities, ...zone.group].join(),
  names: zone.group,
}));

type TimeZoneFieldProps = { value: string; onChange(zone: string): void; error?: string };

export function TimeZoneField(field: TimeZoneFieldProps) {
  const { t } = useTranslation('teams');
  const { timeZone: ofPhone } = useLocale();
  return (
    <LookupField
      {...field}
      {...t('settings.timeZone', { returnObjects: true })}
      valueLabel={field.value.replaceAll('_', ' ')}
      options={ZONES}
      suggestions={ZONES.filter(
        ({ names }) => names.includes(field.value) || names.includes(ofPhone),
      )}
    />
  );
}
