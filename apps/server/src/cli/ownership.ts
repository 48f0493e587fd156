import { mkdir } from 'node:fs/promises';
import type { Socket } from 'node:net';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import lockfile from 'proper-lockfile';
import type { StoreLocation } from '../db/database';
import type { Settings } from '../settings';
import { openControlSocket, reachOwner, type ControlSocket } from './control-socket';

const RETRY_MS = 200;
const STALE_LOCK_MS = 4000;

export interface Ownership extends Pick<ControlSocket, 'accept'> {
  location: StoreLocation;
  release: () => Promise<void>;
}

export const storeFolder = (settings: Settings): string => join(settings.dataDir, 'store');

/**
 * Takes the embedded store, which only one process may open, or returns what `withOwner` gets from the process that
 * has it. While that is null, it waits. PostgreSQL needs no owner.
 */
export async function ownStore<Answer>(
  settings: Settings,
  withOwner: (owner: Socket) => Promise<Answer | null>,
): Promise<{ ownership: Ownership } | { answer: Answer }> {
  const { dataDir, databaseUrl } = settings;
  if (databaseUrl) return { ownership: { location: { url: databaseUrl }, accept: () => {}, release: async () => {} } };

  if (settings.databaseUnused)
    console.error('There is no SOURCES_FILE or sources.json, so this uses the sample market and not DATABASE_URL.');
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  for (; ; await setTimeout(RETRY_MS)) {
    // An owner that was asleep or busy has a stale lock but a live socket, so the socket is asked first.
    const owner = await reachOwner(dataDir);
    if (owner) {
      const answer = await withOwner(owner);
      if (answer === null) continue;
      return { answer };
    }
    const unlock = await lockfile
      .lock(storeFolder(settings), { realpath: false, stale: STALE_LOCK_MS })
      .catch((error: NodeJS.ErrnoException) => (error.code === 'ELOCKED' ? null : Promise.reject(error)));
    if (!unlock) continue;
    const control = await openControlSocket(dataDir);
    const release = async (): Promise<void> => {
      await control.close();
      await unlock();
    };
    return { ownership: { location: { dir: storeFolder(settings) }, accept: control.accept, release } };
  }
}
