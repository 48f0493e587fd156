import type { onRequestHookHandler } from 'fastify';
import helmet from 'helmet';
import type { Settings } from '../settings';

/** The origin of a tile template, with `{s}` as a wildcard. */
function tileSource(template: string): string {
  return /^https?:\/\/[^/]+/.exec(template)![0].replace(/\/\/.*\{s\}[^.]*/, '//*');
}

function contentSecurityPolicy({ mapTileUrl }: Settings): Record<string, string[]> {
  return {
    'default-src': ["'self'"],
    'base-uri': ["'self'"],
    'form-action': ["'self'"],
    'frame-ancestors': ["'none'"],
    'object-src': ["'none'"],
    'img-src': ["'self'", 'data:', 'blob:', ...(mapTileUrl ? [tileSource(mapTileUrl)] : [])],
    // React Native for Web writes its styles into the page.
    'style-src': ["'self'", "'unsafe-inline'"],
  };
}

/** Helmet, set up once. Its Fastify plugin would read these options again on every request. */
export function sendSecurityHeaders(settings: Settings): onRequestHookHandler {
  const setHeaders = helmet({
    contentSecurityPolicy: { useDefaults: false, directives: contentSecurityPolicy(settings) },
    strictTransportSecurity: settings.production,
    // Google's sign-in window hands its answer back to the page that opened it.
    crossOriginOpenerPolicy: false,
    referrerPolicy: { policy: 'strict-origin-when-cross-origin' },
  });
  return (request, reply, next) => setHeaders(request.raw, reply.raw, () => next());
}
