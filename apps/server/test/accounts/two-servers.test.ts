import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { POSTGRES_URL } from '../support/database';
import { caller, startTestServer } from '../support/server';
import { listen, signInAs } from './support';

describe.runIf(POSTGRES_URL)('two servers on one PostgreSQL', () => {
  let one, two, home;
  beforeAll(async () => {
    const SIGNING_KEY = 'a key that both of the servers share';
    one = await startTestServer({ SIGNING_KEY });
    two = await startTestServer({ SIGNING_KEY, DATABASE_URL: one.services.settings.databaseUrl });
    [home] = await one.seed([{}]);
  });
  afterAll(async () => {
    await two.close();
    await one.close();
  });

  /** Signed in at one server, with a socket at the other that has been seen to hear it. */
  async function acrossServers() {
    const grant = (await signInAs(one)).body;
    const call = caller(one.url, grant.accessToken);
    const { events, ended } = await listen(two.url, grant.accessToken);
    const heard = () => call('PUT', `/saved/${home}`).then(() => events.map(([name]) => name));
    await expect.poll(heard, { timeout: 30_000 }).toContain('saved:changed');
    return { grant, call, ended };
  }

  test('signing out at one ends the socket at the other', async () => {
    const { grant, ended } = await acrossServers();
    await one.call('POST', '/auth/sign-out', { refreshToken: grant.refreshToken });
    expect(await ended).toBe('io server disconnect');
  });

  test('so does deleting the account', async () => {
    const { call, ended } = await acrossServers();
    await call('DELETE', '/me');
    expect(await ended).toBe('io server disconnect');
  });

  test('taps that race at both end on the latest', async () => {
    const token = await (await one.member()).token();
    const start = Date.now() - 60_000;
    const tap = (index) =>
      caller([one, two][index % 3 ? 0 : 1].url, token)(index % 2 ? 'DELETE' : 'PUT', `/saved/${home}`, {
        tappedAt: new Date(start + index).toISOString(),
      });
    const answers = await Promise.all(Array.from({ length: 41 }, (_, index) => tap((index * 7) % 41)));
    expect(new Set(answers.map(({ body }) => body.revision)).size).toBe(41);
    expect((await caller(two.url, token)('GET', '/saved')).body.items).toHaveLength(1);
  });
});
