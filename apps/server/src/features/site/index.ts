import { siteSchema } from '@haabaan/core/site';
import { z } from 'zod';
import type { Feature } from '../../feature';

export const siteFeature: Feature = {
  routes(api, { settings }) {
    api.get(
      '/health',
      {
        config: { rateLimit: false },
        schema: { summary: 'Answers once searches can be', response: { 200: z.object({ status: z.literal('ok') }) } },
      },
      async (_, reply) => reply.header('cache-control', 'no-store').send({ status: 'ok' }),
    );
    api.get('/site', { schema: { summary: 'How this server is set up', response: { 200: siteSchema } } }, () => ({
      publicUrl: settings.publicUrl,
      sampleMarket: settings.sourcesFile === null,
      mapTileUrl: settings.mapTileUrl,
    }));
  },
};
