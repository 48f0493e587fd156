import type { ListingFilters } from './filters';
import { comparablePrice } from './money';
import { findArea, findCity, type Place } from './places';
import { hasBedrooms, type Deal, type Facility, type HomeType, type RentPeriod } from './vocabulary';

/** What the filter rule looks at in a listing. */
export interface Filterable {
  deal: Deal;
  type: HomeType;
  city: string;
  areaName: string;
  priceThb: number;
  rentPeriod: RentPeriod | null;
  bedrooms: number | null;
  facilities: readonly Facility[];
}

export type Facet = 'deal' | 'type' | 'city' | 'area' | 'bedrooms' | Facility;
export type FacetValue = string | number | boolean | null;

/**
 * Filters as conditions on one facet each. A single listing is tested by `meetsConditions`;
 * an index tests each distinct value once. Either way this is the only statement of what a filter means.
 */
export interface Conditions {
  facets: { facet: Facet; accepts: (value: FacetValue) => boolean }[];
  priceMin: number;
  priceMax: number;
}

export function facetValue(listing: Filterable, facet: Facet): FacetValue {
  switch (facet) {
    case 'deal':
    case 'type':
    case 'city':
      return listing[facet];
    case 'area':
      return listing.areaName;
    case 'bedrooms':
      return hasBedrooms(listing.type) ? listing.bedrooms : null;
    default:
      return listing.facilities.includes(facet);
  }
}

function withEnglishNames(names: readonly string[], find: (name: string) => Place | undefined): string[] {
  const all = [...names];
  for (const name of names) {
    const english = find(name)?.en;
    if (english && english !== name) all.push(english);
  }
  return all;
}

export function conditionsOf(filters: ListingFilters): Conditions {
  const facets: Conditions['facets'] = [];
  const oneOf = (facet: Facet, values: readonly FacetValue[]): void => {
    if (values.length > 0) facets.push({ facet, accepts: (value) => values.includes(value) });
  };
  oneOf('area', withEnglishNames(filters.areas, findArea));
  oneOf('city', withEnglishNames(filters.cities, findCity));
  oneOf('type', filters.types);
  oneOf('deal', filters.deal ? [filters.deal] : []);
  for (const facility of filters.facilities) oneOf(facility, [true]);

  const { bedroomsMin, bedroomsMax } = filters;
  if (bedroomsMin != null || bedroomsMax != null) {
    const [least, most] = [bedroomsMin ?? 0, bedroomsMax ?? Infinity];
    facets.push({
      facet: 'bedrooms',
      accepts: (value) => typeof value === 'number' && value >= least && value <= most,
    });
  }
  return { facets, priceMin: filters.priceMin ?? 0, priceMax: filters.priceMax ?? Infinity };
}

export function meetsConditions(listing: Filterable, { facets, priceMin, priceMax }: Conditions): boolean {
  const price = comparablePrice(listing.priceThb, listing.rentPeriod);
  return (
    price >= priceMin && price <= priceMax && facets.every(({ facet, accepts }) => accepts(facetValue(listing, facet)))
  );
}
