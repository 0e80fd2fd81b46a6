import { answerOf, standingOf } from '@turnout/core/model/attendance';
import type { Match } from '@turnout/core/model/match';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { Stack } from '../components/Stack';
import { useMe } from '../hooks/useTeam';
import { SPACE } from '../theme/tokens';
import { IconLine } from './IconLine';
import { STANDING_LOOKS } from './looks';
import { TurnoutMeter } from './TurnoutMeter';
import { useAnswer } from './useAnswer';
import { useTurnout } from './useTurnout';

const BUTTONS = [
  { response: 'going', icon: 'check', chosenKind: 'primary' },
  { response: 'notGoing', icon: 'close', chosenKind: 'danger' },
] as const;

// A browser's button is "pressed", a state that phones call "selected".
const toggled = (isOn: boolean) => ({
  [Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected']: isOn,
});

/** The user's own answer, and how the team's numbers stand. */
export function RsvpCard({ match, hasStarted }: { match: Match; hasStarted: boolean }) {
  const { t } = useTranslation(['matches', 'terms']);
  const me = useMe();
  const answer = useAnswer(match);
  const { answers, turnout } = useTurnout(match.id);
  const mine = answerOf(answers, me.id);
  const chosen = mine?.outdated ? undefined : mine?.response;
  const isWaiting = standingOf(mine) === 'waiting';
  const isLocked = hasStarted && me.role !== 'manager';
  const isFull = turnout.going.length >= (match.maxPlayers ?? Infinity);

  function remark() {
    if (isLocked) return <IconLine icon="lock-outline" text={t('rsvp.locked')} />;
    if (mine?.outdated)
      return (
        <IconLine icon="calendar-clock" tone="warning" text={t(`rsvp.moved.${mine.response}`)} />
      );
    if (isWaiting) {
      const place = turnout.waiting.findIndex(member => member.id === me.id) + 1;
      return <IconLine {...STANDING_LOOKS.waiting} text={t('rsvp.waiting', { place })} />;
    }
    return isFull && chosen !== 'going' && <IconLine icon="timer-sand" text={t('rsvp.full')} />;
  }

  return (
    <Card style={styles.card}>
      <Stack row wrap gap="sm">
        {BUTTONS.map(({ response, icon, chosenKind }) => (
          <Stack key={response} style={styles.half}>
            <Button
              icon={isWaiting && response === 'going' ? STANDING_LOOKS.waiting.icon : icon}
              label={t(`terms:standing.${response}`)}
              kind={response === chosen ? chosenKind : 'secondary'}
              {...toggled(response === chosen)}
              disabled={isLocked}
              onPress={() => answer(response)}
            />
          </Stack>
        ))}
      </Stack>
      {remark()}
      <TurnoutMeter turnout={turnout} maxPlayers={match.maxPlayers} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.md, paddingBottom: SPACE.lg },
  half: { flexGrow: 1, minWidth: '40%' },
});
