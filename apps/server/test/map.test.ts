import { isWithin, MAX_ZOOM, staysTogether, THAILAND_BOUNDS } from '@haabaan/core/map';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { clusterPins } from '../src/features/map/clusters';
import { startTestServer } from './support/server';

let server;
const ids = {};
const TOWERS = { 40: { lat: 7.82, lng: 98.3 }, 2000: { lat: 13.74, lng: 100.56, city: 'Bangkok', areaName: '' } };
const get = (path, query) => server.call('GET', `${path}?${new URLSearchParams(query)}`);
const around = ({ lat, lng }, by) => ({ south: lat - by, west: lng - by, north: lat + by, east: lng + by });

beforeAll(async () => {
  server = await startTestServer();
  for (const [flats, place] of Object.entries(TOWERS)) {
    // Yearly rents give prices with a fraction, which the cursor must carry.
    const flat = (_, index) => ({ ...place, priceThb: 200_000 + (index % 3), rentPeriod: 'year' });
    ids[flats] = await server.seed(Array.from({ length: Number(flats) }, flat));
  }
  [ids.villa] = await server.seed([{ deal: 'sale', type: 'villa', priceThb: 9_000_000, lat: 7.99, lng: 98.31 }]);
});
afterAll(() => server.close());

test('clusters cover every match, not only a page of them', async () => {
  const { body } = await get('/map', {});
  expect(body.total).toBe(2041);
  expect(body.clusters.map(({ count }) => count)).toEqual([41, 2000]);
  expect(body.bounds).toEqual({ south: 7.82, west: 98.3, north: 13.74, east: 100.56 });
});

test('filters apply, and a lone pin names its listing and price', async () => {
  const { body } = await get('/map', { deal: 'sale' });
  expect(body.clusters).toMatchObject([{ count: 1, listingId: ids.villa, priceThb: 9_000_000, lat: 7.99 }]);
  expect((await get('/map', { types: 'land' })).body).toEqual({ clusters: [], total: 0, bounds: null });
});

test('zooming in parts a cluster and leaves out what is far from view', async () => {
  const { body } = await get('/map', { ...around({ lat: 7.9, lng: 98.3 }, 0.2), zoom: 11 });
  expect(body.clusters.map(({ count }) => count)).toEqual([40, 1]);
  expect(body.total).toBe(2041);
});

test.each([40, 2000])('each of %i flats on one coordinate is reachable', async (flats) => {
  const [tower] = (await get('/map', { ...around(TOWERS[flats], 0.002), zoom: MAX_ZOOM })).body.clusters;
  expect(tower.count).toBe(flats);
  expect(staysTogether(tower)).toBe(true);
  const seen = [];
  for (let cursor = undefined; cursor !== null;) {
    const { body } = await get('/map/listings', { ...tower.bounds, ...(cursor && { cursor }) });
    expect(body.total).toBe(flats);
    seen.push(...body.items.map(({ id }) => id));
    cursor = body.nextCursor;
  }
  expect(seen.toSorted()).toEqual(ids[flats].toSorted());
});

test('every pin in view is in exactly one cluster, at any zoom', () => {
  const pin = fc.record({
    id: fc.uuid(),
    lat: fc.double({ min: 7.7, max: 8.2, noNaN: true }),
    lng: fc.double({ min: 98.2, max: 98.5, noNaN: true }),
    price: fc.integer({ min: 500, max: 90_000 }),
  });
  const property = fc.property(
    fc.array(pin, { size: 'large' }),
    fc.integer({ min: 0, max: MAX_ZOOM }),
    (pins, zoom) => {
      pins.sort((a, b) => a.price - b.price);
      const matched = {
        all: pins,
        lats: Float64Array.from(pins, ({ lat }) => lat),
        lngs: Float64Array.from(pins, ({ lng }) => lng),
        matches: Int32Array.from(pins.keys()),
      };
      const { clusters } = clusterPins(matched, {
        ...around({ lat: 7.95, lng: 98.35 }, 0.25),
        zoom,
      });
      expect(clusters.reduce((sum, { count }) => sum + count, 0)).toBe(pins.length);
      expect(pins.every((each) => clusters.some(({ bounds }) => isWithin(each, bounds)))).toBe(true);
      expect(Math.min(...clusters.map(({ priceThb }) => priceThb))).toBe(pins[0]?.price ?? Infinity);
    },
  );
  fc.assert(property, { seed: 11, numRuns: 40 });
});

test('a viewport too large for its zoom is answered at a wider one', async () => {
  const { body } = await get('/map', { south: -90, west: -180, north: 90, east: 180, zoom: MAX_ZOOM });
  expect(body.clusters.reduce((sum, { count }) => sum + count, 0)).toBe(2041);
});

test('bad input is refused with its name', async () => {
  const { status, body } = await get('/map', { ...THAILAND_BOUNDS, north: 1 });
  expect([status, body.message]).toEqual([400, expect.stringContaining('north')]);
  const value = fc.oneof(fc.string(), fc.double().map(String), fc.integer({ min: -20, max: 120 }).map(String));
  const query = fc.dictionary(fc.constantFrom('south', 'west', 'north', 'east', 'zoom', 'cursor'), value);
  const property = fc.asyncProperty(fc.constantFrom('/map', '/map/listings'), query, async (path, given) => {
    expect([200, 400]).toContain((await get(path, given)).status);
  });
  await fc.assert(property, { seed: 11, numRuns: 100 });
});

test('a new listing shows in a search that the map has just answered', async () => {
  expect((await get('/map', { deal: 'sale' })).body.total).toBe(1);
  await server.seed([{ deal: 'sale', priceThb: 3_000_000 }]);
  expect((await get('/map', { deal: 'sale' })).body.total).toBe(2);
});
