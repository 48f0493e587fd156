import { WHOLE_MARKET, type Segment } from '@haabaan/core/pulse';
import type { HomeType } from '@haabaan/core/vocabulary';

export function segmentKey({ type, bedrooms }: Segment): string {
  return `${type ?? ''}/${bedrooms ?? ''}`;
}

export function segmentFromKey(key: string): Segment {
  const [type, bedrooms] = key.split('/');
  return { type: (type as HomeType) || null, bedrooms: bedrooms ? Number(bedrooms) : null };
}

export const WHOLE_MARKET_KEY = segmentKey(WHOLE_MARKET);
