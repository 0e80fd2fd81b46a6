import { isFinished, outcomeOf, type FinishedMatch, type Match } from '@turnout/core/model/match';
import type { Phase } from '@turnout/core/schedule/phase';
import { Stack } from '@ui/shared/components/Stack';
import { Text } from '@ui/shared/components/Text';
import { useTeam } from '@ui/shared/hooks/useTeam';
import { useFormats, useLocale } from '@ui/shared/i18n/useFormats';
import { PhaseChip } from '@ui/shared/match/PhaseChip';
import { scorelineOf } from '@ui/shared/match/scorelineOf';
import { OUTCOME_TONES } from '@ui/shared/team/OutcomeBadge';
import { Versus } from '@ui/shared/team/Versus';
import { useTranslation } from 'react-i18next';

function ScoreHeading({ match }: { match: FinishedMatch }) {
  const { t } = useTranslation('terms');
  const formats = useFormats();
  const outcome = outcomeOf(match);
  return (
    <Stack gap="sm">
      <Versus team={useTeam()} opponent={match.opponent}>
        <Text variant="score" centered>
          {scorelineOf(match)}
        </Text>
        <Text variant="meta" tone={OUTCOME_TONES[outcome]} centered>
          {t(`outcome.${outcome}`)}
        </Text>
      </Versus>
      <Text variant="meta" tone="secondary" centered>
        {`${formats.date(match.startsAt)} · ${formats.time(match.startsAt)}`}
      </Text>
    </Stack>
  );
}

export function MatchHeading({ match, phase }: { match: Match; phase: Phase }) {
  const team = useTeam();
  const formats = useFormats();
  const { hour12 } = useLocale();
  if (isFinished(match)) return <ScoreHeading match={match} />;
  return (
    <Stack gap="sm">
      <Versus team={team} opponent={match.opponent}>
        {/* "8:00 PM" in the largest type would not fit between the crests. */}
        <Text
          variant={hour12 ? 'figure' : 'score'}
          tone={phase === 'cancelled' ? 'secondary' : 'text'}
          centered
        >
          {formats.time(match.startsAt)}
        </Text>
        <Text variant="meta" tone="secondary" centered>
          {formats[phase === 'resultNeeded' ? 'date' : 'day'](match.startsAt)}
        </Text>
      </Versus>
      {phase !== 'upcoming' && phase !== 'finished' && (
        <Stack align="center">
          <PhaseChip phase={phase} />
        </Stack>
      )}
    </Stack>
  );
}
