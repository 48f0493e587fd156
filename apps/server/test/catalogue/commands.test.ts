import { writeFile } from 'node:fs/promises';
import { expect, onTestFinished, test } from 'vitest';
import { lastDueAt } from '../../src/jobs/daily-run';
import { startSchedule } from '../../src/jobs/schedule';
import { runCommand, startServeCommand } from '../support/command';
import { POSTGRES_URL } from '../support/database';
import { caller, startTestServer } from '../support/server';
import { emptyInstall } from './dump';
import { HOME, startPortal } from './support';

const patiently = { timeout: 60_000 };

async function portalIn(sourcesFile) {
  const portal = await startPortal('Baan Dee');
  onTestFinished(() => portal.close());
  portal.rows = Array.from({ length: 24 }, (_, index) => ({ ...HOME, ref: `h${index}` }));
  await writeFile(sourcesFile, JSON.stringify([portal.entry]));
  return portal;
}

test('an operator ingests beside a running server, sees a hold and a failure, and accepts the removals', async () => {
  const { env } = await emptyInstall();
  const portal = await portalIn(env.SOURCES_FILE);
  const server = await startServeCommand(env);
  onTestFinished(() => server.stop());
  const total = async () => (await caller(server.url)('GET', '/listings?deal=rent')).body.total;
  const haabaan = (...args) => runCommand(args, env);

  portal.rows.push({ ...HOME, ref: 'bad', price: 'on request \u001b[2J' });
  const [first, second] = (await Promise.all([haabaan('ingest'), haabaan('ingest')]))
    .map(({ stdout }) => stdout)
    .sort()
    .reverse();
  expect(first).toMatch(/^Baan Dee: 24 added, 0 changed, 0 unchanged, 0 removed, 1 refused\n {2}row \d+: .*price/i);
  expect(first).not.toContain('\u001b');
  expect(second).toContain('0 added');
  await expect.poll(total, patiently).toBe(24);
  expect(await haabaan('status')).toMatchObject({
    code: 0,
    stdout: expect.stringContaining('24 active, 100% confirmed'),
  });

  portal.rows.length = 4;
  expect(JSON.parse((await haabaan('ingest', '--json')).stdout).sources).toMatchObject([{ outcome: 'held', held: 20 }]);
  const accept = "20 removals held. If they are real: haabaan ingest --accept-removals 'Baan Dee'";
  expect(await haabaan('status')).toMatchObject({ code: 1, stdout: expect.stringContaining(accept) });

  portal.feed = { status: 503 };
  expect(await haabaan('ingest')).toMatchObject({ code: 1, stdout: expect.stringMatching(/FAILED.*503/) });
  expect(await haabaan('ingest', '--as-of', '2020-01-01')).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/oldest first/),
  });

  portal.feed = null;
  expect((await haabaan('ingest', '--accept-removals', 'Baan Dee')).code).toBe(0);
  await expect.poll(total, patiently).toBe(4);
  expect(JSON.parse((await haabaan('status', '--json')).stdout).sources).toMatchObject([
    { active: 4, removed: { removed: 20 }, attention: [] },
  ]);
});

test.each([
  ['2027-01-04T02:59:59+07:00', '2027-01-03T03:00:00+07:00'],
  ['2027-01-04T03:00:00+07:00', '2027-01-04T03:00:00+07:00'],
  ['2027-01-04T23:00:00+07:00', '2027-01-04T03:00:00+07:00'],
])('at %s the run was last due at %s', (now, due) => {
  expect(lastDueAt(new Date(now))).toEqual(new Date(due));
});

test('the schedule makes up a missed run at start, once among all servers, and runs again when its job fires', async () => {
  const server = await startTestServer();
  const portal = await portalIn(server.sourcesFile);
  const { databaseUrl } = server.services.settings;
  const other = POSTGRES_URL
    ? await startTestServer({ DATABASE_URL: databaseUrl, SOURCES_FILE: server.sourcesFile })
    : server;
  const setTime = (time) => [server, other].forEach((each) => each.setTime(time));
  const rows = async (text) => (await server.services.pool.query(text)).rows;
  const finished = () => rows('select at from runs where finished_at is not null order by id');

  setTime('2027-01-04T12:00:00+07:00');
  const stops = await Promise.all([server, other].map(({ services }) => startSchedule(services)));
  onTestFinished(async () => {
    for (const stop of stops) await stop();
    if (other !== server) await other.close();
    await server.close();
  });
  await expect.poll(finished, patiently).toHaveLength(1);
  expect(await rows(`select cron, timezone from pgboss.schedule where name = 'daily-run'`)).toEqual([
    { cron: '0 3 * * *', timezone: 'Asia/Bangkok' },
  ]);

  portal.rows.pop();
  await Promise.all([server, other].map(({ services }) => services.exclusively('daily run', async () => {})));
  setTime('2027-01-05T03:00:00+07:00');
  await rows(`insert into pgboss.job (name) values ('daily-run')`);
  await expect
    .poll(finished, patiently)
    .toEqual([{ at: new Date('2027-01-04T12:00:00+07:00') }, { at: new Date('2027-01-05T03:00:00+07:00') }]);
  await expect.poll(async () => (await server.call('GET', '/listings?deal=rent')).body.total, patiently).toBe(23);
});
