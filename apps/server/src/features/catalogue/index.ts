import type { Feature } from '../../feature';
import type { Task } from '../../task';

export const catalogueFeature: Feature = {};

export const reportStatus: Task<{ sourcesFile: string | null }, null> = async () => null;
