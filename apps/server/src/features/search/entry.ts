import type { Filterable } from '@haabaan/core/filter-rule';
import type { Pin } from '../../services';

/** An active listing as search holds it. */
export interface Entry extends Filterable, Pin {
  areaNameTh: string;
  firstSeenAt: number;
  sourcePortal: string;
  packedCard: string;
  /** Where `CardCache` last wrote its card, or -1, how long that is, and for which edition its time is right. */
  cardAt: number;
  cardBytes: number;
  cardEdition: number;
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
