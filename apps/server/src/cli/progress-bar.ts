import { Presets, SingleBar } from 'cli-progress';
import type { ReportProgress } from '../task';

/** Shows progress on standard error while `work` runs: a bar on a terminal, otherwise a line for each step. */
export async function withProgress<Result>(work: (report: ReportProgress) => Promise<Result>): Promise<Result> {
  const bar = new SingleBar(
    { format: '{bar} {share} {step}', barsize: 24, clearOnComplete: true, linewrap: null },
    Presets.shades_classic,
  );
  let shown: string | undefined;
  try {
    return await work(({ step, done, total }) => {
      if (shown === undefined) bar.start(1, 0, { step, share: '' });
      if (step !== shown && !process.stderr.isTTY) process.stderr.write(`${step}\n`);
      shown = step;
      const share = total ? Math.min(1, done / total) : 0;
      bar.update(share, { step, share: total ? `${Math.floor(share * 100)}%`.padStart(4) : '' });
    });
  } finally {
    bar.stop();
  }
}
