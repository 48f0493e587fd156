import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll, afterEach, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { MAX_BODY_BYTES } from '../../src/http/app';
import { MAX_SOCKET_MESSAGE_BYTES, MAX_SOCKET_MESSAGES_PER_MINUTE } from '../../src/http/sockets';
import { listen, signInAs } from '../accounts/support';
import { startServeCommand } from '../support/command';
import { POSTGRES_URL } from '../support/database';
import { rawRequest } from '../support/raw-request';
import { caller, startTestServer } from '../support/server';

const HEAP_MB = 128;
const RATE = 30;
const JSON_TYPE = { 'content-type': 'application/json' };

// No limit depends on the store.
describe.skipIf(POSTGRES_URL)(`a server with a heap of ${HEAP_MB} MB`, () => {
  let dir, server, token;
  beforeAll(async () => {
    dir = await mkdtemp(join(tmpdir(), 'haabaan-test-'));
    const env = {
      DATA_DIR: dir,
      SOURCES_FILE: join(dir, 'sources.json'),
      RATE_LIMIT_PER_MINUTE: `${RATE}`,
      TRUSTED_PROXIES: '127.0.0.1, 10.0.0.0/8',
    };
    await writeFile(env.SOURCES_FILE, '[]');
    server = await startServeCommand(env, ['--no-jobs'], { nodeOptions: [`--max-old-space-size=${HEAP_MB}`] });
    server.call = caller(server.url);
    token = (await signInAs(server)).body.accessToken;
  });
  afterEach(async () => {
    expect((await server.call('GET', '/health')).status).toBe(200);
    expect(server.output.stderr).toBe('');
  });
  afterAll(async () => {
    await server.stop();
    await rm(dir, { recursive: true, force: true });
  });

  const post = (body, headers = {}, path = '/api/auth/refresh') =>
    rawRequest(server.url, { method: 'POST', path, body, headers: { ...JSON_TYPE, ...headers }, agent: false });

  /** Offers four times the heap, and returns how many megabytes left before the server hung up. */
  async function flood(head, megabyte) {
    const socket = connect(Number(new URL(server.url).port), '127.0.0.1').on('error', () => {});
    socket.resume().write(`${[head[0], 'Host: 127.0.0.1', ...head.slice(1)].join('\r\n')}\r\n\r\n`);
    let sent = 0;
    while (sent < 4 * HEAP_MB && !(await new Promise((resolve) => socket.write(megabyte, resolve)))) sent++;
    socket.destroy();
    return sent;
  }
  const CHUNK = `100000\r\n${' '.repeat(2 ** 20)}\r\n`;

  test('takes a body at the limit, and names the limit to one a byte longer', async () => {
    const body = '{"refreshToken":"x"}';
    expect((await post(body.padEnd(MAX_BODY_BYTES))).status).toBe(401);
    const { status, text } = await post(body.padEnd(MAX_BODY_BYTES + 1));
    expect([status, JSON.parse(text)]).toEqual([
      413,
      { code: 'payload_too_large', message: expect.stringContaining('64 KB') },
    ]);
  });

  test('refuses a huge body by its length, before any of it comes', async () => {
    expect((await post('', { 'content-length': 2 ** 40 })).status).toBe(413);
  });

  test('hangs up on an endless body', async () => {
    const head = ['POST /api/auth/refresh HTTP/1.1', 'Content-Type: application/json', 'Transfer-Encoding: chunked'];
    expect(await flood(head, CHUNK)).toBeLessThan(HEAP_MB);
  });

  test('unzips no body', async () => {
    const zipped = gzipSync('{"refreshToken":"x"}'.padEnd(50e6));
    expect(zipped.length).toBeLessThan(MAX_BODY_BYTES);
    expect((await post(zipped, { 'content-encoding': 'gzip' })).status).toBe(400);
  });

  test('refuses the deepest nesting that fits in a body', async () => {
    const depth = MAX_BODY_BYTES / 2 - 10;
    expect((await post(`{"refreshToken":${'['.repeat(depth)}${']'.repeat(depth)}}`)).status).toBe(400);
  });

  test('refuses an address or headers over 16 KB', async () => {
    const { status } = await rawRequest(server.url, {
      path: `/api/listings?cities=${'a'.repeat(17_000)}`,
      agent: false,
    });
    expect(status).toBe(431);
  });

  test('closes a socket whose message is too long, with the code for that', async () => {
    const { socket } = await listen(server.url, token);
    socket.emit('chat:send', 'a'.repeat(MAX_SOCKET_MESSAGE_BYTES - 100));
    expect(await once(socket, 'chat:error')).toEqual([{ code: 'invalid' }]);
    socket.emit('chat:send', 'a'.repeat(MAX_SOCKET_MESSAGE_BYTES));
    const [, { context }] = await once(socket, 'disconnect');
    expect(context.code).toBe(1009);
  });

  test('limits a message that comes by polling too', async () => {
    const open = async () => {
      const path = '/socket.io/?EIO=4&transport=polling';
      return `${path}&sid=${JSON.parse((await rawRequest(server.url, { path })).text.slice(1)).sid}`;
    };
    expect((await post('4'.repeat(MAX_SOCKET_MESSAGE_BYTES + 1), {}, await open())).status).toBe(413);
    expect(await flood([`POST ${await open()} HTTP/1.1`, 'Transfer-Encoding: chunked'], CHUNK)).toBeLessThan(HEAP_MB);
  });

  test('tells a socket that sends too fast, and cuts it off', async () => {
    const { socket, events, ended } = await listen(server.url, token);
    for (let sent = 0; sent < 5000; sent++) socket.emit('chat:send', {});
    expect(await ended).toBe('io server disconnect');
    expect(events.filter(([name]) => name === 'chat:error').length).toBeLessThanOrEqual(MAX_SOCKET_MESSAGES_PER_MINUTE);
    expect(events.at(-1)).toEqual(['refused', { code: 'rate_limited', message: expect.stringContaining('120') }]);
  });

  const from = (client, path = '/api/site', url = server.url) =>
    rawRequest(url, { path, headers: { 'x-forwarded-for': client } });
  const refusedOf = async (call) => {
    const answers = await Promise.all(Array.from({ length: RATE + 2 }, (_, index) => call(index)));
    return answers.filter(({ status }) => status === 429);
  };

  test('behind a proxy, limits each client apart, whatever address it claims', async () => {
    const refused = await refusedOf((index) => from(`198.51.100.${index}, 203.0.113.9, 10.0.0.2`));
    expect(refused).toHaveLength(2);
    expect(JSON.parse(refused[0].text)).toEqual({
      code: 'rate_limited',
      message: expect.stringContaining('Try again in'),
    });
    expect(Number(refused[0].headers['retry-after'])).toBeGreaterThan(0);
    expect((await from('203.0.113.10')).status).toBe(200);
    expect((await from('203.0.113.9', '/api/health')).status).toBe(200);
  });

  test('counts an IPv6 network as one client, and limits shared links too', async () => {
    expect(await refusedOf((index) => from(`2001:db8::${index}`))).toHaveLength(2);
    expect(await refusedOf(() => from('203.0.113.11', `/listing/${crypto.randomUUID()}`))).toHaveLength(2);
  });

  test.each([
    ['not outside production', {}, 2],
    ['in production, from a private network', { NODE_ENV: 'production' }, 0],
    ['not from outside TRUSTED_PROXIES', { NODE_ENV: 'production', TRUSTED_PROXIES: '192.0.2.0/24' }, 2],
  ])('believes a forwarded address: %s', async (_, environment, refused) => {
    const other = await startTestServer({
      RATE_LIMIT_PER_MINUTE: `${RATE}`,
      SIGNING_KEY: 'k'.repeat(32),
      ...environment,
    });
    onTestFinished(() => other.close());
    expect(await refusedOf((index) => from(`203.0.113.${index}`, '/api/site', other.url))).toHaveLength(refused);
  });
});
