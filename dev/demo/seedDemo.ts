import type { Backend } from '@domain/backend';
import type { Membership } from '@turnout/core/model/membership';
import type { Team } from '@turnout/core/model/team';

import { apiUser, registerUser } from '../apiUser';
import { DEMO_TEAMS } from './demoTeams';
import { DEMO_LOGINS } from './logins';
import { seedSeason } from './seedSeason';

/** Enters the demo teams through the API, unless they are there already. */
export async function seedDemo(backend: Backend) {
  if ((await apiUser(backend).send('POST', '/auth/login', DEMO_LOGINS.manager)).status === 200)
    return;
  const manager = await registerUser(backend, DEMO_LOGINS.manager);
  const player = await registerUser(backend, DEMO_LOGINS.player);

  for (const demo of DEMO_TEAMS) {
    const team = await manager.call<Team>('POST', '/teams', {
      ...demo.team,
      timeZone: 'Europe/London',
      currency: 'GBP',
    });
    const roster = `/teams/${team.id}/memberships`;
    await player.call('POST', '/teams/join', { code: team.inviteCode });
    const { items: joined } = await manager.call<{ items: Membership[] }>('GET', roster);

    const squad = [];
    for (const [playerName, shirtNumber, position] of demo.squad) {
      const id = joined.find(member => member.playerName === playerName)?.id;
      const details = { playerName, shirtNumber, position };
      squad.push(
        await manager.call<Membership>(
          id ? 'PATCH' : 'POST',
          id ? `${roster}/${id}` : roster,
          details,
        ),
      );
    }
    await seedSeason(
      manager,
      team,
      demo,
      squad.map(member => member.id),
    );
  }
}
