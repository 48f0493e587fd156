import { afterAll, beforeAll, expect, test } from 'vitest';
import { matchWatches } from '../../src/features/watches';
import { caller, startTestServer } from '../support/server';
import { listen, signInAs } from './support';

const SECRET = 'only-nok-knows';
let server, nok, home, routes;

const query = async (text) => (await server.services.pool.query(text)).rows;
const rowsOf = async (table) => (await query(`select to_jsonb(t) as row from ${table} t`)).map(({ row }) => row);

/** The tables that hang from `users`, at any depth, with what a deletion does to each link. */
const memberLinks = () =>
  query(`
    with recursive links as (
      select conrelid, conkey, confdeltype from pg_constraint where confrelid = 'users'::regclass
      union select c.conrelid, c.conkey, c.confdeltype from pg_constraint c join links on c.confrelid = links.conrelid
    )
    select conrelid::regclass::text as table, attname as column, confdeltype = 'c' as cascades
    from links join pg_attribute on attrelid = conrelid and attnum = any(conkey)`);

async function memberRows() {
  const tables = new Set(['users', ...(await memberLinks()).map((link) => link.table)]);
  const rows = [];
  for (const table of tables) rows.push(...(await rowsOf(table)));
  return rows;
}

/** Calls a route with one id wherever an id could go, and a body that suits every route. */
function attempt(call, { method, path }, id) {
  const fields = { name: 'Mine', deal: 'rent', token: 'mine', language: 'en', text: 'condo', notify: false };
  const body = ['GET', 'DELETE'].includes(method) ? undefined : { ...fields, ids: [id], userId: nok.user.id };
  return call(method, `${path.replace(/\{\w+\}/g, id)}?ids=${id}&userId=${nok.user.id}`, body);
}

beforeAll(async () => {
  server = await startTestServer();
  [home] = await server.seed([{}]);
  const { paths } = (await server.call('GET', '/openapi.json')).body;
  routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { security }]) => ({
      method: method.toUpperCase(),
      path: path.replace(/^\/api/, ''),
      membersOnly: !!security?.every((way) => 'session' in way),
    })),
  );

  nok = (await signInAs(server)).body;
  const call = caller(server.url, nok.accessToken);
  await call('PUT', `/saved/${home}`);
  await call('PATCH', '/me', { favouriteAreas: [SECRET] });
  await call('PUT', '/me/push-token', { token: SECRET });
  await call('POST', '/watches', { name: SECRET, deal: 'rent' });
  await server.seed([{}]);
  expect(await matchWatches(server.services)).toEqual({ matches: 1, alerts: 1 });
  await call('POST', '/ai-search', { text: 'condo in Patong', language: 'en' });
  const threadId = (await call('POST', '/threads', {})).body.id;
  const { socket } = await listen(server.url, nok.accessToken);
  socket.emit('chat:send', { threadId, text: `Any condo? ${SECRET}` });
  await new Promise((resolve) => socket.once('chat:reply', resolve));
  socket.close();
  Object.assign(nok, { call, threadId });
});
afterAll(() => server.close());

test('the routes that refuse a guest are exactly those that the API documents as members only', async () => {
  for (const route of routes.filter(({ path }) => !path.startsWith('/auth'))) {
    const { status } = await attempt(server.call, route, home);
    const name = `${route.method} ${route.path}`;
    if (route.membersOnly) expect(status, name).toBe(401);
    else expect(status, name).not.toBe(401);
  }
  expect(routes.filter((route) => route.membersOnly).length).toBeGreaterThan(10);
});

test("no member route or socket event shows or changes another member's data", async () => {
  const before = await memberRows();
  const ids = [home, ...new Set(before.flatMap((row) => row.id ?? []))];
  const onNoks = await listen(server.url, nok.accessToken);

  for (const route of routes.filter(({ membersOnly }) => membersOnly)) {
    const other = await server.member();
    for (const id of ids) {
      const { status, body } = await attempt(other.call, route, id);
      const name = `${route.method} ${route.path}`;
      expect(status, name).toBeLessThan(500);
      const shown = JSON.stringify(body);
      for (const hers of [SECRET, ...ids.filter((each) => typeof each === 'string' && each !== id && each !== home)]) {
        expect(shown, name).not.toContain(hers);
      }
      if (route.path === '/saved') expect(body.items).toEqual([]);
    }
  }

  const other = await server.member();
  const onOthers = await listen(server.url, await other.token());
  onOthers.socket.emit('chat:send', { threadId: nok.threadId, text: 'What did I ask?' });
  await expect.poll(() => onOthers.events.map(([name]) => name), { timeout: 30_000 }).toEqual(['chat:error']);
  expect(await memberRows()).toEqual(expect.arrayContaining(before));

  // Each socket's own event comes last, so anything misdirected would have come before it.
  await nok.call('PUT', `/saved/${home}`);
  await nok.call('PATCH', '/me', {});
  await other.call('PATCH', '/me', {});
  await expect
    .poll(() => onNoks.events.map(([name]) => name).sort(), { timeout: 30_000 })
    .toEqual(['me:changed', 'saved:changed']);
  await expect
    .poll(() => onOthers.events.map(([name]) => name), { timeout: 30_000 })
    .toEqual(['chat:error', 'me:changed']);
  for (const { socket } of [onNoks, onOthers]) socket.close();
});

test('every column that names a member, or something of theirs, is erased with them', async () => {
  const links = await memberLinks();
  expect(links.filter((link) => !link.cascades)).toEqual([]);

  const nouns = [...new Set(links.flatMap(({ table }) => table.split('_').at(-1).replace(/e?s$/, '')))];
  const columns = await query(`
    select table_name as table, column_name as column, true as cascades from information_schema.columns
    where table_schema = 'public' and column_name ~ '(user|member|owner|account)|^(${nouns.filter((noun) => noun !== 'listing').join('|')})e?_id$'`);
  expect(columns.length).toBeGreaterThan(5);
  expect(links).toEqual(expect.arrayContaining(columns));
});

test('deletion leaves no trace in any table, and ends the sessions and sockets of every device', async () => {
  const laptop = (await signInAs(server)).body;
  const sockets = await Promise.all([nok, laptop].map(({ accessToken }) => listen(server.url, accessToken)));
  const traces = async () => {
    const found = [];
    for (const { tablename } of await query(`select tablename from pg_tables where schemaname = 'public'`)) {
      const text = JSON.stringify(await rowsOf(tablename));
      if ([nok.user.id, nok.threadId, SECRET].some((trace) => text.includes(trace))) found.push(tablename);
    }
    return found;
  };
  expect(await traces()).toEqual(expect.arrayContaining(['users', 'sessions', 'saved_listings', 'chat_messages']));

  expect((await nok.call('DELETE', '/me')).status).toBe(204);
  expect(await traces()).toEqual([]);
  await Promise.all(sockets.map(({ ended }) => ended));
  expect((await caller(server.url, laptop.accessToken)('GET', '/me')).status).toBe(401);
  expect((await server.call('POST', '/auth/refresh', { refreshToken: laptop.refreshToken })).status).toBe(401);
  expect((await signInAs(server)).body.user).toMatchObject({ favouriteAreas: [] });
});
