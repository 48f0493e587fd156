import { filterQueryFields } from '@haabaan/core/filter-query';
import { checkRanges } from '@haabaan/core/filters';
import { listingPageSchema } from '@haabaan/core/listing';
import { clusteredMapSchema, MAX_ZOOM, MIN_ZOOM, THAILAND_BOUNDS, type Bounds } from '@haabaan/core/map';
import { z } from 'zod';
import type { Feature } from '../../feature';
import { clusterPins } from './clusters';
import { CURSOR_PATTERN, listingsWithin } from './listings-within';

const degrees = (most: number, fallback: number): z.ZodType<number> =>
  z.coerce.number().min(-most).max(most).default(fallback);

const areaFields = {
  ...filterQueryFields,
  south: degrees(90, THAILAND_BOUNDS.south),
  west: degrees(180, THAILAND_BOUNDS.west),
  north: degrees(90, THAILAND_BOUNDS.north),
  east: degrees(180, THAILAND_BOUNDS.east),
};

function checkBounds({ south, west, north, east }: Bounds, context: z.RefinementCtx): void {
  if (south > north) context.addIssue({ code: 'custom', path: ['north'], message: 'Must not be less than south' });
  if (west > east) context.addIssue({ code: 'custom', path: ['east'], message: 'Must not be less than west' });
}

const viewportQuery = z
  .object({ ...areaFields, zoom: z.coerce.number().min(0).max(MAX_ZOOM).default(MIN_ZOOM) })
  .superRefine(checkRanges)
  .superRefine(checkBounds);

const pageQuery = z
  .object({ ...areaFields, cursor: z.string().regex(CURSOR_PATTERN, 'Is not a cursor of this list').optional() })
  .superRefine(checkRanges)
  .superRefine(checkBounds);

export const mapFeature: Feature = {
  routes(api, services) {
    api.get(
      '/map',
      {
        schema: {
          summary: 'Every match of the filters, clustered for a viewport',
          querystring: viewportQuery,
          response: { 200: clusteredMapSchema },
        },
      },
      ({ query }) => clusterPins(services.search.pins(query), query),
    );
    api.get(
      '/map/listings',
      {
        schema: {
          summary: "The matches inside a cluster's bounds, cheapest first, 20 a page",
          querystring: pageQuery,
          response: { 200: listingPageSchema },
        },
      },
      ({ query }) => listingsWithin(services, query, query, query.cursor),
    );
  },
};
