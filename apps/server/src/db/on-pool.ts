import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { Pool, PoolClient } from 'pg';

const OPTIONS = { casing: 'snake_case' } as const;

/** Drizzle on a pool. `guard` is called before each query and transaction, and refuses it by throwing. */
export function databaseOn(pool: Pool, guard: () => void = () => {}): NodePgDatabase {
  const query = async (...args: Parameters<Pool['query']>): Promise<unknown> => {
    guard();
    return pool.query(...args);
  };
  const db = drizzle({ ...OPTIONS, client: { query } as unknown as Pool });

  // Drizzle's own keeps a connection for ever if `begin` fails on it, so that a few outages would empty the pool.
  const sessions = new WeakMap<PoolClient, NodePgDatabase>();
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    try {
      guard();
      if (!sessions.has(client)) sessions.set(client, drizzle({ ...OPTIONS, client }));
      return await sessions.get(client)!.transaction(work, config);
    } finally {
      client.release();
    }
  };
  return db;
}
