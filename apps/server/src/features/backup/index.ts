import type { Task } from '../../task';

export const backUp: Task<{ file: string }, null> = async () => null;
