import { setMaxListeners } from 'node:events';
import { Server } from 'socket.io';
import { openStore, type StoreLocation } from './db/database';
import { shareSockets } from './db/shared-sockets';
import { ReadModel } from './features/search';
import { createLog } from './log';
import type { Services } from './services';
import type { Settings } from './settings';
import { loadSigningKey } from './signing-key';

/** A connection that has not shown a valid token by then is closed. */
const SOCKET_SIGN_IN_MS = 10_000;

export interface Runtime {
  services: Services;
  /** For scheduled jobs and commands, which must stop writing if they lose a lock. */
  forJobs: Services;
  readModel: ReadModel;
  /** Tells long work to stop, and waits for what runs in the background. */
  drain: () => Promise<void>;
  close: () => Promise<void>;
}

/** Opens the store and makes the services that a server or a command works with. */
export async function openRuntime(
  settings: Settings,
  location: StoreLocation,
  now: () => Date = () => new Date(),
): Promise<Runtime> {
  const log = createLog(settings.logLevel);
  const signingKey = await loadSigningKey(settings);
  const stop = new AbortController();
  setMaxListeners(0, stop.signal);
  const { close: closeStore, lockedDb, ...store } = await openStore(location, log, stop.signal);
  const readModel = new ReadModel(store.db);
  const io = new Server({ connectTimeout: SOCKET_SIGN_IN_MS });
  const stopSharing = store.embedded ? undefined : shareSockets(io, store.pool, log);

  const running = new Set<Promise<unknown>>();
  const inBackground: Services['inBackground'] = (what, work) => {
    if (stop.signal.aborted) return;
    const ended: Promise<unknown> = work()
      .catch((err: unknown) => stop.signal.aborted || log.error({ err }, `Failed: ${what}`))
      .finally(() => running.delete(ended));
    running.add(ended);
  };
  const drain = async (): Promise<void> => {
    stop.abort();
    await Promise.all(running);
  };

  const services = {
    ...store,
    settings,
    log,
    now,
    signingKey,
    search: readModel,
    io,
    stopping: stop.signal,
    inBackground,
  };
  return {
    services,
    forJobs: { ...services, db: lockedDb },
    readModel,
    drain,
    close: async () => {
      await drain();
      await stopSharing?.();
      await closeStore();
    },
  };
}
