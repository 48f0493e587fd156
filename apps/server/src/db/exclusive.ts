import { setTimeout } from 'node:timers/promises';
import pLimit, { type LimitFunction } from 'p-limit';
import type { Pool, PoolClient } from 'pg';
import { LockLost } from './outage';

const ASK_EVERY_MS = 250;

/** Runs `work` once nobody else, in any process, is working under that name. It does not nest under one name. */
export type Exclusively = <Result>(name: string, work: () => Promise<Result>) => Promise<Result>;

export interface Locks {
  exclusively: Exclusively;
  /** Throws while any work goes on whose lock has been lost. */
  requireHeld: () => void;
}

/** Enough for the embedded store, which one process owns. */
export function withinProcess(): Locks {
  const queues = new Map<string, LimitFunction>();
  return {
    exclusively: (name, work) => {
      const queue = queues.get(name) ?? pLimit(1);
      queues.set(name, queue);
      return queue(work);
    },
    requireHeld: () => {},
  };
}

/** Asks again and again, where a waiting query would hold up shutdown and meet any statement timeout. */
async function takeLock(holder: PoolClient, name: string, stopping?: AbortSignal): Promise<void> {
  while (!(await holder.query('select pg_try_advisory_lock(hashtext($1)) as taken', [name])).rows[0].taken)
    await setTimeout(ASK_EVERY_MS, undefined, { signal: stopping });
}

/** A session's advisory lock, which PostgreSQL frees if the holder dies or loses its connection. */
export function acrossProcesses(pool: Pool, stopping?: AbortSignal): Locks {
  const locally = withinProcess();
  const lost = new Set<PoolClient>();
  return {
    exclusively: (name, work) =>
      locally.exclusively(name, async () => {
        const holder = await pool.connect();
        const markLost = (): void => void lost.add(holder);
        holder.on('error', markLost);
        try {
          await takeLock(holder, name, stopping);
          return await work();
        } finally {
          lost.delete(holder.off('error', markLost));
          holder.release(true);
        }
      }),
    requireHeld: () => {
      if (lost.size > 0) throw new LockLost('Lost the connection that held a lock');
    },
  };
}
