import type { Feature } from '../../feature';

export const listingFeature: Feature = {};
