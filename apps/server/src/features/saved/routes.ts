import { commaList } from '@haabaan/core/filter-query';
import { listingSchema } from '@haabaan/core/listing';
import { DETAILS_PER_CALL, savedChangeSchema, savedListSchema, tapDetailsSchema } from '@haabaan/core/saved';
import { z } from 'zod';
import type { Api } from '../../http/api';
import { allowEmptyBody } from '../../http/optional-body';
import { MEMBERS_ONLY, requireMember } from '../../http/session';
import type { Services } from '../../services';
import { loadListings } from '../listing';
import { readSavedList } from './saved-list';
import { applyTap } from './taps';

export function savedRoutes(api: Api, services: Services): void {
  api.get(
    '/saved',
    { schema: { ...MEMBERS_ONLY, summary: 'Saved listings, active or not', response: { 200: savedListSchema } } },
    async (request, reply) => {
      const { id } = await requireMember(services, request);
      reply.header('cache-control', 'no-store');
      return readSavedList(services, id);
    },
  );

  api.get(
    '/saved/details',
    {
      schema: {
        ...MEMBERS_ONLY,
        summary: 'Whole listings, to keep for offline. Unlike opening one, it starts no link check.',
        querystring: z.object({ ids: commaList(z.array(z.guid()).max(DETAILS_PER_CALL)).default([]) }),
        response: { 200: z.object({ items: z.array(listingSchema) }) },
      },
    },
    async (request) => {
      await requireMember(services, request);
      return { items: await loadListings(services.db, request.query.ids) };
    },
  );

  api.get(
    '/time',
    {
      schema: {
        summary: "The server's clock, by which taps are dated",
        response: { 200: savedListSchema.pick({ serverTime: true }) },
      },
    },
    async (_, reply) => reply.header('cache-control', 'no-store').send({ serverTime: services.now().toISOString() }),
  );

  for (const [method, saved] of [
    ['PUT', true],
    ['DELETE', false],
  ] as const) {
    api.route({
      method,
      url: '/saved/:listingId',
      onRequest: allowEmptyBody,
      schema: {
        ...MEMBERS_ONLY,
        summary: `${saved ? 'Saves a listing' : 'Removes a saved listing'}, unless a later tap says otherwise`,
        params: z.object({ listingId: z.guid().toLowerCase() }),
        body: tapDetailsSchema.nullish(),
        response: { 200: savedChangeSchema },
      },
      handler: async (request) => {
        const { id } = await requireMember(services, request);
        return applyTap(services, id, { ...request.body, listingId: request.params.listingId, saved });
      },
    });
  }
}
