import type { Feature } from '../../feature';

export const aiSearchFeature: Feature = {};
