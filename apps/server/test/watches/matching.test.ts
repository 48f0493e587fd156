import { conditionsOf, meetsConditions } from '@haabaan/core/filter-rule';
import { DEALS, FACILITIES, HOME_TYPES } from '@haabaan/core/vocabulary';
import fc from 'fast-check';
import { afterEach, describe, expect, test } from 'vitest';
import { ingestSources } from '../../src/features/catalogue';
import { matchWatches } from '../../src/features/watches';
import { listen } from '../accounts/support';
import { useCatalogue } from '../catalogue/support';
import { watcher } from './support';

const world = useCatalogue();
const { home, homes, run, idOf, rows } = world;
afterEach(() => rows('delete from users'));

const portalWith = async (adverts, name = 'A', options = {}) =>
  Object.assign(await world.portal(name, options), { rows: adverts });
const refsOf = async (member) => (await member.matches()).map(({ sourceRef }) => sourceRef).sort();
const countsOf = async (member) => (await member.alerts()).map(({ count }) => count);
const NOTHING = { matches: 0, alerts: 0 };

/** A run that was killed after storing its adverts. */
async function runWithoutMatching() {
  world.wait(1);
  await ingestSources(world.server.services, { sources: await world.name() }, () => {});
}

test('Acceptance check 6: a new listing at 25,000 raises one alert, and one at 35,000 no match', async () => {
  const nok = await watcher(world.server);
  const { socket, events } = await listen(world.server.url, await nok.token());
  const portal = await portalWith([home('cheap')]);
  expect(await run()).toMatchObject({ matches: 1, alerts: 1 });
  portal.rows.push(home('dear', { price: 35_000 }, 100));
  expect(await run()).toMatchObject(NOTHING);

  const alerts = await nok.alerts();
  expect(alerts).toMatchObject([{ watchId: nok.watch.id, count: 1 }]);
  expect(await nok.unseen()).toBe(1);
  expect(await refsOf(nok)).toEqual(['cheap']);
  // Opening the matches sends the last event, so a second alert would have come before it.
  const heard = (wanted) => events.filter(([name]) => name === wanted).map(([, payload]) => payload);
  await expect.poll(() => heard('watches:changed').length, { timeout: 30_000 }).toBe(2);
  expect(heard('alert:new')).toEqual(alerts);
  socket.close();
});

test('a new portal of 800 adverts, 60 of them matching, raises one alert', async () => {
  const nok = await watcher(world.server);
  await portalWith(homes(800).map((row, index) => ({ ...row, price: index < 60 ? 25_000 : 45_000 })));
  expect(await run()).toMatchObject({ matches: 60, alerts: 1 });
  expect(await countsOf(nok)).toEqual([60]);
  expect(new Set(await refsOf(nok)).size).toBe(60);
});

describe('what is not new', () => {
  async function afterOneAlert(adverts) {
    const [nok, portal] = [await watcher(world.server), await portalWith(adverts)];
    await run();
    expect(await countsOf(nok)).toHaveLength(1);
    return portal;
  }

  test('the same feed with its photos reordered', async () => {
    const portal = await afterOneAlert([home('a', { photos: ['/1.jpg', '/2.jpg'] })]);
    portal.rows[0].photos.reverse();
    expect(await run()).toMatchObject(NOTHING);
  });

  test('a listing that is present on Monday, absent on Tuesday and back on Wednesday', async () => {
    const portal = await afterOneAlert(homes(2));
    const away = portal.rows.pop();
    await run();
    portal.rows.push(away);
    const wednesday = await run();
    expect([wednesday.of(portal).returned, wednesday]).toMatchObject([1, NOTHING]);
  });

  test('a feed of 200 that gives 503 for a day', async () => {
    const portal = await afterOneAlert(homes(200));
    portal.feed = { status: 503 };
    expect(await run()).toMatchObject(NOTHING);
    portal.feed = null;
    expect(await run()).toMatchObject(NOTHING);
  });

  test('a repost', async () => {
    const portal = await afterOneAlert([home('101', { title_en: 'Corner unit' })]);
    portal.rows = [home('207', { title_en: 'Corner unit' })];
    const next = await run();
    expect([next.of(portal).reposted, next]).toMatchObject([1, NOTHING]);
  });

  test("another portal's twin", async () => {
    await afterOneAlert([home('a')]);
    const other = await portalWith([home('b', { price: 25_400 }, 25)], 'B');
    const next = await run();
    expect([next.of(other).merged, next]).toMatchObject([1, NOTHING]);
  });

  test('a price that falls into the band', async () => {
    const portal = await afterOneAlert([home('a'), home('b', { price: 35_000 }, 100)]);
    portal.rows[1].price = 28_000;
    expect(await run()).toMatchObject(NOTHING);
  });
});

test('twins that arrive together are one match', async () => {
  await watcher(world.server);
  await portalWith([home('a')]);
  await portalWith([home('b', {}, 10)], 'B');
  expect(await run()).toMatchObject({ matches: 1, alerts: 1 });
});

test('a listing whose link is found dead in the same run raises nothing', async () => {
  const nok = await watcher(world.server);
  const portal = await portalWith(homes(2), 'A', { checkLinks: true });
  portal.pages.h0 = 404;
  await run();
  expect(await countsOf(nok)).toEqual([1]);
  expect(await refsOf(nok)).toEqual(['h1']);
});

test('a match that has since gone stays in the list, marked inactive', async () => {
  const [nok, portal] = [await watcher(world.server), await portalWith([home('a')])];
  await run();
  portal.rows[0].status = 'rented';
  await run();
  expect(await nok.matches()).toMatchObject([{ id: await idOf(portal, 'a'), status: 'inactive' }]);
});

