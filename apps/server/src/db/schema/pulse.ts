import type { Figures } from '@haabaan/core/pulse';
import type { Deal } from '@haabaan/core/vocabulary';
import { boolean, date, index, integer, json, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { wide } from './columns';

/** Each week that is built. A week in which no source was read has no row. */
export const pulseWeeks = pgTable('pulse_weeks', {
  weekStart: date().primaryKey(),
  /** Rises with every build, so that servers can tell when what they remember is out of date. */
  build: integer().notNull().unique().generatedAlwaysAsIdentity(),
  /** Every source that was tried had a good read. */
  allRead: boolean().notNull(),
  /** A listing went inactive only because its source was out. */
  wentStale: boolean().notNull(),
  /** The newest listing event when it was built. A later one dated in the week makes it due again. */
  lastEventId: wide().notNull(),
});

/** The figures of one segment of one place's market in one week. */
export const pulseSnapshots = pgTable(
  'pulse_snapshots',
  {
    place: text().notNull(),
    /** Type and bedrooms, as in `condo/2`, `condo/`, `/2` and, for the whole market, `/`. */
    segment: text().notNull(),
    weekStart: date().notNull(),
    deal: text().$type<Deal>().notNull(),
    city: text().notNull(),
    /** Empty for a whole city. */
    areaName: text().notNull(),
    figures: json().$type<Figures>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.place, table.weekStart, table.segment, table.deal] }),
    index().on(table.weekStart),
  ],
);
