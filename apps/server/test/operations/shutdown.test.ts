import { once } from 'node:events';
import { readdir, writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { listen, signInAs } from '../accounts/support';
import { emptyInstall } from '../catalogue/dump';
import { startServeCommand } from '../support/command';
import { POSTGRES_URL } from '../support/database';
import { caller } from '../support/server';
import { eventually, homes, startStallingPortal } from './deployment';

/** A request whose head the server has read, and whose body has yet to be sent. */
async function beginRequest(url, body) {
  const socket = connect(Number(new URL(url).port), '127.0.0.1').setEncoding('utf8');
  const head = [
    'POST /api/auth/sample-token HTTP/1.1',
    'Host: 127.0.0.1',
    'Content-Type: application/json',
    `Content-Length: ${body.length}`,
    'Expect: 100-continue',
  ];
  socket.on('error', () => {}).write(`${head.join('\r\n')}\r\n\r\n`);
  await once(socket, 'data');
  return { finish: async () => (socket.write(body), (await once(socket, 'data'))[0]) };
}

test('SIGTERM in mid-run, with sockets and requests open, stops cleanly, and the next start finishes the run', async () => {
  const { dir, env } = await emptyInstall();
  const portal = await startStallingPortal();
  onTestFinished(() => portal.close());
  await writeFile(env.SOURCES_FILE, JSON.stringify([portal.entry]));
  portal.rows = homes(0, 3);
  const start = async () => {
    const server = await startServeCommand(env, []);
    onTestFinished(() => server.stop('SIGKILL'));
    return { ...server, call: caller(server.url) };
  };
  const release = portal.stall();
  const server = await start();
  await eventually(() => portal.visitsTo('feed')).toBe(1);
  if (POSTGRES_URL) {
    const waitingForTheLock = await start();
    expect(await waitingForTheLock.stop()).toMatchObject({ code: 0, stderr: '' });
  }
  const { ended } = await listen(server.url, (await signInAs(server)).body.accessToken);
  const body = JSON.stringify({ account: 'Nok' });
  const [underWay] = await Promise.all([beginRequest(server.url, body), beginRequest(server.url, body)]);

  server.child.kill('SIGTERM');
  // A lost transport, unlike a disconnect, makes the app try another server.
  expect(await ended).toBe('transport close');
  server.child.kill('SIGINT');
  expect(await underWay.finish()).toMatch(/^HTTP\/1.1 200/);
  expect(await server.ended).toMatchObject({ code: 0, stderr: '' });
  expect((await readdir(dir)).filter((name) => /lock|control/.test(name))).toEqual([]);

  release();
  const next = await start();
  await eventually(async () => (await next.call('GET', '/listings?deal=rent')).body.total).toBe(3);
  expect(await next.stop()).toMatchObject({ code: 0, stderr: '' });
});
