import { writeFile } from 'node:fs/promises';
import { chatSendSchema } from '@haabaan/core/concierge';
import fc from 'fast-check';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { buildPulse } from '../../src/features/pulse';
import { sampleMarketFeature } from '../../src/features/sample-market';
import { dailyRun } from '../../src/jobs/daily-run';
import { listen, signInAs } from '../accounts/support';
import { startPortal } from '../catalogue/support';
import { rawRequest } from '../support/raw-request';
import { startTestServer } from '../support/server';
import { watcher } from '../watches/support';
import { anyValue, inAddress, jsonText, nearlyValid, oddHeaders, oddText, requestsFor } from './arbitrary';
import { eventually, homes } from './deployment';

const SEED = Number(process.env.FUZZ_SEED ?? 7);
const RUNS = Number(process.env.FUZZ_RUNS ?? 60);
const runs = (times = 1) => ({ seed: SEED, numRuns: RUNS * times, endOnFailure: true });

let server, portal, logged, listings;
beforeAll(async () => {
  server = await startTestServer({ RATE_LIMIT_PER_MINUTE: '1000000000' }, { features: [sampleMarketFeature] });
  portal = await startPortal('Baan Dee');
  portal.rows = homes(0, 30, { photos: ['/photo'] });
  await writeFile(server.sourcesFile, JSON.stringify([portal.entry]));
  for (const time of ['2027-01-05T03:00+07:00', '2027-01-12T03:00+07:00']) {
    server.setTime(time);
    await dailyRun(server.services, { sourcesFile: server.sourcesFile }, () => {});
  }
  await buildPulse(server.services, {}, () => {});
  listings = (await server.call('GET', '/listings')).body;
  logged = vi.spyOn(server.services.log, 'error');
});
afterEach(() => expect(logged.mock.calls.splice(0)).toEqual([]));
afterAll(async () => {
  await server.close();
  portal.close();
});

/** A new member with a watch and a thread, and the values that lead past a route's lookups. */
async function memberWithThings(path = '') {
  const member = await watcher(server);
  const thread = (await member.call('POST', '/threads', {})).body;
  const listingId = listings.items.slice(0, 2).map(({ id }) => id);
  const [advertId, tag] = listings.items[0].photos[0].split('/').slice(-2);
  const real = {
    id: { watches: [member.watch.id], threads: [thread.id] }[path.split('/')[2]] ?? listingId,
    ...{ listingId, contextListingId: listingId, ids: listingId, threadId: [thread.id] },
    ...{ advertId: [advertId], tag: [tag], area: ['Kathu'], areas: ['Kathu', 'กะทู้'] },
    ...(path === '/api/listings' && { cursor: [listings.nextCursor] }),
    text: ['2 bed condo near Patong under 40k', 'เช่าคอนโดไม่เกิน4หมื่น', 'is 25,000 a fair price in Kathu?'],
    idToken: [(await server.call('POST', '/auth/sample-token', { account: 'Alex' })).body.idToken],
    refreshToken: [(await signInAs(server)).body.refreshToken],
  };
  return { token: await member.token(), real };
}

const refillQuotas = () => server.services.pool.query('delete from member_quotas; delete from device_quotas');

test('no request to any route of the API, as guest or member, gets a 500 or an error in another shape', async () => {
  const { paths } = (await server.call('GET', '/openapi.json')).body;
  const operations = Object.entries(paths).flatMap(([path, byMethod]) =>
    Object.entries(byMethod).map(([method, operation]) => ({ path, method: method.toUpperCase(), operation })),
  );
  expect(operations.length).toBeGreaterThan(35);

  for (const { path, method, operation } of operations) {
    const { token, real } = await memberWithThings(path);
    const statuses = new Set();
    const asMember = fc.constantFrom(true, true, true, false);
    const property = fc.asyncProperty(requestsFor(path, operation, real), asMember, async (request, signedIn) => {
      const headers = { ...(signedIn && { authorization: `Bearer ${token}` }), ...request.headers };
      const { status, text } = await rawRequest(server.url, { ...request, method, headers });
      statuses.add(status);
      expect(status, text).toBeLessThan(500);
      if (status >= 400)
        expect(JSON.parse(text)).toMatchObject({ code: expect.any(String), message: expect.any(String) });
      if (status === 429) await refillQuotas();
    });
    const takesInput = operation.parameters?.length > 0 || operation.requestBody;
    const { failed, counterexample, errorInstance } = await fc.check(property, runs(takesInput ? 1 : 0.25));
    const name = `${method} ${path}`;
    expect.soft(failed, `${name}: ${errorInstance}\n${fc.stringify(counterexample).slice(0, 1500)}`).toBe(false);
    // Input that is always refused would test only the validation.
    expect.soft(Math.min(...statuses), `${name} never succeeded`).toBeLessThan(300);
  }
});

