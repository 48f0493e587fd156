import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { users } from '../../src/db/schema/accounts';
import { startTestServer } from '../support/server';
import { listen, signInAs } from './support';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const pushTokenOf = async (id) => (await server.services.db.select().from(users).where(eq(users.id, id)))[0].pushToken;

test('the language and favourite areas are kept with the account, and other devices hear of them', async () => {
  const member = await server.member();
  const { socket, events } = await listen(server.url, await member.token());
  await member.call('PATCH', '/me', { language: 'th' });
  await member.call('PATCH', '/me', {});
  const { body } = await member.call('PATCH', '/me', { favouriteAreas: ['kata', 'ป่าตอง', 'Kata', 'Ban Suan'] });

  expect(body).toMatchObject({ language: 'th', favouriteAreas: ['Kata', 'Patong', 'Ban Suan'] });
  expect((await member.call('GET', '/me')).body).toEqual(body);
  await expect.poll(() => events, { timeout: 30_000 }).toContainEqual(['me:changed', body]);
  socket.close();
});

test('an eleventh favourite area is refused with a message, and the ten stay', async () => {
  const member = await server.member();
  const areas = Array.from({ length: 11 }, (_, index) => `Area ${index}`);
  await member.call('PATCH', '/me', { favouriteAreas: areas.slice(0, 10) });
  const { status, body } = await member.call('PATCH', '/me', { favouriteAreas: areas });
  expect([status, body.message]).toEqual([400, expect.stringContaining('up to 10 favourite areas')]);
  expect((await member.call('GET', '/me')).body.favouriteAreas).toHaveLength(10);
});

test('a push token belongs to one account, and leaves it when its device signs out', async () => {
  const last = await server.member();
  await last.call('PUT', '/me/push-token', { token: 'device-1' });
  expect(await pushTokenOf(last.id)).toBe('device-1');

  const { accessToken, refreshToken, user } = (await signInAs(server)).body;
  await server.call('PUT', '/me/push-token', { token: 'device-1' }, { authorization: `Bearer ${accessToken}` });
  expect([await pushTokenOf(last.id), await pushTokenOf(user.id)]).toEqual([null, 'device-1']);
  await server.call('POST', '/auth/sign-out', { refreshToken });
  expect(await pushTokenOf(user.id)).toBeNull();
});

test('no body gives a server error', async () => {
  const member = await server.member();
  const text = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('\0', '\ud800', '{"a"}', '\\'));
  const body = fc.oneof(fc.jsonValue(), fc.record({ token: text, favouriteAreas: fc.array(text) }));
  await fc.assert(
    fc.asyncProperty(body, async (sent) => {
      expect((await member.call('PATCH', '/me', sent)).status).toBeLessThan(500);
      expect((await member.call('PUT', '/me/push-token', sent)).status).toBeLessThan(500);
    }),
    { seed: 4 },
  );
});
