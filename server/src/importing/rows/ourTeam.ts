import { nameKey } from '@turnout/core/wording/spelling';

import { isBlank, isBye } from '../cells/words';
import { likeness } from './likeness';
import type { Matchup } from './matchups';

export type ListedTeam = { name: string; key: string; rows: number };

// Unrelated names share a few letters by chance.
const CHANCE_LIKENESS = 0.3;

export const isTeamName = (name: string) => !isBlank(name) && !isBye(name);

const namesBoth = ({ names }: Matchup) => Boolean(names?.[0]) && Boolean(names?.some(isTeamName));

/** The teams in a file, likeliest first: those named like ours, and those in most rows. */
export function listTeams(matchups: Matchup[], ourName: string): ListedTeam[] {
  const pairings = matchups.filter(namesBoth);
  const teams = new Map<string, ListedTeam>();
  for (const name of pairings.flatMap(({ names = [] }) => names).filter(isTeamName)) {
    const key = nameKey(name);
    const team = teams.get(key) ?? { name, key, rows: 0 };
    teams.set(key, { ...team, rows: team.rows + 1 });
  }
  const ourKey = nameKey(ourName);
  return [...teams.values()]
    .map(team => {
      const alike = likeness(team.key, ourKey);
      return { team, odds: (alike > CHANCE_LIKENESS ? alike : 0) + team.rows / pairings.length };
    })
    .sort((a, b) => b.odds - a.odds || a.team.name.localeCompare(b.team.name))
    .map(({ team }) => team);
}

export const findTeam = (teams: ListedTeam[], name: string) => {
  const wanted = nameKey(name);
  return teams.find(({ key }) => key === wanted);
};

/** Whether most rows name the opponent alone, so that our own name is not needed. */
export function listsOpponents(matchups: Matchup[]): boolean {
  const alone = matchups.filter(({ names }) => names?.[0] === '' && isTeamName(names[1]));
  return alone.length >= Math.max(1, matchups.filter(namesBoth).length);
}

/** The team that plays in every row. Of two that do, the one with our name. */
export function ownerOf(matchups: Matchup[], teams: ListedTeam[], ourName: string) {
  const pairings = matchups.filter(namesBoth).length;
  const everPresent = teams.filter(({ rows }) => rows >= pairings);
  return everPresent.length === 1 ? everPresent[0] : findTeam(everPresent, ourName);
}
