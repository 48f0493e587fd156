import type { LanguageChoice } from '@haabaan/core/vocabulary';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from './columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  authSubject: text().notNull().unique(),
  displayName: text().notNull(),
  language: text().$type<LanguageChoice>().notNull().default('system'),
  favouriteAreas: text().array().notNull().default([]),
  pushToken: text(),
  createdAt: moment().notNull().defaultNow(),
});

/** A column that ties a row to a member, so that deleting the member erases it. */
export const owner = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: owner(),
    createdAt: moment().notNull().defaultNow(),
  },
  (table) => [index().on(table.userId)],
);
