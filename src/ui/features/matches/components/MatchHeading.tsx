import { isFinished, outcomeOf, type Match } from '@turnout/core/model/match';
import type { Phase } from '@turnout/core/schedule/phase';
import { Chip } from '@ui/shared/components/Chip';
import { Stack } from '@ui/shared/components/Stack';
import { Text } from '@ui/shared/components/Text';
import { useTeam } from '@ui/shared/hooks/useTeam';
import { useFormats, useLocale } from '@ui/shared/i18n/useFormats';
import { PHASE_TONES } from '@ui/shared/match/looks';
import { OUTCOME_TONES } from '@ui/shared/team/OutcomeBadge';
import { Versus } from '@ui/shared/team/Versus';
import { useTranslation } from 'react-i18next';

type MatchHeadingProps = { match: Match; phase: Phase };

function Status({ match, phase }: MatchHeadingProps) {
  const { t } = useTranslation('terms');
  if (phase === 'upcoming') return null;
  const outcome = isFinished(match) && outcomeOf(match);
  return (
    <Stack align="center">
      {outcome && <Chip tone={OUTCOME_TONES[outcome]} label={t(`outcome.${outcome}`)} />}
      {phase !== 'finished' && <Chip tone={PHASE_TONES[phase]} label={t(`phase.${phase}`)} />}
    </Stack>
  );
}

export function MatchHeading({ match, phase }: MatchHeadingProps) {
  const formats = useFormats();
  const { hour12 } = useLocale();
  const time = formats.time(match.startsAt);
  const hasScore = isFinished(match);
  return (
    <Stack gap="sm">
      <Versus team={useTeam()} opponent={match.opponent}>
        <Text
          // "8:00 PM" in the largest type would squeeze the names beside it.
          variant={hour12 && !hasScore ? 'figure' : 'score'}
          tone={phase === 'cancelled' ? 'secondary' : 'text'}
          centered
        >
          {hasScore ? `${match.teamScore}–${match.opponentScore}` : time}
        </Text>
        <Text variant="meta" tone="secondary" centered>
          {hasScore ? `${formats.date(match.startsAt)}\n${time}` : formats.day(match.startsAt)}
        </Text>
      </Versus>
      <Status match={match} phase={phase} />
    </Stack>
  );
}
