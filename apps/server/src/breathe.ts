import { setImmediate } from 'node:timers/promises';

/** A request takes a few turns of the event loop and under a millisecond of work, so even 2 ms slices would show. */
const SHORTEST_SLICE_MS = 0.1;
const LONGEST_SLICE_MS = 5;
let sliceEnds = 0;

/** Await this often in a long loop, to let waiting requests through. On a busy server the loop gets a fifth of the time. */
export async function breathe(): Promise<void> {
  const paused = performance.now();
  if (paused < sliceEnds) return;
  await setImmediate();
  const resumed = performance.now();
  sliceEnds = resumed + Math.min(LONGEST_SLICE_MS, Math.max(SHORTEST_SLICE_MS, (resumed - paused) / 4));
}

const STEPS_BETWEEN_BREATHS = 200;

/** `forEach` for a list long enough to hold up requests. */
export async function eachGently<Item>(
  items: readonly Item[],
  visit: (item: Item, index: number) => void,
): Promise<void> {
  for (let start = 0; start < items.length; start += STEPS_BETWEEN_BREATHS) {
    const end = Math.min(items.length, start + STEPS_BETWEEN_BREATHS);
    for (let index = start; index < end; index++) visit(items[index]!, index);
    await breathe();
  }
}
