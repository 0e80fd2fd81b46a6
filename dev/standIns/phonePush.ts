import { createTurns } from '@data/store/persistence';
import type { PushGateway, PushMessage } from '@domain/pushGateway';
import escapeHtml from 'escape-html';
import { Platform } from 'react-native';
import { getUniqueId } from 'react-native-device-info';
import notifee, {
  AndroidImportance,
  AndroidStyle,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';

import { createTapRelay } from './tapRelay';

const CHANNEL = {
  id: 'matches',
  name: 'Turnout',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

function notificationOf({ id, title, body, matchId }: PushMessage): Notification {
  const data = { matchId };
  if (Platform.OS === 'ios') return { id, data, title, body, ios: { sound: 'default' } };
  // On Android the library reads every text as HTML.
  const text = escapeHtml(body).replaceAll('\n', '<br>');
  const style = { type: AndroidStyle.BIGTEXT, text } as const;
  return {
    id,
    data,
    title: escapeHtml(title),
    body: text,
    android: { channelId: CHANNEL.id, style },
  };
}

/** The local PushGateway for debug builds: notifications that the phone schedules for itself. */
export function createPhonePush(): PushGateway {
  const { onMessage, tap } = createTapRelay();
  const inTurn = createTurns();

  function open(notification?: Notification) {
    const matchId = notification?.data?.matchId;
    if (typeof matchId === 'string') tap(matchId);
  }
  async function onEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) open(detail.notification);
  }
  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);
  // iOS reports the tap that started the app as an event.
  if (Platform.OS === 'android')
    void notifee.getInitialNotification().then(initial => open(initial?.notification));
  void inTurn(() => notifee.createChannel(CHANNEL));

  return {
    deviceToken: async () => ({ token: `local-${await getUniqueId()}`, platform: Platform.OS }),
    // There is no push service to tell.
    register: async () => {},
    unregister: () => inTurn(() => notifee.cancelAllNotifications()),
    onMessage,
    schedule: messages =>
      inTurn(async () => {
        await notifee.cancelTriggerNotifications();
        for (const { time: timestamp, ...message } of messages) {
          // The library refuses a time that has passed.
          if (timestamp <= Date.now()) continue;
          const trigger = { type: TriggerType.TIMESTAMP, timestamp } as const;
          await notifee.createTriggerNotification(notificationOf(message), trigger);
        }
      }),
    announce: message =>
      inTurn(async () => void (await notifee.displayNotification(notificationOf(message)))),
  };
}
