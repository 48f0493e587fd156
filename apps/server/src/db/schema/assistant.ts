import type { ThreadMessage } from '@haabaan/core/concierge';
import type { ListingFilters, Sort } from '@haabaan/core/filters';
import { date, index, integer, jsonb, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { owner } from './accounts';
import { listings } from './catalogue';
import { moment, wide } from './columns';

export type QuotaKind = 'search' | 'chat';

const usage = () => ({
  kind: text().$type<QuotaKind>().notNull(),
  /** In Bangkok. */
  day: date().notNull(),
  used: integer().notNull(),
});

export const memberQuotas = pgTable('member_quotas', { userId: owner(), ...usage() }, (table) => [
  primaryKey({ columns: [table.userId, table.kind, table.day] }),
  index().on(table.day),
]);

export const deviceQuotas = pgTable('device_quotas', { deviceId: uuid().notNull(), ...usage() }, (table) => [
  primaryKey({ columns: [table.deviceId, table.kind, table.day] }),
  index().on(table.day),
]);

/** What a thread is about so far, which gives "cheaper" or "the second one" a meaning. */
export interface Topic {
  filters: ListingFilters | null;
  sort: Sort;
  /** The latest numbered list of homes. */
  shownIds: string[];
  /** Every home shown for these filters, so that "more" shows others. */
  seenIds: string[];
  /** The one home being discussed. */
  focusId: string | null;
}

export const chatThreads = pgTable(
  'chat_threads',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: owner(),
    /** Empty until the first question is answered. */
    title: text().notNull().default(''),
    preview: text().notNull().default(''),
    contextListingId: uuid().references(() => listings.id),
    topic: jsonb().$type<Topic>().notNull(),
    createdAt: moment().notNull(),
    updatedAt: moment().notNull(),
  },
  (table) => [index().on(table.userId, table.updatedAt)],
);

export const chatMessages = pgTable(
  'chat_messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    position: wide().notNull().generatedAlwaysAsIdentity(),
    threadId: uuid()
      .notNull()
      .references(() => chatThreads.id, { onDelete: 'cascade' }),
    role: text().$type<ThreadMessage['role']>().notNull(),
    text: text().notNull(),
    citedListingIds: uuid().array().notNull().default([]),
    sendId: text(),
    createdAt: moment().notNull(),
  },
  (table) => [index().on(table.threadId, table.position), uniqueIndex().on(table.threadId, table.sendId, table.role)],
);
