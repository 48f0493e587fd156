import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { SavedEngine } from '../../../mobile/src/features/saved/sync/saved-engine';
import { eraseAccounts, eraseOtherAccounts } from '../../../mobile/src/features/saved/sync/shelf';
import { startTestServer } from '../support/server';

let server, member, stored, storage, a, b, c;
beforeAll(async () => {
  server = await startTestServer();
  await server.seed([{}, {}, {}]);
  [a, b, c] = (await server.call('GET', '/listings')).body.items;
});
beforeEach(async () => {
  member = await server.member();
  stored = new Map();
  storage = {
    getString: (key) => stored.get(key),
    set: (key, value) => stored.set(key, value),
    remove: (key) => stored.delete(key),
    getAllKeys: () => [...stored.keys()],
  };
});
afterAll(() => server.close());

/** The app's engine on the real server. `after` runs between the server's work on a tap and its answer. */
function launch({ who = member, online = true, after = async (_count) => {} } = {}) {
  const app = { online, view: undefined, refused: [], sent: 0, engine: undefined };
  const call = async (...args) => {
    if (!app.online) throw new Error('offline');
    const { status, body } = await who.call(...args);
    if (args[0] !== 'GET') await after(++app.sent);
    if (status >= 400) throw Object.assign(new Error(body.message), body);
    return body;
  };
  app.engine = new SavedEngine(
    {
      memberId: who.id,
      storage,
      clocks: { wall: Date.now, monotonic: () => performance.now() },
      server: {
        list: () => call('GET', '/saved'),
        time: () => call('GET', '/time'),
        send: (id, saved, details) => call(saved ? 'PUT' : 'DELETE', `/saved/${id}`, details),
      },
      newId: () => crypto.randomUUID(),
      later: () => () => {},
      onRefused: (reason) => app.refused.push(reason),
    },
    (view) => (app.view = view),
  );
  return app;
}

function reconnect(app) {
  app.online = true;
  return app.engine.catchUp();
}
const onServer = async (who = member) => (await who.call('GET', '/saved')).body.items.map((item) => item.listing.id);

test('save, unsave, save while offline ends saved, and the heart never flickers while the server is slow', async () => {
  const shown = [];
  const after = async (count) => {
    if (count === 2) await new Promise((resolve) => setTimeout(resolve, 200));
    shown.push(app.view.items.has(a.id));
  };
  const app = launch({ online: false, after });
  app.engine.save(a);
  app.engine.remove(a.id);
  app.engine.save(a);
  expect(app.view.waiting).toBe(3);
  await reconnect(app);
  expect([shown, app.view.waiting, await onServer()]).toEqual([[true, true, true], 0, [a.id]]);
});

test('of three hearts the first is refused and the app is killed during the second: the others are saved once', async () => {
  let killed;
  const dead = new Promise((resolve) => (killed = resolve));
  const first = launch({ online: false, after: (count) => count === 2 && new Promise(() => killed()) });
  for (const card of [{ ...a, id: crypto.randomUUID() }, b, c]) first.engine.save(card);
  void reconnect(first);
  await dead;
  expect(first.refused).toEqual(['not_found']);

  const second = launch();
  expect(second.view.waiting).toBe(2);
  await second.engine.catchUp();
  expect([await onServer(), second.refused, second.view.waiting]).toEqual([[c.id, b.id], [], 0]);
});

test('two tabs share one queue, and either sends the taps of both', async () => {
  const [one, two] = [launch({ online: false }), launch({ online: false })];
  one.engine.save(a);
  two.engine.save(b);
  one.engine.noticeOtherTabs();
  one.engine.remove(b.id);
  one.engine.save(c);
  await reconnect(two);
  expect(await onServer()).toEqual([c.id, a.id]);
  await reconnect(one);
  expect([await onServer(), one.view.waiting]).toEqual([[c.id, a.id], 0]);
});

test("the next account sees and sends nothing of the last one's", async () => {
  const last = launch();
  last.engine.save(a);
  await last.engine.catchUp();
  last.online = false;
  last.engine.save(b);
  last.engine.stop();

  const who = await server.member();
  eraseOtherAccounts(storage, who.id);
  const next = launch({ who });
  await next.engine.catchUp();
  expect([next.view.items.size, next.sent, await onServer(who)]).toEqual([0, 0, []]);
  expect([...stored.keys()].join()).not.toContain(member.id);
});

test('taps outlast a session that ran out, and go at the next sign-in', async () => {
  const before = launch({ online: false });
  before.engine.save(a);
  before.engine.stop();
  eraseAccounts(storage, { spareTaps: true });
  await launch().engine.catchUp();
  expect(await onServer()).toEqual([a.id]);
});

test('when storage is full, the stored list gives way to a tap', async () => {
  const app = launch();
  await app.engine.catchUp();
  const room = stored.size;
  storage.set = (key, value) => {
    if (!stored.has(key) && stored.size >= room) throw new Error('full');
    stored.set(key, value);
  };
  app.online = false;
  app.engine.save(a);
  expect(launch({ online: false }).view.waiting).toBe(1);
});

test('damaged storage reads as empty', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.json()), (damage) => {
      for (const name of ['list', 'changes', 'clock', 'tap.1']) stored.set(`saved.v1.${member.id}.${name}`, damage);
      expect(launch({ online: false }).view).toMatchObject({ waiting: 0, loaded: false, items: new Map() });
    }),
    { seed: 4 },
  );
});
