import { SORTS } from '@haabaan/core/filters';
import { DEALS, FACILITIES, HOME_TYPES } from '@haabaan/core/vocabulary';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { useCatalogue } from './catalogue/support';
import { startTestServer } from './support/server';

const idsOf = (items) => items.map(({ id }) => id);

async function pageOf(server, query, cursor = null) {
  const pairs = Object.entries({ ...query, cursor }).flatMap(([name, given]) =>
    [given].flat().flatMap((value) => (value === null ? [] : [[name, String(value)]])),
  );
  const { status, body } = await server.call('GET', `/listings?${new URLSearchParams(pairs)}`);
  expect(status, JSON.stringify(body)).toBe(200);
  return body;
}

async function pagesOf(server, query, cursor = null) {
  const pages = [await pageOf(server, query, cursor)];
  while (pages.at(-1).nextCursor) pages.push(await pageOf(server, query, pages.at(-1).nextCursor));
  return pages;
}

describe('a settled catalogue', () => {
  const CITIES = ['Phuket', 'Bangkok', 'Chiang Mai'];
  const AREAS = ['Patong', 'Kathu', 'Rawai', 'Sathon'];
  const RARE_AREAS = ['Lone Hill', 'Lone Bay'];
  // Few values, so that ties abound. A yearly 120,000 ties with a monthly 10,000, and 120,001 falls between two baht.
  const PRICES = [9_999, 10_000, 10_001, 25_000, 120_000, 120_001, 300_000, 5_000_000];
  const MONTHLY = `price_thb::numeric / case rent_period when 'year' then 12 else 1 end`;
  const ORDERS = {
    newest: 'l.first_seen_at desc, l.id desc',
    price_asc: `${MONTHLY}, l.id`,
    price_desc: `${MONTHLY} desc, l.id desc`,
  };

  const homes = fc.record({
    id: fc.uuid({ version: 4 }),
    terms: fc.constantFrom(['sale', null], ['rent', 'month'], ['rent', 'year']),
    type: fc.constantFrom(...HOME_TYPES),
    city: fc.constantFrom(...CITIES),
    areaName: fc.constantFrom(...AREAS),
    priceThb: fc.constantFrom(...PRICES),
    bedrooms: fc.constantFrom(null, 0, 1, 2, 3, 5),
    facilities: fc.subarray([...FACILITIES]),
    firstSeenAt: fc.nat(30).map((hours) => new Date(Date.UTC(2026, 0, 1, hours))),
  });
  const often = (usual, other) =>
    fc.oneof({ arbitrary: fc.constant(usual), weight: 2 }, { arbitrary: other, weight: 1 });
  const some = (values) => often([], fc.subarray([...values], { maxLength: 3 }));
  const range = (values) =>
    fc
      .tuple(often(null, fc.constantFrom(...values)), often(null, fc.constantFrom(...values)))
      .map(([a, b]) => (a !== null && b !== null && a > b ? [b, a] : [a, b]));
  const filters = fc
    .record({
      deal: often(null, fc.constantFrom(...DEALS)),
      cities: some([...CITIES, 'Nowhere']),
      areas: some([...AREAS, ...RARE_AREAS]),
      types: some(HOME_TYPES),
      facilities: some(FACILITIES),
      price: range([0, ...PRICES]),
      bedrooms: range([0, 1, 2, 4]),
    })
    .map(({ price: [priceMin, priceMax], bedrooms: [bedroomsMin, bedroomsMax], ...rest }) => ({
      ...rest,
      priceMin,
      priceMax,
      bedroomsMin,
      bedroomsMax,
    }));

  let server;
  beforeAll(async () => {
    server = await startTestServer();
    await server.seed(
      fc.sample(homes, { seed: 1, numRuns: 400, unbiased: true }).map(({ id, terms, ...home }, index) => ({
        ...home,
        listingId: id,
        deal: terms[0],
        rentPeriod: terms[1],
        areaName: RARE_AREAS[index] ?? home.areaName,
      })),
    );
  });
  afterAll(() => server.close());

  async function idsBySql(given, sort) {
    const { deal, cities, areas, types, facilities, priceMin, priceMax, bedroomsMin, bedroomsMax } = given;
    const { rows } = await server.services.pool.query(
      `select l.id from listings l join adverts a on a.id = l.advert_id
       where l.inactive_at is null
         and ($1::text is null or deal::text = $1)
         and ($2::text[] = '{}' or city = any($2))
         and ($3::text[] = '{}' or area_name = any($3))
         and ($4::text[] = '{}' or type::text = any($4))
         and to_jsonb(facilities) @> to_jsonb($5::text[])
         and ($6::int is null or ${MONTHLY} >= $6)
         and ($7::int is null or ${MONTHLY} <= $7)
         and ($8::int is null or bedrooms >= $8)
         and ($9::int is null or bedrooms <= $9)
         and (coalesce($8, $9) is null or type::text not in ('land', 'commercial'))
       order by ${ORDERS[sort]}`,
      [deal, cities, areas, types, facilities, priceMin, priceMax, bedroomsMin, bedroomsMax],
    );
    return idsOf(rows);
  }

  test.each(SORTS)('paging by %s gives the ids, order and total of plain SQL', async (sort) => {
    const agrees = fc.asyncProperty(filters, async (given) => {
      const expected = await idsBySql(given, sort);
      const pages = await pagesOf(server, { ...given, sort });
      expect(pages.flatMap(({ items }) => idsOf(items))).toEqual(expected);
      expect(pages).toHaveLength(Math.max(1, Math.ceil(expected.length / 20)));
      for (const { total } of pages) expect(total).toBe(expected.length);
    });
    await fc.assert(agrees, { seed: 2, numRuns: 60 });
  });

  test.each([
    'deal=lease',
    'sort=cheapest',
    'types=castle',
    'facilities=moat',
    'priceMin=-1',
    'priceMin=cheap',
    'priceMax=1.5',
    'priceMin=2&priceMax=1',
    'bedroomsMin=3&bedroomsMax=2',
    'bedroomsMax=101',
    `cities=${'a'.repeat(121)}`,
    'cursor=nonsense',
    'cursor=newest~1~1~not-an-id',
    `cursor=${'a'.repeat(201)}`,
  ])('refuses %s', async (query) => {
    expect(await server.call('GET', `/listings?${query}`)).toMatchObject({ status: 400, body: { code: 'invalid' } });
  });

  test('refuses the cursor of another sort', async () => {
    const { nextCursor } = await pageOf(server, { sort: 'price_asc' });
    expect((await server.call('GET', `/listings?sort=price_desc&cursor=${nextCursor}`)).status).toBe(400);
  });
});

