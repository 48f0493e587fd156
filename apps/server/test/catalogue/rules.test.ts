import { metresBetween } from '@haabaan/core/places';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cellOf, cellsNear, kindOf, placeArrivals } from '../../src/features/catalogue/rules/duplicates';
import { judgeVisits } from '../../src/features/catalogue/rules/links';
import { pairClosest } from '../../src/features/catalogue/rules/pairing';
import { countRefusal, emptySummary } from '../../src/features/catalogue/summary';
import { METRE } from './support';

const seeded = { seed: 7, numRuns: 300 };

const home = fc.record({
  lat: fc.integer({ min: 0, max: 4 }).map((step) => 7.8998 + step * 14 * METRE),
  lng: fc.integer({ min: 0, max: 3 }).map((step) => 98.2998 + step * 14 * METRE),
  areaM2: fc.constantFrom(null, 40, 45, 50, 55),
  price: fc.constantFrom(24_500, 24_800, 25_000, 25_200, 25_500, 26_000),
  marks: fc.constant([]),
});

/** The rule as written: every pair that fits, closest first. */
function plainPlacement(arrivals, candidates) {
  const areaGap = (a, b) => (a.areaM2 === b.areaM2 ? 0 : a.areaM2 && b.areaM2 ? Math.abs(a.areaM2 - b.areaM2) : 1e6);
  const pairs = arrivals
    .flatMap((a) => candidates.map((b) => ({ a, b, area: areaGap(a, b), price: Math.abs(a.price - b.price) })))
    .filter(({ a, b, price }) => metresBetween(a, b) <= 30 && price * 50 <= Math.max(a.price, b.price))
    .sort((x, y) => x.area - y.area || x.price - y.price || x.a.key - y.a.key || x.b.key - y.b.key);
  const placed = new Map();
  for (const { a, b } of pairs)
    if (!placed.has(a.key) && ![...placed.values()].some(({ listingId }) => listingId === b.key))
      placed.set(a.key, { listingId: b.key, repost: false });
  return placed;
}

test('placing arrivals equals taking the closest of all pairs again and again, in any order', () => {
  const listed = fc.tuple(home, fc.integer({ min: 100, max: 115 }));
  fc.assert(
    fc.property(
      fc.array(home, { maxLength: 25, size: 'max' }),
      fc.array(listed, { maxLength: 25, size: 'max' }),
      (left, right) => {
        const arrivals = left.map((each, index) => ({ ...each, key: String(100 + index) }));
        const candidates = right.map(([each, key]) => ({ ...each, key: String(key), role: 'active' }));
        const expected = plainPlacement(arrivals, candidates);
        expect(placeArrivals(arrivals, candidates)).toEqual(expected);
        expect(placeArrivals(arrivals.toReversed(), candidates.toReversed())).toEqual(expected);
      },
    ),
    seeded,
  );
});

test('any pin within 30 m lies in a cell that is searched, anywhere in Thailand', () => {
  const between = (min, max) => fc.integer({ min: 0, max: 1e9 }).map((share) => min + ((max - min) * share) / 1e9);
  fc.assert(
    fc.property(between(5.6, 20.5), between(97.3, 105.7), between(0, 2 * Math.PI), (lat, lng, angle) => {
      const east = (30 * METRE * Math.cos(angle)) / Math.cos((lat * Math.PI) / 180);
      const cell = cellOf({
        deal: 'sale',
        bedrooms: 3,
        approximate: false,
        lat: lat + 30 * METRE * Math.sin(angle),
        lng: lng + east,
      });
      expect(cellsNear(kindOf(cell), { lat, lng })).toContain(cell);
    }),
    { ...seeded, numRuns: 3000 },
  );
});

test.each([
  ['all alike', () => ({ areaM2: 35, price: 25_000 })],
  ['all different', (index) => ({ areaM2: 30 + index / 100, price: 25_000 + ((index * 37) % 400) })],
])('a tower of 2,000 flats, %s, takes a few comparisons for each', (_, facts) => {
  const flats = Array.from({ length: 2000 }, (_, index) => ({ key: String(index), ...facts(index) }));
  let comparisons = 0;
  const rule = { filedOn: () => [0], looksOn: () => [0], fits: () => ++comparisons > 0 };
  expect(pairClosest(flats, structuredClone(flats), rule)).toHaveLength(2000);
  expect(comparisons).toBeLessThan(10 * flats.length);
});

test.each([
  [{ dead: 10, alive: 10 }, 10],
  [{ dead: 11, alive: 9 }, 0],
  [{ dead: 19 }, 19],
  [{ dead: 25, unknown: 200 }, 0],
  [{ dead: 1, unknown: 200 }, 1],
])('of the links %j, %i die at once', (kinds, deaths) => {
  const visits = Object.entries(kinds).flatMap(([kind, count]) =>
    Array(count).fill({ verdict: { kind }, offered: true, failedDays: 0, failedOn: null, heldAt: null }),
  );
  expect(judgeVisits(visits, { at: 0, accepted: false, doubted: false }).filter(({ dies }) => dies)).toHaveLength(
    deaths,
  );
});

test('one fault in many rows is quoted three times, then counted, so that it hides no other', () => {
  const summary = emptySummary('A', 'good');
  for (let row = 1; row <= 100; row++) countRefusal(summary, row, `The price "$${row}" is not in baht`);
  countRefusal(summary, 101, 'No price');
  expect(summary.refusals.slice(2)).toEqual([
    { reason: 'The price "$3" is not in baht', count: 1, rows: [3] },
    { reason: 'The price "…" is not in baht', count: 97, rows: [4, 5, 6, 7, 8] },
    { reason: 'No price', count: 1, rows: [101] },
  ]);
});
