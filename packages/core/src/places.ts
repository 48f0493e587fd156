import type { Language } from './vocabulary';

export interface Place {
  en: string;
  th: string;
  /** Other ways that people write it, in either script. */
  spellings: readonly string[];
  lat: number;
  lng: number;
}

export interface Area extends Place {
  city: string;
}

/** The main markets first, in the order that lists offer them. */
export const CITIES: readonly Place[] = [{ en: 'Phuket', th: 'ภูเก็ต', spellings: [], lat: 7.95, lng: 98.34 }];

/** No two areas share an English name, and none shares a city's. */
export const AREAS: readonly Area[] = [];

const named =
  (text: string) =>
  (place: Place): boolean =>
    [place.en, place.th, ...place.spellings].some((name) => name.toLowerCase() === text.trim().toLowerCase());

export function findCity(text: string): Place | undefined {
  return CITIES.find(named(text));
}

export function findArea(text: string, city?: string): Area | undefined {
  return AREAS.filter((area) => !city || area.city === city).find(named(text));
}

/** A city's or area's name in a language, given its English name. A name outside the table stays as it is. */
export function placeName(englishName: string, language: Language): string {
  return (findCity(englishName) ?? findArea(englishName))?.[language] ?? englishName;
}