describe('runs that land mid-scroll', () => {
  const world = useCatalogue();

  test('repeat and skip no surviving listing, in any sort', async () => {
    const portal = await world.portal('Baan Dee');
    const priced = (row, monthly) => ({ ...row, price: row.rent_period === 'year' ? monthly * 12 + 1 : monthly });
    portal.rows = world
      .homes(110)
      .map((row, index) => priced({ ...row, rent_period: index % 4 ? 'month' : 'year' }, 20_000 + (index % 37) * 200));
    await world.run();
    const scrolls = [];
    for (const sort of SORTS) {
      const whole = (await pagesOf(world.server, { sort })).flatMap(({ items }) => idsOf(items));
      expect(whole).toHaveLength(110);
      scrolls.push({ sort, whole, pages: [await pageOf(world.server, { sort })] });
    }

    const removed = [];
    for (const round of [0, 1]) {
      for (const { ref } of portal.rows.splice(round * 50, 4)) removed.push(await world.idOf(portal, ref));
      // Some rise past every other price and some fall below, and in the second round they cross back.
      portal.rows = portal.rows.map((row) => {
        const turn = Number(row.ref.slice(1)) % 5;
        return turn > 1 ? row : priced(row, turn === round ? 30_000 : 18_000);
      });
      for (const [index, price] of [17_000, 23_000, 31_000].entries()) {
        const number = 202 + (round * 3 + index) * 5;
        portal.rows.push(world.home(`n${number}`, { price }, number * 100));
      }
      await world.run();
      for (const { sort, pages } of scrolls) pages.push(await pageOf(world.server, { sort }, pages.at(-1).nextCursor));
    }

    for (const { sort, whole, pages } of scrolls) {
      const rest = await pagesOf(world.server, { sort }, pages.at(-1).nextCursor);
      const seen = [...pages, ...rest].flatMap(({ items }) => idsOf(items));
      const survives = (id) => whole.includes(id) && !removed.includes(id);
      expect(rest[0].total).toBe(108);
      expect(new Set(seen).size, sort).toBe(seen.length);
      expect(seen.filter(survives), sort).toEqual(whole.filter(survives));
      expect(rest.flatMap(({ items }) => idsOf(items)).filter((id) => removed.includes(id))).toEqual([]);
    }
    expect(world.found().filter(({ priceThb }) => priceThb === 30_000).length).toBeGreaterThan(10);
    expect(world.found().filter(({ rentPeriod }) => rentPeriod === 'year').length).toBeGreaterThan(10);
  });
});
