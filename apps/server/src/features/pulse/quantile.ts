function countUpTo(run: Float64Array, value: number): number {
  let low = 0;
  for (let high = run.length; low < high;) {
    const middle = (low + high) >>> 1;
    if (run[middle]! <= value) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Bisects the range of values, narrowing each time to values that occur, so the runs are never merged. */
function valueAtRank(runs: readonly Float64Array[], rank: number): number {
  if (runs.length === 1) return runs[0]![rank]!;
  let [low, high] = [Infinity, -Infinity];
  for (const run of runs) {
    low = Math.min(low, run[0] ?? Infinity);
    high = Math.max(high, run.at(-1) ?? -Infinity);
  }
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    let [atMost, below, above] = [0, low, high];
    for (const run of runs) {
      const count = countUpTo(run, middle);
      atMost += count;
      if (count > 0) below = Math.max(below, run[count - 1]!);
      if (count < run.length) above = Math.min(above, run[count]!);
    }
    if (atMost > rank) high = below;
    else low = above;
  }
  return low;
}

export function totalLength(runs: readonly Float64Array[]): number {
  return runs.reduce((total, run) => total + run.length, 0);
}

/** Up to this size sorting is quicker than bisecting many runs, and too quick to hold up a request. */
const MERGE_UP_TO = 8000;

export function mergedIfSmall(runs: Float64Array[]): Float64Array[] {
  const length = totalLength(runs);
  if (runs.length < 2 || length > MERGE_UP_TO) return runs;
  const merged = new Float64Array(length);
  let offset = 0;
  for (const run of runs) {
    merged.set(run, offset);
    offset += run.length;
  }
  return [merged.sort()];
}

/** A quantile of the whole numbers in several sorted runs, interpolated between the two nearest. */
export function quantile(runs: readonly Float64Array[], fraction: number): number {
  const position = (totalLength(runs) - 1) * fraction;
  const rank = Math.floor(position);
  const lower = valueAtRank(runs, rank);
  return position === rank ? lower : lower + (valueAtRank(runs, rank + 1) - lower) * (position - rank);
}
