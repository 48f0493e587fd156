import type { Feature } from '../../feature';

export const shareFeature: Feature = {};
