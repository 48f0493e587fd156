import { z } from 'zod';
import type { Feature } from '../../feature';
import { websitePage } from '../../http/website';
import { loadCards } from '../cards';
import { publishAppLinks } from './app-links';
import { withLinkPreview } from './link-preview';

const listingId = z.uuid();

export const shareFeature: Feature = {
  pages(app, { db, settings }) {
    publishAppLinks(app, settings);
    app.get<{ Params: { id: string }; Querystring: { lang?: unknown } }>(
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
  },
};
