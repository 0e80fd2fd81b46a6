import { watchNews, type TeamBulletin } from '@data/sync/newsWatch';
import { topicOf } from '@turnout/core/reminders/news';
import { noticeTexts } from '@turnout/core/reminders/texts';
import { useRuntime } from '@ui/shared/hooks/useRuntime';
import { useSession } from '@ui/shared/hooks/useSession';
import { useLocale } from '@ui/shared/i18n/useFormats';
import { useEffect } from 'react';

/** Collects each sync's news for Home, and announces it where the phone may notify. */
export function useAnnouncements() {
  const { services, clock } = useRuntime();
  const { store } = useSession();
  const reader = useLocale();

  useEffect(() => {
    const { push, device } = services;
    async function announce({ team, bulletin }: TeamBulletin) {
      // Read here, as the first sync can arrive before the screens know the permission.
      if (!push || (await device.notificationPermission.check()) !== 'granted') return;
      const [{ event }] = bulletin;
      const text = noticeTexts(team, reader).summary(bulletin);
      await push.announce({ id: topicOf(event), matchId: event.matchId, ...text });
    }
    return watchNews(store, clock, news => void announce(news).catch(() => {}));
  }, [services, store, clock, reader]);
}
