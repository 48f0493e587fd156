import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { moment } from './columns';

/** Each photo URL that the media store has tried to fetch. */
export const photos = pgTable(
  'photos',
  {
    /** A hash of the URL and of the origin that its source may reach. */
    key: text().primaryKey(),
    /** The SHA-256 of its bytes, which names its files. Null until a fetch succeeds. */
    content: text(),
    /** After a failed fetch, when to try again. */
    retryAt: moment(),
    /** When an active or saved listing was last seen to show it, to within a week. */
    neededAt: moment().notNull(),
  },
  (table) => [index().on(table.content)],
);
