import type { Deal, Facility, HomeType } from '@haabaan/core/vocabulary';

/** The concierge's words in one language. */
export interface Phrasebook {
  types: Record<HomeType | 'any', string>;
  oneType: Record<HomeType, string>;
  deals: Record<Deal, string>;
  facilities: Record<Facility, string>;
  /** What joins the parts of a sentence, and the last two items of a list. */
  joins: { or: string; and: string };
  baht: (amount: string) => string;
  per: Record<'month' | 'year', string>;
  area: (size: number) => string;
  perArea: (price: string) => string;
  studio: string;
  beds: (count: number | string) => string;
  baths: (count: number) => string;
  inPlace: (place: string) => string;
  having: (things: string) => string;
  upTo: (amount: string) => string;
  atLeast: (amount: string) => string;
  found: (wanted: string, total: number) => string;
  showing: (count: number, order: 'newest' | 'price_asc' | 'price_desc') => string;
  nothing: (wanted: string) => string;
  noMore: string;
  loosen: (wanted: string, total: number) => string;
  unknownPlace: (name: string) => string;
  unfiltered: (phrases: string) => string;
  lowestPrice: (position: number) => string;
  largest: (position: number) => string;
  bestPerArea: (position: number) => string;
  needTwo: string;
  lists: (things: string) => string;
  omits: (things: string) => string;
  checked: (portal: string, date: string) => string;
  gone: string;
  askSource: string;
  median: (wanted: string, price: string, count: number) => string;
  change: (percent: number) => string;
  tooFew: (wanted: string) => string;
  pulseWeek: (date: string) => string;
  noPulse: string;
  againstMedian: (percent: number) => string;
  legal: string;
  welcome: string;
  help: string;
}
