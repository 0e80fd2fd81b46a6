import { turnoutOf } from '../model/attendance';
import type { Match } from '../model/match';
import type { Membership } from '../model/membership';
import type { Team } from '../model/team';
import type { TeamState } from '../model/teamState';
import { foreignCity } from '../schedule/teamTime';
import { formatsFor, type Reader } from '../wording/formats';
import { sharedTranslator } from '../wording/translator';
import { playersMissing } from './events';
import type { Bulletin, Notice } from './news';

const MAX_LISTED = 3;

/** What is said about a team's matches outside its screens, in one reader's language. */
export function noticeTexts(
  team: Pick<Team, 'name' | 'timeZone'>,
  { locale, hour12, timeZone = team.timeZone }: Partial<Reader> & Pick<Reader, 'locale'>,
) {
  const t = sharedTranslator.getFixedT(locale, ['notifications', 'terms']);
  const formats = formatsFor({ locale, hour12, timeZone: team.timeZone });

  /** In the team's time, and saying so to a reader whose own differs. */
  function kickOff(startsAt: string): string {
    const time = formats.kickOff(startsAt);
    const city = foreignCity(startsAt, team.timeZone, timeZone);
    return city ? t('abroad', { kickOff: time, city }) : time;
  }

  const fixture = ({ opponent }: Pick<Match, 'opponent'>) =>
    t('terms:fixture', { team: team.name, opponent });

  const whenAndWhere = ({ startsAt, venueName }: Match) =>
    [kickOff(startsAt), venueName].filter(Boolean).join(' · ');

  function title(bulletin: Bulletin): string {
    const [{ kind, match }] = bulletin;
    const count = bulletin.length;
    return count === 1
      ? t(`title.${kind}`, { fixture: fixture(match) })
      : t(`titleOfSeveral.${kind}`, { team: team.name, matches: count });
  }

  function remark(notice: Notice): string | undefined {
    switch (notice.kind) {
      case 'moved':
        return t('wasAt', { kickOff: kickOff(notice.was.startsAt) });
      case 'newVenue':
        return notice.was.venueName && t('wasIn', { venue: notice.was.venueName });
      case 'movedUp':
        return t('movedUp');
      case 'short':
        return t('short', { name: notice.playerName, count: notice.missing });
      case 'reminder':
      case 'nudge':
        return notice.standing === 'notGoing' ? undefined : t(`standing.${notice.standing}`);
      default:
        return undefined;
    }
  }

  /** A bulletin in the few lines that a notification has. */
  function summary(bulletin: Bulletin): { title: string; body: string } {
    const unlisted = bulletin.length - MAX_LISTED;
    const lines =
      bulletin.length === 1
        ? [whenAndWhere(bulletin[0].match), remark(bulletin[0])].filter(Boolean)
        : bulletin
            .slice(0, MAX_LISTED)
            .map(({ kind, match }) =>
              kind === 'newVenue' ? whenAndWhere(match) : kickOff(match.startsAt),
            );
    if (unlisted > 0) lines.push(t('andMore', { count: unlisted }));
    return { title: title(bulletin), body: lines.join('\n') };
  }

  /** Who is in, who waits and who is silent, as a group chat keeps it. */
  function chatList(state: TeamState, match: Match): string {
    const { going, waiting, noAnswer } = turnoutOf(state.memberships, state.attendance[match.id]);
    const missing = playersMissing(state, match.id);
    const numbered = (members: Membership[]) =>
      members.map(({ playerName }, index) => `${index + 1}. ${playerName}`).join('\n');
    const group = (heading: string, members: Membership[], names: string) =>
      names && `${heading} (${members.length})\n${names}`;
    return [
      `${fixture(match)}\n${whenAndWhere(match)}`,
      group(t('terms:group.going'), going, numbered(going)),
      group(t('terms:group.waiting'), waiting, numbered(waiting)),
      group(t('terms:group.noAnswer'), noAnswer, noAnswer.map(each => each.playerName).join(', ')),
      missing > 0 && t('terms:moreNeeded', { count: missing }),
    ]
      .filter(Boolean)
      .join('\n\n');
  }

  return { fixture, kickOff, title, remark, summary, chatList };
}
