import type { Task } from '../task';

export const dailyRun: Task<{ sourcesFile: string | null; asOf?: string }, null> = async () => null;
