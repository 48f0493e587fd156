import type { LanguageChoice } from '@haabaan/core/vocabulary';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from './columns';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    authSubject: text().notNull().unique(),
    displayName: text().notNull(),
    language: text().$type<LanguageChoice>().notNull().default('system'),
    favouriteAreas: text().array().notNull().default([]),
    pushToken: text(),
    createdAt: moment().notNull().defaultNow(),
  },
  (table) => [index().on(table.pushToken)],
);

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
    /** The newest generation of refresh token that has been used, and when it first was. Older ones are retired. */
    generation: integer().notNull().default(0),
    advancedAt: moment().notNull().defaultNow(),
    /** The push token that this device registered, which signing out takes off the account. */
    pushToken: text(),
    createdAt: moment().notNull().defaultNow(),
  },
  (table) => [index().on(table.userId)],
);

export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    hash: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    generation: integer().notNull(),
  },
  (table) => [index().on(table.sessionId)],
);
