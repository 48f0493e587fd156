import { filterQueryFields } from '@haabaan/core/filter-query';
import { checkRanges, SORTS } from '@haabaan/core/filters';
import { listedPlacesSchema, listingPageSchema, portalsSchema } from '@haabaan/core/listing';
import { z } from 'zod';
import type { Feature } from '../../feature';
import { readCursor } from './cursor';
import type { ReadModel } from './read-model';

const searchQuery = z.compile(
  z
    .object({ ...filterQueryFields, sort: z.enum(SORTS).default('newest'), cursor: z.string().max(200).optional() })
    .superRefine(checkRanges),
);

export const searchFeature = (readModel: ReadModel): Feature => ({
  routes(api) {
    api.get(
      '/listings',
      {
        schema: {
          summary: 'Active listings that meet the filters, 20 a page',
          querystring: searchQuery,
          response: { 200: listingPageSchema },
        },
      },
      ({ query }, reply) => {
        const cursor = query.cursor ? readCursor(query.sort, query.cursor) : undefined;
        // Fastify sends a Buffer as it is, past the schema's serialiser.
        const page = (): never => readModel.pageJson(query, query.sort, cursor) as never;
        reply.type('application/json; charset=utf-8');
        // The page before may have come from a server that is ahead of this one.
        return cursor && cursor.revision > readModel.revision ? readModel.refresh().then(page) : page();
      },
    );
    api.get(
      '/portals',
      { schema: { summary: 'Portals with their active listings', response: { 200: portalsSchema } } },
      () => readModel.portals(),
    );
    api.get(
      '/places',
      { schema: { summary: 'Cities and areas with active listings', response: { 200: listedPlacesSchema } } },
      () => readModel.places(),
    );
  },
});
