import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Server } from 'socket.io';

/** Carries socket events between the processes on one PostgreSQL database. Returns the way to stop. */
export function shareSockets(io: Server, pool: pg.Pool, log: Logger): () => Promise<void> {
  let listener: pg.Client | undefined;
  let [stopped, tries] = [false, 0];
  const sending = new Set<Promise<unknown>>();
  const errorHandler = (err: Error): void => log.warn({ err }, 'Could not reach the other servers');

  // Events and sign-outs sent while nobody listened are gone. A client that reconnects is checked, and fetches afresh.
  const makeClientsReconnect = (): void => io.sockets.sockets.forEach((socket) => socket.conn.close());

  // The adapter never returns a lost connection to its pool, so it listens on one outside ours.
  async function connectListener(): Promise<unknown> {
    // The adapter tries again after shutdown, and twice for a connection lost as it starts to listen. Those tries wait.
    if (stopped || listener) return new Promise<never>(() => {});
    const afterGap = tries++ > 0;
    const client = (listener = new pg.Client(pool.options));
    const forget = (): void => void (listener === client && (listener = undefined));
    const abandon = (error: Error): never => {
      forget();
      void client.end();
      throw error;
    };
    await client.on('error', errorHandler).on('end', forget).connect().catch(abandon);
    return {
      on: client.on.bind(client),
      removeAllListeners: client.removeAllListeners.bind(client),
      release: () => {},
      query: async (listen: string) => {
        await client.query(listen).catch(abandon);
        if (afterGap) makeClientsReconnect();
      },
    };
  }

  const query = (text: string, values?: unknown[]): Promise<unknown> => {
    const sent = pool.query(text, values);
    const settled: Promise<unknown> = sent.catch(() => {}).finally(() => sending.delete(settled));
    sending.add(settled);
    return sent;
  };
  io.adapter(createAdapter({ connect: connectListener, query } as unknown as pg.Pool, { errorHandler }));

  return async () => {
    stopped = true;
    await io.of('/').adapter.close();
    await Promise.all(sending);
    await listener?.end();
  };
}
