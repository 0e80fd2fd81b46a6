import { apiUser } from '../../dev/apiUser';
import { inDays, setUpTeam } from '../support/people';
import { makePremium } from '../support/premium';

const TEAM = '/teams/{teamId}';
const MEMBER = `${TEAM}/memberships/{id}`;
const EXPENSE = `${TEAM}/expenses/{id}`;
const MATCH = '/matches/{id}';

/** Every route, by who may use it. Those that end something come last. */
export const ROUTES = {
  anyone: [
    'GET /openapi.json',
    'GET /health',
    'GET /ready',
    'POST /auth/register',
    'POST /auth/login',
    'POST /auth/magic-link',
    'POST /auth/magic-link/redeem',
    'POST /auth/refresh',
    'GET /media/{id}',
    'GET /unsubscribe/{token}',
    'POST /unsubscribe/{token}',
    'GET /answer/{token}',
    'POST /answer/{token}',
    'GET /calendar/{token}.ics',
    'GET /delete-account',
    'POST /delete-account',
    'GET /privacy',
    'GET /terms',
    'GET /join/{code}',
    'GET /match/{id}',
    'GET /sign-in',
    'GET /.well-known/apple-app-site-association',
    'GET /.well-known/assetlinks.json',
  ],
  member: [
    `GET ${TEAM}`,
    `GET ${TEAM}/changes`,
    `GET ${TEAM}/memberships`,
    `GET ${TEAM}/matches`,
    `GET ${TEAM}/expenses`,
    `GET ${TEAM}/stats`,
    `GET ${TEAM}/player-stats`,
    `GET ${TEAM}/entitlement`,
    `GET ${MATCH}`,
    `GET ${MATCH}/attendance`,
    `PUT ${MATCH}/attendance`,
  ],
  manager: [
    `PATCH ${TEAM}`,
    `POST ${TEAM}/invite-code`,
    `POST ${TEAM}/memberships`,
    `POST ${TEAM}/matches`,
    `POST ${TEAM}/expenses`,
    `POST ${TEAM}/entitlement`,
    `POST ${TEAM}/import-preview`,
    `GET ${TEAM}/reports/scorers.csv`,
    `GET ${TEAM}/reports/assists.csv`,
    `GET ${TEAM}/reports/expenses.csv`,
    `PATCH ${MATCH}`,
    `POST ${MATCH}/move-up`,
    `POST ${MATCH}/nudge`,
    `POST ${MATCH}/cancel`,
    `POST ${MATCH}/reinstate`,
    `POST ${MATCH}/result`,
    `PATCH ${EXPENSE}`,
    `PUT ${EXPENSE}/payment`,
    `PATCH ${MEMBER}`,
    `POST ${MEMBER}/answer-link`,
    `DELETE ${MEMBER}/answer-link`,
    `DELETE ${MEMBER}`,
    `POST ${MEMBER}/merge`,
    `DELETE ${EXPENSE}`,
    `DELETE ${MATCH}`,
    `DELETE ${TEAM}`,
  ],
  signedIn: [
    'GET /account',
    'PATCH /account',
    'POST /account/confirm-email',
    'PUT /account/password',
    'PUT /account/push-token',
    'DELETE /account/push-token',
    'GET /account/calendar-link',
    'POST /account/calendar-link',
    'DELETE /account/calendar-link',
    'GET /teams',
    'POST /teams',
    'POST /teams/join',
    'POST /media',
    'DELETE /account',
    'POST /auth/logout',
  ],
};

/** The operations of the server's OpenAPI document, by route. */
export async function describedRoutes(backend) {
  const { paths } = await apiUser(backend).call('GET', '/openapi.json');
  const operationsAt = ([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => [
      `${method.toUpperCase()} ${path}`,
      operation,
    ]);
  return Object.fromEntries(Object.entries(paths).flatMap(operationsAt));
}

/** A team with a row of each kind. `requestFor` gives a route's method, path and a body that it accepts. */
export async function setUpRoutes(backend) {
  const club = await setUpTeam(backend);
  const { team, path, manager, player } = club;
  const body = {
    ...{ email: player.email, password: player.password, displayName: 'Jo Tanaka' },
    ...{ name: 'Sunday FC', sport: 'soccer', timeZone: 'UTC', currency: 'GBP', code: '123456' },
    ...{
      playerName: 'Ben Okoro',
      membershipId: player.membership.id,
      intoMembershipId: player.membership.id,
    },
    ...{
      opponent: 'Dock Street',
      startsAt: inDays(2),
      response: 'going',
      teamScore: 1,
      opponentScore: 0,
    },
    ...{
      description: 'Pitch',
      amount: '30',
      date: '2027-01-08',
      category: 'field',
      splitAmong: [player.membership.id],
      paid: true,
    },
    ...{
      source: 'apple',
      receipt: '1',
      token: 'a-token',
      platform: 'ios',
      refreshToken: 'a-token',
    },
  };
  await makePremium(club);
  const rows = {
    memberships: await club.addPlayer('Caio Duarte'),
    expenses: await manager.call('POST', `${path}/expenses`, body),
    matches: await club.schedule(),
  };
  const { url } = await manager.call(
    'POST',
    `${path}/memberships/${rows.memberships.id}/answer-link`,
  );

  function requestFor(route) {
    const [method, pattern] = route.split(' ');
    const row = rows[/(\w+)\/\{id\}/.exec(pattern)?.[1]] ?? rows.matches;
    const values = {
      teamId: team.id,
      id: row.id,
      code: team.inviteCode,
      token: url.split('/').at(-1),
    };
    return [
      method,
      pattern.replace(/\{(\w+)\}/g, (_, name) => values[name]),
      method === 'GET' ? undefined : { ...body, matchId: rows.matches.id },
    ];
  }
  return { ...club, requestFor };
}