test('with notify off a watch only records, and switched off it misses that day for good', async () => {
  const [silent, off] = [
    await watcher(world.server, { notify: false }),
    await watcher(world.server, { active: false }),
  ];
  const portal = await portalWith([home('monday')]);
  expect(await run()).toMatchObject({ matches: 1, alerts: 0 });
  expect([await silent.unseen(), await off.unseen()]).toEqual([1, 0]);

  await Promise.all([silent.change({ notify: true }), off.change({ active: true })]);
  expect([await silent.alerts(), await off.alerts()]).toEqual([[], []]);
  portal.rows.push(home('tuesday', {}, 100));
  await run();
  expect([await refsOf(silent), await refsOf(off)]).toEqual([['monday', 'tuesday'], ['tuesday']]);
});

test('a watch matches only what is ingested after it, whatever date the run is given', async () => {
  const portal = await portalWith([home('before')]);
  await run();
  const now = world.now();
  world.server.setTime(now.getTime() + 1e10);
  const nok = await watcher(world.server);
  portal.rows.push(home('after', {}, 100));
  await run();
  expect(await refsOf(nok)).toEqual(['after']);
});

test('a dry run matches nothing, and takes nothing from the real run', async () => {
  const nok = await watcher(world.server);
  await portalWith([home('a')]);
  await run({ dryRun: true });
  expect(await nok.alerts()).toEqual([]);
  expect(await run()).toMatchObject({ matches: 1, alerts: 1 });
});

describe('interruption', () => {
  test('the next run makes up for one that never matched, in one alert', async () => {
    const [early, portal] = [await watcher(world.server), await portalWith([home('monday')])];
    await runWithoutMatching();
    const late = await watcher(world.server);
    portal.rows.push(home('tuesday', {}, 100));
    await run();
    expect([await countsOf(early), await countsOf(late)]).toEqual([[2], [1]]);
    expect(await refsOf(late)).toEqual(['tuesday']);
  });

  test('matching that dies between two batches of watches neither loses nor repeats anything', async () => {
    const { services } = world.server;
    const { watch } = await watcher(world.server);
    await rows(
      `insert into watches select (json_populate_record(w, json_build_object('id', gen_random_uuid()))).*
       from watches w, generate_series(2, 1500) where id = $1`,
      [watch.id],
    );
    const portal = await portalWith(homes(2));
    await runWithoutMatching();

    let batches = 0;
    const stopping = { throwIfAborted: () => expect(++batches, 'killed').toBe(1) };
    await expect(matchWatches({ ...services, stopping })).rejects.toThrow('killed');
    expect(await rows('select count(*) from watch_matches')).toEqual([{ count: 1000 }]);

    portal.rows.push(home('later', { price: 10_000 }, 500));
    expect(await run()).toMatchObject({ matches: 1000 + 500 * 3, alerts: 1500 });
    const totals = await rows('select distinct sum(count) as total from watch_matches group by watch_id');
    expect(totals).toEqual([{ total: 3 }]);
  });

  test('calls at once, and accounts deleted meanwhile, leave one alert for each watch that stays', async () => {
    const members = await Promise.all(Array.from({ length: 12 }, () => watcher(world.server)));
    await portalWith(homes(3));
    await runWithoutMatching();
    const leaving = members.slice(6).map(({ call }) => call('DELETE', '/me'));
    await Promise.all([1, 2, 3].map(() => matchWatches(world.server.services)));
    for (const { status } of await Promise.all(leaving)) expect(status).toBe(204);
    for (const member of members.slice(0, 6)) expect(await countsOf(member)).toEqual([3]);
  });
});

test('any watch matches exactly the listings that meet the filter rule', async () => {
  const some = (values) => fc.subarray([...values], { maxLength: 2 });
  const price = fc.constantFrom(10_000, 25_000, 30_000, 300_000, 3_000_000_000);
  const bound = (values) => fc.option(values, { freq: 2 });
  const filters = fc.record({
    deal: fc.constantFrom(...DEALS),
    cities: some(['Phuket', 'ภูเก็ต', 'Bangkok']),
    areas: fc.constantFrom([], [], ['Kata'], ['ป่าตอง', 'Kata']),
    types: some(HOME_TYPES),
    priceMin: bound(fc.constantFrom(10_000, 25_000)),
    priceMax: bound(fc.constantFrom(25_000, 30_000, 3_000_000_000)),
    bedroomsMin: bound(fc.constantFrom(0, 1)),
    bedroomsMax: bound(fc.constantFrom(1, 3)),
    facilities: some(FACILITIES.slice(0, 2)),
  });
  const listing = fc.record({
    deal: fc.constantFrom(...DEALS),
    type: fc.constantFrom(...HOME_TYPES),
    city: fc.constantFrom('Phuket', 'Bangkok'),
    areaName: fc.constantFrom('Kata', 'Patong', ''),
    priceThb: price,
    rentPeriod: fc.constantFrom('month', 'year'),
    bedrooms: fc.option(fc.nat(4)),
    facilities: fc.subarray(FACILITIES.slice(0, 3)),
  });
  const members = [];
  for (const each of fc.sample(filters, { seed: 6, numRuns: 40 })) members.push(await watcher(world.server, each));
  // More than one page of new listings.
  const listings = fc.sample(listing, { seed: 7, numRuns: 2100 });
  const ids = await world.server.seed(listings);
  expect((await matchWatches(world.server.services)).matches).toBeGreaterThan(1000);

  for (const { watch, matches } of members) {
    const expected = ids.filter((_, index) => meetsConditions(listings[index], conditionsOf(watch)));
    expect((await matches()).map(({ id }) => id).sort()).toEqual(expected.sort());
  }
});
