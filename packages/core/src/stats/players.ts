import { standingOf } from '../model/attendance';
import type { FinishedMatch } from '../model/match';
import { byPlayerName } from '../model/membership';
import type { TeamState } from '../model/teamState';

export type Figure = 'goals' | 'assists' | 'going' | 'played' | 'awards';

/**
 * `going` counts the matches they were confirmed for, `played` also those whose result names them,
 * and `awards` those they were player of.
 */
export type PlayerFigures = { membershipId: string; playerName: string } & Record<Figure, number>;

const NO_FIGURES = { goals: 0, assists: 0, going: 0, played: 0, awards: 0 };

/** Every member's figures over the given matches, former members too. */
export function playerFigures(
  state: Pick<TeamState, 'memberships' | 'attendance'>,
  matches: FinishedMatch[],
): Map<string, PlayerFigures> {
  const players = new Map<string, PlayerFigures>();
  for (const { id, playerName } of Object.values(state.memberships)) {
    players.set(id, { membershipId: id, playerName, ...NO_FIGURES });
  }
  for (const match of matches) {
    const present = new Set<PlayerFigures>();
    const add = (membershipId: string, figure: Figure, amount: number) => {
      const player = players.get(membershipId);
      if (!player) return;
      player[figure] += amount;
      present.add(player);
    };
    for (const { membershipId, goals, assists } of match.playerStats) {
      add(membershipId, 'goals', goals);
      add(membershipId, 'assists', assists);
    }
    for (const answer of state.attendance[match.id] ?? []) {
      if (standingOf(answer) === 'going') add(answer.membershipId, 'going', 1);
    }
    if (match.playerOfMatchId) add(match.playerOfMatchId, 'awards', 1);
    for (const player of present) player.played += 1;
  }
  return players;
}

export type Leader = PlayerFigures & { rank: number };

/** Those with any of a figure, most first. Ties share a rank: 1, 2, 2, 4. */
export function leadersBy(figure: Figure, players: Map<string, PlayerFigures>): Leader[] {
  const sorted = [...players.values()]
    .filter(player => player[figure] > 0)
    .sort((a, b) => b[figure] - a[figure] || byPlayerName(a, b));
  return sorted.map(player => ({
    ...player,
    rank: sorted.findIndex(other => other[figure] === player[figure]) + 1,
  }));
}
