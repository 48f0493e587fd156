import type { RentPeriod } from '@haabaan/core/vocabulary';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { owner } from './accounts';
import { listings } from './catalogue';
import { moment, wide } from './columns';

const memberAndListing = () => ({
  userId: owner(),
  listingId: uuid()
    .notNull()
    .references(() => listings.id),
});

/** What is saved now. */
export const savedListings = pgTable(
  'saved_listings',
  {
    ...memberAndListing(),
    savedAt: moment().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.listingId] }), index().on(table.listingId)],
);

/** The latest tap on each heart. It outlives a removal, so that an older tap still loses and Undo has its date. */
export const heartTaps = pgTable(
  'heart_taps',
  {
    ...memberAndListing(),
    tappedAt: moment().notNull(),
    savedAt: moment().notNull(),
    savedPriceThb: wide().notNull(),
    savedRentPeriod: text().$type<RentPeriod>(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.listingId] })],
);

/** Counts a member's taps. Taking the next number also puts that member's writers in order. */
export const savedRevisions = pgTable('saved_revisions', {
  userId: owner().primaryKey(),
  revision: wide().notNull(),
});
