import type { Point } from '@haabaan/core/places';
import type { Facility, HomeType, RentPeriod } from '@haabaan/core/vocabulary';
import { picturesFor } from '../pictures/catalogue';
import { seeded, type Random } from '../random';
import { askable, fairPrice } from './prices';
import type { Slot } from './slots';

/** One home's whole time on the market. Days are day numbers. */
export interface Home extends Point {
  id: string;
  slot: Slot;
  areaM2: number;
  bathrooms: number | null;
  facilities: Facility[];
  rentPeriod: RentPeriod | null;
  pictures: string[];
  listedOn: number;
  /** The first day on which it is no longer on offer. */
  goneOn: number;
  /** Earliest first. */
  prices: { from: number; priceThb: number }[];
}

/** Square metres: a base, and more for each bedroom. */
const SIZES: Record<HomeType, [base: number, perBedroom: number]> = {
  condo: [29, 19],
  villa: [30, 82],
  house: [30, 42],
  townhouse: [40, 28],
  land: [1400, 0],
  commercial: [190, 0],
};
const FACILITY_SHARES: Record<HomeType, Partial<Record<Facility, number>>> = {
  condo: { pool: 0.9, gym: 0.76, parking: 0.72, pet_friendly: 0.12, furnished: 0.9, security: 0.88 },
  villa: { pool: 1, gym: 0.1, parking: 0.94, pet_friendly: 0.5, furnished: 0.86, security: 0.55 },
  house: { pool: 0.12, parking: 0.96, pet_friendly: 0.62, furnished: 0.62, security: 0.5 },
  townhouse: { parking: 0.9, pet_friendly: 0.48, furnished: 0.55, security: 0.4 },
  land: {},
  commercial: { parking: 0.55, security: 0.2 },
};
const YEARLY_RENT_SHARE = 0.06;
/** An id is the number of its slot, counted from here, and its turn. */
export const FIRST_NUMBER = 1000;

function sizeOf({ type, bedrooms, roominess }: Slot, random: Random): number {
  const [base, perBedroom] = SIZES[type];
  const snug = type === 'condo' && bedrooms === 1 ? 0.85 : 1;
  const size = (base + perBedroom * bedrooms) * snug * roominess * random.between(0.97, 1.03);
  // Plots are measured in square wah, of 4 m² each.
  return type === 'land' ? Math.round(size / 20) * 20 : Math.round(size);
}

function bathroomsOf({ type, bedrooms }: Slot, random: Random): number | null {
  if (type === 'land') return null;
  if (type === 'commercial') return random.whole(2, 3);
  if (type === 'villa') return bedrooms + random.whole(0, 1);
  return Math.max(1, bedrooms - random.whole(0, 1));
}

/** Some owners ask a little too much and come down, once or twice. A few go up. */
function priceSteps(random: Random, fair: number, listedOn: number, life: number): Home['prices'] {
  const changes = random.weighted([
    [[], 66],
    [[-1], 22],
    [[-1, -1], 8],
    [[1], 4],
  ] as const);
  let price = fair * (changes[0] === -1 ? 1.04 : 1);
  const steps = [{ from: listedOn, priceThb: askable(price) }];
  changes.forEach((direction, index) => {
    price *= 1 + direction * random.between(0.035, 0.07);
    steps.push({ from: listedOn + Math.round(life * (index ? 0.72 : 0.32)), priceThb: askable(price) });
  });
  return steps;
}

/** Which of a slot's homes has its turn on a day. */
export const turnOn = (slot: Slot, day: number): number => Math.floor((day + slot.phase) / slot.period);

export function homeIn(seed: string, slot: Slot, turn: number): Home {
  const id = `${FIRST_NUMBER + slot.index}-${turn}`;
  const random = seeded(seed, 'home', id);
  const turnStarts = turn * slot.period - slot.phase;
  const listedOn = turnStarts + random.whole(0, 3);
  const goneOn = turnStarts + slot.period - random.whole(0, 3);
  const areaM2 = sizeOf(slot, random);
  const facilities = Object.entries(FACILITY_SHARES[slot.type])
    .filter(([, share]) => random.chance(share))
    .map(([facility]) => facility as Facility);
  const yearly = slot.deal === 'rent' && slot.type !== 'condo' && random.chance(YEARLY_RENT_SHARE);
  const prices = priceSteps(random, fairPrice(slot, areaM2, listedOn), listedOn, goneOn - listedOn);

  return {
    id,
    slot,
    ...slot.spots[turn % 2 === 0 ? 0 : 1],
    areaM2,
    bathrooms: bathroomsOf(slot, random),
    facilities: slot.seaView ? [...facilities, 'sea_view'] : facilities,
    rentPeriod: slot.deal === 'sale' ? null : yearly ? 'year' : 'month',
    pictures: picturesFor(slot, random),
    listedOn,
    goneOn,
    prices: prices.map((step) => ({ ...step, priceThb: step.priceThb * (yearly ? 12 : 1) })),
  };
}

export function priceStepOn(home: Home, day: number): Home['prices'][number] {
  return home.prices.findLast((step) => step.from <= day) ?? home.prices[0]!;
}
