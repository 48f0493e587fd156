import type { Feature } from '../../feature';
import type { Task } from '../../task';

export const pulseFeature: Feature = {};

/** Builds every finished week that is missing. */
export const buildPulse: Task<{ asOf?: string }, { weeks: string[] }> = async () => ({ weeks: [] });
