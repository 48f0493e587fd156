import type { Deal, Facility, HomeType, InactiveReason, RentPeriod } from '@haabaan/core/vocabulary';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { moment, wide } from './columns';

/** One row. Every transaction that changes what people see takes its next revision, which also puts writers in order. */
export const catalogue = pgTable('catalogue', {
  id: boolean().primaryKey().default(true),
  revision: wide().notNull().default(0),
});

export const sources = pgTable('sources', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  portal: text().notNull().unique(),
  /** The origin of a feed's URL: the only private or loopback origin that its links and photos may reach. */
  origin: text(),
  lastGoodReadAt: moment(),
  lastReadFailed: boolean().notNull().default(false),
  /** When its first adverts were all stored. Until then a read is its first import. */
  importedAt: moment(),
  /** Lets the source answer that nothing has changed. Null while a read is only partly stored. */
  validator: text(),
  /** Whether its dates have their month first, once one has shown it. */
  monthFirst: boolean(),
  /** Null when its links are not checked. */
  linksPerSecond: doublePrecision(),
  /** Null when its photos are fetched only as people ask for them. */
  photosPerSecond: doublePrecision(),
});

/** The home that people see. It takes its facts from `advertId`, and is active while `inactiveAt` is null. */
export const listings = pgTable(
  'listings',
  {
    id: uuid().primaryKey(),
    advertId: wide().notNull(),
    firstSeenAt: moment().notNull(),
    /** When it came on the market: first seen or, in a source's first import, the advert's posted date if it has one. */
    newAt: moment(),
    inactiveAt: moment(),
    inactiveReason: text().$type<InactiveReason>(),
    /** The catalogue revision at which it, or any of its adverts, last changed in a way that people see. */
    revision: wide().notNull(),
  },
  (table) => [index().on(table.revision, table.id)],
);

const marketFacts = () => ({
  deal: text().$type<Deal>().notNull(),
  type: text().$type<HomeType>().notNull(),
  priceThb: wide().notNull(),
  rentPeriod: text().$type<RentPeriod>(),
  bedrooms: smallint(),
  areaM2: doublePrecision('area_m2'),
  city: text().notNull(),
  areaName: text().notNull(),
});

/** What the last good read said of an advert. `held` is missing from a read that is in doubt. */
export type Standing = 'listed' | 'unreadable' | 'held' | 'removed' | 'sold' | 'rented';

/** One portal's record of a home. It is active while `inactiveAt` is null. */
export const adverts = pgTable(
  'adverts',
  {
    id: wide().primaryKey().generatedByDefaultAsIdentity(),
    sourceId: integer().notNull(),
    ref: text().notNull(),
    listingId: uuid().notNull(),
    fingerprint: text().notNull(),
    url: text(),
    ...marketFacts(),
    titleTh: text(),
    titleEn: text(),
    description: text().notNull(),
    bathrooms: smallint(),
    facilities: text().$type<Facility>().array().notNull(),
    areaNameTh: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    approximate: boolean().notNull(),
    /** The source's own URLs. */
    photos: text().array().notNull(),
    postedAt: moment(),
    expiresAt: moment(),
    firstSeenAt: moment().notNull(),
    /** Null while every good read of its source confirms it, which spares a daily write per advert. */
    confirmedAt: moment(),
    /** When its link last showed it alive. */
    linkConfirmedAt: moment(),
    inactiveAt: moment(),
    inactiveReason: text().$type<InactiveReason>(),
    standing: text().$type<Standing>().notNull().default('listed'),
    heldAt: moment(),
    /** The address that the source gives, when that redirects to `url`. */
    movedFrom: text(),
    /** Its deal, bedrooms and square of ground, by which duplicates are found. Null if it never merges. */
    cell: wide(),
  },
  (table) => [
    uniqueIndex().on(table.sourceId, table.ref),
    index().on(table.listingId),
    index('adverts_cell')
      .on(table.cell)
      .where(sql`cell is not null`),
    index('adverts_unconfirmed')
      .on(table.sourceId)
      .where(sql`inactive_at is null and standing <> 'listed'`),
    index('adverts_expiring')
      .on(table.expiresAt)
      .where(sql`inactive_at is null and expires_at is not null`),
  ],
);

export type HistoryKind = 'seen' | 'price' | 'details' | 'merged' | 'gone' | 'back';

/**
 * Each event of a listing with the facts that it showed from `at` until its next event.
 * The listing is active over every row but `gone`.
 */
export const listingHistory = pgTable(
  'listing_history',
  {
    id: wide().primaryKey().generatedAlwaysAsIdentity(),
    listingId: uuid().notNull(),
    kind: text().$type<HistoryKind>().notNull(),
    reason: text().$type<InactiveReason>(),
    at: moment().notNull(),
    until: moment(),
    revision: wide().notNull(),
    ...marketFacts(),
    /** The comparable price of the row before, on any row that changes it. */
    priceBefore: doublePrecision(),
  },
  (table) => [
    index().on(table.listingId),
    index('listing_history_active_until')
      .on(table.until)
      .where(sql`kind <> 'gone'`),
    index('listing_history_gone_at')
      .on(table.at)
      .where(sql`kind = 'gone'`),
    index('listing_history_repriced')
      .on(table.revision)
      .where(sql`price_before is not null`),
  ],
);

/** Rows refused for one reason, with the first few row numbers. */
export interface RefusedRows {
  reason: string;
  count: number;
  rows: number[];
}

/** Each attempt to read a source. */
export const sourceReads = pgTable(
  'source_reads',
  {
    id: wide().primaryKey().generatedAlwaysAsIdentity(),
    sourceId: integer().notNull(),
    at: moment().notNull(),
    outcome: text().$type<'good' | 'held' | 'failed'>().notNull(),
    error: text(),
    refusals: jsonb().$type<RefusedRows[]>().notNull().default([]),
  },
  (table) => [index().on(table.at)],
);

/** A run that is over but has no `finishedAt` was interrupted. */
export const runs = pgTable('runs', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  /** The time that it acted as at, which `--as-of` can set apart from `startedAt`. */
  at: moment().notNull(),
  startedAt: moment().notNull(),
  finishedAt: moment(),
});
