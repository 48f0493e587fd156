import { sql } from 'drizzle-orm';
import { date, index, integer, pgTable, smallint, text } from 'drizzle-orm/pg-core';
import { moment, wide } from './columns';

/** The last visit to each advert's link. It is apart from the advert, whose wide row a daily visit would rewrite. */
export const linkChecks = pgTable(
  'link_checks',
  {
    advertId: wide().primaryKey(),
    checkedAt: moment().notNull(),
    /** What the visit showed, unless the link was alive. */
    evidence: text(),
    /** Days running, up to `failedOn`, on which it could not be reached while others of its source answered. */
    failedDays: smallint().notNull(),
    failedOn: date(),
    /** When it died among so many others that its removal was held. */
    heldAt: moment(),
  },
  (table) => [
    index('link_checks_held')
      .on(table.advertId)
      .where(sql`held_at is not null`),
  ],
);

/** Visits made on each Bangkok day, by runs and for people. */
export const linkCheckDays = pgTable('link_check_days', {
  day: date().primaryKey(),
  byRuns: integer().notNull().default(0),
  forPeople: integer().notNull().default(0),
});
