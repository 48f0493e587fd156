import type { ListingCard } from '@haabaan/core/listing';
import { comparablePrice, pricePerSquareMetre } from '@haabaan/core/money';
import type { Figures } from '@haabaan/core/pulse';
import { hasBedrooms } from '@haabaan/core/vocabulary';

export interface Standing {
  price: number;
  median: number;
  /** How many listings the median rests on. */
  count: number;
  /** Whole percent above the median; negative below it. */
  percent: number;
  /** Plots and shops come in any size, so they are compared by the square metre. */
  perM2: boolean;
}

/** Where a listing's price stands among like homes, or null when there are too few of them. */
export function standingOf(
  listing: Pick<ListingCard, 'type' | 'priceThb' | 'rentPeriod' | 'areaM2'>,
  figures: Figures,
): Standing | null {
  const monthly = comparablePrice(listing.priceThb, listing.rentPeriod);
  const perM2 = !hasBedrooms(listing.type);
  const [price, median, count] = perM2
    ? [pricePerSquareMetre(monthly, listing.areaM2), figures.medianPerM2Thb, figures.perM2Count]
    : [monthly, figures.medianPriceThb, figures.listingCount];
  if (!price || !median || !count) return null;
  const percent = Math.sign(price - median) * Math.round((Math.abs(price - median) * 100) / median) || 0;
  return { price, median, count, percent, perM2 };
}
