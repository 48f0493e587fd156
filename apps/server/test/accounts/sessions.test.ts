import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { refreshTokens } from '../../src/db/schema/accounts';
import { offersSampleAccounts } from '../../src/features/accounts/sample-issuer';
import { MAX_SOCKET_MESSAGES_PER_MINUTE, MAX_SOCKETS_PER_MEMBER } from '../../src/http/sockets';
import { readSettings } from '../../src/settings';
import { caller, startTestServer } from '../support/server';
import { listen, signInAs } from './support';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
afterEach(() => server.setTime(null));

const MINUTE = 60_000;
const refresh = ({ refreshToken }) => server.call('POST', '/auth/refresh', { refreshToken });
const renewed = async (grant) => (await refresh(grant)).body;
const signIn = async (account = undefined) => (await signInAs(server, account)).body;
const meStatus = async ({ accessToken }) => (await caller(server.url, accessToken)('GET', '/me')).status;

describe('refresh tokens', () => {
  test('a session token lasts 15 minutes, and refreshing gives new tokens that are stored only as hashes', async () => {
    const first = await signIn();
    server.setTime(Date.now() + 16 * MINUTE);
    expect(await meStatus(first)).toBe(401);
    const second = await renewed(first);
    expect(second.refreshToken).not.toBe(first.refreshToken);
    expect(await meStatus(second)).toBe(200);
    expect(JSON.stringify(await server.services.db.select().from(refreshTokens))).not.toContain(second.refreshToken);
  });

  test('a lost answer signs nobody out, however long until the next try', async () => {
    const first = await signIn();
    await refresh(first);
    server.setTime(Date.now() + 30 * 1440 * MINUTE);
    expect(await meStatus(await renewed(await renewed(first)))).toBe(200);
  });

  test('two tabs that refresh at once both stay signed in', async () => {
    const first = await signIn();
    const tabs = await Promise.all([renewed(first), renewed(first)]);
    for (const tab of tabs) expect(await meStatus(await renewed(tab))).toBe(200);
  });

  test('a token is refused once its successor is used, and ends the session if it turns up later', async () => {
    const first = await signIn();
    const third = await renewed(await renewed(first));
    expect(await refresh(first)).toMatchObject({ status: 401, body: { code: 'token_replaced' } });
    expect(await meStatus(third)).toBe(200);

    server.setTime(Date.now() + 2 * MINUTE);
    expect(await refresh(first)).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
    expect([await meStatus(third), (await refresh(third)).status]).toEqual([401, 401]);
  });

  test('a session that is idle for 90 days ends', async () => {
    const grant = await signIn();
    server.setTime(Date.now() + 91 * 1440 * MINUTE);
    expect((await refresh(grant)).status).toBe(401);
  });
});

describe("the website's cookie", () => {
  const cookieOf = ({ headers }) => ({ cookie: headers.get('set-cookie').split(';')[0] });

  test('holds the refresh token, which no script sees', async () => {
    const answer = await signInAs(server, 'Nok', { cookie: true });
    expect(answer.headers.get('set-cookie')).toMatch(/Path=\/api\/auth; HttpOnly; SameSite=Strict/);
    const next = await server.call('POST', '/auth/refresh', { cookie: true }, cookieOf(answer));
    expect(cookieOf(next)).not.toEqual(cookieOf(answer));
    for (const { body } of [answer, next]) expect(Object.keys(body).sort()).toEqual(['accessToken', 'user']);
  });

  test.each(['refresh', 'sign-out'])('does nothing on /auth/%s in a call that a form could make', async (route) => {
    const answer = await signInAs(server, 'Nok', { cookie: true });
    for (const type of ['text/plain', 'application/x-www-form-urlencoded', 'multipart/form-data']) {
      const headers = { ...cookieOf(answer), 'content-type': type };
      expect([400, 415]).toContain((await server.call('POST', `/auth/${route}`, { cookie: true }, headers)).status);
    }
    const preflight = await server.call('OPTIONS', `/auth/${route}`);
    expect(preflight.headers.get('access-control-allow-origin')).toBeNull();
    expect(await meStatus(answer.body)).toBe(200);
  });

  test('a new sign-in ends the session of the cookie that it replaces', async () => {
    const old = await signInAs(server, 'Nok', { cookie: true });
    const { body } = await server.call('POST', '/auth/sample-token', { account: 'Alex' });
    await server.call('POST', '/auth/google', { ...body, cookie: true }, cookieOf(old));
    expect(await meStatus(old.body)).toBe(401);
  });
});

test('signing out ends that session and its sockets, and no other', async () => {
  const [phone, laptop] = [await signIn(), await signIn()];
  const [onPhone, onLaptop] = await Promise.all([phone, laptop].map((each) => listen(server.url, each.accessToken)));
  expect((await server.call('POST', '/auth/sign-out', { refreshToken: phone.refreshToken })).status).toBe(204);

  expect(await onPhone.ended).toBe('io server disconnect');
  expect([await meStatus(phone), (await refresh(phone)).status, await meStatus(laptop)]).toEqual([401, 401, 200]);
  await expect(listen(server.url, phone.accessToken)).rejects.toThrow('unauthorized');
  expect(onLaptop.socket.connected).toBe(true);
  onLaptop.socket.close();
});

describe('sockets', () => {
  test.each([undefined, '', 'nonsense', 7, {}])('the token %j does not connect', async (token) => {
    await expect(listen(server.url, token)).rejects.toThrow('unauthorized');
  });

  test('one that sends too many messages is cut off', async () => {
    const { socket, ended } = await listen(server.url, await (await server.member()).token());
    for (let sent = 0; sent <= MAX_SOCKET_MESSAGES_PER_MINUTE; sent++) socket.emit('anything');
    expect(await ended).toBe('io server disconnect');
  });

  test('a member may hold only so many', async () => {
    const token = await (await server.member()).token();
    const open = await Promise.all(Array.from({ length: MAX_SOCKETS_PER_MEMBER }, () => listen(server.url, token)));
    await expect(listen(server.url, token)).rejects.toThrow('too_many_connections');
    for (const { socket } of open) socket.close();
  });
});

test.each([
  ['on loopback', {}, false, {}, true],
  ['under --lan', {}, true, { hostname: 'laptop.local' }, true],
  ['in production', { NODE_ENV: 'production' }, true, {}, false],
  ['beyond loopback', { HOST: '0.0.0.0' }, false, {}, false],
  ['with a Google client id', { GOOGLE_CLIENT_IDS: 'a' }, true, {}, false],
  ['under a public name', {}, false, { hostname: 'homes.example' }, false],
  ['behind a proxy', {}, false, { headers: { 'x-forwarded-for': '203.0.113.9' } }, false],
])('whether sample accounts exist %s', (_, environment, lan, request, offered) => {
  const settings = readSettings(environment, { lan });
  expect(offersSampleAccounts(settings, { hostname: '127.0.0.1', headers: {}, ...request })).toBe(offered);
});
