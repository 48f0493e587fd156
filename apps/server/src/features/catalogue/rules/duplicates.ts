import { crc32 } from 'node:zlib';
import { DAY_MS } from '@haabaan/core/calendar';
import { metresBetween } from '@haabaan/core/places';
import type { AdvertFacts } from '../../sources';
import { pairClosest, type PairRule, type Unit } from './pairing';

const WITHIN_METRES = 30;
const WITHIN_PERCENT = 2;
export const REMEMBERED_FOR_MS = 30 * DAY_MS;

/** An advert as the rules compare it with others of the same deal and bedrooms. `price` is monthly for a rent. */
export interface Home extends Unit {
  lat: number;
  lng: number;
  /** Its titles and photos, hashed. */
  marks: readonly number[];
}

/** A stored advert whose listing an arrival may join. Its `key` is that listing's id. */
export interface Candidate extends Home {
  /** `vanished` is of the arrival's own portal; `active` and `gone` are of another. */
  role: 'vanished' | 'active' | 'gone';
}

type Point = Pick<Home, 'lat' | 'lng'>;

// A square is about 70 m wide, so all that is within reach of a pin lies in four of them.
const SQUARES_PER_DEGREE = 1500;
const REACH_DEGREES = 0.0003;
const COLUMNS = 2 ** 18;
const SQUARES = COLUMNS * 2 ** 15;

const step = (degrees: number): number => Math.floor(degrees * SQUARES_PER_DEGREE);
const squareOf = ({ lat, lng }: Point): number => step(lat) * COLUMNS + step(lng);

function squaresNear({ lat, lng }: Point): number[] {
  const squares: number[] = [];
  for (let row = step(lat - REACH_DEGREES); row <= step(lat + REACH_DEGREES); row++)
    for (let column = step(lng - REACH_DEGREES); column <= step(lng + REACH_DEGREES); column++)
      squares.push(row * COLUMNS + column);
  return squares;
}

/** One number for an advert's deal, bedrooms and square. An approximate pin or unknown bedrooms never merges. */
export function cellOf(advert: Pick<AdvertFacts, 'deal' | 'bedrooms' | 'approximate' | 'lat' | 'lng'>): number | null {
  if (advert.approximate || advert.bedrooms === null) return null;
  return (advert.bedrooms * 2 + Number(advert.deal === 'sale')) * SQUARES + squareOf(advert);
}

/** Equal for cells of the same deal and bedrooms. */
export const kindOf = (cell: number): number => Math.floor(cell / SQUARES);

export const cellsNear = (kind: number, point: Point): number[] =>
  squaresNear(point).map((square) => kind * SQUARES + square);

export function marksOf({ titleTh, titleEn, photos }: Pick<AdvertFacts, 'titleTh' | 'titleEn' | 'photos'>): number[] {
  const titles = [titleTh, titleEn].flatMap((title) => (title ? [title.toLowerCase().replace(/\s+/g, ' ')] : []));
  return [...new Set([...titles, ...photos].map((text) => crc32(text)))];
}

const closeInPrice = (a: Home, b: Home): boolean =>
  Math.abs(a.price - b.price) * 100 <= WITHIN_PERCENT * Math.max(a.price, b.price);

// Prices that are close lie in one band or in two that touch.
const BAND_WIDTH = Math.log(100 / (100 - WITHIN_PERCENT)) * 1.001;
const BANDS = 2 ** 11;
const bandOf = ({ price }: Home): number => Math.floor(Math.log(price) / BAND_WIDTH);

const TWINS: PairRule<Home> = {
  filedOn: (home) => [squareOf(home) * BANDS + bandOf(home)],
  looksOn: (home) => {
    const band = bandOf(home);
    const shelves: number[] = [];
    for (const square of squaresNear(home)) for (const near of [-1, 0, 1]) shelves.push(square * BANDS + band + near);
    return shelves;
  },
  fits: (a, b) => closeInPrice(a, b) && metresBetween(a, b) <= WITHIN_METRES,
};

// Five decimals are about a metre, which forgives float noise.
const repostShelves = ({ lat, lng, areaM2, marks }: Home): string[] =>
  marks.map((mark) => `${Math.round(lat * 1e5)} ${Math.round(lng * 1e5)} ${areaM2} ${mark}`);

const REPOSTS: PairRule<Home> = { filedOn: repostShelves, looksOn: repostShelves, fits: closeInPrice };

export interface Placement {
  listingId: string;
  repost: boolean;
}

/**
 * Finds the listing that each of one portal's new adverts joins, by the arrival's key. A repost comes first, then a
 * twin on offer, then one that went lately and might otherwise come back as a duplicate. `placed` gathers the result.
 */
export function placeArrivals(
  arrivals: readonly Home[],
  candidates: readonly Candidate[],
  placed = new Map<string, Placement>(),
): Map<string, Placement> {
  const taken = new Set(Array.from(placed.values(), ({ listingId }) => listingId));
  for (const role of ['vanished', 'active', 'gone'] as const) {
    const free = candidates.filter((candidate) => candidate.role === role && !taken.has(candidate.key));
    const waiting = free.length === 0 ? [] : arrivals.filter(({ key }) => !placed.has(key));
    for (const [arrival, listingId] of pairClosest(waiting, free, role === 'vanished' ? REPOSTS : TWINS)) {
      placed.set(arrival, { listingId, repost: role === 'vanished' });
      taken.add(listingId);
    }
  }
  return placed;
}
