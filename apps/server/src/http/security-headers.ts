import type { Settings } from '../settings';

/** The origin of a tile template, with `{s}` as a wildcard. */
function tileSource(template: string): string {
  return /^https?:\/\/[^/]+/.exec(template)![0].replace(/\/\/.*\{s\}[^.]*/, '//*');
}

export function contentSecurityPolicy({ mapTileUrl }: Settings): Record<string, string[]> {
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
