import type { CalendarLink, CalendarLinkStatus } from '@turnout/core/reminders/calendarLink';
import { useAction } from '@ui/shared/hooks/useAction';
import { useDevice } from '@ui/shared/hooks/useRuntime';
import { useMemory, useSession } from '@ui/shared/hooks/useSession';
import { useDialogs } from '@ui/shared/overlays/Dialogs';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

declare module '@data/store/memory' {
  interface Memory {
    calendarLink?: CalendarLink;
  }
}

const PATH = '/account/calendar-link';

/** Android has nothing that opens `webcal:`. Its calendar takes subscriptions on the web. */
function subscriptionUrl(address: string): string {
  const webcal = address.replace(/^https?:/, 'webcal:');
  return Platform.OS === 'android'
    ? `https://calendar.google.com/calendar/r?cid=${encodeURIComponent(webcal)}`
    : webcal;
}

export function useCalendarFeed() {
  const { t } = useTranslation('reminders', { keyPrefix: 'feed' });
  const { api } = useSession();
  const { links, sharing } = useDevice();
  const { confirm } = useDialogs();
  const [link, setLink] = useMemory('calendarLink');

  const agreesTo = (step: 'replace' | 'stop') =>
    confirm({
      title: t(`${step}Title`),
      message: t(`${step}Message`),
      action: t(`${step}Action`),
      isDestructive: true,
    });

  async function makeAddress() {
    const made = await api.call<CalendarLink>('POST', PATH);
    setLink(made);
    return made.url;
  }

  /** An address made on another phone cannot be read back, and is replaced only by consent. */
  async function withAddress(handOver: (address: string) => Promise<void>) {
    const { id } = await api.call<CalendarLinkStatus>('GET', PATH);
    if (link && link.id === id) return handOver(link.url);
    setLink(undefined);
    if (id === null || (await agreesTo('replace'))) await handOver(await makeAddress());
  }

  return {
    address: link?.url,
    add: useAction(() => withAddress(address => links.open(subscriptionUrl(address)))),
    share: useAction(() => withAddress(sharing.shareText)),
    replace: useAction(async () => (await agreesTo('replace')) && makeAddress()),
    stop: useAction(async () => {
      if (!(await agreesTo('stop'))) return;
      await api.call('DELETE', PATH);
      setLink(undefined);
    }),
  };
}
