import type { ImportedMatch } from '@turnout/core/imports/preview';
import { nameKey } from '@turnout/core/wording/spelling';
import { byKickOff, type Match } from '@turnout/core/model/match';
import { DAY } from '@turnout/core/time/instants';
import { dateOf } from '@turnout/core/time/zone';

import type { Fixture } from '../fixtures/fixtures';
import { areAlike } from '../rows/likeness';

export type Pairing = { existing: Match; isSure: boolean };

function traitsOf(match: ImportedMatch | Match, timeZone: string) {
  const { importId, opponent, isHome, startsAt, venueName, teamScore, opponentScore } = match;
  return {
    id: importId ?? undefined,
    opponent: nameKey(opponent),
    side: isHome,
    time: Date.parse(startsAt),
    day: dateOf(startsAt, timeZone),
    details: [venueName, teamScore, opponentScore].join(),
  };
}

type Traits = ReturnType<typeof traitsOf>;

type Round = {
  same: (keyof Traits)[];
  /** The names may differ, as one typed by hand does from the league's. */
  needsLikeNames?: boolean;
  isGuess?: boolean;
};

/** The surest first. An id never counts alone, since many files number their rows from 1. */
const ROUNDS: Round[] = [
  { same: ['id', 'opponent', 'side', 'time'] },
  { same: ['id', 'opponent', 'side'] },
  { same: ['opponent', 'side', 'time', 'details'] },
  { same: ['opponent', 'side', 'time'] },
  { same: ['id', 'opponent'] },
  { same: ['id', 'time'] },
  { same: ['opponent', 'side', 'day'], isGuess: true },
  { same: ['side', 'time'], needsLikeNames: true },
  { same: ['day'], needsLikeNames: true, isGuess: true },
  { same: ['opponent', 'side'], isGuess: true },
];

// Farther apart than this, it is next season's match.
const MAX_MOVE = { byId: 270 * DAY, guessed: 150 * DAY };
// Keeps the work linear when thousands of matches look the same.
const MAX_CANDIDATES = 60;

/** Finds, for each fixture, the match in the calendar that it is. No match is taken twice. */
export function pairUp(fixtures: Fixture[], calendar: Match[], timeZone: string) {
  const pairs = new Map<Fixture, Pairing>();
  const rows = new Set(
    fixtures.map(fixture => ({ fixture, ...traitsOf(fixture.match, timeZone) })),
  );
  const unpaired = new Set(
    calendar.toSorted(byKickOff).map(existing => ({ existing, ...traitsOf(existing, timeZone) })),
  );

  for (const { same, needsLikeNames, isGuess } of ROUNDS) {
    const keyOf = (traits: Traits) => JSON.stringify(same.map(trait => traits[trait]));
    const groups = new Map<string, (Traits & { existing: Match })[]>();
    for (const saved of unpaired) {
      if (same.includes('id') && !saved.id) continue;
      const group = groups.get(keyOf(saved)) ?? [];
      groups.set(keyOf(saved), group);
      group.push(saved);
    }

    const offers = [...rows].flatMap(row =>
      (groups.get(keyOf(row)) ?? []).slice(-MAX_CANDIDATES).flatMap(saved => {
        const distance = Math.abs(row.time - saved.time);
        const isOver = saved.existing.status !== 'scheduled' || row.fixture.isCalledOff;
        const isRuledOut =
          distance > (isGuess ? MAX_MOVE.guessed : MAX_MOVE.byId) ||
          (isGuess && isOver && row.day !== saved.day) ||
          (needsLikeNames && !areAlike(row.opponent, saved.opponent));
        return isRuledOut ? [] : [{ row, saved, distance }];
      }),
    );
    for (const { row, saved } of offers.sort((a, b) => a.distance - b.distance)) {
      if (!rows.has(row) || !unpaired.delete(saved)) continue;
      rows.delete(row);
      pairs.set(row.fixture, { existing: saved.existing, isSure: !isGuess });
    }
  }
  return pairs;
}
