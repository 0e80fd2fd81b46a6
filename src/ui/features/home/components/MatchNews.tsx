import { selectTeamStates } from '@data/store/selectors';
import { markSeen, teamBulletins, type TeamBulletin } from '@data/sync/newsWatch';
import type { MatchEvent } from '@turnout/core/reminders/events';
import type { News } from '@turnout/core/reminders/news';
import { noticeTexts } from '@turnout/core/reminders/texts';
import { Button } from '@ui/shared/components/Button';
import { Notice } from '@ui/shared/components/Notice';
import { useNow } from '@ui/shared/hooks/useNow';
import { useSession, useUserState } from '@ui/shared/hooks/useSession';
import { useTeam, useTeamState } from '@ui/shared/hooks/useTeam';
import { useLocale } from '@ui/shared/i18n/useFormats';
import { useNavigator } from '@ui/shared/navigation/routes';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

const LOOKS: Record<News['kind'], Pick<ComponentProps<typeof Notice>, 'icon' | 'tone'>> = {
  cancelled: { icon: 'calendar-remove-outline', tone: 'danger' },
  reinstated: { icon: 'calendar-check-outline', tone: 'accent' },
  moved: { icon: 'calendar-clock-outline', tone: 'warning' },
  newVenue: { icon: 'map-marker-alert-outline', tone: 'warning' },
  movedUp: { icon: 'account-check-outline', tone: 'accent' },
  short: { icon: 'account-alert-outline', tone: 'warning' },
};

function NewsCard({ team, bulletin }: TeamBulletin) {
  const { t } = useTranslation('reminders');
  const { store, openTeam } = useSession();
  const { navigate } = useNavigator();
  const isOpenTeam = useTeam().id === team.id;
  const { title, body } = noticeTexts(team, useLocale()).summary(bulletin);
  const [{ kind, match }] = bulletin;
  // A deleted match is announced as cancelled, and has no screen.
  const canView = useTeamState(state => bulletin.length === 1 && match.id in state.matches);

  const dismiss = () => markSeen(store, event => bulletin.some(news => news.event === event));
  function view() {
    navigate('Match', { matchId: match.id });
    dismiss();
  }

  return (
    <Notice {...LOOKS[kind]} title={title} message={body} onDismiss={dismiss}>
      {isOpenTeam ? (
        canView && <Button kind="secondary" label={t('news.view')} onPress={view} />
      ) : (
        <Button
          kind="secondary"
          label={t('news.openTeam', { team: team.name })}
          onPress={() => openTeam(team.id)}
        />
      )}
    </Notice>
  );
}

function UnseenNews({ events }: { events: MatchEvent[] }) {
  const teams = useUserState(selectTeamStates);
  const kickOffs = teams.flatMap(({ matches }) =>
    events.flatMap(({ matchId }) => matches[matchId]?.startsAt ?? []),
  );
  return teamBulletins(events, teams, useNow(kickOffs)).map(news => (
    <NewsCard key={news.team.id + news.bulletin[0].kind} {...news} />
  ));
}

/** Cancellations, moves and the like in any of the user's teams, until they are seen. */
export function MatchNews() {
  const events = useUserState(state => state.memory.unseenEvents);
  return events?.length ? <UnseenNews events={events} /> : null;
}
