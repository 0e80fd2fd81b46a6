import { selectTeamStates } from '@data/store/selectors';
import { watch } from '@data/store/watch';
import type { PushGateway, ScheduledMessage } from '@domain/pushGateway';
import { reminderPlan } from '@turnout/core/reminders/plan';
import { noticeTexts } from '@turnout/core/reminders/texts';
import { SECOND } from '@turnout/core/time/instants';
import { useDeviceState, useRuntime } from '@ui/shared/hooks/useRuntime';
import { useSession, useUser } from '@ui/shared/hooks/useSession';
import { watchAppState } from '@ui/shared/hooks/watchAppState';
import { useLocale } from '@ui/shared/i18n/useFormats';
import { useCallback, useEffect } from 'react';

// iOS keeps 64 pending notifications, and Android libraries 50.
const MAX_SCHEDULED = 48;
// Keeps the work clear of start-up and of the tap that caused it.
const SETTLE_TIME = SECOND;

function usePlannedMessages(): () => ScheduledMessage[] {
  const { clock } = useRuntime();
  const { store } = useSession();
  const { id, reminderMinutes } = useUser();
  const reader = useLocale();
  const clockOffset = useDeviceState(state => state.preferences.clockOffset);

  return useCallback(() => {
    const teams = selectTeamStates(store.getState());
    return reminderPlan(teams, { id, reminderMinutes }, clock.now())
      .slice(0, MAX_SCHEDULED)
      .map(reminder => ({
        id: `${reminder.kind}/${reminder.match.id}`,
        matchId: reminder.match.id,
        time: Date.parse(reminder.at) - clockOffset,
        ...noticeTexts(reminder.team, reader).summary([reminder]),
      }));
  }, [store, clock, id, reminderMinutes, reader, clockOffset]);
}

/** Hands the soonest reminders to the gateway whenever they change. */
export function useScheduledReminders(push: PushGateway | undefined) {
  const { store } = useSession();
  const plannedMessages = usePlannedMessages();

  useEffect(() => {
    if (!push) return undefined;
    let timer: ReturnType<typeof setTimeout>;
    let handedOver: string | undefined;

    const reschedule = () => {
      clearTimeout(timer);
      const messages = plannedMessages();
      const content = JSON.stringify(messages);
      if (content === handedOver) return;
      handedOver = content;
      push.schedule(messages).catch(() => (handedOver = undefined));
    };
    const rescheduleSoon = () => {
      clearTimeout(timer);
      timer = setTimeout(reschedule, SETTLE_TIME);
    };

    rescheduleSoon();
    const stopWatchingTeams = watch(store, selectTeamStates, rescheduleSoon);
    // Timers stop in the background.
    const stopWatchingApp = watchAppState(state =>
      state === 'active' ? rescheduleSoon() : reschedule(),
    );
    return () => {
      clearTimeout(timer);
      stopWatchingTeams();
      stopWatchingApp();
    };
  }, [push, store, plannedMessages]);
}
