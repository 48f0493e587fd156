import { z } from 'zod';
import type { Feature } from '../../feature';
import { Refusal } from '../../http/refusal';
import { mediaStoreOf } from './media-store';
import { contentTypeOf, RENDITIONS, standIn } from './renditions';
import { findSourcePhoto } from './source-photo';

const params = z.object({ advertId: z.coerce.number().int().min(1), tag: z.string().max(7) });
const querystring = z.object({
  size: z.enum(RENDITIONS).default('card'),
  fallback: z
    .enum(['picture', 'none'])
    .default('picture')
    .describe('`none` answers 404 for a photo that cannot be had, for clients that cache whatever they are sent'),
});

export const mediaFeature: Feature = {
  routes(api, services) {
    const store = mediaStoreOf(services);
    api.get(
      '/media/:advertId/:tag',
      // One screen asks for dozens. The store bounds its own work instead.
      { config: { rateLimit: false }, schema: { summary: "One of an advert's photos", params, querystring } },
      async ({ params: { advertId, tag }, query: { size, fallback } }, reply) => {
        const photo = await findSourcePhoto(services.db, advertId, tag);
        if (!photo) throw new Refusal(404, 'not_found', 'There is no such photo.');
        const bytes = await store.get(photo, size);
        if (!bytes && fallback === 'none') throw new Refusal(404, 'photo_unavailable', 'Its source does not give it.');
        return reply
          .type(contentTypeOf(size))
          .header('cache-control', bytes ? 'public, max-age=31536000, immutable' : 'no-store')
          .header('cross-origin-resource-policy', 'cross-origin')
          .send(bytes ?? (await standIn(size)));
      },
    );
  },
};
