import { z } from 'zod';
import { shiftDay, type BangkokDay } from './calendar';
import { NO_FILTERS, type ListingFilters } from './filters';
import { findArea } from './places';
import { DEALS, hasBedrooms, HOME_TYPES, type Deal, type HomeType } from './vocabulary';

/** A price figure needs this many listings behind it. */
export const PULSE_FLOOR = 5;
export const PULSE_HISTORY_WEEKS = 12;
/** Ten favourites, the area being looked at and its city. */
export const MAX_PULSE_AREAS = 12;

/** 0 is studios; the last takes in every larger home. */
export const BEDROOM_BANDS = [0, 1, 2, 3, 4] as const;
export const TOP_BEDROOM_BAND = 4;

/** A part of a market. Null takes in every type, or every number of bedrooms. */
export interface Segment {
  type: HomeType | null;
  bedrooms: number | null;
}

export const WHOLE_MARKET: Segment = { type: null, bedrooms: null };

/** The narrowest segment that a home belongs to. */
export function segmentOf({ type, bedrooms }: Segment): Segment {
  const counted = bedrooms !== null && (type === null || hasBedrooms(type));
  return { type, bedrooms: counted ? Math.min(bedrooms, TOP_BEDROOM_BAND) : null };
}

/**
 * What favourites, URLs and snapshots call a place. A city or a known area goes by its English name.
 * Any other area carries its city, since two cities may both have it, and drops its commas, which separate lists.
 */
export function placeKey(city: string, areaName: string): string {
  if (!areaName) return city;
  if (findArea(areaName, city)?.en === areaName) return areaName;
  return `${[...areaName.replaceAll(',', '')].slice(0, 60).join('').trim()} (${city})`;
}

/** The weeks that a chart ending at `week` shows, oldest first. */
export function weeksUpTo(week: BangkokDay): BangkokDay[] {
  return Array.from({ length: PULSE_HISTORY_WEEKS }, (_, index) =>
    shiftDay(week, 7 * (index + 1 - PULSE_HISTORY_WEEKS)),
  );
}

/** `part` as a percentage of `whole`, to one decimal place, with halves rounded away from zero. */
export function percentage(part: number, whole: number): number {
  return (Math.sign(part) * Math.round(Math.abs(part * 1000) / whole)) / 10 || 0;
}

/** A day that picks a week. A Buddhist-era year would pass for a date far in the future. */
export const pulseDaySchema = z.iso
  .date()
  .refine((day) => day >= '2000' && day < '2500', 'Give a year from 2000, in the Gregorian calendar');

const count = z.int().nullable();
const baht = z.int().nullable();
const percent = z.number().nullable();

/** Rents are monthly. Every field is null in a week that is a gap. */
export const figuresSchema = z.object({
  medianPriceThb: baht,
  changePct: percent.describe('Of the median, from the week before'),
  listingCount: count.describe('Listings active at some moment of the week'),
  newCount: count,
  removedCount: count,
  activeCount: count.describe('Listings still active when the week ended'),
  lowerQuartileThb: baht,
  upperQuartileThb: baht,
  medianPerM2Thb: baht,
  perM2Count: count.describe('Listings with a known area'),
  likeForLikePct: percent.describe('The mean price change of listings present in both weeks'),
  likeForLikeCount: count,
  priceCutPct: percent.describe('The share of listings whose price was lowered in the week'),
  medianDaysListed: z.int().nullable().describe('Of the listings removed in the week'),
  daysListedCount: count.describe('Removed listings whose first day on the market is known'),
});
export type Figures = z.infer<typeof figuresSchema>;

const pulseWeekSchema = z.object({
  week: z.iso.date().describe('Its Monday, in Bangkok'),
  coverage: z.enum(['full', 'partial', 'gap']).describe('partial: a source was out; gap: no source was read'),
});
export type PulseWeek = z.infer<typeof pulseWeekSchema>;
export type Coverage = PulseWeek['coverage'];

const trendSchema = figuresSchema.pick({
  medianPriceThb: true,
  listingCount: true,
  newCount: true,
  removedCount: true,
});
export type Trend = z.infer<typeof trendSchema>;

const pulsePlaceSchema = z.object({
  place: z.string().describe('The name to give in `areas`'),
  areaName: z.string().describe("The city's name, for a whole city"),
  areaNameTh: z.string(),
  city: z.string().describe('Empty for a name that is not known'),
  wholeCity: z.boolean(),
});
export type PulsePlace = z.infer<typeof pulsePlaceSchema>;

const areaPulseSchema = pulsePlaceSchema.extend({
  rent: figuresSchema,
  sale: figuresSchema,
  history: z
    .array(pulseWeekSchema.extend({ rent: trendSchema, sale: trendSchema }))
    .describe('Twelve weeks, oldest first, ending with the week asked for'),
});
export type AreaPulse = z.infer<typeof areaPulseSchema>;

export const pulseSchema = z.object({
  week: z.iso.date().nullable().describe('Null until the first week is built'),
  weeks: z.array(pulseWeekSchema).describe('Every week from the latest built back to the first'),
  nextPulseOn: z.iso.date().describe('The Monday on which the week under way will be built'),
  areas: z.array(areaPulseSchema),
});
export type Pulse = z.infer<typeof pulseSchema>;

export const breakdownSchema = z.object({
  items: z.array(
    figuresSchema.extend({ deal: z.enum(DEALS), type: z.enum(HOME_TYPES).nullable(), bedrooms: z.int().nullable() }),
  ),
});
export type Breakdown = z.infer<typeof breakdownSchema>;

/** The search that finds today's listings of a segment. */
export function filtersOfSegment(place: PulsePlace, deal: Deal, { type, bedrooms }: Segment): ListingFilters {
  return {
    ...NO_FILTERS,
    deal,
    cities: place.city ? [place.city] : [],
    areas: place.wholeCity ? [] : [place.areaName],
    types: type ? [type] : [],
    bedroomsMin: bedrooms,
    bedroomsMax: bedrooms === TOP_BEDROOM_BAND ? null : bedrooms,
  };
}

/** Whether the median and the same homes' prices tell different stories: a point apart, or half that and opposed. */
export function changesDisagree({ changePct, likeForLikePct }: Figures): boolean {
  if (changePct === null || likeForLikePct === null) return false;
  const tenthsApart = Math.round(Math.abs(changePct - likeForLikePct) * 10);
  return tenthsApart >= (changePct * likeForLikePct < 0 ? 5 : 10);
}
