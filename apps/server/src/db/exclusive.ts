import pLimit, { type LimitFunction } from 'p-limit';
import type { Pool } from 'pg';

/** Runs `work` once nobody else, in any process, is working under that name. It does not nest under one name. */
export type Exclusively = <Result>(name: string, work: () => Promise<Result>) => Promise<Result>;

/** Enough for the embedded store, which one process owns. */
export function withinProcess(): Exclusively {
  const queues = new Map<string, LimitFunction>();
  return (name, work) => {
    const queue = queues.get(name) ?? pLimit(1);
    queues.set(name, queue);
    return queue(work);
  };
}

/** A session's advisory lock, which PostgreSQL frees if the holder dies. */
export function acrossProcesses(pool: Pool): Exclusively {
  const locally = withinProcess();
  return (name, work) =>
    locally(name, async () => {
      const holder = await pool.connect();
      try {
        await holder.query('select pg_advisory_lock(hashtext($1))', [name]);
        return await work();
      } finally {
        holder.release(true);
      }
    });
}
