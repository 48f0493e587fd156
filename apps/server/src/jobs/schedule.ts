import type { Services } from '../services';

/** Starts the scheduled jobs and returns the way to stop them. */
export async function startSchedule(_services: Services): Promise<() => Promise<void>> {
  return async () => {};
}
