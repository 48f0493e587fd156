import { z } from 'zod';
import type { Quota } from './ai-search';
import { listingCardSchema, type ListingCard } from './listing';
import { boundedText } from './text';
import { LANGUAGES } from './vocabulary';

export const MAX_QUESTION_LENGTH = 1000;

export const threadSchema = z.object({
  id: z.uuid(),
  title: z.string().describe('The start of the first question'),
  preview: z.string().describe('The start of the latest reply'),
  contextListingId: z.uuid().nullable(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});
export type Thread = z.infer<typeof threadSchema>;

export const threadPageSchema = z.object({ items: z.array(threadSchema), nextCursor: z.string().nullable() });
export type ThreadPage = z.infer<typeof threadPageSchema>;

export const threadMessageSchema = z.object({
  id: z.uuid(),
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  citedListingIds: z.array(z.uuid()),
  sendId: z.string().nullable().describe('What the client called the question, on the question and on its reply'),
  createdAt: z.iso.datetime(),
});
export type ThreadMessage = z.infer<typeof threadMessageSchema>;

export const transcriptPageSchema = z.object({
  thread: threadSchema,
  messages: z.array(threadMessageSchema).describe('Oldest first; `nextCursor` leads to earlier ones'),
  listings: z.array(listingCardSchema).describe('The cited listings and the thread’s own, as they are now'),
  nextCursor: z.string().nullable(),
});
export type TranscriptPage = z.infer<typeof transcriptPageSchema>;

/** `chat:send`. Sent again with the same `sendId`, it gets the first reply again and costs nothing. */
export const chatSendSchema = z.object({
  threadId: z.uuid(),
  text: boundedText(1, MAX_QUESTION_LENGTH),
  language: z.enum(LANGUAGES).optional(),
  sendId: boundedText(1, 64).optional(),
});
export type ChatSend = z.infer<typeof chatSendSchema>;

/** Says which question an event is about. */
export type ChatAddress = Pick<ChatSend, 'threadId' | 'sendId'>;

export interface ChatReply extends ChatAddress {
  messageId: string;
  text: string;
  citedListingIds: string[];
  createdAt: string;
  question: ThreadMessage;
  listings: ListingCard[];
  quota: Quota;
}

export interface ChatFailure extends Partial<ChatAddress> {
  code: 'quota' | 'unreachable' | 'invalid' | 'not_found' | 'rate_limited';
  quota?: Quota;
}
