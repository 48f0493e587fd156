import type { Feature } from '../../feature';
import type { Services } from '../../services';

export const watchesFeature: Feature = {};

/** Matches the listings first seen since the last call against watches, and raises their alerts. */
export async function matchWatches(_services: Services): Promise<{ matches: number; alerts: number }> {
  return { matches: 0, alerts: 0 };
}
