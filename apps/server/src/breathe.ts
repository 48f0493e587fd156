import { setImmediate } from 'node:timers/promises';

const SLICE_MS = 2;
let sliceEnds = 0;

/** Await this often in a long loop: every couple of milliseconds it lets waiting requests through. */
export async function breathe(): Promise<void> {
  if (performance.now() < sliceEnds) return;
  await setImmediate();
  sliceEnds = performance.now() + SLICE_MS;
}

const STEPS_BETWEEN_BREATHS = 500;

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
