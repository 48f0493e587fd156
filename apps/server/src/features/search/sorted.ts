import { breathe } from '../../breathe';

type Compare<Item> = (a: Item, b: Item) => number;

const SHORT_LIST = 200;

/** Merges two sorted lists without holding up requests. */
export async function mergeSorted<Item>(a: Item[], b: Item[], compare: Compare<Item>): Promise<Item[]> {
  const merged = new Array<Item>(a.length + b.length);
  for (let i = 0, j = 0; i + j < merged.length;) {
    const fromA = j === b.length || (i < a.length && compare(a[i]!, b[j]!) <= 0);
    merged[i + j] = fromA ? a[i++]! : b[j++]!;
    if ((i + j) % SHORT_LIST === 0) await breathe();
  }
  return merged;
}

export async function sortGently<Item>(items: Item[], compare: Compare<Item>): Promise<Item[]> {
  await breathe();
  if (items.length <= SHORT_LIST) return items.toSorted(compare);
  const half = items.length >> 1;
  return mergeSorted(
    await sortGently(items.slice(0, half), compare),
    await sortGently(items.slice(half), compare),
    compare,
  );
}

/** How many of a sorted list's leading items pass a test. */
export function countLeading<Item>(items: ArrayLike<Item>, passes: (item: Item) => boolean): number {
  let [low, high] = [0, items.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (passes(items[middle]!)) low = middle + 1;
    else high = middle;
  }
  return low;
}
