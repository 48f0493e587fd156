import { index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { owner } from './accounts';
import { listings } from './catalogue';
import { moment } from './columns';

export const savedListings = pgTable(
  'saved_listings',
  {
    userId: owner(),
    listingId: uuid()
      .notNull()
      .references(() => listings.id),
    savedAt: moment().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.listingId] }), index().on(table.listingId)],
);
