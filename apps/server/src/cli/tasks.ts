import { backUp } from '../features/backup';
import { reportStatus } from '../features/catalogue';
import { buildPulse } from '../features/pulse';
import { dailyRun } from '../jobs/daily-run';
import type { Services } from '../services';
import type { Task } from '../task';
import type { TaskRunner } from './control-socket';

export const TASKS = { ingest: dailyRun, pulse: buildPulse, status: reportStatus, backup: backUp };
export type TaskName = keyof typeof TASKS;

export function taskRunner(services: Services): TaskRunner {
  return ({ name, input }, report) => (TASKS[name as TaskName] as Task<unknown, unknown>)(services, input, report);
}
