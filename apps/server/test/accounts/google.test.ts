import fc from 'fast-check';
import { generateKeyPair, UnsecuredJWT } from 'jose';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { issueSampleToken } from '../../src/features/accounts/sample-issuer';
import { startTestServer } from '../support/server';
import { CLIENT_ID, startKeyServer } from './support';

let google, server;
beforeAll(async () => {
  google = await startKeyServer();
  server = await startTestServer(google.environment);
});
afterAll(async () => {
  await server.close();
  google.close();
});

const signIn = async (idToken) => server.call('POST', '/auth/google', { idToken: await idToken });

test('keys that cannot be fetched are an outage, not a refusal', async () => {
  google.setDown(true);
  expect(await signIn(google.idToken())).toMatchObject({ status: 503, body: { code: 'sign_in_unavailable' } });
  google.setDown(false);
});

test('one Google account is one member, on the website and on the phone', async () => {
  const website = await signIn(google.idToken());
  const phone = await signIn(google.idToken({ aud: 'phone.apps.googleusercontent.com', iss: 'accounts.google.com' }));
  const other = await signIn(google.idToken({ sub: '1002', name: undefined }));
  expect(website.body.user).toMatchObject({ displayName: 'สมชาย ใจดี', language: 'system', sample: false });
  expect(phone.body.user.id).toBe(website.body.user.id);
  expect(other.body.user.id).not.toBe(website.body.user.id);
});

test.each([
  ['for another audience', () => google.idToken({ aud: 'someone-else' })],
  ['from another issuer', () => google.idToken({ iss: 'https://example.com' })],
  ['that has expired', () => google.idToken({ exp: Math.floor(Date.now() / 1000) - 60 })],
  ['that never expires', () => google.idToken({ exp: undefined })],
  ['with no subject', () => google.idToken({ sub: undefined })],
  ['with a wrong signature', async () => google.idToken({}, (await generateKeyPair('RS256')).privateKey)],
  ['with no signature', () => new UnsecuredJWT({ iss: 'accounts.google.com', aud: CLIENT_ID, sub: '1' }).encode()],
  ['of a sample account', () => issueSampleToken(server.services, 'Nok')],
])('a token %s is refused', async (_, make) => {
  expect(await signIn(make())).toMatchObject({ status: 401, body: { code: 'invalid_id_token' } });
});

test('a rotated key is fetched, and the old one stops working', async () => {
  const old = await google.idToken();
  await google.rotate();
  await expect.poll(async () => (await signIn(google.idToken())).status, { timeout: 30_000, interval: 300 }).toBe(200);
  expect((await signIn(old)).status).toBe(401);
});

test('with Google set up there are no sample accounts, and the website learns its client id', async () => {
  expect((await server.call('GET', '/auth/options')).body).toEqual({ googleClientId: CLIENT_ID, sampleAccounts: [] });
  expect((await server.call('POST', '/auth/sample-token', { account: 'Nok' })).status).toBe(404);
});

test('no body gives a server error', async () => {
  const value = fc.oneof(fc.string({ unit: 'binary' }), fc.jsonValue());
  const body = fc.oneof(fc.jsonValue(), fc.record({ idToken: value, refreshToken: value }));
  await fc.assert(
    fc.asyncProperty(fc.constantFrom('google', 'refresh', 'sign-out', 'sample-token'), body, async (route, sent) => {
      expect((await server.call('POST', `/auth/${route}`, sent)).status).toBeLessThan(500);
    }),
    { seed: 4 },
  );
});
