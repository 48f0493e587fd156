import { bigserial, pgTable } from 'drizzle-orm/pg-core';
import { bytes, moment } from './columns';

/** Where Socket.IO's adapter leaves, for half a minute, a message too long for NOTIFY. */
export const socketAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: moment().defaultNow(),
  payload: bytes(),
});
