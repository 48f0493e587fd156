import { readMigrationFiles } from 'drizzle-orm/migrator';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { Pool } from 'pg';
import { OperatorError } from '../operator-error';
import { MIGRATIONS_DIR } from '../paths';

const LEDGER = 'drizzle.__drizzle_migrations';

/** Refuses a store that has had a migration of which this version knows nothing. */
export async function requireKnownFormat(pool: Pool): Promise<void> {
  const { rows: tables } = await pool.query('select from pg_class where oid = to_regclass($1)', [LEDGER]);
  if (tables.length === 0) return;
  const known = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR }).map(({ folderMillis }) => folderMillis);
  const { rows } = await pool.query<{ made: number }>(
    `select created_at::float8 as made from ${LEDGER} order by made desc`,
  );
  const unknown = rows.find(({ made }) => !known.includes(made));
  if (!unknown) return;
  throw new OperatorError(
    unknown.made > Math.max(...known)
      ? 'It was written by a newer version of Haabaan. Install that version, or restore a backup from before the upgrade.'
      : 'It was written by an unreleased version of Haabaan, from which there is no upgrade. Start with an empty one.',
  );
}

/** Applies the migrations that a store lacks, all or none. */
export async function bringUpToDate(db: NodePgDatabase, pool: Pool): Promise<void> {
  await requireKnownFormat(pool);
  await migrate(db, { migrationsFolder: MIGRATIONS_DIR });
}
