const ROUND_STEPS = [1, 2, 5, 10];

/** Three to five round, whole, evenly spaced values that take in a range. */
export function ticksFor(low: number, high: number): number[] {
  const rough = Math.max(1, (high - low) / 3);
  const magnitude = 10 ** Math.floor(Math.log10(rough));
  const step = ROUND_STEPS.find((each) => each * magnitude >= rough)! * magnitude;
  const first = Math.floor(low / step);
  const steps = Math.max(2, Math.ceil(high / step) - first);
  return Array.from({ length: steps + 1 }, (_, index) => (first + index) * step);
}

/** An axis tight around a flat price would turn a tenth of a percent into a cliff. */
const LEAST_SPAN = 0.06;

export function priceTicks(prices: number[]): number[] {
  const [low, high] = [Math.min(...prices), Math.max(...prices)];
  const margin = Math.max(0, high * LEAST_SPAN - (high - low)) / 2;
  return ticksFor(Math.max(0, low - margin), high + margin);
}

/** The stretches of neighbouring weeks that have a value, as their indexes. A line breaks between them. */
export function unbrokenRuns(values: (number | null)[]): number[][] {
  const runs: number[][] = [];
  values.forEach((value, index) => {
    if (value === null) return;
    if (values[index - 1] == null) runs.push([]);
    runs.at(-1)!.push(index);
  });
  return runs;
}
