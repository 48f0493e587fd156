import { bigint, customType, timestamp } from 'drizzle-orm/pg-core';

export const moment = () => timestamp({ withTimezone: true, precision: 3 });

/** A whole number that may pass 2³¹, such as a price. */
export const wide = () => bigint({ mode: 'number' });

export const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
