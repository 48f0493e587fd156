import { once } from 'node:events';
import { readdir, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { DAY_MS } from '@haabaan/core/calendar';
import { inArray } from 'drizzle-orm';
import fc from 'fast-check';
import sharp from 'sharp';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { adverts, runs, sources } from '../src/db/schema/catalogue';
import { savedListings } from '../src/db/schema/saved';
import { tendMedia } from '../src/features/media';
import { fetchAhead } from '../src/features/media/fetch-ahead';
import { MAX_PHOTO_BYTES } from '../src/features/media/media-store';
import { runIfDue } from '../src/jobs/daily-run';
import { startTestServer } from './support/server';

let server, portal, origin;
const files = new Map();
const requested = [];
const timesRequested = (name) => requested.filter((each) => each === name).length;
const picture = (background, width = 600, height = 400) =>
  sharp({ create: { width, height, channels: 3, background } });
const storedFiles = async () =>
  (await readdir(join(server.dir, 'media'), { recursive: true })).filter((name) => name.endsWith('.original'));

/** A listing whose portal serves each photo as bytes or as a status. */
async function listingWith(photos, { portalName = 'Own', allowed = origin, photosPerSecond = 1000 } = {}) {
  for (const [name, answer] of Object.entries(photos)) files.set(name, await answer);
  await server.services.db
    .insert(sources)
    .values({ portal: portalName, origin: allowed, photosPerSecond })
    .onConflictDoNothing();
  const [id] = await server.seed([
    { portal: portalName, photos: Object.keys(photos).map((name) => `${origin}/${name}`) },
  ]);
  return (await server.call('GET', `/listings/${id}`)).body;
}

async function load(path) {
  const response = await fetch(server.url + path);
  const bytes = Buffer.from(await response.arrayBuffer());
  const image = response.ok ? await sharp(bytes).metadata() : {};
  return { status: response.status, kept: response.headers.get('cache-control') !== 'no-store', bytes, ...image };
}

async function save({ id }) {
  const member = await server.member();
  await server.services.db.insert(savedListings).values({ userId: member.id, listingId: id, savedAt: new Date() });
}

beforeAll(async () => {
  server = await startTestServer();
  portal = createServer((request, response) => {
    const name = request.url.slice(1);
    const answer = files.get(name);
    requested.push(name);
    if (typeof answer === 'number') response.writeHead(answer).end();
    else response.writeHead(200, { 'content-type': 'image/jpeg' }).end(answer);
  }).listen(0, '127.0.0.1');
  await once(portal, 'listening');
  origin = `http://127.0.0.1:${portal.address().port}`;
});
afterEach(() => server.setTime(null));
afterAll(async () => {
  await server.close();
  portal.close().closeAllConnections();
});

test('one fetch serves every size, to any number of people at once', async () => {
  const { photos } = await listingWith({ big: picture('teal', 4200, 2800).jpeg().toBuffer() });
  const queries = ['', '?size=blur', '?size=card', '?size=full', '?size=high', '?size=preview'];
  const images = await Promise.all(queries.map((query) => load(photos[0] + query)));
  expect(images.map(({ format, width }) => `${format} ${width}`)).toEqual([
    'webp 960',
    'webp 24',
    'webp 960',
    'webp 1920',
    'webp 3840',
    'jpeg 1200',
  ]);
  expect(images.every(({ kept }) => kept)).toBe(true);
  expect(timesRequested('big')).toBe(1);
});

test('a photo comes upright, not enlarged and without its metadata', async () => {
  const sideways = picture('navy')
    .withExif({ IFD0: { Artist: 'Agent' } })
    .withMetadata({ orientation: 6 });
  const { photos } = await listingWith({ sideways: sideways.jpeg().toBuffer() });
  const { width, height, exif } = await load(`${photos[0]}?size=high`);
  expect({ width, height, exif }).toEqual({ width: 400, height: 600, exif: undefined });
});

test('the same bytes at two addresses are kept once, and one address is fetched once for all its adverts', async () => {
  const bytes = picture('olive').png().toBuffer();
  const [first, second] = [await listingWith({ one: bytes, two: bytes }), await listingWith({ one: bytes })];
  const before = (await storedFiles()).length;
  for (const path of [...first.photos, ...second.photos]) expect((await load(path)).kept).toBe(true);
  expect((await storedFiles()).length).toBe(before + 1);
  expect(timesRequested('one')).toBe(1);
});

test.each([
  ['missing', () => 404],
  ['failing', () => 500],
  ['empty', () => Buffer.alloc(0)],
  ['a-page', () => Buffer.from('<html>Just a moment</html>')],
  ['a-drawing', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['cut-short', async () => (await picture('red').jpeg().toBuffer()).subarray(0, 900)],
  ['too-heavy', () => Buffer.alloc(MAX_PHOTO_BYTES + 1)],
  ['too-many-pixels', () => picture('red', 8100, 8100).jpeg({ optimiseCoding: false }).toBuffer()],
])('a photo that is %s gets the stand-in, uncached, and its source is left alone', async (name, answer) => {
  const { photos } = await listingWith({ [name]: answer() });
  expect(await load(photos[0])).toMatchObject({ status: 200, kept: false, format: 'webp' });
  expect((await load(`${photos[0]}?fallback=none`)).status).toBe(404);
  expect(timesRequested(name)).toBe(1);
});

test('a photo returns after its source recovers', async () => {
  const { photos } = await listingWith({ later: 503 });
  expect((await load(photos[0])).kept).toBe(false);
  files.set('later', await picture('plum').jpeg().toBuffer());
  server.setTime(Date.now() + 6 * 60_000);
  expect(await load(photos[0])).toMatchObject({ kept: true, width: 600 });
});

test("a source cannot reach another's private address, even for a photo already stored", async () => {
  const photo = { private: picture('gold').jpeg().toBuffer() };
  expect((await load((await listingWith(photo)).photos[0])).kept).toBe(true);
  const other = await listingWith(photo, { portalName: 'From a file', allowed: null });
  expect((await load(other.photos[0])).kept).toBe(false);
  expect(timesRequested('private')).toBe(1);
});

test('lost files are fetched again', async () => {
  const { photos } = await listingWith({ lost: picture('tan').jpeg().toBuffer() });
  await load(photos[0]);
  await rm(join(server.dir, 'media'), { recursive: true });
  expect(await load(`${photos[0]}?size=full`)).toMatchObject({ kept: true, width: 600 });
});

test('only what an advert lists is served', async () => {
  const part = fc.oneof(fc.string({ unit: 'grapheme', minLength: 3 }), fc.bigInt().map(String), fc.constant('1'));
  const property = fc.asyncProperty(part, part, async (advert, tag) => {
    const { status } = await load(`/api/media/${encodeURIComponent(advert)}/${encodeURIComponent(tag)}`);
    expect([400, 404, 414]).toContain(status);
  });
  await fc.assert(property, { seed: 6, numRuns: 60 });
});

test('fetching ahead keeps to its budget: saved listings first, then the newest covers', async () => {
  const bytes = picture('pink').jpeg().toBuffer();
  await save(await listingWith({ 'saved-1': bytes, 'saved-2': bytes }));
  await listingWith({ 'older-1': bytes });
  await listingWith({ 'newest-1': bytes, 'newest-2': bytes });
  requested.length = 0;
  await fetchAhead(server.services, { budget: 3 });
  expect(requested).toEqual(['saved-1', 'saved-2', 'newest-1']);
});

test("fetching ahead keeps to a source's rate, and leaves alone one that has it turned off", async () => {
  const bytes = picture('coral').jpeg().toBuffer();
  await fetchAhead(server.services);
  // At one photo an hour, a second would begin after the time for fetching ahead is over.
  await save(
    await listingWith({ 'slow-1': bytes, 'slow-2': bytes }, { portalName: 'Slow', photosPerSecond: 1 / 3600 }),
  );
  await save(await listingWith({ unasked: bytes }, { portalName: 'Off', photosPerSecond: null }));
  requested.length = 0;
  await fetchAhead(server.services);
  expect(requested).toEqual(['slow-1']);
  await server.services.db.update(sources).set({ photosPerSecond: 1000 });
});

test("the hourly job fetches the photos of a listing saved since the day's run, and no others", async () => {
  const { db, now } = server.services;
  const bytes = picture('khaki').jpeg().toBuffer();
  await fetchAhead(server.services);
  server.setTime(Date.now());
  await db.insert(runs).values({ at: now(), startedAt: now(), finishedAt: now() });
  await listingWith({ 'not-saved': bytes });
  await save(await listingWith({ 'just-saved': bytes }));
  requested.length = 0;
  await runIfDue(server.services);
  await server.services.exclusively('media', async () => {});
  expect(requested).toEqual(['just-saved']);
  await fetchAhead(server.services);
});

test('a damaged photo gives a picture or the stand-in', async () => {
  const whole = await picture('teal', 60, 40).jpeg().toBuffer();
  const edits = fc.array(fc.tuple(fc.nat(whole.length - 1), fc.nat(255)), { minLength: 1, maxLength: 4 });
  const damaged = fc.sample(edits, { seed: 7, numRuns: 30 }).map((changes, index) => {
    const bytes = Buffer.from(whole);
    for (const [at, byte] of changes) bytes[at] = byte;
    return [`damaged-${index}`, bytes];
  });
  const { photos } = await listingWith(Object.fromEntries(damaged), { portalName: 'Damaged', photosPerSecond: null });
  for (const path of photos) expect(await load(path)).toMatchObject({ status: 200, format: 'webp' });
});

test('photos stay while a listing is active or saved, and are cleared a month after neither', async () => {
  const homes = [];
  for (const colour of ['green', 'blue', 'white']) {
    homes.push(await listingWith({ [colour]: picture(colour).jpeg().toBuffer() }));
  }
  const [, saved, forgotten] = homes;
  await save(saved);
  await tendMedia(server.services);
  await server.services.db
    .update(adverts)
    .set({ inactiveAt: new Date(), inactiveReason: 'sold' })
    .where(inArray(adverts.listingId, [saved.id, forgotten.id]));
  for (const colour of ['green', 'blue', 'white']) files.set(colour, 404);
  const before = (await storedFiles()).length;

  const keptAfter = async (days) => {
    server.setTime(Date.now() + days * DAY_MS);
    await tendMedia(server.services);
    return Promise.all(homes.map(async ({ photos }) => (await load(`${photos[0]}?size=full`)).kept));
  };
  expect(await keptAfter(29)).toEqual([true, true, true]);
  expect(await keptAfter(400)).toEqual([true, true, false]);
  expect((await storedFiles()).length).toBe(before - 1);
});
