import type { WatchFilters } from '@haabaan/core/watches';
import { boolean, index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { owner } from './accounts';
import { bytes, moment, wide } from './columns';

export const watches = pgTable(
  'watches',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: owner(),
    name: text().notNull(),
    filters: jsonb().$type<WatchFilters>().notNull(),
    notify: boolean().notNull(),
    active: boolean().notNull(),
    /** The catalogue's revision when it was made. A date would not do, since `--as-of` sets a run's. */
    sinceRevision: wide().notNull(),
    /** The latest round whose matches the member has opened. */
    viewedRoundId: integer().notNull().default(0),
    lastViewedAt: moment().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** One pass of the watches over the listings first seen since the last finished pass, up to `revision`. */
export const matchRounds = pgTable('match_rounds', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  revision: wide().notNull(),
  matchedAt: moment().notNull(),
  finished: boolean().notNull().default(false),
});

/** A round's new listings, numbered from the cheapest. */
export const roundListings = pgTable(
  'round_listings',
  { roundId: integer().notNull(), position: integer().notNull(), listingId: uuid().notNull() },
  (table) => [primaryKey({ columns: [table.roundId, table.position] })],
);

/**
 * What one round found for one watch, and its alert: one row, so neither is ever stored without the other.
 * A row per match would run to hundreds of millions when broad watches meet a new portal.
 */
export const watchMatches = pgTable(
  'watch_matches',
  {
    /** Names the alert. */
    id: uuid().notNull().defaultRandom(),
    watchId: uuid()
      .notNull()
      .references(() => watches.id, { onDelete: 'cascade' }),
    roundId: integer().notNull(),
    /** One bit for each position in the round. */
    positions: bytes().notNull(),
    count: integer().notNull(),
    /** True until a device acknowledges the alert. False from the start for a watch that does not notify. */
    alertDue: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.watchId, table.roundId] })],
);
