import type { Expense } from '@turnout/core/model/expense';
import type { Match, PlayerStat } from '@turnout/core/model/match';
import type { Team } from '@turnout/core/model/team';
import { addDaysToDate, dateOf, instantOf } from '@turnout/core/time/zone';

import type { ApiUser } from '../apiUser';
import { seededRandom, type RandomBelow } from '../seededRandom';
import type { DemoTeam } from './demoTeams';

const WEEKS_AHEAD = 6;

function drawResult({ scores: [least, most] }: DemoTeam, going: string[], below: RandomBelow) {
  const score = () => least + below(most - least + 1);
  const teamScore = score();
  const stats: PlayerStat[] = going.map(membershipId => ({ membershipId, goals: 0, assists: 0 }));
  // Those early in the squad list score the most.
  const anyone = () =>
    stats[
      (1 + Math.min(below(stats.length), below(stats.length * 2))) % stats.length
    ] as PlayerStat;
  for (let goal = 0; goal < teamScore; goal++) {
    const scorer = anyone();
    scorer.goals = Math.min(30, scorer.goals + 1);
    if (goal < 15 && below(3) > 0) anyone().assists += 1;
  }
  const playerStats = stats.filter(stat => stat.goals + stat.assists > 0);
  return {
    teamScore,
    opponentScore: Math.min(score(), score()),
    playerStats,
    playerOfMatchId: anyone().membershipId,
  };
}

/** Weekly matches around today, with answers, results and expenses. */
export async function seedSeason(manager: ApiUser, team: Team, demo: DemoTeam, squad: string[]) {
  const below = seededRandom(demo.weekday);
  const tomorrow = addDaysToDate(dateOf(new Date().toISOString(), team.timeZone), 1);
  const nextDate = addDaysToDate(tomorrow, (demo.weekday - new Date(tomorrow).getUTCDay() + 7) % 7);
  const spend = (expense: object) =>
    manager.call<Expense>('POST', `/teams/${team.id}/expenses`, expense);

  for (let week = -demo.weeksPlayed; week < WEEKS_AHEAD; week++) {
    if (week < -5 && below(3) === 0) continue;
    const date = addDaysToDate(nextDate, week * 7);
    const isHome = week % 2 === 0;
    const match = await manager.call<Match>('POST', `/teams/${team.id}/matches`, {
      opponent: demo.opponents.at(week % demo.opponents.length),
      startsAt: instantOf({ date, time: demo.time }, team.timeZone),
      isHome,
      ...demo.venues[isHome ? 0 : 1],
    });
    const answer = async (response: string, ids: string[]) => {
      for (const membershipId of ids)
        await manager.call('PUT', `/matches/${match.id}/attendance`, { response, membershipId });
    };

    if (week === 0) {
      // The next match is two short, and the player has yet to answer.
      await answer('going', squad.filter((_, index) => index !== 1).slice(0, team.minPlayers - 2));
      await answer('notGoing', squad.slice(-2));
    }
    if (week >= 0) continue;

    const going = squad.filter((_, index) => index === 0 || below(7) > 0);
    await answer('going', going);
    await manager.call('POST', `/matches/${match.id}/result`, drawResult(demo, going, below));
    const pitchHire = {
      description: 'Pitch hire',
      amount: '86.40',
      category: 'field',
      date,
      matchId: match.id,
    };
    if (week < -1 && week % 4 === -1) await spend(pitchHire);
    if (week === -1) {
      // The player is among those who have yet to pay.
      const { id } = await spend({ ...pitchHire, splitAmong: [...going, squad[1]] });
      for (const membershipId of going.filter(each => !squad.slice(1, 4).includes(each))) {
        await manager.call('PUT', `/teams/${team.id}/expenses/${id}/payment`, {
          membershipId,
          paid: true,
        });
      }
    }
    if (week % 10 === -1)
      await spend({ description: 'Referee', amount: '35.00', category: 'referee', date });
    if (week % 25 === -3)
      await spend({ description: 'Match balls', amount: '59.98', category: 'equipment', date });
  }
}
