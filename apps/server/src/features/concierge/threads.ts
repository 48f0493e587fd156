import type { Thread, ThreadMessage, ThreadPage, TranscriptPage } from '@haabaan/core/concierge';
import { and, desc, eq, inArray, lt, ne, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { chatMessages, chatThreads } from '../../db/schema/assistant';
import type { Services } from '../../services';
import { loadCards } from '../cards';

const THREADS_PER_PAGE = 50;
const MESSAGES_PER_PAGE = 40;
/** Opening a thread costs no quota, so only the latest that hold no question are kept. */
const MAX_EMPTY_THREADS = 50;

export type ThreadRow = typeof chatThreads.$inferSelect;
export type MessageRow = typeof chatMessages.$inferSelect;

export const ownThread = (memberId: string, id: string): SQL =>
  and(eq(chatThreads.id, id), eq(chatThreads.userId, memberId))!;

function threadOf({ id, title, preview, contextListingId, createdAt, updatedAt }: ThreadRow): Thread {
  return {
    id,
    title,
    preview,
    contextListingId,
    createdAt: createdAt.toISOString(),
    updatedAt: updatedAt.toISOString(),
  };
}

export function messageOf({ position: _position, threadId: _threadId, ...row }: MessageRow): ThreadMessage {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

export async function findThread(db: Queryable, memberId: string, id: string): Promise<ThreadRow | undefined> {
  return (await db.select().from(chatThreads).where(ownThread(memberId, id)))[0];
}

export async function startThread(
  { db, now }: Services,
  userId: string,
  contextListingId: string | null,
): Promise<Thread> {
  const surplus = db
    .select({ id: chatThreads.id })
    .from(chatThreads)
    .where(and(eq(chatThreads.userId, userId), eq(chatThreads.title, '')))
    .orderBy(desc(chatThreads.updatedAt))
    .offset(MAX_EMPTY_THREADS - 1);
  await db.delete(chatThreads).where(and(inArray(chatThreads.id, surplus), eq(chatThreads.title, '')));
  const [row] = await db
    .insert(chatThreads)
    .values({
      userId,
      contextListingId,
      topic: { filters: null, sort: 'newest', shownIds: [], seenIds: [], focusId: contextListingId },
      createdAt: now(),
      updatedAt: now(),
    })
    .returning();
  return threadOf(row!);
}

/** The threads that hold a question, latest first. A cursor is the last thread's time and id. */
export async function listThreads(db: Queryable, memberId: string, cursor?: string): Promise<ThreadPage> {
  const [time, id] = cursor?.split('_') ?? [];
  const after = cursor
    ? sql`(${chatThreads.updatedAt}, ${chatThreads.id}) < (${new Date(Number(time)).toISOString()}::timestamptz, ${id}::uuid)`
    : undefined;
  const rows = await db
    .select()
    .from(chatThreads)
    .where(and(eq(chatThreads.userId, memberId), ne(chatThreads.title, ''), after))
    .orderBy(desc(chatThreads.updatedAt), desc(chatThreads.id))
    .limit(THREADS_PER_PAGE + 1);
  const last = rows.length > THREADS_PER_PAGE ? rows[THREADS_PER_PAGE - 1]! : null;
  return {
    items: rows.slice(0, THREADS_PER_PAGE).map(threadOf),
    nextCursor: last && `${last.updatedAt.getTime()}_${last.id}`,
  };
}

export async function readTranscript(db: Queryable, thread: ThreadRow, cursor?: string): Promise<TranscriptPage> {
  const rows = await db
    .select()
    .from(chatMessages)
    .where(and(eq(chatMessages.threadId, thread.id), cursor ? lt(chatMessages.position, Number(cursor)) : undefined))
    .orderBy(desc(chatMessages.position))
    .limit(MESSAGES_PER_PAGE + 1);
  const page = rows.slice(0, MESSAGES_PER_PAGE).reverse();
  const cards = await loadCards(db, [
    ...page.flatMap((row) => row.citedListingIds),
    ...(thread.contextListingId ? [thread.contextListingId] : []),
  ]);
  return {
    thread: threadOf(thread),
    messages: page.map(messageOf),
    listings: [...cards.values()],
    nextCursor: rows.length > page.length ? String(page[0]!.position) : null,
  };
}
