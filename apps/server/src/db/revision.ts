import { sql } from 'drizzle-orm';
import type { Transaction } from './database';
import { catalogue } from './schema/catalogue';

/**
 * Call this first in each transaction that changes the catalogue, and stamp the listings that it touches.
 * The row stays locked until commit, so revisions become visible in order and search can follow them.
 */
export async function nextRevision(tx: Transaction): Promise<number> {
  const [row] = await tx
    .insert(catalogue)
    .values({ revision: 1 })
    .onConflictDoUpdate({ target: catalogue.id, set: { revision: sql`${catalogue.revision} + 1` } })
    .returning({ revision: catalogue.revision });
  return row!.revision;
}
