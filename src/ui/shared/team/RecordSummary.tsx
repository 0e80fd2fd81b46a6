import { SPORT_TRAITS } from '@turnout/core/model/sports';
import type { TeamRecord } from '@turnout/core/stats/record';
import { useTranslation } from 'react-i18next';

import { Figure } from '../components/Figure';
import { ProportionBar } from '../components/ProportionBar';
import { Stack } from '../components/Stack';
import { useTeam } from '../hooks/useTeam';
import { useWidth } from '../hooks/useWidth';
import { OUTCOME_TONES } from './OutcomeBadge';

// What the figures need at full size to stand clear of each other.
const THREE_FIGURES_WIDTH = 190;
const DIGIT_WIDTH = 20;

export function RecordSummary({ record }: { record: TeamRecord }) {
  const { t } = useTranslation(['stats', 'terms']);
  const { wins, draws, losses, goalsFor: scored, goalsAgainst: conceded } = record;
  const label = t(`terms:unit.${SPORT_TRAITS[useTeam().sport].teamUnit}`);
  const balance = `${scored}:${conceded}`;
  const { width = Infinity, onLayout } = useWidth();
  const isSmall = width < THREE_FIGURES_WIDTH + balance.length * DIGIT_WIDTH;
  return (
    <Stack gap="md" onLayout={onLayout}>
      <Stack row wrap gap="sm" justify="space-between">
        <Figure isSmall={isSmall} value={wins} label={t('wins')} />
        <Figure isSmall={isSmall} value={draws} label={t('draws')} />
        <Figure isSmall={isSmall} value={losses} label={t('losses')} />
        <Figure
          isSmall={isSmall}
          value={balance}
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
