import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { ingestSources } from '../src/features/catalogue';
import { parseSources } from '../src/features/sources';
import { startTestServer } from './support/server';

// No link is visited: these sources have link checks off.
const PORTAL = 'https://portal.example';
const CONDO = { deal: 'rent', type: 'condo', bedrooms: 2, area_m2: 60, city: 'Phuket', area: 'Kata', lng: 98.3 };
const row = (ref, lat, price, more = {}) => ({
  ...CONDO,
  ref,
  lat,
  price,
  url: `${PORTAL}/${ref}`,
  ...more,
});
const OTHERS = [
  row('near', 7.821, 29_000),
  row('dearer', 7.822, 36_000),
  row('other-area', 7.893, 27_000, { area: 'Patong' }),
  row('other-budget', 7.823, 90_000),
  row('other-type', 7.824, 27_000, { type: 'villa' }),
];
let server, id;
const get = async (path) => (await server.call('GET', path)).body;

async function ingest(day, feeds) {
  server.setTime(`2026-03-0${day}T00:00:00.000Z`);
  for (const [portal, rows] of Object.entries(feeds)) await writeFile(join(server.dir, portal), JSON.stringify(rows));
  const entries = Object.keys(feeds).map((portal) => ({ portal, format: 'json', location: portal, checkLinks: false }));
  await ingestSources(server.services, { sources: parseSources(entries, server.dir) }, () => {});
}

beforeAll(async () => {
  server = await startTestServer();
  const twin = (price) => row('b1', 7.82, price, { area_m2: 61, description: 'From Beta.' });
  await ingest(1, { Alpha: [row('a1', 7.82, 30_000), ...OTHERS], Beta: [row('b0', 7.9, 12_000)] });
  await ingest(2, { Alpha: [row('a1', 7.82, 30_000), ...OTHERS], Beta: [row('b0', 7.9, 12_000), twin(30_000)] });
  await ingest(3, { Alpha: [row('a1', 7.82, 30_000), ...OTHERS], Beta: [row('b0', 7.9, 12_000), twin(27_000)] });
  id = (await get('/listings')).items.find(({ sourceRef }) => sourceRef === 'b1').id;
});
afterAll(() => server.close());

test("a listing holds its card, each portal's advert and the prices that it has had", async () => {
  const listing = await get(`/listings/${id}`);
  expect(listing).toMatchObject((await get('/listings')).items.find((card) => card.id === id));
  expect(listing.description).toBe('From Beta.');
  expect(listing.adverts).toMatchObject([
    { portal: 'Beta', priceThb: 27_000, areaM2: 61, url: `${PORTAL}/b1`, status: 'active' },
    { portal: 'Alpha', priceThb: 30_000, areaM2: 60, lastCheckedAt: '2026-03-03T00:00:00.000Z' },
  ]);
  expect(listing.priceHistory).toEqual([
    { at: '2026-03-01T00:00:00.000Z', priceThb: 30_000, rentPeriod: 'month' },
    { at: '2026-03-03T00:00:00.000Z', priceThb: 27_000, rentPeriod: 'month' },
  ]);
});

test('similar homes are of its kind and budget, its own area first', async () => {
  const { items } = await get(`/listings/${id}/similar`);
  expect(items.map(({ sourceRef }) => sourceRef)).toEqual(['near', 'dearer', 'other-area']);
});

test('an unknown or malformed id is refused', async () => {
  for (const suffix of ['', '/similar']) {
    expect((await server.call('GET', `/listings/${crypto.randomUUID()}${suffix}`)).status).toBe(404);
    expect((await server.call('GET', `/listings/%00${suffix}`)).status).toBe(400);
  }
});

test('Acceptance check 7: a gone listing leaves search and the map, and its page says when and why', async () => {
  const rented = { status: 'rented' };
  await ingest(4, {
    Alpha: [row('a1', 7.82, 30_000, rented), ...OTHERS.slice(1)],
    Beta: [row('b0', 7.9, 12_000), row('b1', 7.82, 27_000, rented)],
  });
  expect((await get('/listings')).items.map((card) => card.id)).not.toContain(id);
  expect((await get('/map')).total).toBe(5);
  expect(await get(`/listings/${id}`)).toMatchObject({
    status: 'inactive',
    inactiveReason: 'rented',
    inactiveAt: '2026-03-04T00:00:00.000Z',
  });
  expect((await get(`/listings/${id}/similar`)).items.map(({ sourceRef }) => sourceRef)).toEqual([
    'dearer',
    'other-area',
  ]);
});
