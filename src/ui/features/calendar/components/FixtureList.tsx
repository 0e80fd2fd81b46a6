import { answerOf, standingOf } from '@turnout/core/model/attendance';
import { isFinished, type Match } from '@turnout/core/model/match';
import { phaseOf, type Phase } from '@turnout/core/schedule/phase';
import { dateOf } from '@turnout/core/time/zone';
import { Chip } from '@ui/shared/components/Chip';
import { RowGroup } from '@ui/shared/components/RowGroup';
import { Stack } from '@ui/shared/components/Stack';
import { Text } from '@ui/shared/components/Text';
import { Touchable } from '@ui/shared/components/Touchable';
import { useMe, useTeam, useTeamState } from '@ui/shared/hooks/useTeam';
import { joinFacts } from '@ui/shared/i18n/joinFacts';
import { useFormats } from '@ui/shared/i18n/useFormats';
import { FinalScore } from '@ui/shared/match/FinalScore';
import { STANDING_LOOKS } from '@ui/shared/match/looks';
import { PhaseChip } from '@ui/shared/match/PhaseChip';
import { useNavigator } from '@ui/shared/navigation/routes';
import { SPACE } from '@ui/shared/theme/tokens';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

type FixtureProps = { match: Match; phase: Phase };

/** The score of a finished match, the user's answer to an upcoming one, or else how it stands. */
function Status({ match, phase }: FixtureProps) {
  const { t } = useTranslation('terms');
  const me = useMe();
  const standing = useTeamState(state => standingOf(answerOf(state.attendance[match.id], me.id)));
  if (phase === 'upcoming') {
    const look = standing === 'noAnswer' ? undefined : STANDING_LOOKS[standing];
    return <Chip {...look} label={t(`standing.${standing}`)} />;
  }
  if (phase !== 'finished') return <PhaseChip phase={phase} />;
  return isFinished(match) && <FinalScore match={match} />;
}

const Fixture = memo(({ match, phase }: FixtureProps) => {
  const { t } = useTranslation('terms');
  const { navigate } = useNavigator();
  const formats = useFormats();
  const date = dateOf(match.startsAt, useTeam().timeZone);
  const details = [
    formats.weekday(date),
    formats.time(match.startsAt),
    t(match.isHome ? 'side.home' : 'side.away'),
    match.venueName,
  ];
  return (
    <Touchable onPress={() => navigate('Match', { matchId: match.id })} style={styles.fixture}>
      <Stack align="center" style={styles.date}>
        <Text variant="figure" style={styles.dayNumber}>
          {Number(date.slice(8))}
        </Text>
        <Text variant="badge" tone="secondary">
          {formats.month(date)}
        </Text>
      </Stack>
      <Stack grow>
        <Stack row wrap justify="space-between" style={styles.heading}>
          <Text variant="row" style={[styles.opponent, phase === 'cancelled' && styles.struck]}>
            {match.opponent}
          </Text>
          <Status match={match} phase={phase} />
        </Stack>
        <Text variant="meta" tone="secondary">
          {joinFacts(details)}
        </Text>
      </Stack>
    </Touchable>
  );
});

export function FixtureList({ matches, now }: { matches: Match[]; now: string }) {
  return (
    <RowGroup>
      {matches.map(match => (
        <Fixture key={match.id} match={match} phase={phaseOf(match, now)} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  fixture: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.md },
  date: { minWidth: 32 },
  dayNumber: { lineHeight: 30 },
  heading: { columnGap: SPACE.sm, rowGap: 2, marginBottom: 2 },
  opponent: { maxWidth: '100%' },
  struck: { textDecorationLine: 'line-through' },
});
