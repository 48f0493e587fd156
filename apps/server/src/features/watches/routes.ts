import {
  alertListSchema,
  ALERTS_PER_CALL,
  matchPageSchema,
  watchChangesSchema,
  watchDraftSchema,
  watchListSchema,
  watchSchema,
} from '@haabaan/core/watches';
import { z } from 'zod';
import { watches } from '../../db/schema/watches';
import type { Api } from '../../http/api';
import { allowEmptyBody } from '../../http/optional-body';
import { MEMBERS_ONLY, requireMember } from '../../http/session';
import type { Services } from '../../services';
import { acknowledgeAlerts, dueAlerts } from './alerts';
import { MATCH_CURSOR, openMatches } from './match-pages';
import { addWatch, changeWatch, listWatches, noSuchWatch, ownWatch } from './watches';

const params = z.object({ id: z.guid() });

export function watchRoutes(api: Api, services: Services): void {
  const { db, io } = services;
  const tellDevices = (userId: string): void => void io.to(userId).emit('watches:changed');

  api.get(
    '/watches',
    { schema: { ...MEMBERS_ONLY, summary: 'The member’s watches', response: { 200: watchListSchema } } },
    async (request, reply) => {
      const { id } = await requireMember(services, request);
      reply.header('cache-control', 'no-store');
      return { items: await listWatches(db, id) };
    },
  );
  api.post(
    '/watches',
    {
      schema: {
        ...MEMBERS_ONLY,
        summary: 'Makes a watch on the listings that arrive from now on',
        body: watchDraftSchema,
        response: { 200: watchSchema },
      },
    },
    async (request) => {
      const { id } = await requireMember(services, request);
      const watch = await addWatch(services, id, request.body);
      tellDevices(id);
      return watch;
    },
  );
  api.patch(
    '/watches/:id',
    {
      schema: {
        ...MEMBERS_ONLY,
        summary: 'Changes the fields given. Earlier matches stay.',
        params,
        body: watchChangesSchema,
        response: { 200: watchSchema },
      },
    },
    async (request) => {
      const { id } = await requireMember(services, request);
      const watch = await changeWatch(services, id, request.params.id, request.body);
      tellDevices(id);
      return watch;
    },
  );
  api.delete(
    '/watches/:id',
    {
      onRequest: allowEmptyBody,
      schema: { ...MEMBERS_ONLY, summary: 'Deletes a watch with its matches and alerts', params },
    },
    async (request, reply) => {
      const { id } = await requireMember(services, request);
      const { rowCount } = await db.delete(watches).where(ownWatch(id, request.params.id));
      if (rowCount === 0) throw noSuchWatch();
      tellDevices(id);
      return reply.status(204).send();
    },
  );
  api.get(
    '/watches/:id/matches',
    {
      exposeHeadRoute: false,
      schema: {
        ...MEMBERS_ONLY,
        summary: 'A watch’s matches. Reading the first page resets its unseen count.',
        params,
        querystring: z.object({ cursor: z.string().regex(MATCH_CURSOR, 'Is not a cursor of this list').optional() }),
        response: { 200: matchPageSchema },
      },
    },
    async (request, reply) => {
      const { id } = await requireMember(services, request);
      reply.header('cache-control', 'no-store');
      return openMatches(services, id, request.params.id, request.query.cursor);
    },
  );
}

export function alertRoutes(api: Api, services: Services): void {
  api.get(
    '/alerts',
    { schema: { ...MEMBERS_ONLY, summary: 'The alerts not yet acknowledged', response: { 200: alertListSchema } } },
    async (request, reply) => {
      const { id } = await requireMember(services, request);
      reply.header('cache-control', 'no-store');
      return { items: await dueAlerts(services.db, id) };
    },
  );
  api.post(
    '/alerts/acknowledge',
    {
      schema: {
        ...MEMBERS_ONLY,
        summary: 'Says that a device has shown these alerts. Repeating it is harmless.',
        body: z.object({ ids: z.array(z.guid()).max(ALERTS_PER_CALL) }),
      },
    },
    async (request, reply) => {
      await acknowledgeAlerts(services.db, (await requireMember(services, request)).id, request.body.ids);
      return reply.status(204).send();
    },
  );
}
