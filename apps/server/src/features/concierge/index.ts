import type { Feature } from '../../feature';

export const conciergeFeature: Feature = {};
