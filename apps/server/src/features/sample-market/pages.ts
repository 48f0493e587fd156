import { readdir } from 'node:fs/promises';
import { SAMPLE_PATH, THAI_FONT_PATH } from '@haabaan/sample-market';
import type { Feature } from '../../feature';
import { WEBSITE_DIR } from '../../paths';
import { answerFor, portalState } from './portal-state';

/** The website's own Thai font, whose name changes with its content. */
async function thaiFontFile(): Promise<string | undefined> {
  const files = await readdir(WEBSITE_DIR, { recursive: true }).catch(() => []);
  return files.find((file) => /Anuphan_400Regular\.\w+\.ttf$/.test(file));
}

/** The sample portals' feeds, advert pages and pictures, at an address that every visitor can already reach. */
export const sampleMarketFeature: Feature = {
  pages(app, services) {
    portalState(services).mounted = true;
    let font: ReturnType<typeof thaiFontFile> | undefined;
    app.get(THAI_FONT_PATH, { schema: { hide: true } }, async (_, reply) => {
      const file = await (font ??= thaiFontFile());
      return file ? reply.sendFile(file) : reply.code(404).send();
    });
    app.get(`${SAMPLE_PATH}/*`, { schema: { hide: true }, compress: false }, async (request, reply) => {
      const origin = services.settings.publicUrl;
      const { status, headers, body } = await answerFor(services, { path: request.url, origin });
      return reply.code(status).headers(headers).send(body);
    });
  },
};
