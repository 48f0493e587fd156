import { describe, expect, test } from 'vitest';
import { useCatalogue } from './support';

const world = useCatalogue();
const { home, homes, run, listing, found, history, idOf } = world;

async function portals(...rows) {
  const started = [];
  for (const [index, each] of rows.entries())
    started.push(Object.assign(await world.portal('ABC'[index]), { rows: each }));
  await run();
  return started;
}

describe('two portals', () => {
  test.each([
    ['25 m apart at 25,400', 1, { price: 25_400 }, 25],
    ['at the same rent by the year', 1, { price: 300_000, rent_period: 'year' }, 0],
    ['35 m apart', 2, { price: 25_400 }, 35],
    ['at 26,000', 2, { price: 26_000 }, 25],
    ['with other bedrooms', 2, { bedrooms: 1 }, 0],
  ])('%s make %i', async (_, listings, fields, metres) => {
    await portals([home('a')], [home('b', fields, metres)]);
    expect(found()).toHaveLength(listings);
  });

  test.each([
    ['an approximate pin', { lat: null, lng: null }],
    ['unknown bedrooms', { bedrooms: null }],
  ])('%s never merges', async (_, fields) => {
    await portals([home('a', fields)], [home('b', fields)]);
    expect(found()).toHaveLength(2);
  });

  test('a twin joins the listing, which shows the newest advert and is not seen anew', async () => {
    const [a, b] = await portals([home('a')], []);
    const before = await listing(a, 'a');
    b.rows = [home('b', { price: 25_400, area_m2: 61 })];
    expect((await run()).of(b)).toMatchObject({ added: 1, merged: 1 });
    expect(await listing(b, 'b')).toMatchObject({
      id: before.id,
      firstSeenAt: before.firstSeenAt,
      adverts: [
        { portal: b.name, priceThb: 25_400, areaM2: 61 },
        { portal: a.name, priceThb: 25_000 },
      ],
    });
    expect(await history(before.id)).toEqual(['seen', 'merged']);
  });

  test('the newest is by posted date when both arrive together', async () => {
    const [a] = await portals([home('a', { posted_at: '2026-12-20' })], [home('b', { posted_at: '2026-12-01' })]);
    expect(found()).toMatchObject([{ sourcePortal: a.name }]);
  });

  test('a later price change is made in place and splits nothing', async () => {
    const [a, b] = await portals([home('a', { price: 30_000 })], [home('b', { price: 30_000 })]);
    const [{ id }] = found();
    b.rows = [home('b', { price: 27_000 })];
    await run();
    expect(found()).toMatchObject([{ id, priceThb: 27_000 }]);
    expect((await listing(a, 'a')).adverts.map(({ priceThb }) => priceThb)).toEqual([27_000, 30_000]);
  });

  test('an advert that changes from rent to sale leaves its twin', async () => {
    const [a, b] = await portals([home('a')], [home('b')]);
    const [{ id }] = found();
    b.rows = [home('b', { deal: 'sale', price: 4e6 })];
    await run();
    expect(found()).toMatchObject([{ id, sourcePortal: a.name }]);
    expect(found({ deal: 'sale' })).toMatchObject([{ sourcePortal: b.name }]);
  });

  test("a twin is judged on today's price, whichever portal is stored first", async () => {
    const [a, b] = await portals([], [home('b', { price: 30_000 })]);
    [a.rows, b.rows] = [[home('a')], [home('b')]];
    await run();
    expect(found()).toHaveLength(1);
  });

  test('a listing is active until its last advert goes, and gives the most telling reason', async () => {
    const keep = (metres) => home('other', {}, metres);
    const [a, b, c] = await portals([home('a'), keep(100)], [home('b'), keep(200)], [home('c'), keep(300)]);
    const id = await idOf(a, 'a');
    c.rows.shift();
    await run();
    expect(await listing(a, 'a')).toMatchObject({ id, status: 'active', sourcePortal: b.name });
    a.rows[0].status = 'rented';
    b.rows.shift();
    await run();
    expect(await history(id)).toEqual(['seen', 'merged', 'merged', 'gone: rented']);
  });

  test('a twin that arrives while the first advert is away leaves no duplicate when it returns', async () => {
    const [a, b] = await portals(homes(2), []);
    const id = await idOf(a, 'h0');
    a.rows.shift();
    await run();
    b.rows = [home('b')];
    await run();
    a.rows = homes(2);
    await run();
    expect(found()).toHaveLength(2);
    expect(await idOf(b, 'b')).toBe(id);
    expect(await history(id)).toEqual(['seen', 'gone: removed', 'back']);
  });

  test('a like flat on another portal does not bring back one that was rented', async () => {
    const [a, b] = await portals([home('a')], []);
    [a.rows, b.rows] = [[home('a', { status: 'rented' })], [home('b')]];
    await run();
    expect(await idOf(b, 'b')).not.toBe(await idOf(a, 'a'));
  });
});

