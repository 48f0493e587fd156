import { bangkokDay, DAY_MS } from '@haabaan/core/calendar';
import { describe, expect, test, vi } from 'vitest';
import { reportStatus } from '../../src/features/catalogue';
import { useCatalogue } from './support';

const world = useCatalogue();
const { home, homes, run, listing, found, history } = world;

async function portalWith(rows) {
  const portal = await world.portal('A');
  portal.rows = rows;
  await run();
  return portal;
}

async function statusOf({ name }) {
  const { services, sourcesFile } = world.server;
  return (await reportStatus(services, { sourcesFile }, () => {})).sources.find(({ portal }) => portal === name);
}

describe('a healthy read', () => {
  test('Acceptance check 7: a saved listing that ingestion marks inactive leaves search and stays in Saved', async () => {
    const portal = await portalWith(homes(2));
    const { id, lastCheckedAt } = await listing(portal, 'h0');
    const member = await world.server.member();
    await member.call('PUT', `/saved/${id}`);
    const emit = vi.spyOn(world.server.services.io, 'emit');

    portal.rows.shift();
    expect((await run()).of(portal)).toMatchObject({ outcome: 'good', unchanged: 1, removed: { removed: 1 } });

    const gone = {
      id,
      status: 'inactive',
      inactiveReason: 'removed',
      inactiveAt: world.now().toISOString(),
      lastCheckedAt,
    };
    expect(found()).toMatchObject([{ sourceRef: 'h1', lastCheckedAt: world.now().toISOString() }]);
    expect(await listing(portal, 'h0')).toMatchObject(gone);
    expect((await member.call('GET', '/saved')).body.items).toMatchObject([{ listing: gone }]);
    expect(emit).toHaveBeenCalledWith('listings:changed');
  });

  test('a row that says rented or sold is inactive, and one that arrives so is never listed', async () => {
    const portal = await portalWith(homes(2));
    portal.rows = [home('h0', { status: 'rented' }), home('h1', { status: 'ขายแล้ว' }), home('new', { status: 'sold' })];
    expect((await run()).of(portal)).toMatchObject({ added: 0, removed: { rented: 1, sold: 1 } });
    expect((await listing(portal, 'h0')).inactiveReason).toBe('rented');
    expect((await listing(portal, 'h1')).inactiveReason).toBe('sold');
    expect(found()).toEqual([]);
  });

  test('an advert that is back keeps its id and first-seen date, and is not seen anew', async () => {
    const portal = await portalWith(homes(2));
    const before = await listing(portal, 'h0');
    portal.rows.shift();
    await run();
    portal.rows = homes(2);
    expect((await run()).of(portal)).toMatchObject({ added: 0, returned: 1 });
    expect(await listing(portal, 'h0')).toEqual(
      expect.objectContaining({
        id: before.id,
        firstSeenAt: before.firstSeenAt,
        status: 'active',
        inactiveAt: null,
        lastCheckedAt: world.now().toISOString(),
      }),
    );
    expect(await history(before.id)).toEqual(['seen', 'gone: removed', 'back']);
  });

  test('history records prices and details, each row lasting until the next, and not a new order of photos', async () => {
    const portal = await world.portal('A');
    const photos = [`${portal.origin}/1.jpg`, `${portal.origin}/2.jpg`];
    portal.rows = [home('a', { photos })];
    await run();
    const { id, photos: shown } = await listing(portal, 'a');
    portal.rows = [home('a', { photos: photos.toReversed() })];
    await run();
    expect(found()[0].photos).toEqual(shown.toReversed());
    for (const fields of [{ price: 24_000 }, { price: 24_000, area_m2: 62 }]) {
      portal.rows = [home('a', fields)];
      await run();
    }
    const rows = await world.rows('select * from listing_history where listing_id = $1 order by id', [id]);
    expect(rows).toMatchObject([
      { kind: 'seen', price_thb: 25_000, price_before: null, until: rows[1].at },
      { kind: 'price', price_thb: 24_000, price_before: 25_000, until: rows[2].at },
      { kind: 'details', area_m2: 62, price_before: null, until: null },
    ]);
  });

  test('a row is listed where it says, whatever the feed is for', async () => {
    const portal = await world.portal('A', { defaults: { city: 'Phuket' } });
    portal.rows = [home('a', { type: 'villa', city: 'Krabi', area: 'Ao Nang', lat: 8.04, lng: 98.82 })];
    await run();
    expect(found()).toMatchObject([{ city: 'Krabi' }]);
  });

  test('a first import is new only by its posted dates; later arrivals are new when first seen', async () => {
    const portal = await portalWith([home('old'), home('dated', { posted_at: '2026-12-30T00:00:00Z' }, 100)]);
    portal.rows.push(home('later', { posted_at: '2026-01-01' }, 200));
    await run();
    const newAt = async (ref) =>
      (await world.rows('select new_at from listings where id = $1', [await world.idOf(portal, ref)]))[0].new_at;
    expect([await newAt('old'), await newAt('dated'), await newAt('later')]).toEqual([
      null,
      new Date('2026-12-30T00:00:00Z'),
      world.now(),
    ]);
  });

  test('a repeated ref is one advert, whichever row comes first', async () => {
    const rows = [
      home('a'),
      home('a', { price: 26_000 }),
      home('a'),
      home('b', {}, 100),
      home('b', { status: 'sold' }),
    ];
    const portal = await portalWith(rows);
    const [first] = found();
    portal.rows = rows.toReversed();
    const summary = (await run()).of(portal);
    expect(summary).toMatchObject({ added: 0, changed: 0, unchanged: 1 });
    expect(summary.refusals[0].reason).toMatch(/repeated/);
    expect(found()).toMatchObject([{ id: first.id, priceThb: first.priceThb }]);
  });

  test('text that means something to SQL or JSON stays text', async () => {
    const ref = `"a\\",'; drop table adverts; --{}`;
    const portal = await portalWith([home(ref, { url: null, description: 'one\u0000 \ud800 "two" \\u0000 $1' })]);
    portal.rows = [home(ref, { url: null, price: 3_000_000_000, deal: 'sale', description: '"two" \\u0000 $1' })];
    await run();
    expect(await listing(portal, ref)).toMatchObject({
      sourceRef: ref,
      priceThb: 3_000_000_000,
      description: '"two" \\u0000 $1',
    });
  });

  test('an expiry date takes effect though the feed has not changed, and a later one brings the advert back', async () => {
    const portal = await world.portal('A', { format: 'trovit' });
    const feedUntil = (days) => ({
      headers: { etag: '"same"' },
      body: `<trovit><ad><id>a</id><type>For Rent</type><property_type>Condo</property_type><price>25000</price><city>Phuket</city>
        <expiration_date>${bangkokDay(world.now().getTime() + days * DAY_MS)}</expiration_date></ad></trovit>`,
    });
    const expiring = (portal.feed = feedUntil(2));
    await run();
    expect(found()).toHaveLength(1);
    portal.feed = { status: 304 };
    expect((await run({ days: 3 })).of(portal).removed).toEqual({ removed: 1 });
    portal.feed = expiring;
    await run();
    expect(found()).toEqual([]);
    portal.feed = feedUntil(30);
    expect((await run()).of(portal).returned).toBe(1);
  });

  test('an answer of "not modified" confirms what was listed and keeps the count of refused rows', async () => {
    const portal = await portalWith([home('a'), home('b', { price: 'on request' })]);
    expect((await run()).of(portal)).toMatchObject({ outcome: 'good', unchanged: 1, refused: 1 });
    expect(portal.notModified).toBe(1);
    expect(found()).toMatchObject([{ lastCheckedAt: world.now().toISOString() }]);
    expect(await statusOf(portal)).toMatchObject({ attention: [], active: 1, refused: 1, confirmedShare: 1 });
  });
});

