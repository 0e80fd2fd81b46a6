import type { QueuedWrite } from '@data/store/outboxState';
import { findMember, type TeamState } from '@turnout/core/model/teamState';
import type { Formats } from '@turnout/core/wording/formats';
import type { WriteBody } from '@turnout/core/writes/rulebook';
import type { TFunction } from 'i18next';

type AnyBody = Partial<
  WriteBody<'answerMatch'> &
    WriteBody<'recordResult'> &
    WriteBody<'editMatch'> &
    WriteBody<'addExpense'> &
    WriteBody<'editTeam'>
>;

// Fields that the app fills in, which the user never saw.
const NOT_TYPED = /(Id|Url)$|^(forStartsAt|lat|lng|scope|keepAnswers|splitAmong|paid)$/;

/** What a refused write was about, followed by what was entered, so that it can be entered again. */
export function typedValues(
  write: QueuedWrite,
  state: TeamState | undefined,
  formats: Formats,
  t: TFunction<'terms'>,
): string[] {
  const {
    response,
    startsAt,
    date,
    isHome,
    category,
    sport,
    teamScore,
    opponentScore,
    playerStats = [],
    ...rest
  } = write.body as AnyBody;
  const nameOf = (id?: string | null) =>
    state && id ? findMember(state, id)?.playerName : undefined;
  const match = state?.matches[write.id];
  const values = [
    match && `${match.opponent}, ${formats.day(match.startsAt)}`,
    state?.expenses[write.id]?.description,
    nameOf(rest.membershipId ?? write.id),
    ...Object.entries(rest).map(([field, value]) => !NOT_TYPED.test(field) && String(value ?? '')),
    response && t(`standing.${response}`),
    startsAt && formats.kickOff(startsAt),
    date && formats.date(date),
    isHome !== undefined && t(isHome ? 'side.home' : 'side.away'),
    category && t(`category.${category}`),
    sport && t(`sport.${sport}`),
    teamScore !== undefined && `${teamScore}–${opponentScore}`,
    ...playerStats.map(stat => `${nameOf(stat.membershipId) ?? ''} ${stat.goals}+${stat.assists}`),
    rest.playerOfMatchId && `${t('playerOfMatch')}: ${nameOf(rest.playerOfMatchId) ?? ''}`,
  ];
  return values.filter((value): value is string => Boolean(value));
}
