import { createHash } from 'node:crypto';
import { comparablePrice } from '@haabaan/core/money';
import type { Deal, HomeType, InactiveReason, RentPeriod } from '@haabaan/core/vocabulary';
import type { HistoryKind } from '../../../db/schema/catalogue';
import { closedReason, feedConfirmedAt, type Confirmations, type Observed } from './freshness';

export interface MarketFacts {
  deal: Deal;
  type: HomeType;
  priceThb: number;
  rentPeriod: RentPeriod | null;
  bedrooms: number | null;
  areaM2: number | null;
  city: string;
  areaName: string;
}

export const MARKET_FACTS = [
  'deal',
  'type',
  'priceThb',
  'rentPeriod',
  'bedrooms',
  'areaM2',
  'city',
  'areaName',
] as const;

export interface Advert extends Observed, Confirmations, MarketFacts {
  id: number;
  listingId: string;
  sourceId: number;
  portal: string;
  ref: string;
  postedAt: number | null;
}

/** A listing, with the facts and time of its latest event. */
export interface ListingState extends MarketFacts {
  id: string;
  advertId: number;
  inactiveReason: InactiveReason | null;
  since: number;
}

export interface ListingEvent {
  kind: HistoryKind;
  reason: InactiveReason | null;
  priceBefore: number | null;
}

export interface Settled {
  id: string;
  shown: Advert;
  inactiveReason: InactiveReason | null;
  event: ListingEvent | null;
  at: number;
}

/** Says why an advert is now inactive, or null if it is active. */
export type Judge = (advert: Advert) => InactiveReason | null;

/** A version 8 UUID of its parts, so that an interrupted or reordered run gives each listing the same id. */
export function listingIdOf(...parts: string[]): string {
  const hex = createHash('sha256').update(parts.join('\0')).digest('hex');
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-8${hex.slice(13, 16)}-a${hex.slice(17, 20)}-${hex.slice(20, 32)}`;
}

export const compareText = (a: string, b: string): number => (a < b ? -1 : Number(a > b));

const dated = ({ postedAt, firstSeenAt }: Advert): number => Math.min(postedAt ?? firstSeenAt, firstSeenAt);
const byArrival = (a: Advert, b: Advert): number =>
  a.firstSeenAt - b.firstSeenAt || compareText(a.portal, b.portal) || compareText(a.ref, b.ref);
const newest = (adverts: Advert[]): Advert | undefined =>
  adverts.toSorted((a, b) => dated(a) - dated(b) || byArrival(a, b)).at(-1);
const isActive = (advert: Advert): boolean => advert.inactiveReason === null;

/** When several adverts go at once, the listing gives the reason that says most. */
const MOST_TELLING: InactiveReason[] = ['sold', 'rented', 'removed', 'dead_link', 'stale'];

/** A listing holds one deal, and one active advert per portal. Changes `adverts` so that it does. */
function separate(listing: ListingState, adverts: Advert[], at: number): void {
  const active = adverts.filter(isActive).sort(byArrival);
  const isLeaving = (advert: Advert): boolean => advert.standing === 'held' || closedReason(advert, at) !== null;
  const staying = active.filter((advert) => !isLeaving(advert));
  const deal = (staying.find((advert) => advert.deal === listing.deal) ?? staying[0])?.deal;

  for (const advert of active) {
    // An advert that returns has the older claim, so one that was taken for its repost moves out.
    const holder = staying.find((other) => other.sourceId === advert.sourceId && other.deal === deal);
    if (isLeaving(advert)) advert.inactiveReason = holder ? (closedReason(advert, at) ?? 'removed') : null;
    else if (advert !== holder) advert.listingId = listingIdOf(advert.portal, advert.ref, listing.id, String(at));
  }
}

function eventOf(
  before: ListingState,
  shown: Advert,
  reason: InactiveReason | null,
  joined: boolean,
): ListingEvent | null {
  if (reason !== null) return before.inactiveReason === null ? { kind: 'gone', reason, priceBefore: null } : null;
  const price = comparablePrice(before.priceThb, before.rentPeriod);
  const priceBefore = price === comparablePrice(shown.priceThb, shown.rentPeriod) ? null : price;
  const event = (kind: HistoryKind): ListingEvent => ({ kind, reason, priceBefore });

  if (before.inactiveReason !== null) return event('back');
  if (joined) return event('merged');
  if (priceBefore !== null && shown.id === before.advertId && shown.deal === before.deal) return event('price');
  return MARKET_FACTS.some((fact) => before[fact] !== shown[fact]) ? event('details') : null;
}

/**
 * Applies a judgement to a listing's adverts, and works out what the listing then shows. `listings` holds it first,
 * then any that had to be split from it. `joined` says that an advert has just been added.
 */
export function settleListing(
  listing: ListingState,
  before: readonly Advert[],
  { judge, joined, at: runAt }: { judge: Judge; joined: boolean; at: number },
): { adverts: Advert[]; listings: Settled[] } {
  // History never runs backwards, even when a visit made for someone is later than a run's --as-of.
  const at = Math.max(runAt, listing.since);
  const adverts = before.map((advert) => ({ ...advert, inactiveReason: judge(advert) }));
  separate(listing, adverts, at);
  for (const advert of adverts)
    advert.confirmedAt = isActive(advert) && advert.standing === 'listed' ? null : feedConfirmedAt(advert);

  const kept = adverts.filter((advert) => advert.listingId === listing.id);
  const active = newest(kept.filter(isActive));
  const shown = active ?? kept.find((advert) => advert.id === listing.advertId)!;
  const justWent = adverts.filter((_, index) => isActive(before[index]!)).map((advert) => advert.inactiveReason);
  const inactiveReason = active
    ? null
    : (listing.inactiveReason ?? MOST_TELLING.find((reason) => justWent.includes(reason))!);

  const split = adverts
    .filter((advert) => advert.listingId !== listing.id)
    .map((advert): Settled => {
      const event = { kind: 'back', reason: null, priceBefore: null } as const;
      return { id: advert.listingId, shown: advert, inactiveReason: null, event, at };
    });
  const event = eventOf(listing, shown, inactiveReason, joined);
  return { adverts, listings: [{ id: listing.id, shown, inactiveReason, event, at }, ...split] };
}
