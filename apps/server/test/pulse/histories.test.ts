import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { buildPulse } from '../../src/features/pulse';
import { startTestServer } from '../support/server';
import { livesIn, naiveFigures } from './naive';
import { bangkok, DAY, PLACES, simulate } from './simulator';

process.env.TZ = 'America/Los_Angeles';

const ALL = ['A', 'B', 'C'];
const RUNS = [
  ['2026-12-09T03:00'],
  ['2026-12-13T23:59:59.999'],
  ['2026-12-14T00:00'],
  ['2026-12-16T03:00'],
  ['2026-12-20T03:00'],
  // Still Sunday in UTC.
  ['2026-12-21T03:00'],
  ['2026-12-24T03:00', { portals: ALL }],
  ['2026-12-27T23:00', { portals: ALL }],
  ['2026-12-31T23:30', { portals: ALL }],
  ['2027-01-01T00:30', { portals: ALL }],
  ['2027-01-03T03:00', { portals: ALL }],
  ['2027-01-05T03:00', { portals: ALL, down: ['B'] }],
  ['2027-01-10T20:00', { portals: ALL, down: ['B'] }],
  ['2027-01-11T03:00', { portals: ALL }],
  ['2027-01-14T03:00', { portals: ALL }],
  ['2027-01-19T03:00', { portals: ALL, down: ALL }],
  ['2027-01-23T03:00', { portals: ALL, down: ALL }],
  ['2027-01-26T03:00', { portals: ALL }],
  ['2027-01-30T03:00', { portals: ALL }],
  ['2027-02-02T03:00', { portals: ALL }],
  ['2027-02-08T03:00', { portals: ALL }],
].map(([time, options]) => ({ at: bangkok(time), ...options }));

const COVERAGE = {
  '2027-02-01': 'full',
  '2027-01-25': 'full',
  '2027-01-18': 'gap',
  '2027-01-11': 'full',
  '2027-01-04': 'partial',
  '2026-12-28': 'full',
  '2026-12-21': 'full',
  '2026-12-14': 'full',
  '2026-12-07': 'full',
};
const WEEKS = Object.keys(COVERAGE).reverse();
const EVERY_PLACE = [...Object.keys(PLACES), 'Phuket', 'Bangkok', 'Trang', 'Nan'];
const SEGMENTS = ['rent', 'sale'].flatMap((deal) =>
  [null, 'condo', 'house', 'villa', 'land'].flatMap((type) =>
    [null, 0, 1, 2, 3, 4].map((bedrooms) => ({ deal, type, bedrooms })),
  ),
);

describe.each([1, 2])('a random history, seed %i', (seed) => {
  let server, moments;
  const build = () => buildPulse(server.services, { asOf: '2027-02-08T03:30:00+07:00' }, () => {});
  const snapshots = async () =>
    (await server.services.pool.query('select * from pulse_snapshots order by place, week_start, segment, deal')).rows;
  beforeAll(async () => {
    server = await startTestServer();
    await server.services.pool.query(`set timezone = 'Pacific/Kiritimati'`);
    moments = await simulate(server, seed, RUNS);
    await build();
  });
  afterAll(() => server.close());

  test('every figure of every segment equals a naive calculation from the truth', async () => {
    const sizes = new Set();
    for (const week of WEEKS) {
      const start = bangkok(`${week}T00:00`);
      const [lives, before] = [livesIn(moments, start), livesIn(moments, start - 7 * DAY)];
      for (const place of EVERY_PLACE) {
        const expected = (lives ? SEGMENTS : [])
          .map((segment) => ({ ...segment, ...naiveFigures(lives, before, { place, ...segment }) }))
          .filter(({ listingCount, removedCount }) => listingCount + removedCount > 0);
        const { body } = await server.call('GET', `/pulse/breakdown?week=${week}&area=${encodeURIComponent(place)}`);
        expect(body.items, `${place}, ${week}`).toEqual(expected);
        for (const { listingCount } of expected) sizes.add(listingCount);
      }
    }
    expect([...sizes]).toEqual(expect.arrayContaining([4, 5]));
  });

  test('the cards and their history agree with the truth, and the outage is a gap', async () => {
    const { body } = await server.call('GET', '/pulse?areas=Rawai');
    expect(body.weeks).toEqual(Object.entries(COVERAGE).map(([week, coverage]) => ({ week, coverage })));
    const truth = (week, deal) => {
      const start = bangkok(`${week}T00:00`);
      const lives = livesIn(moments, start);
      const segment = { place: 'Rawai', deal, type: null, bedrooms: null };
      return lives && naiveFigures(lives, livesIn(moments, start - 7 * DAY), segment);
    };
    const [{ rent, sale, history }] = body.areas;
    expect({ rent, sale }).toEqual({ rent: truth('2027-02-01', 'rent'), sale: truth('2027-02-01', 'sale') });
    expect(history.map(({ week }) => week).slice(3)).toEqual(WEEKS);
    for (const { week, rent } of history) {
      const unknown = { medianPriceThb: null, listingCount: null, newCount: null, removedCount: null };
      expect(truth(week, 'rent') ?? unknown).toMatchObject(rent);
    }
  });

  test('nothing is built twice, and a lost week is made up with the same figures', async () => {
    const before = await snapshots();
    expect(await build()).toEqual({ weeks: [] });
    await server.services.pool.query(`delete from pulse_weeks where week_start = '2026-12-14'`);
    expect((await build()).weeks).toEqual(WEEKS.slice(1).filter((week) => COVERAGE[week] !== 'gap'));
    expect(await snapshots()).toEqual(before);
  });
});
