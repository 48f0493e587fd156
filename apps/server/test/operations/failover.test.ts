import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { inconsistentListings } from '../catalogue/dump';
import { POSTGRES_URL } from '../support/database';
import { eventually, homes, startDeployment, startSaving } from './deployment';

const QUESTION = 'my landlord Somchai owes me a deposit';
const WATCH = { name: 'Villas', deal: 'rent', types: ['villa'] };

// These start a PostgreSQL of their own, and run in the pass that is sure to have its programs. Each builds on the last.
describe.runIf(POSTGRES_URL)('two server processes in production', () => {
  let site, portal, one, two, listingIds;
  const total = async (server) => (await server.call('GET', '/listings?deal=rent')).body.total;
  const finishedRuns = async () => (await site.query('select from runs where finished_at is not null')).length;
  const addVillas = (count) => {
    const added = homes(portal.rows.length, count, { type: 'villa' });
    portal.rows.push(...added);
    return added;
  };
  const bothShowTheFeed = async () => {
    for (const server of [one, two]) await eventually(() => total(server)).toBe(portal.rows.length);
  };

  beforeAll(async () => {
    site = await startDeployment();
    ({ portal } = site);
    portal.rows = homes(0, 100);
    [one, two] = [await site.host('one'), await site.host('two')];
    await Promise.all([one.start(), two.start()]);
  });
  afterAll(() => site?.remove());

  test('started together on an empty database, they keep one schedule and do the run once', async () => {
    await bothShowTheFeed();
    await eventually(finishedRuns).toBe(1);
    listingIds = (await site.query('select id from listings')).map(({ id }) => id);
    const locks = () => site.query(`select from pg_locks where locktype = 'advisory'`);
    await eventually(locks).toEqual([]);
    expect(portal.visitsTo('feed')).toBe(1);
    expect(await site.query('select name from pgboss.schedule order by name')).toEqual([
      { name: 'daily-run' },
      { name: 'missed-run' },
    ]);
    expect((await one.call('GET', '/health')).headers.get('strict-transport-security')).toContain('max-age');
  });

  test('they share sessions, sockets and quotas', async () => {
    const { refreshToken } = await one.signIn();
    const member = (await two.call('POST', '/auth/refresh', { refreshToken })).body;
    const { heard } = await two.connect(member);
    await one.as(member)('PUT', `/saved/${listingIds[0]}`);
    await eventually(() => heard('saved:changed')).toMatchObject([{ listingId: listingIds[0] }]);

    const device = { 'x-device-id': crypto.randomUUID() };
    const ask = (server) => server.call('POST', '/ai-search', { text: 'condo', language: 'en' }, device);
    const answers = await Promise.all([one, two, one, two, one, two, one, two].map(ask));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 200, 429, 429, 429]);
  });

  test("a command's run reaches both, and alerts each socket once", async () => {
    const member = await one.signIn();
    await one.as(member)('POST', '/watches', WATCH);
    const devices = [await one.connect(member), await two.connect(member)];
    const [villa] = addVillas(1);
    villa.photos = [`${portal.origin}/homes/photo`];
    const picture = sharp({ create: { width: 800, height: 600, channels: 3, background: 'teal' } });
    portal.pages.photo = { headers: { 'content-type': 'image/jpeg' }, body: await picture.jpeg().toBuffer() };

    expect(await site.command('ingest')).toMatchObject({ code: 0 });
    await bothShowTheFeed();
    for (const { heard } of devices) await eventually(() => heard('alert:new')).toMatchObject([{ count: 1 }]);
  });

  test("one's photo address works on the other: from the shared folder, or else from the source", async () => {
    const [path] = (await one.call('GET', '/listings?deal=rent&types=villa')).body.items[0].photos;
    const photoAt = async ({ url }) => {
      const response = await fetch(`${url}${path}?fallback=none`);
      expect(response.status).toBe(200);
      return Buffer.from(await response.arrayBuffer());
    };
    const photo = await photoAt(one);
    const visits = portal.visitsTo('photo');
    expect(await photoAt(two)).toEqual(photo);
    expect(portal.visitsTo('photo')).toBe(visits);

    await rm(join(two.dataDir, 'media'));
    expect(await photoAt(two)).toEqual(photo);
    expect(portal.visitsTo('photo')).toBe(visits + 1);
  });

  /** Under a load of saves, leaves `one` stalled in a run that brings three villas, and `two` waiting for its turn. */
  async function stallARun(step) {
    const members = await Promise.all(Array.from({ length: 150 }, () => one.signIn()));
    const watcher = await one.signIn();
    await one.as(watcher)('POST', '/watches', WATCH);
    await Promise.all([one.stop(), two.stop()]);
    await site.query('delete from runs');
    addVillas(3);
    const release = step === 'reading' ? portal.stall() : await site.lockTable('match_rounds');
    await one.start();
    await eventually(step === 'reading' ? () => portal.visitsTo('feed') : finishedRuns).toBe(1);
    await two.start();
    const device = await two.connect(watcher);
    const saving = startSaving([one, two], members, listingIds);
    onTestFinished(saving.stop);
    await saving.flowingAt(one, two);
    return { watcher, device, saving, release };
  }

  async function expectNothingLost({ watcher, device, saving }) {
    await eventually(() => device.heard('alert:new')).toMatchObject([{ count: 3 }]);
    await bothShowTheFeed();
    await saving.flowingAt(one, two);
    const acknowledged = await saving.stop();
    const rows = await site.query(`select user_id || ' ' || listing_id as pair from saved_listings`);
    const stored = new Set(rows.map(({ pair }) => pair));
    expect(acknowledged.filter((pair) => !stored.has(pair))).toEqual([]);

    await eventually(() => site.query(`select from pg_locks where locktype = 'advisory'`)).toEqual([]);
    expect(await finishedRuns()).toBe(1);
    expect(await inconsistentListings({ query: async (text) => ({ rows: await site.query(text) }) })).toEqual([]);
    const [{ id }] = device.heard('alert:new');
    expect(device.heard('alert:new')).toHaveLength(1);
    for (const server of [one, two])
      expect((await server.as(watcher)('GET', '/alerts')).body.items).toMatchObject([{ id, count: 3 }]);
  }

  test('kill -9 of one, between storing adverts and matching them: the other finishes, and nothing is lost', async () => {
    const scene = await stallARun('matching');
    await one.stop('SIGKILL');
    await scene.release();
    await eventually(() => scene.device.heard('alert:new')).toHaveLength(1);
    await scene.saving.flowingAt(two);
    await one.start();

    await expectNothingLost(scene);
    expect(scene.saving.statuses).toEqual(new Set([200, 'no answer']));
  });

  test('PostgreSQL crashes in mid-run: requests get 503, both recover, and nothing is lost', async () => {
    const scene = await stallARun('reading');
    const { watcher, device, saving } = scene;
    const thread = (await two.as(watcher)('POST', '/threads', {})).body;
    site.secrets.push(QUESTION);
    await site.postgres.stop('SIGQUIT');

    for (const server of [one, two]) {
      const refused = await server.as(watcher)('GET', '/saved');
      expect(refused).toMatchObject({ status: 503, body: { code: 'unavailable' } });
      expect(refused.headers.get('retry-after')).toBe('5');
      const { refreshToken } = watcher;
      expect((await server.call('POST', '/auth/refresh', { refreshToken })).status).toBe(503);
      expect(await total(server)).toBe(portal.rows.length - 3);
    }
    device.socket.emit('chat:send', { threadId: thread.id, text: QUESTION });
    await eventually(() => device.heard('chat:error')).toMatchObject([{ code: 'unreachable' }]);
    expect(await site.command('status')).toMatchObject({ code: 1, stderr: expect.stringContaining('Could not open') });
    const releaseTwo = portal.stall();
    await site.postgres.start();

    // The lock went with the crash, so `two` takes it and does the run while `one` still waits for its feed.
    await eventually(() => portal.visitsTo('feed')).toBe(1);
    await eventually(() => device.heard('connect').length).toBeGreaterThan(1);
    releaseTwo();
    await eventually(finishedRuns).toBe(1);
    scene.release();
    await eventually(() => one.process.output.stderr).toContain('Lost the connection that held a lock');
    await expectNothingLost(scene);
    expect(saving.statuses).toEqual(new Set([200, 503]));
  });

  test('after an orderly restart, a sign-out that a server missed still ends its socket, and events cross again', async () => {
    const [leaver, stayer] = [await one.signIn(), await one.signIn()];
    const [left, stayed] = [await two.connect(leaver), await two.connect(stayer)];
    // As if the other server had ended it just before the restart, with no time to say so.
    await site.query('delete from sessions where user_id = $1', [leaver.user.id]);
    await site.postgres.stop('SIGINT');
    await site.postgres.start();

    await eventually(() => left.heard('connect_error')).toEqual(['unauthorized']);
    await eventually(() => stayed.heard('connect')).toHaveLength(2);
    for (const id of listingIds.slice(0, 2)) expect((await one.as(stayer)('PUT', `/saved/${id}`)).status).toBe(200);
    const changed = () => stayed.heard('saved:changed').map(({ listingId }) => listingId);
    await eventually(() => changed().sort()).toEqual(listingIds.slice(0, 2).sort());
  });

  test('the schedule still fires, and one server takes the job', async () => {
    await site.query('delete from runs');
    addVillas(1);
    portal.visits.length = 0;
    // What the hourly schedule puts in the queue.
    await site.query(`insert into pgboss.job (name) values ('missed-run')`);
    await bothShowTheFeed();
    await eventually(finishedRuns).toBe(1);
    expect(portal.visitsTo('feed')).toBe(1);
  });

  test('their logs hold no token or chat text, even of a query that the database refused', async () => {
    const member = await one.signIn();
    const { socket, heard } = await one.connect(member);
    const thread = (await one.as(member)('POST', '/threads', {})).body;
    await site.query(`alter table chat_messages add check (text::uuid is null) not valid`);
    await site.query(`alter table users add check (push_token is null) not valid`);
    socket.emit('chat:send', { threadId: thread.id, text: QUESTION });
    await eventually(() => heard('chat:error')).toHaveLength(1);
    site.secrets.push('a-push-token');
    expect((await one.as(member)('PUT', '/me/push-token', { token: 'a-push-token' })).status).toBe(500);

    await eventually(site.logs).toMatch(/22P02[^]*23514/);
    const logs = site.logs();
    expect(site.secrets.filter((secret) => logs.includes(secret))).toEqual([]);
  });

  test('they stop cleanly even while PostgreSQL is down', async () => {
    await site.postgres.stop('SIGQUIT');
    expect(await Promise.all([one.stop(), two.stop()])).toMatchObject([{ code: 0 }, { code: 0 }]);
  });
});
