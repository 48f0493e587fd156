import type { ListingFilters, Sort } from '@haabaan/core/filters';
import type { ListedPlaces, ListingCard } from '@haabaan/core/listing';
import type { Logger } from 'pino';
import type { Server, Socket } from 'socket.io';
import type { Store } from './db/database';
import type { Settings } from './settings';

export interface Member {
  id: string;
  sessionId: string;
}

export type MemberSocket = Socket & { data: { member: Member } };

/** The active listings, in memory. */
export interface ListingSearch {
  /** Resolves once search shows all that the store held at the call. A process that does not serve skips it. */
  refresh: () => Promise<void>;
  find: (filters: ListingFilters, sort: Sort, limit: number) => { items: ListingCard[]; total: number };
  count: (filters: ListingFilters) => number;
  pins: (filters: ListingFilters) => MatchedPins;
  places: () => ListedPlaces;
}

export interface Pin {
  id: string;
  lat: number;
  lng: number;
  /** Monthly, for a rent. */
  price: number;
}

/** Every active listing, cheapest first. Their coordinates lie side by side, which is many times quicker to scan. */
export interface MatchedPins {
  all: readonly Pin[];
  lats: Float64Array;
  lngs: Float64Array;
  /** The places in `all` of those that meet the filters, rising. */
  matches: Int32Array;
}

/** What every feature is given. */
export interface Services extends Omit<Store, 'close'> {
  settings: Settings;
  log: Logger;
  /** The only clock that features read. */
  now: () => Date;
  /** Signs session tokens. */
  signingKey: Uint8Array;
  search: ListingSearch;
  /** Reaches the sockets of every server on this database. Each socket is in the rooms of its member's and session's ids. */
  io: Server;
  /** Aborted when the process begins to shut down. */
  stopping: AbortSignal;
  /** Starts work that no caller waits for. A failure is logged, and shutting down waits for it to end. */
  inBackground: (what: string, work: () => Promise<unknown>) => void;
}
