import type { Services } from './services';

export interface Progress {
  /** What is being done, such as "Reading Baan Dee". */
  step: string;
  done: number;
  total: number | null;
}

export type ReportProgress = (progress: Progress) => void;

/** The work of a command. Input and output are plain JSON, since a running server may do it on the command's behalf. */
export type Task<Input, Output> = (services: Services, input: Input, report: ReportProgress) => Promise<Output>;