describe('a read that fails', () => {
  test.each([
    ['a 503', () => ({ status: 503 })],
    ['a challenge page', () => ({ body: '<html><title>Just a moment...</title></html>' })],
    [
      'a feed cut short',
      () => ({ body: JSON.stringify([home('new', {}, -100), home('h0', { price: 9000 }), home('h1')]).slice(0, -20) }),
    ],
  ])('%s changes nothing, and other sources go on', async (_, answer) => {
    const portal = await portalWith(homes(30));
    const before = found();
    const other = await world.portal('B');
    other.rows = [home('b', { deal: 'sale', price: 3e6 })];
    portal.feed = answer();
    const summary = await run();
    expect([summary.of(portal), summary.of(other)]).toMatchObject([{ outcome: 'failed', added: 0 }, { added: 1 }]);
    expect(found()).toEqual(before);
    expect((await statusOf(portal)).attention[0]).toMatch(/last read failed/);

    portal.feed = null;
    expect((await run()).of(portal)).toMatchObject({ outcome: 'good', added: 0, returned: 0 });
    expect(await history(before[0].id)).toEqual(['seen']);
  });

  test('adverts go stale after more than seven days, and return with a feed that has not changed', async () => {
    const portal = await portalWith(homes(3));
    portal.feed = { status: 503 };
    await run({ days: 7 });
    expect(found()).toHaveLength(3);
    expect((await run()).of(portal).removed).toEqual({ stale: 3 });
    portal.feed = null;
    expect((await run()).of(portal).returned).toBe(3);
    expect(await history(found()[0].id)).toEqual(['seen', 'gone: stale', 'back']);
  });

  test('a source dropped from the file goes stale', async () => {
    const portal = await portalWith(homes(2));
    await run({ named: [] });
    expect((await statusOf(portal)).attention).toEqual([expect.stringMatching(/no longer names it/)]);
    expect((await run({ days: 7, named: [] })).of(portal)).toMatchObject({ outcome: 'dropped', removed: { stale: 2 } });
    expect(await statusOf(portal)).toBeUndefined();
  });

  test('a row that can no longer be read keeps its values unconfirmed, until it is stale or mended', async () => {
    const portal = await portalWith(homes(3));
    const confirmed = world.now().toISOString();
    portal.rows = homes(3).map((row, index) => (index < 2 ? { ...row, price: 'call us' } : row));
    await run();
    expect(found().find((card) => card.sourceRef === 'h0')).toMatchObject({
      priceThb: 25_000,
      lastCheckedAt: confirmed,
    });
    portal.rows[1] = homes(3)[1];
    await run({ days: 7 });
    expect(await listing(portal, 'h0')).toMatchObject({ inactiveReason: 'stale', lastCheckedAt: confirmed });
    expect(await listing(portal, 'h1')).toMatchObject({ status: 'active', lastCheckedAt: world.now().toISOString() });
  });
});

