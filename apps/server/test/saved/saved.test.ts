import { MAX_SAVED_LISTINGS, priceMoveSinceSaved } from '@haabaan/core/saved';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, afterEach, beforeAll, beforeEach, expect, test } from 'vitest';
import { adverts } from '../../src/db/schema/catalogue';
import { savedListings } from '../../src/db/schema/saved';
import { listen } from '../accounts/support';
import { startTestServer } from '../support/server';

const HOUR = 3_600_000;
let server, member, villa, condo;
beforeAll(async () => {
  server = await startTestServer();
  [villa, condo] = await server.seed([{ type: 'villa' }, {}]);
});
beforeEach(async () => void (member = await server.member()));
afterEach(() => server.setTime(null));
afterAll(() => server.close());

const ago = (hours) => ({ tappedAt: new Date(Date.now() - hours * HOUR).toISOString() });
const save = (id, body = undefined) => member.call('PUT', `/saved/${id}`, body);
const remove = (id, body = undefined) => member.call('DELETE', `/saved/${id}`, body);
const items = async () => (await member.call('GET', '/saved')).body.items;
const ids = async () => (await items()).map((item) => item.listing.id);

test('saves come newest first, and saving twice changes nothing', async () => {
  await save(villa, ago(2));
  await save(condo, ago(1));
  const before = await items();
  await Promise.all([save(villa), save(villa), save(villa)]);
  expect(await items()).toEqual(before);
  expect(await ids()).toEqual([condo, villa]);
});

test('the latest tap wins, whichever arrives last', async () => {
  await remove(villa, ago(1));
  expect((await save(villa, ago(2))).body.item).toBeNull();
  await save(condo, ago(1));
  expect((await remove(condo, ago(2))).body.item.listing.id).toBe(condo);
  expect(await ids()).toEqual([condo]);
});

test('a call with no tap time means now, even within one millisecond', async () => {
  server.setTime(Date.now());
  for (const [tap, expected] of [save, remove, save, remove].map((tap) => [tap, tap === save ? [villa] : []])) {
    await tap(villa);
    expect(await ids()).toEqual(expected);
  }
});

test('a tap dated in the future counts as now, so it cannot block later ones', async () => {
  server.setTime(Date.now() - HOUR);
  await save(villa, ago(-24 * 365));
  server.setTime(null);
  await remove(villa, ago(0));
  expect(await ids()).toEqual([]);
});

test("hearts still work after the server's clock is set back", async () => {
  await save(villa);
  server.setTime(Date.now() - HOUR);
  await remove(villa, ago(1));
  expect(await ids()).toEqual([]);
});

test('Undo restores the saved date, and a plain save takes a new one', async () => {
  await save(villa, ago(5));
  await save(condo, ago(4));
  const before = await items();
  await remove(villa, ago(3));
  await save(villa, { ...ago(2), undo: true });
  expect(await items()).toEqual(before);
  await remove(villa);
  await save(villa);
  expect(await ids()).toEqual([villa, condo]);
});

test('the price is the one on show when the heart was tapped, however late the tap arrives', async () => {
  const [home] = await server.seed([{ priceThb: 30_000, firstSeenAt: new Date(Date.now() - 9 * HOUR) }]);
  await server.services.db.update(adverts).set({ priceThb: 28_000 }).where(eq(adverts.listingId, home));
  await save(home, ago(3));
  expect((await items()).map(priceMoveSinceSaved)).toEqual([-2000]);
});

test('a rent that changes from monthly to yearly is compared over the year', () => {
  const savedPrice = { priceThb: 25_000, rentPeriod: 'month' };
  expect(priceMoveSinceSaved({ savedPrice, listing: { priceThb: 300_000, rentPeriod: 'year' } })).toBe(0);
  expect(priceMoveSinceSaved({ savedPrice, listing: { priceThb: 288_000, rentPeriod: 'year' } })).toBe(-12_000);
});

test("the member's sockets hear of each tap that wins", async () => {
  const { socket, events } = await listen(server.url, await member.token());
  const saved = await save(villa);
  await remove(villa, ago(1));
  const removed = await remove(villa);
  await expect
    .poll(() => events.filter(([name]) => name === 'saved:changed').map(([, change]) => change), { timeout: 30_000 })
    .toEqual([saved.body, removed.body]);
  socket.close();
});

test('an unknown listing cannot be saved, and removing one is harmless', async () => {
  expect(await save(crypto.randomUUID())).toMatchObject({ status: 404, body: { code: 'not_found' } });
  expect((await remove(crypto.randomUUID())).status).toBe(200);
});

test('an empty body is fine whatever content type it names', async () => {
  for (const type of ['application/json', 'application/x-www-form-urlencoded']) {
    expect((await member.call('PUT', `/saved/${villa}`, undefined, { 'content-type': type })).status).toBe(200);
  }
});

test('a full list refuses one more with a message, and loses nothing', async () => {
  const homes = await server.seed(Array.from({ length: MAX_SAVED_LISTINGS }, () => ({})));
  const rows = homes.map((listingId) => ({ userId: member.id, listingId, savedAt: new Date() }));
  await server.services.db.insert(savedListings).values(rows);
  expect(await save(villa)).toMatchObject({ status: 409, body: { code: 'too_many_saved' } });
  expect(await items()).toHaveLength(MAX_SAVED_LISTINGS);
  await remove(homes[0]);
  expect((await save(villa)).status).toBe(200);
});

test('no id or body gives a server error', async () => {
  const date = fc.date({ noInvalidDate: true }).map((each) => each.toISOString());
  const tappedAt = fc.oneof(date, fc.constantFrom('0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59'), fc.jsonValue());
  const body = fc.oneof(fc.jsonValue(), fc.record({ tappedAt, undo: fc.boolean() }));
  const id = fc.oneof(fc.constantFrom(villa, villa.toUpperCase()), fc.string({ minLength: 3 }).map(encodeURIComponent));
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(save, remove), id, body, async (tap, listingId, sent) => {
      expect((await tap(listingId, sent)).status).toBeLessThan(500);
    }),
    { seed: 4 },
  );
});
