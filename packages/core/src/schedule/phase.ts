import { byKickOff, endOf, type Match } from '../model/match';

export type Phase = 'upcoming' | 'inProgress' | 'resultNeeded' | 'finished' | 'cancelled';

export function phaseOf(
  match: Pick<Match, 'status' | 'startsAt' | 'durationMin'>,
  now: string,
): Phase {
  if (match.status !== 'scheduled') return match.status;
  if (now < match.startsAt) return 'upcoming';
  return now < endOf(match) ? 'inProgress' : 'resultNeeded';
}

/** The scheduled matches that have not ended, earliest first. The first is the next match. */
export function comingMatches(matches: Match[], now: string): Match[] {
  return matches
    .filter(match => match.status === 'scheduled' && now < endOf(match))
    .sort(byKickOff);
}

/** The instants at which a match's phase changes by itself. */
export function turningPointsOf(match: Match): string[] {
  return match.status === 'scheduled' ? [match.startsAt, endOf(match)] : [];
}
