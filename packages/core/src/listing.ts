import { z } from 'zod';
import { DEALS, FACILITIES, HOME_TYPES, INACTIVE_REASONS, RENT_PERIODS } from './vocabulary';

export const LISTINGS_PER_PAGE = 20;

/** A photo's URL serves `card` unless `?size=` names another. `blur` is the tiny placeholder. */
export const PHOTO_SIZES = ['blur', 'card', 'full', 'high'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

const moment = z.iso.datetime();
const price = { priceThb: z.int(), rentPeriod: z.enum(RENT_PERIODS).nullable() };
const availability = { status: z.enum(['active', 'inactive']), inactiveReason: z.enum(INACTIVE_REASONS).nullable() };

/** A listing as lists show it. */
export const listingCardSchema = z.object({
  id: z.uuid(),
  sourcePortal: z.string(),
  sourceRef: z.string(),
  sourceUrl: z.string().nullable(),
  deal: z.enum(DEALS),
  type: z.enum(HOME_TYPES),
  titleTh: z.string().nullable(),
  titleEn: z.string().nullable(),
  ...price,
  bedrooms: z.int().nullable().describe('0 is a studio, except for land and commercial; null is unknown'),
  bathrooms: z.int().nullable(),
  areaM2: z.number().nullable(),
  facilities: z.array(z.enum(FACILITIES)),
  city: z.string(),
  areaName: z.string().describe('Empty when only the city is known'),
  areaNameTh: z.string(),
  lat: z.number(),
  lng: z.number(),
  approximate: z.boolean().describe('The pin is the centre of the area, not the home'),
  photos: z.array(z.string()).describe('Paths on this server'),
  ...availability,
  inactiveAt: moment.nullable(),
  firstSeenAt: moment,
  lastCheckedAt: moment.describe('When a source last confirmed it'),
});
export type ListingCard = z.infer<typeof listingCardSchema>;

export const listingAdvertSchema = z.object({
  portal: z.string(),
  ref: z.string(),
  url: z.string().nullable(),
  ...price,
  areaM2: z.number().nullable(),
  ...availability,
  lastCheckedAt: moment,
});
export type ListingAdvert = z.infer<typeof listingAdvertSchema>;

export const listingSchema = listingCardSchema.extend({
  description: z.string(),
  adverts: z.array(listingAdvertSchema).describe('Every advert of this home, the one shown first'),
  priceHistory: z.array(z.object({ at: moment, ...price })).describe('Oldest first, from the first price seen'),
});
export type Listing = z.infer<typeof listingSchema>;

export const listingPageSchema = z.object({
  items: z.array(listingCardSchema),
  total: z.int(),
  nextCursor: z.string().nullable(),
});
export type ListingPage = z.infer<typeof listingPageSchema>;

export const listingCardsSchema = z.object({ items: z.array(listingCardSchema) });

export const portalsSchema = z.object({ items: z.array(z.object({ name: z.string(), listingCount: z.int() })) });
export type Portals = z.infer<typeof portalsSchema>;

const listedPlace = { name: z.string(), nameTh: z.string(), listingCount: z.int() };

/** The cities and areas that have active listings, busiest first. */
export const listedPlacesSchema = z.object({
  cities: z.array(z.object({ ...listedPlace, areas: z.array(z.object(listedPlace)) })),
});
export type ListedPlaces = z.infer<typeof listedPlacesSchema>;
