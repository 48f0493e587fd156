import pg from 'pg';
import type { Logger } from 'pino';

// Prices, counts and ids all stay far below 2⁵³.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function createPool(config: pg.PoolConfig, log: Logger): pg.Pool {
  // Our queries are short. When statistics lag, compiling one can take a hundred times as long as running it.
  const pool = new pg.Pool({ ...config, onConnect: async (client) => void (await client.query('set jit = off')) });
  // A lost connection fails its query and is replaced. Unheard, the event would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', (err) => log.warn({ err }, 'Lost a database connection')));
  return pool;
}
