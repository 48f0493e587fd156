export const DEALS = ['rent', 'sale'] as const;
export type Deal = (typeof DEALS)[number];

export const HOME_TYPES = ['condo', 'house', 'villa', 'townhouse', 'land', 'commercial'] as const;
export type HomeType = (typeof HOME_TYPES)[number];

export const FACILITIES = ['pool', 'gym', 'parking', 'sea_view', 'pet_friendly', 'furnished', 'security'] as const;
export type Facility = (typeof FACILITIES)[number];

export const RENT_PERIODS = ['month', 'year'] as const;
export type RentPeriod = (typeof RENT_PERIODS)[number];

export const INACTIVE_REASONS = ['removed', 'sold', 'rented', 'dead_link', 'stale'] as const;
export type InactiveReason = (typeof INACTIVE_REASONS)[number];

export const LANGUAGES = ['th', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const LANGUAGE_CHOICES = [...LANGUAGES, 'system'] as const;
export type LanguageChoice = (typeof LANGUAGE_CHOICES)[number];

/** Land and commercial space carry 0 bedrooms, which for them never means a studio. */
export function hasBedrooms(type: HomeType): boolean {
  return type !== 'land' && type !== 'commercial';
}
