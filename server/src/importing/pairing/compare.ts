import type { ImportedMatch, ImportPreview, MatchUpdate } from '@turnout/core/imports/preview';
import { nameKey } from '@turnout/core/wording/spelling';
import { isFinished, type Match } from '@turnout/core/model/match';

import type { Fixture } from '../fixtures/fixtures';
import { areAlike } from '../rows/likeness';
import { pairUp, type Pairing } from './pairUp';

type Comparison = Pick<ImportPreview, 'matches' | 'updates' | 'unchanged'>;

type Changes = MatchUpdate['changes'];

/** What the file leaves out stays, and so do the manager's words for the opponent and the venue. */
function changesTo(existing: Match, { match, isSideKnown }: Fixture): Changes {
  const { startsAt, durationMin, opponent, venueName, isHome } = match;
  return {
    ...(startsAt !== existing.startsAt && { startsAt, ...(durationMin && { durationMin }) }),
    ...(!areAlike(nameKey(opponent), nameKey(existing.opponent)) && { opponent }),
    ...(!nameKey(existing.venueName).includes(nameKey(venueName)) && { venueName }),
    ...(isSideKnown && isHome !== existing.isHome && { isHome }),
  };
}

function kindOf(
  { match, isCalledOff }: Fixture,
  changes: Changes,
): MatchUpdate['kind'] | undefined {
  if (isCalledOff) return 'cancel';
  if (changes.startsAt) return 'move';
  if (match.teamScore !== undefined) return 'result';
  return Object.keys(changes).length > 0 ? 'details' : undefined;
}

const basicsOf = ({ opponent, startsAt, isHome, venueName }: Match) => ({
  opponent,
  startsAt,
  isHome,
  venueName,
});

function updateOf(fixture: Fixture, { existing, isSure }: Pairing): MatchUpdate | undefined {
  const { match, isCalledOff } = fixture;
  const found = changesTo(existing, fixture);
  const kind = kindOf(fixture, found);
  if (!kind || existing.status !== 'scheduled') return undefined;
  const changes = isCalledOff ? {} : { ...found, importId: match.importId };
  return { kind, matchId: existing.id, isSure, was: basicsOf(existing), changes, match };
}

function asItStands(match: Match): ImportedMatch {
  if (!isFinished(match)) return basicsOf(match);
  return { ...basicsOf(match), teamScore: match.teamScore, opponentScore: match.opponentScore };
}

/** Sorts fixtures into new, changed and already there. A finished or cancelled match never changes. */
export function compare(fixtures: Fixture[], calendar: Match[], timeZone: string): Comparison {
  const pairs = pairUp(fixtures, calendar, timeZone);
  const { matches, updates, unchanged }: Comparison = { matches: [], updates: [], unchanged: [] };

  for (const fixture of fixtures) {
    const pair = pairs.get(fixture);
    const update = pair && updateOf(fixture, pair);
    if (update) updates.push(update);
    else if (fixture.isCalledOff) continue;
    else if (pair) unchanged.push(asItStands(pair.existing));
    else matches.push(fixture.match);
  }
  return { matches, updates, unchanged };
}
