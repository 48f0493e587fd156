import type { SyncPorts } from './ports';

const LONGEST_PAUSE_MS = 30_000;

/** Work that runs one at a time, runs again if it was asked for meanwhile, and is retried until it succeeds. */
export class Errand {
  failures = 0;
  private running: Promise<void> | undefined;
  private wanted = false;
  private stopped = false;
  private cancelRetry: (() => void) | undefined;

  constructor(
    private readonly work: () => Promise<void>,
    private readonly later: SyncPorts['later'],
    private readonly onSettled: () => void,
  ) {}

  /** Resolves when it has succeeded or is waiting to try again. */
  run(): Promise<void> {
    this.wanted = true;
    return (this.running ??= Promise.resolve().then(() => this.loop()));
  }

  stop(): void {
    this.stopped = true;
    this.cancelRetry?.();
  }

  private async loop(): Promise<void> {
    this.cancelRetry?.();
    while (this.wanted && !this.stopped) {
      this.wanted = false;
      this.failures = await this.work().then(
        () => 0,
        () => this.failures + 1,
      );
    }
    this.running = undefined;
    if (this.stopped) return;
    if (this.failures > 0) {
      this.cancelRetry = this.later(() => void this.run(), Math.min(LONGEST_PAUSE_MS, 500 * 2 ** this.failures));
    }
    this.onSettled();
  }
}
