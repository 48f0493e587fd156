import { quotaAnswerSchema } from '@haabaan/core/ai-search';
import { threadPageSchema, threadSchema, transcriptPageSchema } from '@haabaan/core/concierge';
import { z } from 'zod';
import { chatThreads } from '../../db/schema/assistant';
import type { Api } from '../../http/api';
import { Refusal } from '../../http/refusal';
import { MEMBERS_ONLY, requireMember } from '../../http/session';
import type { Services } from '../../services';
import { loadCards } from '../cards';
import { quotaOf } from '../quota';
import { findThread, listThreads, ownThread, readTranscript, startThread } from './threads';

const params = z.object({ id: z.uuid() });
const cursorLike = (shape: RegExp): z.ZodObject<{ cursor: z.ZodOptional<z.ZodString> }> =>
  z.object({ cursor: z.string().regex(shape, 'Is not a cursor of this list').optional() });

export function threadRoutes(api: Api, services: Services): void {
  const { db, now } = services;
  api.post(
    '/threads',
    {
      schema: {
        ...MEMBERS_ONLY,
        summary: 'Opens a thread, about one listing if it is named',
        body: z.object({ contextListingId: z.uuid().toLowerCase().nullish() }).nullish(),
        response: { 200: threadSchema },
      },
    },
    async (request) => {
      const member = await requireMember(services, request);
      const listingId = request.body?.contextListingId ?? null;
      if (listingId && (await loadCards(db, [listingId])).size === 0)
        throw new Refusal(404, 'not_found', 'There is no such listing.');
      return startThread(services, member.id, listingId);
    },
  );
  api.get(
    '/threads',
    {
      schema: {
        ...MEMBERS_ONLY,
        summary: 'The member’s threads, latest first',
        querystring: cursorLike(/^\d{1,13}_[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/),
        response: { 200: threadPageSchema },
      },
    },
    async (request) => listThreads(db, (await requireMember(services, request)).id, request.query.cursor),
  );
  api.get(
    '/threads/quota',
    { schema: { ...MEMBERS_ONLY, summary: 'Today’s concierge messages', response: { 200: quotaAnswerSchema } } },
    async (request) => ({
      quota: await quotaOf(db, { kind: 'chat', memberId: (await requireMember(services, request)).id }, now()),
    }),
  );
  api.get(
    '/threads/:id',
    {
      schema: {
        ...MEMBERS_ONLY,
        summary: 'A thread’s latest messages',
        params,
        querystring: cursorLike(/^\d{1,15}$/),
        response: { 200: transcriptPageSchema },
      },
    },
    async (request) => {
      const thread = await findThread(db, (await requireMember(services, request)).id, request.params.id);
      if (!thread) throw new Refusal(404, 'not_found', 'There is no such thread.');
      return readTranscript(db, thread, request.query.cursor);
    },
  );
  api.delete(
    '/threads/:id',
    { schema: { ...MEMBERS_ONLY, summary: 'Deletes a thread and its messages', params } },
    async (request, reply) => {
      await db.delete(chatThreads).where(ownThread((await requireMember(services, request)).id, request.params.id));
      return reply.status(204).send();
    },
  );
}
