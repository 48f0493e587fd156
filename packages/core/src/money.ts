import type { RentPeriod } from './vocabulary';

export const MAX_PRICE_THB = 1_000_000_000_000;

/** The price that filters, sorting, watches, duplicates and Pulse compare: a yearly rent counts per month. */
export function comparablePrice(priceThb: number, rentPeriod: RentPeriod | null): number {
  return rentPeriod === 'year' ? priceThb / 12 : priceThb;
}

export function pricePerSquareMetre(priceThb: number, areaM2: number | null): number | null {
  return areaM2 ? Math.round(priceThb / areaM2) : null;
}

/** A whole number with thousands separators, which Thai and English write alike. */
export function withSeparators(value: number): string {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',');
}
