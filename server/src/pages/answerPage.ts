import { answerOf, standingOf, turnoutOf, type Response } from '@turnout/core/model/attendance';
import { byKickOff, type Match } from '@turnout/core/model/match';
import type { Membership } from '@turnout/core/model/membership';
import type { TeamState } from '@turnout/core/model/teamState';
import type { Refusal } from '@turnout/core/refusal';
import { playersMissing } from '@turnout/core/reminders/events';
import { mapsLink } from '@turnout/core/schedule/mapsLink';
import { formatsFor } from '@turnout/core/wording/formats';

import { translator } from '../translator';
import { html, type Html } from './html';
import { messagePage } from './sendPage';

type View = {
  state: TeamState;
  member: Membership;
  locale: string;
  /** The match that the reader came for. */
  matchId?: string;
  refusal?: Refusal;
};

// With the styles and the rest of the page, this stays under 20 KB.
const MAX_CARD_BYTES = 14_000;

const wordsIn = (locale: string) => translator.getFixedT(locale, ['answerPage', 'terms', 'errors']);

function answerForm(match: Match, { state, member, locale }: View): Html {
  const t = wordsIn(locale);
  const { going, waiting } = turnoutOf(state.memberships, state.attendance[match.id]);
  const answer = answerOf(state.attendance[match.id], member.id);
  const standing = standingOf(answer);
  const needed = state.team.minPlayers;
  const missing = playersMissing(state, match.id);

  function choice(response: Response) {
    const isChosen = standing !== 'noAnswer' && answer?.response === response;
    return html`<button
      class="button"
      name="response"
      value="${response}"
      aria-pressed="${String(isChosen)}"
    >
      ${t(`terms:standing.${response}`)}
    </button>`;
  }

  return html`${answer?.outdated && html`<p class="warning">${t('moved')}</p>`}
    <form class="row" method="post">
      <input type="hidden" name="matchId" value="${match.id}" />
      <input type="hidden" name="forStartsAt" value="${match.startsAt}" />
      ${choice('going')} ${choice('notGoing')}
    </form>
    ${standing !== 'noAnswer' && html`<strong>${t(`saved.${standing}`, { place: waiting.indexOf(member) + 1 })}</strong>`}
    <progress aria-hidden="true" value="${going.length}" max="${needed}"></progress>
    <p class="ends">
      <span class="secondary">${t('terms:confirmed', { going: going.length, needed })}</span>
      ${missing > 0 && html`<span class="warning">${t('terms:moreNeeded', { count: missing })}</span>`}
    </p>`;
}

function matchCard(match: Match, view: View): Html {
  const { state, locale } = view;
  const t = wordsIn(locale);
  const { kickOff } = formatsFor({ locale, timeZone: state.team.timeZone });
  const side = t(match.isHome ? 'terms:side.home' : 'terms:side.away');
  const isOn = match.status === 'scheduled';
  const map = isOn && mapsLink(match);
  return html`<section class="card" ${match.id === view.matchId && html`id="match"`}>
    <div ${isOn && html`class="hero"`}>
      <p class="overline">${kickOff(match.startsAt)}</p>
      <h2>${match.opponent}</h2>
      <p class="secondary">
        ${[side, match.venueName].filter(Boolean).join(' · ')}
        ${map && html`· <a class="roomy" href="${map}">${t('map')}</a>`}
      </p>
    </div>
    ${match.notes && html`<p class="lines">${match.notes}</p>`}
    ${isOn ? answerForm(match, view) : html`<p class="danger">${t('terms:phase.cancelled')}</p>`}
  </section>`;
}

/** By kick-off. Where long notes leave no room for all, the latest are left out. */
function cardsThatFit(view: View): Html[] {
  const cards = Object.values(view.state.matches)
    .sort(byKickOff)
    .map(match => ({ ...matchCard(match, view), isWanted: match.id === view.matchId }));
  const bytes = () => Buffer.byteLength(cards.map(card => card.markup).join(''));
  while (cards.length > 1 && bytes() > MAX_CARD_BYTES)
    cards.splice(cards.at(-1)?.isWanted ? -2 : -1, 1);
  return cards;
}

export function answerPage(view: View) {
  const { state, member, locale, refusal } = view;
  const t = wordsIn(locale);
  const name = member.playerName;
  const cards = cardsThatFit(view);
  const matches =
    cards.length > 0
      ? html`<p class="secondary">${t('greeting', { name })}</p>
          ${cards}`
      : html`<section class="card">
          <h2>${t('noMatchTitle')}</h2>
          <p class="secondary">${t('noMatch', { name })}</p>
        </section>`;
  const problem = refusal && t(`errors:${refusal.code}`, { replace: refusal.params });
  const body = html`${problem && html`<p class="card danger" role="alert">${problem}</p>`}
    ${matches}
    <small class="secondary">${t('footnote', { timeZone: state.team.timeZone })}</small>`;
  return { locale, title: state.team.name, body };
}

export function endedLinkPage(locale: string) {
  const t = wordsIn(locale);
  return messagePage(locale, t('goneTitle'), t('gone'));
}
