import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { deviceQuotas, memberQuotas } from '../../src/db/schema/assistant';
import { startTestServer } from '../support/server';
import { HOMES } from './chatter';

let server;
beforeAll(async () => {
  server = await startTestServer({ LOG_LEVEL: 'silent' });
  await server.seed(HOMES);
});
afterEach(() => server.setTime(null));
afterAll(() => server.close());

function guest(id = randomUUID()) {
  const headers = { 'x-device-id': id };
  return {
    id,
    search: (text = 'condo') => server.call('POST', '/ai-search', { text, language: 'en' }, headers),
    quota: async () => (await server.call('GET', '/ai-search/quota', undefined, headers)).body.quota,
  };
}

test('answers a member with filters, the match count and the quota', async () => {
  const member = await server.member();
  const { body } = await member.call('POST', '/ai-search', {
    text: '2 bed condo near Patong under 40k',
    language: 'en',
  });
  expect(body).toMatchObject({
    filters: { deal: 'rent', types: ['condo'], areas: ['Patong'], bedroomsMin: 2, priceMax: 40_000 },
    total: 1,
    quota: { used: 1, limit: 20 },
  });
});

test('an unknown place matches nothing', async () => {
  expect((await guest().search('condo in Atlantis')).body).toMatchObject({ total: 0, unknownPlaces: ['Atlantis'] });
});

test('calls made at once stop at the limit, for each member and device alone', async () => {
  const [member, device] = [await server.member(), guest()];
  const passed = async (count, search) =>
    (await Promise.all(Array.from({ length: count }, () => search()))).filter(({ status }) => status === 200);
  const [ofMember, ofGuest] = await Promise.all([
    passed(30, () => member.call('POST', '/ai-search', { text: 'villa' })),
    passed(12, device.search),
  ]);
  expect(new Set(ofMember.map(({ body }) => body.quota.used)).size).toBe(20);
  expect([ofMember.length, ofGuest.length]).toEqual([20, 5]);
  expect((await guest(device.id.toUpperCase()).search()).status).toBe(429);
  expect((await guest().search()).status).toBe(200);
});

test('the quota starts again at midnight in Bangkok, and old rows are cleared', async () => {
  const device = guest();
  server.setTime('2030-03-01T16:59:59Z');
  for (let count = 0; count < 5; count++) await device.search();
  const quota = { used: 5, limit: 5, resetsAt: '2030-03-01T17:00:00.000Z' };
  expect(await device.search()).toMatchObject({ status: 429, body: { code: 'quota', quota } });
  expect(await device.quota()).toEqual(quota);

  server.setTime('2030-03-01T17:00:00Z');
  expect((await device.search()).body.quota).toEqual({ used: 1, limit: 5, resetsAt: '2030-03-02T17:00:00.000Z' });
  server.setTime('2030-03-05T00:00:00Z');
  await guest().search();
  expect(await server.services.db.select().from(deviceQuotas)).toHaveLength(1);
});

test('bad input, our own failure and reading the quota spend nothing', async () => {
  const device = guest();
  for (const text of ['', '  ', 'x'.repeat(301), 'a\0b', 7]) expect((await device.search(text)).status).toBe(400);
  expect((await server.call('POST', '/ai-search', { text: 'condo' })).status).toBe(400);
  expect((await guest('not-a-uuid').search()).status).toBe(400);
  vi.spyOn(server.services.search, 'count').mockImplementationOnce(() => {
    throw new Error('Broken');
  });
  expect((await device.search()).status).toBe(500);
  expect((await device.quota()).used).toBe(0);
});

test('deleting the account erases its quota', async () => {
  const member = await server.member();
  const rows = () => server.services.db.select().from(memberQuotas).where(eq(memberQuotas.userId, member.id));
  await member.call('POST', '/ai-search', { text: 'villa' });
  expect(await rows()).toHaveLength(1);
  await member.call('DELETE', '/me');
  expect(await rows()).toEqual([]);
});
