import { SAMPLE_PATH } from '@haabaan/sample-market';
import type { Feature } from '../../feature';
import { answerFor, portalState } from './portal-state';

/** The sample portals' feeds, advert pages and pictures, at an address that every visitor can already reach. */
export const sampleMarketFeature: Feature = {
  pages(app, services) {
    portalState(services).mounted = true;
    app.get(`${SAMPLE_PATH}/*`, { schema: { hide: true }, compress: false }, async (request, reply) => {
      const origin = services.settings.publicUrl;
      const { status, headers, body } = await answerFor(services, { path: request.url, origin });
      return reply.code(status).headers(headers).send(body);
    });
  },
};
