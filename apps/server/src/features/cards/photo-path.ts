import { crc32 } from 'node:zlib';

/** Tells one advert's photos apart, whatever their order. */
export function photoTag(sourceUrl: string): string {
  return crc32(sourceUrl).toString(36);
}

/** Where our media store serves a source's photo. It names no URL, so the store fetches only what an advert lists. */
export function photoPath(advertId: number, tag: string): string {
  return `/api/media/${advertId}/${tag}`;
}
