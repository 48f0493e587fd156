import { afterAll, beforeAll, expect, test } from 'vitest';
import { matchWatches } from '../../src/features/watches';
import { listen } from '../accounts/support';
import { startTestServer } from '../support/server';
import { CONDOS, watcher } from './support';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function arrive(homes) {
  const ids = await server.seed(homes);
  await matchWatches(server.services);
  return ids;
}

test('omitted lists are empty, omitted bounds are null and omitted switches are on', async () => {
  const { call } = await server.member();
  const { body } = await call('POST', '/watches', { name: '  ทุกอย่าง ', deal: 'sale' });
  expect(body).toMatchObject({ name: 'ทุกอย่าง', deal: 'sale', notify: true, active: true, unseenCount: 0 });
  expect(body).toMatchObject({ cities: [], areas: [], types: [], facilities: [], priceMin: null, bedroomsMax: null });
  expect((await call('GET', '/watches')).body.items).toEqual([body]);
});

test('a change keeps the fields that it leaves out, and null clears a bound', async () => {
  const { watch, change } = await watcher(server, { areas: ['Kata'], facilities: ['pool'], notify: false });
  expect((await change({ active: false })).body).toEqual({ ...watch, active: false });
  expect((await change({ priceMax: null })).body).toEqual({ ...watch, active: false, priceMax: null });
});

test('Acceptance check 5: the server refuses a minimum above the maximum, and every other bad field', async () => {
  const { call, change, watch } = await watcher(server);
  for (const [field, bad] of [
    ['priceMax', { priceMin: 50_000, priceMax: 20_000 }],
    ['priceMax', { priceMin: 30_001 }],
    ['priceMin', { priceMin: 10.5 }],
    ['priceMin', { priceMin: -1 }],
    ['bedroomsMax', { bedroomsMin: 2, bedroomsMax: 1 }],
    ['name', { name: '   ' }],
    ['name', { name: 'ก'.repeat(61) }],
    ['name', { name: 'a\0b' }],
    ['cities', { cities: ['\ud800'] }],
    ['deal', { deal: null }],
    ['types', { types: ['castle'] }],
  ]) {
    for (const answer of [await call('POST', '/watches', { ...CONDOS, ...bad }), await change(bad)]) {
      expect(answer).toMatchObject({ status: 400, body: { code: 'invalid', message: expect.stringContaining(field) } });
    }
  }
  expect((await call('GET', '/watches')).body.items).toEqual([watch]);
  expect((await change({ name: 'ก'.repeat(60), priceMin: 30_000 })).status).toBe(200);
});

test('thirty calls at once make twenty watches, and deleting one frees its place', async () => {
  const { call } = await server.member();
  const answers = await Promise.all(Array.from({ length: 30 }, () => call('POST', '/watches', CONDOS)));
  expect(answers.filter(({ body }) => body.code === 'too_many_watches')).toHaveLength(10);
  const { items } = (await call('GET', '/watches')).body;
  expect(items).toHaveLength(20);
  expect((await call('DELETE', `/watches/${items[0].id}`)).status).toBe(204);
  expect((await call('POST', '/watches', CONDOS)).status).toBe(200);
});

test('two changes at once cannot cross the bounds between them', async () => {
  const { change } = await watcher(server);
  for (let attempt = 0; attempt < 10; attempt++) {
    await change({ priceMin: 10_000, priceMax: 30_000 });
    const answers = await Promise.all([change({ priceMin: 25_000 }), change({ priceMax: 15_000 })]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 400]);
  }
});

test('matches come newest first in pages, and only the first page resets the count', async () => {
  const { call, watch, unseen, matches } = await watcher(server);
  const priced = (count) => Array.from({ length: count }, (_, index) => ({ priceThb: 10_000 + index }));
  const monday = await arrive(priced(45));
  const tuesday = await arrive(priced(3));
  expect(await unseen()).toBe(48);

  const first = (await call('GET', `/watches/${watch.id}/matches`)).body;
  expect([first.items.length, await unseen()]).toEqual([20, 0]);
  const wednesday = await arrive(priced(1));
  const second = (await call('GET', `/watches/${watch.id}/matches?cursor=${first.nextCursor}`)).body;
  expect(second.items.map(({ listing }) => listing.id)).toEqual(monday.slice(17, 37));
  expect(await unseen()).toBe(1);
  expect((await matches()).map(({ id }) => id)).toEqual([...wednesday, ...tuesday, ...monday]);

  expect((await call('GET', `/watches/${watch.id}/matches?cursor=x`)).status).toBe(400);
  expect((await call('GET', `/watches/${watch.id}/matches?cursor=999999999_999999999`)).status).toBe(200);
});

test('an alert is kept until its own member acknowledges it, and is silent while its watch is off', async () => {
  const [nok, other] = [await watcher(server), await watcher(server, { deal: 'sale' })];
  await arrive([{}, {}]);
  const [alert] = await nok.alerts();
  expect(alert).toMatchObject({ watchId: nok.watch.id, watchName: 'Kata condos', count: 2, viewed: false });

  await other.call('POST', '/alerts/acknowledge', { ids: [alert.id] });
  expect(await other.alerts()).toEqual([]);
  await nok.change({ notify: false });
  expect(await nok.alerts()).toEqual([]);
  await nok.change({ notify: true });
  await nok.matches();
  expect(await nok.alerts()).toEqual([{ ...alert, viewed: true }]);

  for (const ids of [[alert.id], [alert.id], []])
    expect((await nok.call('POST', '/alerts/acknowledge', { ids })).status).toBe(204);
  expect(await nok.alerts()).toEqual([]);
  expect(await nok.matches()).toHaveLength(2);
});

test("another member's watch cannot be read, changed or deleted", async () => {
  const [{ watch, unseen }, other] = [await watcher(server), await server.member()];
  await arrive([{}]);
  const path = `/watches/${watch.id}`;
  for (const args of [
    ['GET', `${path}/matches`],
    ['PATCH', path, { name: 'Mine' }],
    ['DELETE', path],
  ])
    expect((await other.call(...args)).status).toBe(404);
  expect(await unseen()).toBe(1);
});

test("a member's devices hear of each edit, new match and reset", async () => {
  const nok = await watcher(server);
  const { socket, events } = await listen(server.url, await nok.token());
  await nok.change({ notify: false });
  await arrive([{}]);
  await nok.matches();
  await nok.call('DELETE', `/watches/${nok.watch.id}`);
  await expect.poll(() => events.map(([name]) => name), { timeout: 30_000 }).toEqual(Array(4).fill('watches:changed'));
  socket.close();
});

test('deleting a watch or an account erases its matches and alerts', async () => {
  const [nok, lek] = [await watcher(server), await watcher(server)];
  await arrive([{}]);
  const stored = async () =>
    (
      await server.services.pool.query('select from watch_matches where watch_id = any($1)', [
        [nok.watch.id, lek.watch.id],
      ])
    ).rowCount;
  expect(await stored()).toBe(2);
  await nok.call('DELETE', `/watches/${nok.watch.id}`);
  await lek.call('DELETE', '/me');
  expect(await stored()).toBe(0);
});
