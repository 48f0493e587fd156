import { describe, expect, test } from 'vitest';
import { useCatalogue } from './support';

const world = useCatalogue({ LINK_CHECKS_PER_DAY: '60', RATE_LIMIT_PER_MINUTE: '100000' });
const { home, homes, run, listing, found, history, idOf } = world;
const patiently = { timeout: 30_000 };

async function portalWith(rows, name = 'A', options = {}) {
  const portal = Object.assign(await world.portal(name, { checkLinks: true }), { rows });
  await run(options);
  return portal;
}

const refs = () =>
  found()
    .map(({ sourceRef }) => sourceRef)
    .sort();

describe('the daily visits', () => {
  test('a dead link on one portal leaves the listing pointing at the other', async () => {
    const b = await portalWith([home('b')], 'B');
    const a = await portalWith([home('a')], 'A');
    const [{ id, sourcePortal }] = found();
    expect(sourcePortal).toBe(a.name);
    a.pages.a = 404;
    expect((await run()).of(a).removed).toEqual({ dead_link: 1 });
    expect(found()).toMatchObject([{ id, sourcePortal: b.name, sourceUrl: `${b.origin}/homes/b` }]);
  });

  test('a redirect to search is death, one to a new address is kept, and a wall is no evidence', async () => {
    const portal = await portalWith(homes(6));
    const to = (location) => ({ status: 308, headers: { location } });
    portal.pages = { h0: to('/search'), h1: to('/homes/h1-sea-view'), h2: 403, h3: 410, h4: { status: 202 } };
    await run();
    expect(refs()).toEqual(['h1', 'h2', 'h4', 'h5']);
    portal.rows[1].price = 24_000;
    await run({ checkLinks: false });
    expect(await listing(portal, 'h1')).toMatchObject({
      priceThb: 24_000,
      sourceUrl: `${portal.origin}/homes/h1-sea-view`,
    });
  });

  test('after a dead link, the feed alone brings nothing back, and the link alone does not either', async () => {
    const portal = await portalWith(homes(2));
    portal.pages.h0 = 404;
    await run();
    portal.rows[0].price = 24_000;
    await run();
    expect(refs()).toEqual(['h1']);
    const row = portal.rows.shift();
    portal.pages = {};
    await run();
    expect(refs()).toEqual(['h1']);
    portal.rows.push(row);
    expect((await run()).of(portal).returned).toBe(1);
    expect(await history(await idOf(portal, 'h0'))).toEqual(['seen', 'gone: dead_link', 'back']);
  });

  test('a link is dead after three days running of errors, however many runs a day has', async () => {
    const portal = await portalWith(homes(3));
    portal.pages = { h0: 500, h1: 500 };
    for (const days of [1, 0, 0, 1]) await run({ days });
    expect(refs()).toHaveLength(3);
    portal.pages = { h0: 500 };
    await run();
    portal.pages = { h1: 500 };
    await run({ days: 0 });
    expect(await history(await idOf(portal, 'h0'))).toEqual(['seen', 'gone: dead_link', 'back']);
    expect(await history(await idOf(portal, 'h1'))).toEqual(['seen']);
  });

  test('errors count for nothing while no link of the source answers', async () => {
    const portal = await portalWith(homes(3));
    portal.pages['*'] = 503;
    for (let day = 0; day < 4; day++) await run();
    expect(refs()).toHaveLength(3);
  });

  test('the links of a source whose read failed are left alone', async () => {
    const portal = await portalWith(homes(2));
    Object.assign(portal, { feed: { status: 503 }, pages: { '*': 404 }, visits: [] });
    await run();
    expect([portal.visits, refs()]).toEqual([[], ['h0', 'h1']]);
  });

  test('when most links die at once they are held, until a later day agrees or the operator does', async () => {
    const portal = await portalWith(homes(20));
    const fault = { '*': 404, h0: 200 };
    for (const [pages, days, held] of [
      [fault, 1, 19],
      [fault, 0.1, 19],
      [{}, 0.9, 0],
      [fault, 1, 19],
    ]) {
      portal.pages = pages;
      expect((await run({ days })).of(portal)).toMatchObject({ held, removed: {} });
    }
    expect((await run()).of(portal)).toMatchObject({ held: 0, removed: { dead_link: 19 } });
    portal.pages = {};
    await run();
    portal.pages = fault;
    expect((await run({ acceptRemovals: [portal.name] })).of(portal).removed).toEqual({ dead_link: 19 });
  });

  test('a dead link settles a removal that the feed left held', async () => {
    const portal = await portalWith(homes(20));
    Object.assign(portal, { rows: [], pages: { h3: 404 } });
    expect((await run()).of(portal)).toMatchObject({ held: 19, removed: { dead_link: 1 } });
  });

  test("saved listings go first, then new ones, then those longest unchecked, within the day's budget", async () => {
    const portal = await portalWith(homes(130));
    const [firstDay, member] = [portal.visits.splice(0), await world.server.member()];
    expect(firstDay).toHaveLength(60);
    await run({ days: 0.1 });
    expect(portal.visits).toEqual([]);

    await member.call('PUT', `/saved/${await idOf(portal, firstDay[0])}`);
    portal.rows.push(home('new', {}, -100));
    await run({ days: 0.9 });
    const secondDay = portal.visits.splice(0);
    expect(secondDay.filter((ref) => firstDay.includes(ref))).toEqual([firstDay[0]]);
    expect(secondDay).toContain('new');
    await run();
    expect(portal.visits.filter((ref) => secondDay.includes(ref))).toEqual([firstDay[0]]);
    expect(new Set([...firstDay, ...secondDay, ...portal.visits]).size).toBe(131);
  });

  test("feed changes and another host's verdicts go live while a slow host is still answering", async () => {
    const slow = await portalWith([home('slow', {}, 900)], 'A');
    const quick = await portalWith(homes(2), 'B');
    let answer;
    slow.pages.slow = new Promise((resolve) => (answer = resolve));
    slow.rows.push(home('new', {}, 800));
    quick.pages.h0 = 404;
    const running = run();
    await expect.poll(refs, patiently).toEqual(['h1', 'new', 'slow']);
    answer();
    await running;
  });
});

