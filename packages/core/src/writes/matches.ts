import { z } from 'zod';

import type { Answer } from '../model/attendance';
import { id as rowId, problem } from '../model/fields';
import { matchFields, matchRow, type Match } from '../model/match';
import { SPORT_TRAITS } from '../model/sports';
import type { TeamState } from '../model/teamState';
import { followMove, isBigMove } from '../schedule/repeats';
import { editFields, mergeFields } from './latestWins';
import { requireMatch } from './lookups';
import { defineRule, noBody, noReply, withDefaults } from './rule';
import { followersOf, scope } from './series';
import { fillPlaces } from './waitlist';

const hasWholeCoordinates = ({ lat, lng }: Partial<Pick<Match, 'lat' | 'lng'>>) =>
  typeof lat === typeof lng;
const halfCoordinates = { ...problem('coordinates'), path: ['lat'] };

export const createMatch = defineRule({
  route: 'POST /teams/:teamId/matches',
  role: 'manager',
  creates: 'matches',
  body: matchFields
    .partial()
    .extend({
      opponent: matchFields.shape.opponent,
      startsAt: matchFields.shape.startsAt,
      seriesId: rowId.nullish(),
    })
    .refine(hasWholeCoordinates, halfCoordinates),
  reply: matchRow,
  needs: ({ id }) => ({ match: id }),
  apply({ team }, { id, body }) {
    const match = withDefaults<Match>(
      {
        id,
        teamId: team.id,
        opponent: body.opponent,
        startsAt: body.startsAt,
        durationMin: SPORT_TRAITS[team.sport].durationMin,
        venueName: '',
        lat: null,
        lng: null,
        mapUrl: null,
        isHome: true,
        notes: '',
        maxPlayers: team.maxPlayers,
        importId: null,
        seriesId: null,
        status: 'scheduled',
        teamScore: null,
        opponentScore: null,
        playerStats: [],
        playerOfMatchId: null,
        sequence: 0,
        movedFrom: null,
        askedAgainAt: null,
      },
      body,
    );
    return { patch: { matches: [match] }, reply: match };
  },
});

/** What an edit brings with it: news for the team, answers asked again, places for those waiting. */
function settleEdit(
  state: TeamState,
  edited: Match,
  { keepAnswers, now }: { keepAnswers?: boolean; now: string },
) {
  const before = requireMatch(state, edited.id);
  const given = state.attendance[edited.id] ?? [];
  const hasMoved = edited.startsAt !== before.startsAt;
  let match = edited;
  let answers: Answer[] | undefined;

  if (hasMoved || edited.venueName !== before.venueName) {
    match = {
      ...match,
      sequence: before.sequence + 1,
      movedFrom: hasMoved ? before.startsAt : null,
    };
  }
  if (hasMoved || edited.maxPlayers !== before.maxPlayers) answers = fillPlaces(given, edited, now);
  if (
    edited.status !== 'finished' &&
    isBigMove({ from: before.startsAt, to: edited.startsAt }, state.team.timeZone)
  ) {
    match = { ...match, askedAgainAt: keepAnswers ? null : now };
    if (!keepAnswers)
      answers = given.map(answer => ({ ...answer, waitlisted: false, outdated: true }));
  }
  return { match, answers };
}

export const editMatch = defineRule({
  route: 'PATCH /matches/:id',
  role: 'manager',
  body: matchFields
    .partial()
    .extend({ scope, keepAnswers: z.boolean().optional() })
    .refine(hasWholeCoordinates, halfCoordinates),
  reply: matchRow,
  needs: ({ id, body }) => ({ match: id, series: body.scope === 'following', attendance: true }),
  apply(state, { id, body: { scope: reach, keepAnswers, ...changes }, now, updatedAt }) {
    const before = requireMatch(state, id);
    const { row, overtaken } = editFields(before, changes, updatedAt);
    const move = { from: before.startsAt, to: row.startsAt };
    const first = settleEdit(state, row, { keepAnswers, now });
    const followers = followersOf(state, before, reach).map(follower => {
      const startsAt =
        move.from === move.to
          ? undefined
          : followMove(follower.startsAt, move, state.team.timeZone);
      const edited = mergeFields(
        follower,
        { ...changes, startsAt, importId: undefined },
        updatedAt,
      ).row;
      return settleEdit(state, edited, { keepAnswers, now });
    });
    const all = [first, ...followers];
    const attendance = Object.fromEntries(
      all.flatMap(({ match, answers }) => (answers ? [[match.id, answers]] : [])),
    );
    return {
      patch: { matches: all.map(({ match }) => match), attendance },
      reply: first.match,
      overtaken,
    };
  },
});

export const deleteMatch = defineRule({
  route: 'DELETE /matches/:id',
  role: 'manager',
  body: noBody,
  reply: noReply,
  needs: ({ id }) => ({ match: id, attendance: true, expensesOfMatch: id }),
  apply(state, { id }) {
    requireMatch(state, id);
    const tied = Object.values(state.expenses).filter(expense => expense.matchId === id);
    return {
      patch: { deleted: [id], expenses: tied.map(expense => ({ ...expense, matchId: null })) },
      reply: null,
    };
  },
});
