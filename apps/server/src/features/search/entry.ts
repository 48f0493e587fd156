import type { Filterable } from '@haabaan/core/filter-rule';
import type { ListingCard } from '@haabaan/core/listing';
import type { Pin } from '../../services';

/** An active listing as search holds it. */
export interface Entry extends Filterable, Pin {
  areaNameTh: string;
  firstSeenAt: number;
  /** Read through `cardJson`. */
  card: Buffer;
  timeOnCard: number;
  /** The sources that have an active advert of it. */
  sourceIds: readonly number[];
  /** Those whose every good read confirms it, so that a quiet day changes no entry. */
  confirmingSourceIds: readonly number[];
  confirmedAt: number;
  /** Its place in the newest index, or -1 once a later entry has replaced it. */
  position: number;
}

export interface SourceState {
  portal: string;
  lastGoodReadAt: number;
}

/** A place in an order. Ids break ties, so that every listing has exactly one. */
export interface SortKey {
  value: number;
  id: string;
}

const compareIds = (a: string, b: string): number => (a < b ? -1 : Number(a > b));

export const compareKeys = (a: SortKey, b: SortKey): number => a.value - b.value || compareIds(a.id, b.id);
export const cheapestFirst = (a: Entry, b: Entry): number => a.price - b.price || compareIds(a.id, b.id);
export const oldestFirst = (a: Entry, b: Entry): number => a.firstSeenAt - b.firstSeenAt || compareIds(a.id, b.id);

const AFTER_TIME = '"},';
const BLANK_TIME = new Date(0).toISOString();

export function serialiseCard(card: Omit<ListingCard, 'lastCheckedAt'>): Buffer {
  return Buffer.from(`${JSON.stringify(card).slice(0, -1)},"lastCheckedAt":"${BLANK_TIME}${AFTER_TIME}`);
}

/** A card's JSON and a comma. Its time is rewritten in place when a source has confirmed it since. */
export function cardJson(entry: Entry, sources: ReadonlyMap<number, SourceState>): Buffer {
  const { card } = entry;
  let checkedAt = entry.confirmedAt;
  for (const id of entry.confirmingSourceIds) checkedAt = Math.max(checkedAt, sources.get(id)?.lastGoodReadAt ?? 0);
  if (checkedAt !== entry.timeOnCard) {
    card.write(new Date(checkedAt).toISOString(), card.length - AFTER_TIME.length - BLANK_TIME.length);
    entry.timeOnCard = checkedAt;
  }
  return card;
}
