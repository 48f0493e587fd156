import type { Deal, Facility, HomeType, RentPeriod } from '@haabaan/core/vocabulary';

/** One portal's record, with every value read and checked. */
export interface AdvertFacts {
  /** Its own `ref`, else its URL without the fragment. */
  ref: string;
  url: string | null;
  deal: Deal;
  type: HomeType;
  titleTh: string | null;
  titleEn: string | null;
  description: string;
  priceThb: number;
  rentPeriod: RentPeriod | null;
  bedrooms: number | null;
  bathrooms: number | null;
  areaM2: number | null;
  facilities: Facility[];
  city: string;
  areaName: string;
  areaNameTh: string;
  lat: number;
  lng: number;
  approximate: boolean;
  photos: string[];
  postedAt: Date | null;
  expiresAt: Date | null;
}

export type ClosedReason = 'sold' | 'rented' | 'removed';

/** `row` is the line or position that an operator would look for in the source. */
export type SourceRow =
  | { kind: 'advert'; row: number; ref: string; fingerprint: string; facts: AdvertFacts }
  /** It has the fingerprint that the caller already holds, so it was not read again. */
  | { kind: 'unchanged'; row: number; ref: string }
  /** The source says that it is no longer on offer, whatever else the row holds. */
  | { kind: 'closed'; row: number; ref: string; reason: ClosedReason }
  | { kind: 'refused'; row: number; ref: string | null; reason: string };

export interface ReadContext {
  /** Fingerprints by ref, from earlier reads. */
  known: ReadonlyMap<string, string>;
  /** What the last good read returned, to ask the source whether anything has changed. */
  validator: string | null;
  /** What the last good read returned, for when no new row shows it. */
  monthFirst?: boolean | null;
  signal: AbortSignal;
  onRows: (rows: SourceRow[]) => void | Promise<void>;
  onProgress: (done: number, total: number | null) => void;
}

export interface ReadResult {
  /** The source says that it is as it was at `validator`, so no row was given. */
  notModified: boolean;
  validator: string | null;
  /** Whether its dates have their month first. Null while none has shown it. */
  monthFirst: boolean | null;
  /** The headers or keys that no field is read from. */
  unusedColumns: string[];
}

/** The read failed, was cut short or was not in its format. Rows given before it count for nothing. */
export class SourceError extends Error {}

/** What a visit to an advert's link showed. */
export type LinkVerdict =
  | { kind: 'alive'; movedTo: string | null }
  | { kind: 'dead'; evidence: string }
  /** A 5xx, a timeout or no connection. */
  | { kind: 'unreachable'; evidence: string }
  /** A bot wall, a rate limit or robots.txt: nothing is known. */
  | { kind: 'unknown'; evidence: string };
