import { LIMITS } from '../limits';

/** An http(s) address, or null. One that starts with a slash is on `origin`. */
export function readLink(cell: string, origin: string | null): string | null {
  const address = cell.trim().replace(/^(?=www\.)|^\/\//i, 'https://');
  const url = URL.parse(origin && address.startsWith('/') ? origin + address : address);
  if (!url || !/^https?:$/.test(url.protocol) || url.username || url.password) return null;
  return url.href.length <= LIMITS.linkBytes ? url.href : null;
}

export function withoutFragment(url: string): string {
  return url.split('#', 1)[0]!;
}

// A comma may be part of an address, so it divides only where another begins.
const BETWEEN_PHOTOS = /[|\n]|["']?[,; ] ?["']?(?=https?:\/\/)/;

export function readPhotos(cell: string, origin: string | null): string[] {
  const addresses = cell.replace(/^\[["']|["']\]$/g, '').split(BETWEEN_PHOTOS, LIMITS.photos);
  return [...new Set(addresses.flatMap((address) => readLink(address, origin) ?? []))];
}