describe('a tower', () => {
  const flats = (count, prefix) => Array.from({ length: count }, (_, index) => home(`${prefix}${index}`));

  test("one portal's 40 like flats stay 40, and another's 45 add only five", async () => {
    const [, b] = await portals(flats(40, 'a'), []);
    expect(found()).toHaveLength(40);
    b.rows = flats(45, 'b');
    await run();
    expect(found()).toHaveLength(45);
    b.rows.push(home('one more'));
    await run();
    expect(found()).toHaveLength(46);
  });

  test('the closest floor area is taken, then the closest price', async () => {
    const [a, b] = await portals(
      [home('small', { area_m2: 50 }), home('dear', { price: 25_400 }), home('cheap', { price: 25_100 })],
      [home('0 near small', { area_m2: 53 }), home('1 small', { area_m2: 50, price: 25_400 }), home('2 large')],
    );
    expect(await idOf(b, '1 small')).toBe(await idOf(a, 'small'));
    expect(await idOf(b, '2 large')).toBe(await idOf(a, 'cheap'));
    expect(await idOf(b, '0 near small')).toBe(await idOf(a, 'dear'));
  });
});

describe('a repost', () => {
  const PHOTO = '/1.jpg';
  const again = (fields = {}, metres = 0) => home('207', { title_en: 'Condo 101', ...fields }, metres);
  const first = () => portals([home('101', { photos: [PHOTO] }), home('other', {}, 500)]);

  test('in the same run, the listing is never seen to go', async () => {
    const [a] = await first();
    const id = await idOf(a, '101');
    a.rows[0] = again({ price: 25_300 });
    expect((await run()).of(a)).toMatchObject({ reposted: 1, removed: { removed: 1 } });
    expect(await listing(a, '207')).toMatchObject({ id, status: 'active', sourceRef: '207', priceThb: 25_300 });
    expect(await history(id)).toEqual(['seen', 'merged']);
  });

  test.each([
    ['the same title after 30 days', true, 30, {}, 0],
    ['a shared photo', true, 1, { title_en: 'Bright flat', photos: ['/2.jpg', PHOTO] }, 0],
    ['31 days', false, 31, {}, 0],
    ['another title and photo', false, 1, { title_en: 'Bright flat' }, 0],
    ['another floor area', false, 1, { area_m2: 61 }, 0],
    ['a price 4% higher', false, 1, { price: 26_000 }, 0],
    ['a pin 10 m away', false, 1, {}, 10],
  ])('with %s, it is the same listing: %s', async (_, same, days, fields, metres) => {
    const [a] = await first();
    a.rows.shift();
    await run();
    a.rows.push(again(fields, metres));
    await run({ days });
    const id = await idOf(a, '207');
    expect(id === (await idOf(a, '101'))).toBe(same);
    expect(await history(id)).toEqual(same ? ['seen', 'gone: removed', 'back'] : ['seen']);
  });

  test('a portal that renumbers every advert keeps every listing', async () => {
    const [a] = await portals(homes(30));
    const ids = found().map(({ id }) => id);
    a.rows = a.rows.map((row) => ({ ...row, ref: `new ${row.ref}` }));
    expect((await run()).of(a)).toMatchObject({ outcome: 'good', reposted: 30, held: 0 });
    expect(found().map(({ id }) => id)).toEqual(ids);
  });

  test('the first advert may take its place again', async () => {
    const [a] = await first();
    const [id, original] = [await idOf(a, '101'), a.rows[0]];
    for (const row of [again(), original]) {
      a.rows[0] = row;
      await run();
    }
    expect(found()).toHaveLength(2);
    expect(await listing(a, '207')).toMatchObject({ id, sourceRef: '101' });
  });

  test('if the first returns beside it they were two flats, and the first keeps the id', async () => {
    const [a] = await first();
    const [id, original] = [await idOf(a, '101'), a.rows[0]];
    a.rows[0] = again();
    await run();
    a.rows.push(original);
    await run();
    expect(found()).toHaveLength(3);
    expect(await listing(a, '101')).toMatchObject({ id, sourceRef: '101' });
    expect(await history(await idOf(a, '207'))).toEqual(['back']);
  });
});
