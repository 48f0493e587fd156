import { isSpent, type Quota } from '@haabaan/core/ai-search';
import type { ChatFailure, ChatReply, ChatSend } from '@haabaan/core/concierge';
import type { Language } from '@haabaan/core/vocabulary';
import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { users } from '../../db/schema/accounts';
import { chatMessages, chatThreads } from '../../db/schema/assistant';
import type { Services } from '../../services';
import { loadCards } from '../cards';
import { quotaOf, spendQuota } from '../quota';
import { answerQuestion } from './answer';
import { findThread, messageOf, ownThread, type MessageRow } from './threads';
import { idsOf } from './turn';

type Outcome = { rows: MessageRow[]; quota: Quota } | ChatFailure;

const opening = (text: string, characters: number): string =>
  [...text.replace(/\s+/g, ' ')].slice(0, characters).join('');

async function alreadyStored(db: Queryable, { threadId, sendId }: ChatSend): Promise<MessageRow[]> {
  if (!sendId) return [];
  return db
    .select()
    .from(chatMessages)
    .where(and(eq(chatMessages.threadId, threadId), eq(chatMessages.sendId, sendId)));
}

/** The language that the app names, else the member's choice, else that of the question. */
async function languageOf({ db }: Services, memberId: string, { language, text }: ChatSend): Promise<Language> {
  const chosen =
    language ?? (await db.select({ language: users.language }).from(users).where(eq(users.id, memberId)))[0]?.language;
  if (chosen && chosen !== 'system') return chosen;
  return /[ก-ฮ]/.test(text) ? 'th' : 'en';
}

async function answerAndStore(
  services: Services,
  memberId: string,
  sent: ChatSend,
  onTyping: () => void,
): Promise<Outcome> {
  const { db, now } = services;
  const allowance = { kind: 'chat', memberId } as const;
  const thread = await findThread(db, memberId, sent.threadId);
  if (!thread) return { code: 'not_found' };
  const before = await quotaOf(db, allowance, now());
  const earlier = await alreadyStored(db, sent);
  if (earlier.length > 0) return { rows: earlier, quota: before };
  if (isSpent(before)) return { code: 'quota', quota: before };

  onTyping();
  const reply = await answerQuestion(services, sent.text, await languageOf(services, memberId, sent), thread.topic);

  // Question, reply and quota are written together, so a failure at any point costs nothing and leaves nothing.
  return db.transaction(async (tx): Promise<Outcome> => {
    // The member is locked first, as deleting the account does. That also puts one member's messages in order.
    await tx.select({ id: users.id }).from(users).where(eq(users.id, memberId)).for('no key update');
    const [locked] = await tx.select().from(chatThreads).where(ownThread(memberId, thread.id)).for('update');
    if (!locked) return { code: 'not_found' };
    const raced = await alreadyStored(tx, sent);
    if (raced.length > 0) return { rows: raced, quota: await quotaOf(tx, allowance, now()) };
    const quota = await spendQuota(tx, allowance, now());
    if (!quota) return { code: 'quota', quota: { ...before, used: before.limit } };

    const common = { threadId: thread.id, sendId: sent.sendId, createdAt: now() };
    const rows = await tx
      .insert(chatMessages)
      .values([
        { ...common, role: 'user', text: sent.text },
        { ...common, role: 'assistant', text: reply.text, citedListingIds: idsOf(reply.cited) },
      ])
      .returning();
    await tx
      .update(chatThreads)
      .set({
        title: locked.title || opening(sent.text, 80),
        preview: opening(reply.text, 140),
        topic: reply.topic,
        updatedAt: now(),
      })
      .where(eq(chatThreads.id, thread.id));
    return { rows, quota };
  });
}

/** Answers a question once, however often it is sent. */
export async function exchange(
  services: Services,
  memberId: string,
  sent: ChatSend,
  onTyping: () => void,
): Promise<ChatReply | ChatFailure> {
  const outcome = await answerAndStore(services, memberId, sent, onTyping);
  const address = { threadId: sent.threadId, sendId: sent.sendId };
  if ('code' in outcome) return { ...address, ...outcome };
  const said = (role: MessageRow['role']): MessageRow => outcome.rows.find((row) => row.role === role)!;
  const { id, text, citedListingIds, createdAt } = messageOf(said('assistant'));
  const listings = [...(await loadCards(services.db, citedListingIds)).values()];
  return {
    ...address,
    messageId: id,
    text,
    citedListingIds,
    createdAt,
    question: messageOf(said('user')),
    listings,
    quota: outcome.quota,
  };
}
