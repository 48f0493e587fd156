import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import { OperatorError } from '../operator-error';
import { MIGRATIONS_DIR } from '../paths';
import { startEmbeddedStore } from './embedded-store';
import { acrossProcesses, withinProcess, type Exclusively } from './exclusive';

export type Database = NodePgDatabase;
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
/** Inside a transaction, pass the transaction on: the embedded store has one connection, so the outer one would hang. */
export type Queryable = Database | Transaction;

export interface Store {
  db: Database;
  pool: pg.Pool;
  embedded: boolean;
  exclusively: Exclusively;
  /** The whole embedded store at one moment. Null on PostgreSQL, which has tools of its own. */
  dump: (() => Promise<Blob>) | null;
  close: () => Promise<void>;
}

/** PostgreSQL by its URL, or the embedded store in a folder, or in memory. */
export type StoreLocation = { url: string } | { dir: string } | 'memory';

// Prices, counts and ids all stay far below 2⁵³.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

/** Opens the store and brings it up to the current format. */
export async function openStore(location: StoreLocation, log: Logger): Promise<Store> {
  const { url, dir }: { url?: string; dir?: string } = location === 'memory' ? {} : location;
  const embedded = url ? null : await startEmbeddedStore(dir);
  const pool = new pg.Pool(embedded?.connection ?? { connectionString: url, max: 20, connectionTimeoutMillis: 10_000 });
  // A lost connection fails its query and is replaced. Unheard, the event would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', (err) => log.warn({ err }, 'Lost a database connection')));

  const db = drizzle(pool, { casing: 'snake_case' });
  const exclusively = embedded ? withinProcess() : acrossProcesses(pool);
  const dump =
    embedded &&
    (async (): Promise<Blob> => {
      // Whoever holds the only connection knows that no transaction is half done.
      const client = await pool.connect();
      return embedded.dump().finally(() => client.release());
    });
  const close = async (): Promise<void> => {
    await pool.end();
    await embedded?.stop();
  };
  try {
    await exclusively('migrate', () => migrate(db, { migrationsFolder: MIGRATIONS_DIR }));
  } catch (error) {
    await close();
    const { message, code } = ((error as Error).cause ?? error) as NodeJS.ErrnoException;
    throw new OperatorError(`Could not open the database: ${message || code}`, { cause: error });
  }
  return { db, pool, embedded: embedded !== null, exclusively, dump, close };
}
