import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rename, rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import pg from 'pg';
import { startEmbeddedStore } from '../../db/embedded-store';
import { requireKnownFormat } from '../../db/format';
import { OperatorError } from '../../operator-error';

/** Unpacks a backup into an empty folder, and fails unless a Haabaan store then opens there. */
async function unpack(archive: Buffer, folder: string): Promise<void> {
  // Unzipping checks the archive's checksum, which finds a file that is cut short or damaged.
  const store = await startEmbeddedStore(folder, new Blob([await promisify(gunzip)(archive)]));
  const pool = new pg.Pool(store.connection);
  try {
    await pool.query('select count(*) from listings');
    await requireKnownFormat(pool);
  } finally {
    await pool.end();
    await store.stop();
  }
}

/** Replaces the store, which the caller must own, with a backup. Returns where the old store now lies, if there was one. */
export async function restoreStore(file: string, storeDir: string): Promise<string | null> {
  const archive = await readFile(file).catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`Could not read ${file} (${error.code}).`, { cause: error });
  });
  const staging = await mkdtemp(`${storeDir}.restoring-`);
  try {
    await unpack(archive, staging).catch((error: Error) => {
      throw new OperatorError(`Could not open ${file} as a Haabaan backup (${error.message}). Nothing was changed.`, {
        cause: error,
      });
    });
    const aside = existsSync(storeDir) ? `${storeDir}.before-${new Date().toISOString().replaceAll(':', '-')}` : null;
    if (aside) await rename(storeDir, aside);
    await rename(staging, storeDir);
    return aside;
  } finally {
    await rm(staging, { recursive: true, force: true });
  }
}
