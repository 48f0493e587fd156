import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Feature } from '../../feature';
import { limitRate } from '../../http/rate-limit';
import { websitePage } from '../../http/website';
import type { Services } from '../../services';
import { loadCards } from '../cards';
import { publishAppLinks } from './app-links';
import { withLinkPreview } from './link-preview';

const listingId = z.uuid();

async function serveListingPages(scope: FastifyInstance, { db, settings }: Services): Promise<void> {
  await limitRate(scope, settings);
  scope.get<{ Params: { id: string }; Querystring: { lang?: unknown } }>(
    '/listing/:id',
    { schema: { hide: true } },
    async ({ params, query }, reply) => {
      const page = await websitePage();
      const [home] = listingId.safeParse(params.id).success ? (await loadCards(db, [params.id])).values() : [];
      reply.type('text/html; charset=utf-8').header('cache-control', 'no-cache');
      if (!home) return reply.status(404).send(page);
      return withLinkPreview(page, home, query.lang === 'th' ? 'th' : 'en', settings.publicUrl);
    },
  );
}

export const shareFeature: Feature = {
  async pages(app, services) {
    publishAppLinks(app, services.settings);
    await app.register((scope) => serveListingPages(scope, services));
  },
};
