import { bigserial, customType, pgTable } from 'drizzle-orm/pg-core';
import { moment } from './columns';

const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** Where Socket.IO's adapter leaves, for half a minute, a message too long for NOTIFY. */
export const socketAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: moment().defaultNow(),
  payload: bytes(),
});
