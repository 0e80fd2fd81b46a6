import { SPORTS, type Sport } from '@turnout/core/model/sports';
import { SelectField } from '@ui/shared/forms/SelectField';
import { useTranslation } from 'react-i18next';

export function SportField(field: { value: Sport; onChange(sport: Sport): void }) {
  const { t } = useTranslation(['teams', 'terms']);
  const options = SPORTS.map(value => ({ value, label: t(`terms:sport.${value}`) }));
  return <SelectField label={t('sport')} options={options} {...field} />;
}
