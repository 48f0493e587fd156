import { writeFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { changesDisagree, percentage, pulseSchema } from '@haabaan/core/pulse';
import { buildPulse, latestFigures } from '../../src/features/pulse';
import { quantile } from '../../src/features/pulse/quantile';
import { runCommand } from '../support/command';
import { startTestServer } from '../support/server';
import { bangkok, homeIn, readPortals } from './simulator';

const FORMULA = '=HYPERLINK("x");@y';
let server;
const pulse = async (query = '') => (await server.call('GET', `/pulse?${query}`)).body;
const area = async (name, query = '') => (await pulse(`areas=${encodeURIComponent(name)}&${query}`)).areas[0];
const build = (day) => buildPulse(server.services, { asOf: `${day}T04:00:00+07:00` }, () => {});
const many = (count, place, fields) => Array.from({ length: count }, (_, index) => homeIn(place, fields(index)));

const rawai = many(20, 'Rawai', (index) => ({ price: 20_000 + index * 1000 }));
const kata = many(12, 'Kata', (index) => ({ price: 30_000 + index * 700 }));
const homes = [
  ...rawai,
  ...kata,
  ...many(4, 'Patong', () => ({})),
  ...many(5, 'Patong', (index) => ({ deal: 'sale', price: 4_000_000 + index })),
  ...many(6, 'Ban Suan Mai (Trang)', () => ({ price: 8000 })),
  ...many(5, 'Ban Suan Mai (Nan)', () => ({ price: 6000 })),
  ...many(5, { city: 'Nan', area: FORMULA, lat: 19.1, lng: 100.9 }, () => ({})),
];

beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

test('a new install says when its first Pulse will come, and builds no unfinished week', async () => {
  await readPortals(server, homes, bangkok('2027-01-05T03:00'));
  expect(await buildPulse(server.services, { asOf: '2027-01-10T23:59:59+07:00' }, () => {})).toEqual({ weeks: [] });
  server.setTime(bangkok('2027-01-06T12:00'));
  expect(await pulse()).toEqual({ week: null, weeks: [], nextPulseOn: '2027-01-11', areas: [] });
  expect(await latestFigures(server.services, { city: 'Phuket' })).toBeNull();
});

test('when only the mix changes like for like is 0.0, and when every price rises 3% it is 3.0', async () => {
  homes.push(...many(10, 'Rawai', () => ({ type: 'villa', bedrooms: 4, price: 150_000 })));
  for (const home of kata) home.price *= 1.03;
  await readPortals(server, homes, bangkok('2027-01-12T03:00'));
  expect(await build('2027-01-18')).toEqual({ weeks: ['2027-01-04', '2027-01-11'] });

  const [mixed, risen] = [(await area('Rawai')).rent, (await area('Kata')).rent];
  expect(mixed).toMatchObject({ medianPriceThb: 34_500, changePct: 16.9, likeForLikePct: 0, newCount: 10 });
  expect(risen).toMatchObject({ changePct: 3, likeForLikePct: 3, newCount: 0 });
  expect([mixed, risen].map(changesDisagree)).toEqual([true, false]);
});

test('four listings are not enough and five are, for each deal by itself', async () => {
  expect(await area('Patong')).toMatchObject({
    rent: { listingCount: 4, medianPriceThb: null, changePct: null, lowerQuartileThb: null, priceCutPct: null },
    sale: { listingCount: 5, medianPriceThb: 4_000_002, changePct: 0 },
  });
});

test("guests get Phuket's busiest areas; any day picks its week; places go by either language", async () => {
  const latest = pulseSchema.parse(await pulse());
  expect([latest.week, ...latest.areas.map(({ areaName }) => areaName)]).toEqual([
    '2027-01-11',
    'Rawai',
    'Kata',
    'Patong',
  ]);
  const chosen = await pulse(`week=2027-01-10&areas=${encodeURIComponent('กะตะ,phuket,Kata,Atlantis')}`);
  expect(chosen).toMatchObject({
    week: '2027-01-04',
    areas: [
      { areaName: 'Kata', areaNameTh: 'กะตะ', rent: { changePct: null, newCount: 0 } },
      { areaName: 'Phuket', wholeCity: true, rent: { listingCount: 36 } },
      { areaName: 'Atlantis', rent: { listingCount: 0, medianPriceThb: null } },
    ],
  });
  expect((await area('Rawai', 'type=villa&bedrooms=6')).rent).toMatchObject({ listingCount: 10 });
});

test('an area name that two cities share is two areas', async () => {
  expect(await area('Ban Suan Mai (Nan)')).toMatchObject({ city: 'Nan', rent: { medianPriceThb: 6000 } });
  expect(await area('Ban Suan Mai')).toMatchObject({ city: 'Trang', rent: { medianPriceThb: 8000 } });
  expect(await latestFigures(server.services, { city: 'Nan', areaName: 'Ban Suan Mai', type: 'condo' })).toMatchObject({
    week: '2027-01-11',
    rent: { medianPriceThb: 6000 },
  });
});

test('an export loaded late into a built week makes it due again, and the answer follows', async () => {
  for (const home of kata) home.price = 20_000;
  await readPortals(server, homes, bangkok('2027-01-17T03:00'));
  expect(await build('2027-01-18')).toEqual({ weeks: ['2027-01-11'] });
  expect((await area('Kata')).rent).toMatchObject({ medianPriceThb: 20_000, priceCutPct: 100 });
});

test('the CSV is UTF-8 with its mark, keeps Thai and negative numbers, and holds no formula', async () => {
  const areas = encodeURIComponent(`Kata,${FORMULA}`);
  const response = await fetch(`${server.url}/api/pulse.csv?language=th&areas=${areas}`);
  const bytes = Buffer.from(await response.arrayBuffer());
  expect(response.headers.get('content-disposition')).toContain('haabaan-market-pulse-2027-01-11.csv');
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  const rows = parse(bytes, { bom: true });
  expect(rows[1].slice(0, 10)).toEqual('2027-01-11 ครบ ภูเก็ต กะตะ เช่า ทั้งหมด ทั้งหมด 12 20000 -40.9'.split(' '));
  expect(rows.at(-1)[3]).toBe(`'${FORMULA}`);
  expect(rows.flat().filter((cell) => /^[=+@-]/.test(cell) && Number.isNaN(Number(cell)))).toEqual([]);
});

test('bad queries are refused with a reason, and no query gives a 500', async () => {
  const thirteen = Array.from({ length: 13 }, (_, index) => `a${index}`).join();
  for (const query of [
    'week=2027-02-30',
    'week=2570-01-11',
    'week=soon',
    `areas=${thirteen}`,
    'type=castle',
    'areas=%00',
  ]) {
    expect(await server.call('GET', `/pulse?${query}`), query).toMatchObject({
      status: 400,
      body: { code: 'invalid' },
    });
  }
  const value = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('', 'Kata', '2000-01-01', '2499-12-31', '2', 'a (b)'),
  );
  const query = fc.dictionary(fc.constantFrom('week', 'areas', 'area', 'type', 'bedrooms', 'language'), value, {
    maxKeys: 2,
  });
  await fc.assert(
    fc.asyncProperty(fc.constantFrom('/pulse', '/pulse/breakdown', '/pulse.csv'), query, async (path, params) => {
      expect([200, 400]).toContain((await server.call('GET', `${path}?${new URLSearchParams(params)}`)).status);
    }),
    { seed: 5, numRuns: 200 },
  );
});

