import { AREA_ROWS } from './places/areas';
import { MARKET_CITY_ROWS, PROVINCE_ROWS } from './places/cities';
import { nameKey } from './places/name-key';
import type { Language } from './vocabulary';

export { nameKey };

export interface Point {
  lat: number;
  lng: number;
}

export interface Place extends Point {
  en: string;
  th: string;
  /** Other ways that people write it, in either script. */
  spellings: readonly string[];
}

export interface Area extends Place {
  city: string;
}

function placesIn(rows: string): Place[] {
  return rows
    .trim()
    .split('\n')
    .map((row) => {
      const [en = '', th = '', lat, lng, spellings] = row.split('|');
      return { en, th, spellings: spellings?.split(';') ?? [], lat: Number(lat), lng: Number(lng) };
    });
}

/** The markets whose areas are known, Phuket first. */
export const MAIN_CITIES: readonly Place[] = placesIn(MARKET_CITY_ROWS);

/** The main markets first, in the order that lists offer them. */
export const CITIES: readonly Place[] = [...MAIN_CITIES, ...placesIn(PROVINCE_ROWS)];

const areasByCity = new Map(
  Object.entries(AREA_ROWS).map(([city, rows]) => [city, placesIn(rows).map((place) => ({ ...place, city }))]),
);

/** No two areas share an English name, and none shares a city's. */
export const AREAS: readonly Area[] = [...areasByCity.values()].flat();

function byNameKey<Named extends Place>(places: readonly Named[]): Map<string, Named[]> {
  const index = new Map<string, Named[]>();
  for (const place of places) {
    for (const key of new Set([place.en, place.th, ...place.spellings].map(nameKey))) {
      index.set(key, [...(index.get(key) ?? []), place]);
    }
  }
  // Filters nearly always give the English name, which is thus found without working out its key.
  for (const { en } of places) index.set(en, index.get(nameKey(en))!);
  return index;
}

const cityIndex = byNameKey(CITIES);
const areaIndex = byNameKey(AREAS);
const byEnglishName = new Map([...CITIES, ...AREAS].map((place) => [place.en, place]));

export function findCity(text: string): Place | undefined {
  return (cityIndex.get(text) ?? cityIndex.get(nameKey(text)))?.[0];
}

/** `city` is an English name. "Nai Yang Beach" and "หาดในยาง" are Nai Yang. */
export function findArea(text: string, city?: string): Area | undefined {
  const key = areaIndex.has(text) ? text : nameKey(text);
  const namesakes = areaIndex.get(key) ?? areaIndex.get(key.replace(/^หาด|beach$/, ''));
  return namesakes?.find((area) => !city || area.city === city);
}

/** The known areas of a city, given its English name. */
export function areasOf(city: string): readonly Area[] {
  return areasByCity.get(city) ?? [];
}

/** A city's or area's name in a language, given its English name. A name outside the table stays as it is. */
export function placeName(englishName: string, language: Language): string {
  return byEnglishName.get(englishName)?.[language] ?? englishName;
}

const RADIANS = Math.PI / 180;
const EARTH_RADIUS_M = 6_371_000;

/** Treats the ground as flat, which at Thailand's latitudes is right to a metre in a kilometre. */
export function metresBetween(a: Point, b: Point): number {
  const north = a.lat - b.lat;
  const east = (a.lng - b.lng) * Math.cos(((a.lat + b.lat) / 2) * RADIANS);
  return Math.sqrt(north * north + east * east) * RADIANS * EARTH_RADIUS_M;
}

export function nearestPlace<Located extends Point>(
  places: readonly Located[],
  point: Point,
  withinMetres = Infinity,
): Located | undefined {
  let nearest: Located | undefined;
  let least = withinMetres;
  for (const place of places) {
    const metres = metresBetween(place, point);
    if (metres <= least) [nearest, least] = [place, metres];
  }
  return nearest;
}
