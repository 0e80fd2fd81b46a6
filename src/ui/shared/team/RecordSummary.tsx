import { SPORT_TRAITS } from '@turnout/core/model/sports';
import type { TeamRecord } from '@turnout/core/stats/record';
import { useTranslation } from 'react-i18next';

import { Figure } from '../components/Figure';
import { ProportionBar } from '../components/ProportionBar';
import { Stack } from '../components/Stack';
import { useTeam } from '../hooks/useTeam';
import { OUTCOME_TONES } from './OutcomeBadge';

export function RecordSummary({ record }: { record: TeamRecord }) {
  const { t } = useTranslation(['stats', 'terms']);
  const { wins, draws, losses, goalsFor: scored, goalsAgainst: conceded } = record;
  const label = t(`terms:unit.${SPORT_TRAITS[useTeam().sport].teamUnit}`);
  return (
    <Stack gap="md">
      <Stack row wrap gap="sm" justify="space-between">
        <Figure value={wins} label={t('wins')} />
        <Figure value={draws} label={t('draws')} />
        <Figure value={losses} label={t('losses')} />
        <Figure
          value={`${scored}:${conceded}`}
          label={label}
          spoken={t('forAndAgainst', { label, scored, conceded })}
        />
      </Stack>
      <ProportionBar
        parts={[
          { size: wins, tone: OUTCOME_TONES.win },
          { size: draws, tone: OUTCOME_TONES.draw },
          { size: losses, tone: OUTCOME_TONES.loss },
        ]}
      />
    </Stack>
  );
}
