import type { Deal, HomeType } from '@haabaan/core/vocabulary';
import { seeded } from '../random';
import { dayNumber } from './day-number';
import type { Slot } from './slots';

/** Baht for a square metre in an ordinary part of Phuket. Rents are monthly. */
const RATES: Record<HomeType, Record<Deal, number>> = {
  condo: { sale: 108_000, rent: 540 },
  villa: { sale: 62_000, rent: 370 },
  house: { sale: 42_000, rent: 250 },
  townhouse: { sale: 34_000, rent: 200 },
  land: { sale: 7000, rent: 15 },
  commercial: { sale: 42_000, rent: 260 },
};
const SEA_VIEW_PREMIUM = 1.22;
const YEAR_DAYS = 365.25;
const HIGH_SEASON = dayNumber('2000-01-10');

const wave = (days: number, length: number): number => Math.cos((2 * Math.PI * days) / length);

/** Each area has a slow cycle of its own, and rents also follow the tourist season. Waves stay sane on any date. */
function priceIndex({ neighbourhood, deal }: Slot, day: number): number {
  const random = seeded('cycle', neighbourhood.area.en, deal);
  const cycle = 0.09 * wave(day + random.whole(0, 1000), random.whole(600, 1000));
  return 1 + cycle + (deal === 'rent' ? 0.05 * wave(day - HIGH_SEASON, YEAR_DAYS) : 0);
}

/** Rounds as agents do: 24,500 a month, 5,450,000 to buy. */
export function askable(price: number): number {
  const step = [
    [30_000, 500],
    [100_000, 1000],
    [1_000_000, 5000],
    [4_000_000, 10_000],
    [10_000_000, 50_000],
  ].find(([below]) => price < below!)?.[1];
  return Math.round(price / (step ?? 100_000)) * (step ?? 100_000);
}

export function fairPrice(slot: Slot, areaM2: number, day: number): number {
  // Land carries the whole of a location's premium; a building costs much the same anywhere.
  const location = slot.neighbourhood.priceLevel ** (slot.type === 'land' ? 2.4 : 1);
  const view = slot.seaView ? SEA_VIEW_PREMIUM : 1;
  return RATES[slot.type][slot.deal] * areaM2 * location * view * slot.grade * priceIndex(slot, day);
}