test('percentages round halves away from zero and never give a negative zero', () => {
  expect([percentage(5, 2000), percentage(-5, 2000), percentage(-1, 1e6), percentage(201, 2000)]).toEqual([
    0.3, -0.3, 0, 10.1,
  ]);
});

test('a quantile over sorted runs equals that of their merger', () => {
  const run = fc.array(fc.oneof(fc.nat(9), fc.integer({ min: 0, max: 12e12 })));
  fc.assert(
    fc.property(fc.array(run), fc.constantFrom(0.25, 0.5, 0.75), (runs, fraction) => {
      const all = runs.flat().sort((a, b) => a - b);
      fc.pre(all.length > 0);
      const position = (all.length - 1) * fraction;
      const [low, high] = [all[Math.floor(position)], all[Math.ceil(position)]];
      const sorted = runs.map((each) => Float64Array.from(each).sort());
      expect(quantile(sorted, fraction)).toBe(low + (high - low) * (position % 1));
    }),
    { seed: 5 },
  );
});

test('haabaan pulse builds the missing weeks by hand', async () => {
  const environment = { DATA_DIR: `${server.dir}/by-hand`, SOURCES_FILE: server.sourcesFile };
  await writeFile(server.sourcesFile, JSON.stringify([{ portal: 'A', format: 'json', location: 'A.json' }]));
  await runCommand(['ingest', '--as-of', '2026-03-03'], environment);
  expect(await runCommand(['pulse', '--as-of', '2026-03-09'], environment)).toMatchObject({
    code: 0,
    stdout: 'Built the week of 2026-03-02.\n',
  });
});
