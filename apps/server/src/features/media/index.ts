import type { Feature } from '../../feature';
import type { Services } from '../../services';

export const mediaFeature: Feature = {};

/** Fetches the photos that people will want first, and clears those that nothing needs. */
export async function tendMedia(_services: Services): Promise<void> {}
