import type { LinkVerdict } from '../contract';
import type { Source } from '../source';
import { PoliteClient, type PoliteOptions } from './polite-client';
import { visitAdvert } from './visit';

export interface LinkChecker {
  /** Each host has its own queue, so this may be called for many links at once. */
  check: (url: string, source: Source) => Promise<LinkVerdict>;
}

export function createLinkChecker(options: PoliteOptions = {}): LinkChecker {
  const client = new PoliteClient(options);
  return { check: async (url, source) => (await visitAdvert(client, url, source)).verdict };
}
