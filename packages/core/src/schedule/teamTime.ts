import { isTimeZone, wallTimeOf } from '../time/zone';

/** The city that names the team's zone, if a clock in the reader's zone shows another time then. */
export function foreignCity(instant: string, teamZone: string, readerZone: string): string | null {
  if (teamZone === readerZone) return null;
  const team = wallTimeOf(instant, teamZone);
  const reader = isTimeZone(readerZone) ? wallTimeOf(instant, readerZone) : undefined;
  if (team.date === reader?.date && team.time === reader.time) return null;
  return teamZone.replace(/.*\//, '').replaceAll('_', ' ');
}
