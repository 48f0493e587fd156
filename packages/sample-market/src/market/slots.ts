import { isOnLand } from '@haabaan/core/coastline';
import { areasOf, nearestPlace, type Area, type Point } from '@haabaan/core/places';
import type { Deal, HomeType } from '@haabaan/core/vocabulary';
import { seeded, type Random } from '../random';
import { neighbourhoods, type Character, type Neighbourhood } from './neighbourhoods';

/**
 * A place in the market that one home after another of the same kind fills. The steady mix keeps medians from
 * jumping, and any day's homes follow from the slots without running the days before it.
 */
export interface Slot {
  index: number;
  neighbourhood: Neighbourhood;
  deal: Deal;
  type: HomeType;
  bedrooms: number;
  seaView: boolean;
  /** Where its homes stand against others of their kind in size and in price, around 1. */
  roominess: number;
  grade: number;
  /** Days from one home to the next. */
  period: number;
  phase: number;
  /** Its homes take these in turn, so that the next is never mistaken for a repost of the last. */
  spots: [Point, Point];
}

const TYPES = ['condo', 'villa', 'house', 'townhouse', 'land', 'commercial'] as const;
const TYPE_MIX: Record<Character, number[]> = {
  resort: [66, 21, 5, 2, 3, 3],
  cape: [30, 51, 9, 2, 6, 2],
  suburb: [20, 36, 25, 9, 7, 3],
  town: [42, 4, 25, 18, 4, 7],
  metropolis: [82, 0, 6, 7, 1, 4],
};
const SEA_VIEW_SHARE: Record<Character, number> = { resort: 0.26, cape: 0.3, suburb: 0, town: 0, metropolis: 0 };
const RENT_SHARE: Record<HomeType, number> = {
  condo: 0.58,
  villa: 0.46,
  house: 0.5,
  townhouse: 0.5,
  land: 0,
  commercial: 0.55,
};
/** Weights by number of bedrooms, from none. */
const BEDROOM_MIX: Record<HomeType, number[]> = {
  condo: [18, 42, 33, 7],
  villa: [0, 0, 20, 44, 27, 9],
  house: [0, 0, 22, 56, 22],
  townhouse: [0, 0, 45, 50, 5],
  land: [1],
  commercial: [1],
};

/** About 55 m. One home to a cell keeps strangers beyond the 30 m within which adverts merge. */
const CELL_DEGREES = 0.0005;
const SPREAD_CELLS = 9;
const TRIES_BEFORE_CROSSING_BORDERS = 40;

/** About 110 m, since the outline of the coast is rough. */
const SHORE_DEGREES = 0.001;

function isInland({ lat, lng }: Point): boolean {
  return [0, -SHORE_DEGREES, SHORE_DEGREES].every((step) => isOnLand(lat + step, lng) && isOnLand(lat, lng + step));
}

function freeSpot(random: Random, area: Area, taken: Set<string>): Point {
  const rivals = areasOf(area.city);
  for (let tries = 0; ; tries++) {
    const spread = SPREAD_CELLS + tries / 4;
    const [row, column] = [area.lat, area.lng].map((at) => Math.round(at / CELL_DEGREES + random.bell() * spread));
    const cell = `${row} ${column}`;
    if (taken.has(cell)) continue;
    const degrees = (cells: number): number => Number(((cells + random.between(-0.1, 0.1)) * CELL_DEGREES).toFixed(6));
    const spot = { lat: degrees(row!), lng: degrees(column!) };
    if (!isInland(spot)) continue;
    if (tries < TRIES_BEFORE_CROSSING_BORDERS && nearestPlace(rivals, spot) !== area) continue;
    taken.add(cell);
    return spot;
  }
}

export function layOutSlots(seed: string, count: number): Slot[] {
  const places = neighbourhoods().map((each) => [each, each.weight] as const);
  const taken = new Set<string>();
  return Array.from({ length: count }, (_, index) => {
    const random = seeded(seed, 'slot', index);
    const neighbourhood = random.weighted(places);
    const { area, character } = neighbourhood;
    const type = random.weighted(TYPES.map((each, at) => [each, TYPE_MIX[character][at]!] as const));
    const deal = random.chance(RENT_SHARE[type]) ? 'rent' : 'sale';
    const period = deal === 'rent' ? random.whole(50, 130) : random.whole(90, 240);
    return {
      index,
      neighbourhood,
      deal,
      type,
      bedrooms: random.weighted(BEDROOM_MIX[type].map((weight, bedrooms) => [bedrooms, weight] as const)),
      seaView: ['condo', 'villa', 'land'].includes(type) && random.chance(SEA_VIEW_SHARE[character]),
      roominess: Math.exp(random.bell() * (type === 'land' ? 0.6 : 0.14)),
      grade: Math.exp(random.bell() * 0.15),
      period,
      phase: random.whole(0, period - 1),
      spots: [freeSpot(random, area, taken), freeSpot(random, area, taken)],
    };
  });
}
