import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import serveFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { WEBSITE_DIR } from '../paths';
import { Refusal } from './refusal';

const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}(@\dx)?\./;

/** The website's one HTML page, on which every screen loads. */
export async function websitePage(): Promise<string> {
  const file = join(WEBSITE_DIR, 'index.html');
  if (!existsSync(file)) throw new Refusal(404, 'not_found', 'The website is not built. Run "npm run build".');
  return readFile(file, 'utf8');
}

export async function serveWebsite(app: FastifyInstance): Promise<void> {
  await app.register(serveFiles, {
    root: WEBSITE_DIR,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (reply, path) => {
      reply.setHeader(
        'cache-control',
        NAMED_BY_CONTENT.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });
  app.setNotFoundHandler(async (request, reply) => {
    const isScreen =
      ['GET', 'HEAD'].includes(request.method) && !/^\/(api|_expo|assets|\.well-known)(\/|$)/.test(request.url);
    if (!isScreen) throw new Refusal(404, 'not_found', 'There is nothing at this address.');
    return reply
      .type('text/html; charset=utf-8')
      .header('cache-control', 'no-cache')
      .send(await websitePage());
  });
}
