import { mkdir, mkdtemp, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import pg from 'pg';
import { io } from 'socket.io-client';
import { expect } from 'vitest';
import { startPostgres, steadyPort } from '../../../../scripts/postgres.js';
import { startKeyServer } from '../accounts/support';
import { HOME, METRE, startPortal } from '../catalogue/support';
import { runCommand, startServeCommand } from '../support/command';
import { caller } from '../support/server';

export const eventually = (look) => expect.poll(look, { timeout: 90_000, interval: 100 });

/** Homes too far apart to be taken for each other. */
export const homes = (first, count, fields = {}) =>
  Array.from({ length: count }, (_, index) => first + index).map((number) => ({
    ...HOME,
    ref: `h${number}`,
    lat: 7.8 + number * 40 * METRE,
    lng: 98.33,
    ...fields,
  }));

/** A portal whose feed can be held back, to catch a run as it reads. */
export async function startStallingPortal() {
  const portal = await startPortal('Baan Dee');
  portal.entry.location = `${portal.origin}/homes/feed`;
  const feed = () => ({ headers: { 'content-type': 'application/json' }, body: JSON.stringify(portal.rows) });
  let held = Promise.resolve();
  Object.defineProperty(portal.pages, 'feed', { get: () => held.then(feed) });
  return Object.assign(portal, {
    visitsTo: (ref) => portal.visits.filter((each) => each === ref).length,
    /** Forgets the visits so far, and answers no new call for the feed until the returned function is called. */
    stall() {
      let release;
      held = new Promise((resolve) => (release = resolve));
      portal.visits.length = 0;
      return release;
    },
  });
}

/** Production as the docs lay it out, short of the proxy: a PostgreSQL of its own, and real `haabaan` processes. */
export async function startDeployment() {
  const dir = await mkdtemp(join(tmpdir(), 'haabaan-test-'));
  const [postgres, keys, portal] = await Promise.all([startPostgres(), startKeyServer(), startStallingPortal()]);
  const env = {
    ...keys.environment,
    NODE_ENV: 'production',
    PUBLIC_URL: 'https://homes.example',
    DATABASE_URL: postgres.url,
    SIGNING_KEY: 'a key that both of the servers share',
    SOURCES_FILE: join(dir, 'sources.json'),
    DATA_DIR: join(dir, 'command'),
    RATE_LIMIT_PER_MINUTE: '0',
    LOG_LEVEL: 'debug',
  };
  await writeFile(env.SOURCES_FILE, JSON.stringify([portal.entry]));
  await mkdir(join(dir, 'media'));
  const [processes, sockets, secrets] = [[], [], []];

  /** A place for a server, which keeps its port and folder over restarts. */
  async function host(name) {
    const [PORT, DATA_DIR] = [`${await steadyPort()}`, join(dir, name)];
    await mkdir(DATA_DIR);
    await symlink(join(dir, 'media'), join(DATA_DIR, 'media'));
    const url = `http://127.0.0.1:${PORT}`;
    const server = {
      url,
      dataDir: DATA_DIR,
      call: caller(url),
      as: (member) => caller(url, member.accessToken),
      start: async () => processes.push((server.process = await startServeCommand({ ...env, PORT, DATA_DIR }, []))),
      stop: (signal = 'SIGTERM') => server.process.stop(signal),
      async signIn() {
        const idToken = await keys.idToken({ sub: crypto.randomUUID() });
        const { body } = await server.call('POST', '/auth/google', { idToken });
        secrets.push(idToken, body.accessToken, body.refreshToken);
        return body;
      },
      /** A socket that reconnects as the app's does. `heard(name)` gives that event's payloads. */
      async connect({ accessToken }) {
        const options = {
          transports: ['websocket'],
          forceNew: true,
          reconnectionDelay: 100,
          reconnectionDelayMax: 500,
        };
        const socket = io(url, { ...options, auth: { token: accessToken } });
        const events = [];
        for (const name of ['connect', 'connect_error'])
          socket.on(name, (error) => events.push([name, error?.message]));
        socket.onAny((name, payload) => events.push([name, payload]));
        sockets.push(socket);
        await eventually(() => socket.connected).toBe(true);
        return { socket, heard: (name) => events.filter(([each]) => each === name).map(([, payload]) => payload) };
      },
    };
    return server;
  }

  async function query(text, values = []) {
    const client = new pg.Client(postgres.url);
    await client.connect();
    return (await client.query(text, values).finally(() => client.end())).rows;
  }

  return {
    postgres,
    portal,
    host,
    query,
    secrets,
    /** Holds up every query on a table until the returned function is called. */
    async lockTable(name) {
      const client = new pg.Client(postgres.url).on('error', () => {});
      await client.connect();
      await client.query(`begin; lock table ${name}`);
      return () => client.end();
    },
    command: (...args) => runCommand(args, env),
    logs: () => processes.map(({ output }) => output.stdout + output.stderr).join('\n'),
    async remove() {
      for (const socket of sockets) socket.close();
      await Promise.all(processes.map(({ stop }) => stop('SIGKILL')));
      await postgres.remove();
      keys.close();
      portal.close();
      await rm(dir, { recursive: true, force: true });
    },
  };
}

/** Saves listings at each server, no pair of member and listing twice, until stopped or out of pairs. */
export function startSaving(servers, members, listingIds) {
  const pairs = members.flatMap((member) => listingIds.map((id) => [member, id]));
  const [acknowledged, statuses] = [[], new Set()];
  let stopped = false;
  async function saveAt(server) {
    while (!stopped && pairs.length > 0) {
      const [member, id] = pairs.pop();
      const { status } = await server
        .as(member)('PUT', `/saved/${id}`)
        .catch(() => ({ status: 'no answer' }));
      statuses.add(status);
      if (status === 200) acknowledged.push({ server, pair: `${member.user.id} ${id}` });
      await setTimeout(status === 200 ? 20 : 100);
    }
  }
  const loops = Promise.all(servers.flatMap((server) => [1, 2, 3].map(() => saveAt(server))));
  return {
    statuses,
    /** Waits until each of these servers has acknowledged some more saves. */
    async flowingAt(...some) {
      const from = acknowledged.length;
      for (const server of some)
        await eventually(
          () => acknowledged.slice(from).filter((save) => save.server === server).length,
        ).toBeGreaterThan(20);
    },
    /** Returns each acknowledged save as "<member> <listing>". */
    async stop() {
      stopped = true;
      await loops;
      return acknowledged.map(({ pair }) => pair);
    },
  };
}
