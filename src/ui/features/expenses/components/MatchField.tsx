import { byKickOff, type Match } from '@turnout/core/model/match';
import { SelectField } from '@ui/shared/forms/SelectField';
import { useTable } from '@ui/shared/hooks/useTeam';
import { useFormats } from '@ui/shared/i18n/useFormats';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

const OFFERED_EACH_WAY = 10;

type MatchFieldProps = { date: string; value: string | null; onChange(id: string | null): void };

function matchesAround(date: string, all: Match[], chosenId: string | null): Match[] {
  const earlier = all.filter(match => match.startsAt < date).length;
  const isNear = (index: number) => Math.abs(index - earlier) <= OFFERED_EACH_WAY;
  return all.sort(byKickOff).filter((match, index) => isNear(index) || match.id === chosenId);
}

/** Offers the matches nearest to the expense's date, the latest first. */
export function MatchField({ date, value, onChange }: MatchFieldProps) {
  const { t } = useTranslation('expenses');
  const formats = useFormats();
  const matches = useTable('matches');
  const options = useMemo(
    () =>
      matchesAround(date, Object.values(matches), value)
        .reverse()
        .map(match => ({
          value: match.id,
          label: `${formats.date(match.startsAt)} · ${match.opponent}`,
        })),
    [date, matches, value, formats],
  );
  if (options.length === 0) return null;
  return (
    <SelectField
      label={t('match')}
      options={[{ value: '', label: t('noMatch') }, ...options]}
      value={value ?? ''}
      onChange={id => onChange(id || null)}
    />
  );
}
