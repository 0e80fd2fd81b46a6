import type { ImportedMatch, ImportPreview, MatchUpdate } from '@turnout/core/imports/preview';
import { nameKey } from '@turnout/core/imports/spelling';
import type { Match } from '@turnout/core/model/match';

import type { Fixture } from '../fixtures/fixtures';
import { areAlike } from '../rows/likeness';
import { pairUp } from './pairUp';

type Comparison = Pick<ImportPreview, 'matches' | 'updates' | 'unchanged'>;

/** The file's match, keeping what the file leaves out and the manager's name for the opponent. */
function mergedWith(existing: Match, { match, isSideKnown }: Fixture): ImportedMatch {
  const isSameOpponent = areAlike(nameKey(match.opponent), nameKey(existing.opponent));
  const isSameVenue = nameKey(existing.venueName).includes(nameKey(match.venueName));
  return {
    ...match,
    opponent: isSameOpponent ? existing.opponent : match.opponent,
    venueName: isSameVenue ? existing.venueName : match.venueName,
    isHome: isSideKnown ? match.isHome : existing.isHome,
  };
}

function changeBetween(existing: Match, match: ImportedMatch): MatchUpdate['kind'] | undefined {
  if (match.startsAt !== existing.startsAt) return 'move';
  if (match.teamScore !== undefined) return 'result';
  const details = ['opponent', 'isHome', 'venueName'] as const;
  return details.some(field => match[field] !== existing[field]) ? 'details' : undefined;
}

/** Sorts fixtures into new, changed and already there. A finished or cancelled match never changes. */
export function compare(fixtures: Fixture[], calendar: Match[], timeZone: string): Comparison {
  const pairs = pairUp(fixtures, calendar, timeZone);
  const { matches, updates, unchanged }: Comparison = { matches: [], updates: [], unchanged: [] };

  for (const fixture of fixtures) {
    const pair = pairs.get(fixture);
    if (!pair) {
      if (!fixture.isCalledOff) matches.push(fixture.match);
      continue;
    }
    const { existing, isSure } = pair;
    const {
      id: matchId,
      opponent,
      startsAt,
      isHome,
      venueName,
      teamScore,
      opponentScore,
    } = existing;
    const was = { opponent, startsAt, isHome, venueName };
    const match = fixture.isCalledOff ? was : mergedWith(existing, fixture);
    const kind = fixture.isCalledOff ? 'cancel' : changeBetween(existing, match);
    if (kind && existing.status === 'scheduled')
      updates.push({ kind, matchId, isSure, was, match });
    else if (!fixture.isCalledOff)
      unchanged.push({
        ...was,
        teamScore: teamScore ?? undefined,
        opponentScore: opponentScore ?? undefined,
      });
  }
  return { matches, updates, unchanged };
}
