import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import getPort from 'get-port';
import pg from 'pg';

import { apiUser } from '../../dev/apiUser';
import { dropDatabase, ensureDatabase } from '../../dev/server/databases';
import { startInbox } from '../../dev/server/inbox';
import { eventually } from '../support/eventually';
import { setUpTeam } from '../support/people';
import { scratchName } from '../support/scratchServer';
import { startPhone } from '../sync/phone';
import { spawnServer, startServerProcess } from '../../dev/server/serverProcess';

const [database, backup] = [scratchName(), scratchName()];
const inbox = await startInbox();
const settings = {
  DATABASE_URL: await ensureDatabase(database),
  SMTP_URL: inbox.url,
  MAIL_FROM: 'hello@turnout.example',
  REQUESTS_PER_MINUTE: '100000',
};
const servers = await Promise.all([startServerProcess(settings), startServerProcess(settings)]);
const [{ backend }] = servers;

after(async () => {
  for (const { child } of servers) child.kill('SIGKILL');
  await Promise.all([inbox.stop(), dropDatabase(database), dropDatabase(backup)]);
});

async function query(text) {
  const client = new pg.Client(settings.DATABASE_URL);
  await client.connect();
  return client.query(text).finally(() => client.end());
}

const OTHER_CONNECTIONS =
  'FROM pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()';

/** Starts a poll, and resolves once a server has checked it and is holding it. */
async function holdPoll(user, path) {
  const { revision } = await user.call('GET', `${path}/changes`);
  const [{ now }] = (await query('SELECT now()::text')).rows;
  const reply = user.send('GET', `${path}/changes?since=${revision}&wait=5`);
  const checked = `SELECT ${OTHER_CONNECTIONS} AND state = 'idle' AND query_start > '${now}' AND query LIKE '%access_tokens%'`;
  await eventually(async () => assert.ok((await query(checked)).rowCount));
  return { reply };
}

/** Adds players from four clients that retry, lets `mishap` strike halfway, and checks the roster. */
async function writeThrough(mishap) {
  const { path, manager } = await setUpTeam(backend);
  const acknowledged = [];
  let struck;
  async function client() {
    for (let count = 0; count < 20; count++) {
      const headers = { 'idempotency-key': crypto.randomUUID() };
      const { id } = await eventually(
        () => manager.call('POST', `${path}/memberships`, { playerName: 'New' }, { headers }),
        90_000,
      );
      if (acknowledged.push(id) === 20) struck = mishap();
    }
  }
  await Promise.all([client(), client(), client(), client()]);
  await struck;

  const { items } = await eventually(() => manager.call('GET', `${path}/memberships`));
  assert.deepEqual(
    items
      .filter(item => !item.userId)
      .map(item => item.id)
      .sort(),
    acknowledged.sort(),
  );
}

test('a missing setting or an unreachable database gives one clear line', async () => {
  const closedPort = await getPort({ host: '127.0.0.1' });
  const unset = spawnServer({ ...settings, SMTP_URL: '', PUBLIC_URL: 'http://turnout.example' });
  const unreachable = spawnServer({
    ...settings,
    PUBLIC_URL: 'https://turnout.example',
    DATABASE_URL: `postgres://127.0.0.1:${closedPort}/x`,
  });

  assert.deepEqual([await unset.exited, await unreachable.exited], [1, 1]);
  assert.equal(
    unset.output,
    'Turnout cannot start: PUBLIC_URL must be https, or http on loopback; SMTP_URL is not set\n',
  );
  assert.match(
    unreachable.output,
    /^Turnout cannot start: the database at DATABASE_URL cannot be reached .*\n$/,
  );
});

test('killed in the middle of writes, it loses none that it acknowledged and repeats none', () =>
  writeThrough(async () => {
    servers[0].child.kill('SIGKILL');
    await servers[0].exited;
    servers[0] = await startServerProcess({ ...settings, PORT: servers[0].port });
  }));

test('with its database connections cut it recovers by itself', () =>
  writeThrough(() => query(`SELECT pg_terminate_backend(pid) ${OTHER_CONNECTIONS}`)));

test('after that, an answer through one process still wakes a poll held by another', async () => {
  await eventually(async () =>
    assert.equal(
      (await query(`SELECT ${OTHER_CONNECTIONS} AND query = 'LISTEN team_changed'`)).rowCount,
      2,
    ),
  );
  const { path, manager, player, schedule } = await setUpTeam(backend);
  const match = await schedule();
  const { reply } = await holdPoll(apiUser(servers[1].backend, manager.accessToken), path);
  await player.call('PUT', `/matches/${match.id}/attendance`, { response: 'going' });

  assert.deepEqual((await reply).body.attendance.membershipIds, [player.membership.id]);
});

test('logs carry request ids, and no token or address', async () => {
  const { manager } = await setUpTeam(backend);
  const { headers } = await manager.send('GET', `/sign-in?token=${manager.refreshToken}`);

  await eventually(() => assert.ok(servers[0].output.includes(headers['request-id'])));
  for (const secret of [manager.email, manager.accessToken, manager.refreshToken, 'remoteAddress'])
    assert.ok(!servers[0].output.includes(secret));
});

test('asked to stop, it answers the polls that it holds and exits cleanly', async () => {
  const { path, manager } = await setUpTeam(servers[1].backend);
  const { reply } = await holdPoll(manager, path);
  servers[1].child.kill('SIGTERM');

  assert.deepEqual([(await reply).status, await servers[1].exited], [204, 0]);
});

test('a connection cut just as a job finishes stops neither the server nor its jobs', async () => {
  await query(`
    CREATE SEQUENCE cuts;
    CREATE FUNCTION cut_once() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
      PERFORM pg_terminate_backend(pg_backend_pid()), pg_sleep(1) WHERE nextval('cuts') = 1;
      RETURN OLD;
    END $$;
    CREATE TRIGGER cut BEFORE DELETE ON graphile_worker._private_jobs FOR EACH ROW EXECUTE FUNCTION cut_once()`);
  const addJob = async () =>
    (await query("SELECT id FROM graphile_worker.add_job('clearExpired')")).rows[0].id;
  await addJob();
  await eventually(() => assert.match(servers[0].output, /Failed to complete jobs/));

  const waiting = `SELECT FROM graphile_worker.jobs WHERE id = ${await addJob()}`;
  await eventually(async () => assert.equal((await query(waiting)).rowCount, 0));
});

test('after a backup is restored, a phone syncs afresh although the revision has caught up', async () => {
  const { team, player, schedule } = await setUpTeam(backend);
  async function restart(DATABASE_URL, meanwhile) {
    servers[0].child.kill('SIGTERM');
    await servers[0].exited;
    settings.DATABASE_URL = DATABASE_URL;
    await query(meanwhile);
    servers[0] = await startServerProcess({ ...settings, PORT: servers[0].port });
  }
  await restart(settings.DATABASE_URL, `CREATE DATABASE ${backup} TEMPLATE ${database}`);
  await schedule({ opponent: 'Lost with the old disk' });
  const phone = await startPhone(backend, player, team);

  await restart(await ensureDatabase(backup), 'UPDATE sync_epoch SET epoch = gen_random_uuid()');
  await schedule({ opponent: 'Entered after the restore' });
  await phone.session.syncAccount();

  assert.deepEqual(
    Object.values(phone.view.matches).map(match => match.opponent),
    ['Entered after the restore'],
  );
});