test('nor does any address of the website, a shared link, the sample portals or the socket transport', async () => {
  const starts = [
    ...['/', '//', '/api/', '/assets/', '/_expo/static/', '/.well-known/', '/index.html', '/sw.js', '/listing/'],
    ...[`/listing/${listings.items[0].id}?lang=`, '/sample/', '/socket.io/?EIO=4&transport=polling&sid='],
  ];
  const rest = fc.array(inAddress(fc.oneof(oddText, anyValue)), { maxLength: 2 }).map((parts) => parts.join('/'));
  const methods = fc.constantFrom('GET', 'GET', 'GET', 'HEAD', 'POST', 'OPTIONS', 'PROPFIND');
  const property = fc.asyncProperty(fc.constantFrom(...starts), rest, methods, oddHeaders, async (...parts) => {
    const [start, end, method, headers] = parts;
    const { status, text } = await rawRequest(server.url, { method, path: start + end, headers });
    expect(status, text).toBeLessThan(500);
  });
  await fc.assert(property, runs(8));
});

test('every message to every socket event is answered, and never as a failure of ours', async () => {
  const { token, real } = await memberWithThings();
  const { socket } = await listen(server.url, token);
  const ours = [...server.services.io.sockets.sockets.values()][0].eventNames();
  expect(ours.filter((name) => !/^(error|disconnect)/.test(name))).toEqual(['chat:send']);
  socket.close();

  const outcomes = new Set();
  const property = fc.asyncProperty(nearlyValid(z.toJSONSchema(chatSendSchema), real), async (payload) => {
    const packet = `2["chat:send",${jsonText(payload)}]`;
    fc.pre(Buffer.byteLength(packet) < 16_000);
    const { socket } = await listen(server.url, token);
    const answer = new Promise((resolve) => socket.on('chat:reply', resolve).on('chat:error', resolve));
    socket.io.engine.write(packet);
    const { code = 'replied' } = await answer.finally(() => socket.close());
    outcomes.add(code);
    expect(code).not.toBe('unreachable');
    if (code === 'quota') await refillQuotas();
  });
  await fc.assert(property, runs(2));
  expect([...outcomes]).toEqual(expect.arrayContaining(['replied', 'invalid']));
});

test('no handshake, unknown event or broken packet harms the server', async () => {
  const { token } = await memberWithThings();
  const kinds = fc.constantFrom('', '0', '1', '2', '21', '3', '31', '4', '51-', '59999999-', '61-', '0/other,', '9');
  const names = fc.oneof(fc.constantFrom('error', 'disconnect', 'newListener', 'watches:round'), anyValue);
  const contents = fc.oneof(anyValue, fc.tuple(names, anyValue), fc.record({ token: anyValue })).map(jsonText);
  const packets = fc.oneof(
    fc.tuple(kinds, contents).map((parts) => parts.join('')),
    fc.uint8Array().map(Buffer.from),
  );
  const property = fc.asyncProperty(fc.array(packets, { minLength: 1, maxLength: 3 }), anyValue, async (some, odd) => {
    await expect(listen(server.url, odd)).rejects.toThrow('unauthorized');
    const { socket } = await listen(server.url, token);
    for (const packet of some) socket.io.engine.write(packet);
    socket.close();
  });
  await fc.assert(property, runs(2));
  await eventually(() => server.services.io.sockets.sockets.size).toBe(0);
  expect((await server.call('GET', '/health')).status).toBe(200);
});
