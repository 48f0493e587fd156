import { bangkokDay, daysApart } from '@haabaan/core/calendar';
import type { Deal, InactiveReason } from '@haabaan/core/vocabulary';
import type { HistoryKind } from '../../db/schema/catalogue';
import type { WeekSpan } from './week';

/** Prices are in twelfths of a baht, which keeps the monthly share of a yearly rent a whole number. */
export const TWELFTHS = 12;

export type ListingEvent = [kind: HistoryKind, reason: InactiveReason | null, at: number, deal: Deal, price: number];

export interface Story {
  /** Oldest first, from the one in force when the week before began to the last of this week. */
  events: ListingEvent[];
  newAt: number | null;
}

/** What a listing did in one week. */
export interface Conduct {
  /** Active at some moment of the week. */
  present: boolean;
  activeAtEnd: boolean;
  isNew: boolean;
  removed: boolean;
  priceCut: boolean;
  daysListed: number | null;
  /** Its price as a multiple of its price in the week before, if it was present in both. */
  priceRatio: number | null;
}

/** A listing with no event in the week. */
export const UNEVENTFUL: Conduct = {
  present: true,
  activeAtEnd: true,
  isNew: false,
  removed: false,
  priceCut: false,
  daysListed: null,
  priceRatio: 1,
};

/** The last event under which the listing was active in a stretch of time. Each holds until the next. */
function lastActive(events: ListingEvent[], from: Date, to: Date): ListingEvent | undefined {
  return events.findLast(
    ([kind, , at], index) =>
      kind !== 'gone' && at < +to && (at >= +from || (events[index + 1]?.[2] ?? Infinity) > +from),
  );
}

export function conductOf({ events, newAt }: Story, { before, start, end }: WeekSpan): Conduct {
  const [kind, reason, at] = events.at(-1)!;
  const [now, then] = [lastActive(events, start, end), lastActive(events, before, start)];
  const removed = kind === 'gone' && reason !== 'stale';
  const seenThisWeek = events.some(([kind, , at]) => kind === 'seen' && at >= +start);
  return {
    present: now !== undefined,
    activeAtEnd: kind !== 'gone',
    isNew: seenThisWeek && newAt !== null && newAt >= +start && newAt < +end,
    removed,
    // When another portal's advert takes over, the price shown may fall though nobody lowered it.
    priceCut: events.some(([kind, , at, deal, price], index) => {
      const previous = events[index - 1];
      return at >= +start && kind === 'price' && deal === previous?.[3] && price < previous[4];
    }),
    daysListed: removed && newAt !== null ? Math.max(0, daysApart(bangkokDay(newAt), bangkokDay(at))) : null,
    priceRatio: now && then && now[3] === then[3] ? now[4] / then[4] : null,
  };
}