describe('visits for people', () => {
  const report = async (portal, ref) => world.server.call('POST', `/listings/${await idOf(portal, ref)}/report`);
  const checkedAt = async (portal, ref) =>
    (
      await world.rows(
        'select max(checked_at) as at from link_checks join adverts a on a.id = advert_id where listing_id = $1',
        [await idOf(portal, ref)],
      )
    )[0].at;

  test('opening a listing that has had no visit for a day queues one', async () => {
    const portal = await portalWith(homes(3));
    Object.assign(portal, { pages: { h0: 404 }, visits: [] });
    await listing(portal, 'h2');
    await checkedAt(portal, 'h2');
    world.wait(1.5);
    await listing(portal, 'h0');
    await listing(portal, 'h1');
    await expect.poll(found, patiently).toHaveLength(2);
    await expect
      .poll(() => found().find((card) => card.sourceRef === 'h1').lastCheckedAt, patiently)
      .toBe(world.now().toISOString());
    expect(portal.visits.sort()).toEqual(['h0', 'h1']);
    world.wait(0.5);
  });

  test('a report removes nothing by itself, nor gets round a hold, and is rate-limited', async () => {
    const portal = await portalWith(homes(20));
    portal.pages['*'] = 404;
    await run();
    world.wait(0.1);
    expect((await report(portal, 'h0')).status).toBe(202);
    await expect.poll(() => checkedAt(portal, 'h0'), patiently).toEqual(world.now());
    portal.pages = {};
    await run({ days: 0.8 - 0.1 });
    world.wait(0.01);
    await report(portal, 'h1');
    await expect.poll(() => checkedAt(portal, 'h1'), patiently).toEqual(world.now());
    expect(
      await world.rows(`select from listing_history where kind = 'gone' and listing_id = $1`, [
        await idOf(portal, 'h0'),
      ]),
    ).toEqual([]);
    expect(found()).toHaveLength(20);

    portal.pages.h2 = 404;
    await report(portal, 'h2');
    await expect.poll(found, patiently).toHaveLength(19);

    expect((await world.server.call('POST', `/listings/${crypto.randomUUID()}/report`)).status).toBe(404);
    expect((await world.server.call('POST', '/listings/nonsense/report')).status).toBe(400);
    const answers = await Promise.all(Array.from({ length: 11 }, () => report(portal, 'h3')));
    expect(answers.map(({ status }) => status)).toContain(429);
  });
});
