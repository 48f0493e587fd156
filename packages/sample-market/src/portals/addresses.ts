import type { Portal } from './portals';

export const SAMPLE_PATH = '/sample';
/** Pages look here for Thai letters when the visitor's system has none. */
export const THAI_FONT_PATH = `${SAMPLE_PATH}/thai-font`;

/** The addresses of a portal that is served at `origin`. */
export interface Addresses {
  feed: string;
  front: string;
  advert: (ref: string) => string;
  picture: (name: string) => string;
}

export function addressesOf(portal: Portal, origin: string): Addresses {
  const front = `${origin}${SAMPLE_PATH}/${portal.slug}/`;
  return {
    front,
    feed: front + portal.feedFile,
    advert: (ref) => `${front}homes/${ref}`,
    picture: (name) => `${origin}${SAMPLE_PATH}/pictures/${name}.jpg`,
  };
}
