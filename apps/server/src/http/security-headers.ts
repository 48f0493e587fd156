import { IncomingMessage, ServerResponse } from 'node:http';
import { Socket } from 'node:net';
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

/** Helmet's headers, worked out once. Its Fastify plugin would do so for every request. */
export function sendSecurityHeaders(settings: Settings): onRequestHookHandler {
  const setHeaders = helmet({
    contentSecurityPolicy: { useDefaults: false, directives: contentSecurityPolicy(settings) },
    strictTransportSecurity: settings.production,
    // Google's sign-in window hands its answer back to the page that opened it.
    crossOriginOpenerPolicy: false,
    referrerPolicy: { policy: 'strict-origin-when-cross-origin' },
    // These speak only to browsers and plug-ins that are long gone.
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  });
  const sample = new ServerResponse(new IncomingMessage(new Socket()));
  setHeaders(sample.req, sample, () => {});
  const headers = { ...sample.getHeaders() };
  return (_, reply, next) => {
    reply.headers(headers);
    next();
  };
}
