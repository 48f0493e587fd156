import { compareText } from './listing';

export interface Unit {
  /** Breaks ties. On one side, units that share a key are paired once between them. */
  key: string;
  areaM2: number | null;
  price: number;
}

export interface PairRule<Each> {
  /** Two units can fit only if one looks on a shelf where the other is filed. */
  filedOn: (unit: Each) => (string | number)[];
  looksOn: (unit: Each) => (string | number)[];
  fits: (a: Each, b: Each) => boolean;
}

// An unknown area is as far from every known one, and farther than any two known ones are apart.
const UNKNOWN_AREA = 1e13;
const FARTHEST = 1e12;

const areaOf = (unit: Unit): number => unit.areaM2 ?? UNKNOWN_AREA;
const priceOf = (unit: Unit): number => unit.price;
const inShelfOrder = (a: Unit, b: Unit): number =>
  areaOf(a) - areaOf(b) || a.price - b.price || compareText(a.key, b.key);

/** The first index from `from` at which `passed` holds, or `to`. */
function firstWhere<Each>(units: Each[], from: number, to: number, passed: (unit: Each) => boolean): number {
  while (from < to) {
    const middle = (from + to) >>> 1;
    if (passed(units[middle]!)) to = middle;
    else from = middle + 1;
  }
  return from;
}

type Span = [from: number, to: number, gap: number];

/** The spans of equal value in a sorted range, nearest to `value` first. */
function* spansOutward(
  units: Unit[],
  from: number,
  to: number,
  valueOf: (unit: Unit) => number,
  value: number,
): Generator<Span> {
  let high = firstWhere(units, from, to, (unit) => valueOf(unit) >= value);
  let low = high;
  while (low > from || high < to) {
    const below = low > from ? valueOf(units[low - 1]!) : -Infinity;
    const above = high < to ? valueOf(units[high]!) : Infinity;
    const span: Span =
      above - value <= value - below
        ? [high, (high = firstWhere(units, high, to, (unit) => valueOf(unit) > above)), above - value]
        : [firstWhere(units, from, low, (unit) => valueOf(unit) >= below), low, value - below];
    low = Math.min(low, span[0]);
    yield [span[0], span[1], Math.min(span[2], FARTHEST)];
  }
}

type Fit = { key: string | undefined; areaGap: number; priceGap: number };

/** One side's unpaired units, sorted so that the closest fit is found without trying them all. */
class Shelves<Each extends Unit> {
  private readonly shelves = new Map<string | number, Each[]>();
  private readonly byKey = new Map<string, Each[]>();
  private readonly sorted = new WeakSet<Each[]>();

  constructor(private readonly rule: PairRule<Each>) {}

  add(unit: Each): void {
    for (const name of this.rule.filedOn(unit)) file(this.shelves, name, unit);
    file(this.byKey, unit.key, unit);
  }

  /** The units of a key, or none once it is taken. */
  unitsOf(key: string): Each[] {
    return this.byKey.get(key) ?? [];
  }

  take(key: string): void {
    for (const unit of this.unitsOf(key)) {
      for (const name of this.rule.filedOn(unit)) {
        const shelf = this.shelf(name)!;
        const near = firstWhere(shelf, 0, shelf.length, (other) => inShelfOrder(other, unit) >= 0);
        shelf.splice(shelf.indexOf(unit, near), 1);
      }
    }
    this.byKey.delete(key);
  }

  /** The key of the unit that fits any of `probes` most closely. */
  closest(probes: readonly Each[]): string | undefined {
    const best: Fit = { key: undefined, areaGap: Infinity, priceGap: Infinity };
    for (const probe of probes) {
      for (const name of this.rule.looksOn(probe)) {
        const shelf = this.shelf(name);
        if (shelf) this.improve(best, probe, shelf);
      }
    }
    return best.key;
  }

  private improve(best: Fit, probe: Each, shelf: Each[]): void {
    for (const [start, end, areaGap] of spansOutward(shelf, 0, shelf.length, areaOf, areaOf(probe))) {
      if (areaGap > best.areaGap) return;
      for (const [from, to, priceGap] of spansOutward(shelf, start, end, priceOf, probe.price)) {
        if (areaGap === best.areaGap && priceGap > best.priceGap) break;
        let index = from;
        while (index < to && !this.rule.fits(probe, shelf[index]!)) index++;
        if (index === to) continue;
        const { key } = shelf[index]!;
        const tied = areaGap === best.areaGap && priceGap === best.priceGap;
        if (!tied || key < best.key!) Object.assign(best, { key, areaGap, priceGap });
      }
    }
  }

  private shelf(name: string | number): Each[] | undefined {
    const shelf = this.shelves.get(name);
    if (shelf && shelf.length > 1 && !this.sorted.has(shelf)) this.sorted.add(shelf.sort(inShelfOrder));
    return shelf;
  }
}

export function file<Name, Each>(groups: Map<Name, Each[]>, name: Name, item: Each): void {
  const group = groups.get(name);
  if (group) group.push(item);
  else groups.set(name, [item]);
}

/**
 * Pairs keys of `left` with keys of `right`, as if the closest pair of all (by floor area, then price, then keys)
 * were taken again and again. So neither the order of the input nor stopping half way changes the result.
 * It follows a chain of closest fits until two choose each other, which takes a few searches for each unit.
 */
export function pairClosest<Each extends Unit>(
  left: readonly Each[],
  right: readonly Each[],
  rule: PairRule<Each>,
): [string, string][] {
  if (right.length === 0) return [];
  const sides = [new Shelves(rule), new Shelves(rule)] as const;
  for (const unit of right) sides[1].add(unit);
  const hopeful: string[] = [];
  for (const unit of left) {
    if (sides[1].closest([unit]) === undefined) continue;
    hopeful.push(unit.key);
    sides[0].add(unit);
  }

  const pairs: [string, string][] = [];
  for (const first of hopeful) {
    for (const chain = [first]; chain.length > 0;) {
      const key = chain.at(-1)!;
      const onLeft = chain.length % 2 === 1;
      const [own, other] = onLeft ? sides : [sides[1], sides[0]];
      const fit = other.closest(own.unitsOf(key));
      if (fit === undefined) chain.pop();
      else if (fit !== chain.at(-2)) chain.push(fit);
      else {
        own.take(key);
        other.take(fit);
        pairs.push(onLeft ? [key, fit] : [fit, key]);
      }
    }
  }
  return pairs;
}
