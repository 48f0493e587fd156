import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { listings } from '../../db/schema/catalogue';
import type { Feature } from '../../feature';
import { Refusal } from '../../http/refusal';
import { checkReported } from './links/on-demand';
import { giveRunThread } from './thread/run-thread';

const REPORTS_PER_MINUTE = 10;

export const catalogueFeature: Feature = {
  routes(api, services) {
    giveRunThread(services);
    api.post(
      '/listings/:id/report',
      {
        config: { rateLimit: { max: REPORTS_PER_MINUTE, timeWindow: 60_000 } },
        schema: {
          summary: 'Report a listing as unavailable. This queues a check of its links, and removes nothing by itself.',
          params: z.object({ id: z.uuid() }),
          response: { 202: z.object({ queued: z.literal(true) }) },
        },
      },
      async (request, reply) => {
        const [listing] = await services.db
          .select({ id: listings.id })
          .from(listings)
          .where(eq(listings.id, request.params.id));
        if (!listing) throw new Refusal(404, 'not_found', 'There is no such listing.');
        checkReported(services, listing.id);
        return reply.status(202).send({ queued: true });
      },
    );
  },
};
