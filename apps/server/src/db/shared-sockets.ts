import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Server } from 'socket.io';

/** Carries socket events between the processes on one PostgreSQL database. Returns the way to stop. */
export function shareSockets(io: Server, pool: pg.Pool, log: Logger): () => Promise<void> {
  let listener: pg.Client | undefined;
  let stopped = false;
  const sending = new Set<Promise<unknown>>();
  const errorHandler = (err: Error): void => log.warn({ err }, 'Could not reach the other servers');

  // The adapter never returns a lost connection to its pool, so it listens on one outside ours.
  const connections = {
    connect: async () => {
      // A connection cut short by shutdown makes the adapter try again. That try is left waiting.
      if (stopped) return new Promise<never>(() => {});
      const client = (listener = new pg.Client(pool.options).on('error', errorHandler));
      await client.connect();
      return Object.assign(client, { release: () => {} });
    },
    query: (text: string, values?: unknown[]) => {
      const sent = pool.query(text, values);
      const settled: Promise<unknown> = sent.catch(() => {}).finally(() => sending.delete(settled));
      sending.add(settled);
      return sent;
    },
  };
  io.adapter(createAdapter(connections as unknown as pg.Pool, { errorHandler }));

  return async () => {
    stopped = true;
    await io.of('/').adapter.close();
    await Promise.all(sending);
    await listener?.end();
  };
}
