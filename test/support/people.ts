import { DAY, shift } from '@turnout/core/time/instants';

import { registerUser } from '../../dev/apiUser';

export const inDays = days => shift(new Date().toISOString(), days * DAY);

/** A new account, with `call` and `send` to use the API as them. */
export async function signUp(backend, displayName = 'Ana Lima', more = {}) {
  const login = {
    email: `${crypto.randomUUID()}@example.com`,
    password: crypto.randomUUID(),
    ...more,
  };
  return { ...login, ...(await registerUser(backend, { displayName, ...login })) };
}

export async function join(backend, team, displayName, more = {}) {
  const person = await signUp(backend, displayName, more);
  const { membership } = await person.call('POST', '/teams/join', { code: team.inviteCode });
  return { ...person, membership };
}

/** Thursday FC of London, with the manager Ana Lima and the player Dev Rao. */
export async function setUpTeam(backend, fields = {}) {
  const founder = await signUp(backend);
  const team = await founder.call('POST', '/teams', {
    name: 'Thursday FC',
    sport: 'soccer',
    timeZone: 'Europe/London',
    currency: 'GBP',
    ...fields,
  });
  const path = `/teams/${team.id}`;
  const { memberships } = await founder.call('GET', `${path}/changes`);
  return {
    team,
    path,
    manager: { ...founder, membership: memberships[0] },
    player: await join(backend, team, 'Dev Rao'),
    schedule: (match = {}) =>
      founder.call('POST', `${path}/matches`, {
        opponent: 'River Rovers',
        startsAt: inDays(1),
        ...match,
      }),
    addPlayer: (playerName, more = {}) =>
      founder.call('POST', `${path}/memberships`, { playerName, ...more }),
  };
}