describe('a read that lacks most adverts', () => {
  test.each([
    [20, 10, 'good'],
    [20, 9, 'held'],
    [19, 1, 'good'],
    [3, 0, 'held'],
  ])('of %i adverts, a read of %i is %s', async (before, after, outcome) => {
    const portal = await portalWith(homes(before));
    portal.rows = homes(after);
    expect((await run()).of(portal).outcome).toBe(outcome);
    expect(found()).toHaveLength(outcome === 'held' ? before : after);
  });

  test('additions apply at once, and removals when a later day agrees', async () => {
    const portal = await portalWith(homes(30));
    const confirmed = world.now().toISOString();
    portal.rows = [...homes(5), ...homes(40, 'new').map((row) => ({ ...row, bedrooms: 3 }))];
    expect((await run()).of(portal)).toMatchObject({ outcome: 'held', added: 40, held: 25, removed: {} });
    expect((await listing(portal, 'h29')).lastCheckedAt).toBe(confirmed);
    expect(await statusOf(portal)).toMatchObject({
      held: 25,
    });
    expect((await run({ days: 0.5 })).of(portal)).toMatchObject({ held: 25, removed: {} });
    expect((await run({ days: 0.5 })).of(portal)).toMatchObject({ outcome: 'good', held: 0, removed: { removed: 25 } });
    expect(found()).toHaveLength(45);
  });

  test('a feed that recovers loses nothing, and its next fault is held afresh', async () => {
    const portal = await portalWith(homes(30));
    for (const count of [0, 30, 2, 30]) {
      portal.rows = homes(count);
      expect((await run()).of(portal)).toMatchObject({ held: 30 - count, removed: {} });
    }
    expect(found().map((card) => card.lastCheckedAt)).toEqual(Array(30).fill(world.now().toISOString()));
  });

  test("the operator's word applies them", async () => {
    const portal = await portalWith(homes(30));
    portal.rows = homes(5);
    await run();
    await expect(run({ days: 0, acceptRemovals: ['Nobody'] })).rejects.toThrow(/No source is called "Nobody"/);
    expect((await run({ days: 0, acceptRemovals: [portal.name] })).of(portal)).toMatchObject({
      held: 0,
      removed: { removed: 25 },
    });
  });
});

describe('a run', () => {
  test('a dry run says what would change and stores nothing', async () => {
    const portal = await portalWith(homes(3));
    const other = await world.portal('B');
    other.rows = homes(2);
    portal.rows = [home('h0', { price: 20_000 }), home('h1', { status: 'sold' }), home('new')];
    const stored = () =>
      world.rows('select *, (select count(*) from runs) runs, (select count(*) from sources) sources from catalogue');
    const before = await stored();
    const summary = await run({ dryRun: true });
    expect(summary.of(portal)).toMatchObject({ added: 1, changed: 1, removed: { sold: 1, removed: 1 } });
    expect(summary.of(other).added).toBe(2);
    expect(await stored()).toEqual(before);
  });

  test('a time earlier than the last run is refused', async () => {
    await run();
    await expect(run({ asOf: '2026-01-01T00:00:00Z' })).rejects.toThrow(/earlier than the last run/);
  });
});
