import type { PushGateway, PushMessage, ScheduledMessage } from '@domain/pushGateway';
import type { Services } from '@domain/services';
import { DAY } from '@turnout/core/time/instants';

import { createTapRelay } from '../standIns/tapRelay';
import { closeBanners, listScheduled, showBanner } from './phoneState';

const { onMessage, tap } = createTapRelay();
const token = `local-${crypto.randomUUID()}`;
let timer: number | undefined;

const tappable = <Message extends PushMessage>(message: Message) => ({
  ...message,
  onTap: () => tap(message.matchId),
});

function showWhenDue(messages: ScheduledMessage[]) {
  const now = Date.now();
  const waiting = messages.filter(({ time }) => time > now);
  for (const message of messages) if (message.time <= now) showBanner(tappable(message));
  listScheduled(waiting.map(tappable));

  window.clearTimeout(timer);
  // A longer delay would overflow the timer.
  const delay = Math.min(DAY, ...waiting.map(({ time }) => time - now));
  timer = window.setTimeout(() => showWhenDue(waiting), delay);
}

/** Notifications as banners over the preview, for as long as its page is open. */
const push: PushGateway = {
  deviceToken: async () => ({ token, platform: 'web' }),
  register: async () => {},
  async unregister() {
    showWhenDue([]);
    closeBanners();
  },
  onMessage,
  schedule: async messages => showWhenDue(messages),
  announce: async message => showBanner(tappable(message)),
};

export const pushStandIn: Pick<Services, 'push'> = { push };
