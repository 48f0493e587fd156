import { setTimeout } from 'node:timers/promises';
import type { Services } from '../services';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;

/** A broken connection, a server that is starting, stopping or full, and a primary that has become a standby. */
const UNAVAILABLE_STATES = /^(08...|57P0[1-5]|53300|25006)$/;
/** The driver gives these no code. */
const DRIVER_MESSAGES = /^(Connection terminated|timeout exceeded when trying to connect|Client .* is not queryable)/;
const NETWORK_CALLS = ['connect', 'getaddrinfo'];
const NETWORK_CODES = ['ECONNRESET', 'EPIPE', 'ETIMEDOUT'];

/** The connection that held a lock is gone, so another server may have taken the lock. */
export class LockLost extends Error {}

/** Whether the database could not be reached, so that the same work may succeed later. */
export function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = '', syscall = '', message, cause } = error as NodeJS.ErrnoException;
  return (
    error instanceof LockLost ||
    UNAVAILABLE_STATES.test(code) ||
    NETWORK_CALLS.includes(syscall) ||
    NETWORK_CODES.includes(code) ||
    DRIVER_MESSAGES.test(message) ||
    // A name with several addresses fails once for each.
    isOutage(error instanceof AggregateError ? error.errors[0] : cause)
  );
}

/** Does `work`, which must be safe to repeat, again for as long as outages cut it short. */
export async function despiteOutages({ log, stopping }: Services, work: () => Promise<void>): Promise<void> {
  for (let pause = FIRST_RETRY_MS; ; pause = Math.min(LONGEST_RETRY_MS, 2 * pause)) {
    try {
      return await work();
    } catch (err) {
      if (!isOutage(err)) throw err;
      log.warn({ err }, 'A job is waiting for the database');
    }
    await setTimeout(pause, undefined, { signal: stopping });
  }
}
