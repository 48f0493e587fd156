import { pricePerSquareMetre } from '@haabaan/core/money';
import { percentage, PULSE_FLOOR, type Figures } from '@haabaan/core/pulse';
import { TWELFTHS, type Conduct } from './conduct';
import { mergedIfSmall, quantile, totalLength } from './quantile';

/** A price that more than doubles or halves in a week is a corrected typing error, not the market. */
const LARGEST_REAL_MOVE = 2;

const NO_VALUES = new Float64Array();

class Sample {
  private values: number[] = [];
  sorted = NO_VALUES;

  add(value: number | null): void {
    if (value !== null) this.values.push(value);
  }

  sort(): void {
    if (this.values.length > 0) this.sorted = new Float64Array(this.values).sort();
    this.values = [];
  }
}

/** The listings of one area, deal, type and number of bedrooms. Every segment is a set of these. */
export class Tally {
  readonly prices = new Sample();
  readonly pricesPerM2 = new Sample();
  readonly daysListed = new Sample();
  readonly sums = { active: 0, arrived: 0, removed: 0, cut: 0, paired: 0, logRatio: 0 };

  /** Ends the adding. */
  sort(): void {
    for (const sample of [this.prices, this.pricesPerM2, this.daysListed]) sample.sort();
  }

  add(price: number, areaM2: number | null, conduct: Conduct): void {
    const { sums } = this;
    if (conduct.removed) sums.removed++;
    this.daysListed.add(conduct.daysListed);
    if (!conduct.present) return;

    this.prices.add(price);
    this.pricesPerM2.add(pricePerSquareMetre(price / TWELFTHS, areaM2));
    if (conduct.activeAtEnd) sums.active++;
    if (conduct.isNew) sums.arrived++;
    if (conduct.priceCut) sums.cut++;
    const ratio = conduct.priceRatio;
    if (ratio !== null && ratio <= LARGEST_REAL_MOVE && ratio >= 1 / LARGEST_REAL_MOVE) {
      sums.paired++;
      sums.logRatio += Math.log(ratio);
    }
  }
}

/** The geometric mean, under which a rise and the cut that undoes it cancel. Rounding first hides the order of adding. */
function meanChangePct(logRatio: number, count: number): number {
  return percentage(Math.round(Math.expm1(logRatio / count) * 1e10), 1e10);
}

function roundedQuantile(runs: Float64Array[], fraction: number, unit = 1): number | null {
  return totalLength(runs) < PULSE_FLOOR ? null : Math.round(quantile(runs, fraction) / unit);
}

/** `weekBefore` is null when that week is a gap. */
export function figuresOf(tallies: readonly Tally[], weekBefore: { median: number | null } | null): Figures {
  const sum = (name: keyof Tally['sums']): number => tallies.reduce((total, { sums }) => total + sums[name], 0);
  const prices = mergedIfSmall(tallies.map((tally) => tally.prices.sorted));
  const pricesPerM2 = mergedIfSmall(tallies.map((tally) => tally.pricesPerM2.sorted));
  const daysListed = mergedIfSmall(tallies.map((tally) => tally.daysListed.sorted));
  const listingCount = totalLength(prices);
  const median = roundedQuantile(prices, 0.5, TWELFTHS);
  const paired = weekBefore ? sum('paired') : 0;
  return {
    medianPriceThb: median,
    changePct: median !== null && weekBefore?.median ? percentage(median - weekBefore.median, weekBefore.median) : null,
    listingCount,
    newCount: sum('arrived'),
    removedCount: sum('removed'),
    activeCount: sum('active'),
    lowerQuartileThb: roundedQuantile(prices, 0.25, TWELFTHS),
    upperQuartileThb: roundedQuantile(prices, 0.75, TWELFTHS),
    medianPerM2Thb: roundedQuantile(pricesPerM2, 0.5),
    perM2Count: totalLength(pricesPerM2),
    likeForLikePct: paired < PULSE_FLOOR ? null : meanChangePct(sum('logRatio'), paired),
    likeForLikeCount: paired,
    priceCutPct: listingCount < PULSE_FLOOR ? null : percentage(sum('cut'), listingCount),
    medianDaysListed: roundedQuantile(daysListed, 0.5),
    daysListedCount: totalLength(daysListed),
  };
}

/** A market with no listing in a week that was read. */
export const NO_LISTINGS = figuresOf([], null);

/** A week that was not read, of which not even the counts are known. */
export const UNKNOWN = Object.fromEntries(Object.keys(NO_LISTINGS).map((name) => [name, null])) as Figures;
