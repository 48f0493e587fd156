import type { Settings } from '../settings';
import { delegate } from './control-socket';
import { ownStore } from './ownership';
import { withProgress } from './progress-bar';
import type { TaskName, TASKS } from './tasks';

type Input<Name extends TaskName> = Parameters<(typeof TASKS)[Name]>[1];
type Output<Name extends TaskName> = Awaited<ReturnType<(typeof TASKS)[Name]>>;

/** Does a command's work here or, if a server has the embedded store open, in that server. */
export function runTask<Name extends TaskName>(
  settings: Settings,
  name: Name,
  input: Input<Name>,
): Promise<Output<Name>> {
  return withProgress(async (report) => {
    const claim = await ownStore(settings, (owner) => {
      return delegate(owner, { name, input }, report).then((answer) => {
        if (!answer) report({ step: 'Waiting for another haabaan process', done: 0, total: null });
        return answer;
      });
    });
    if ('answer' in claim) return claim.answer.output;
    try {
      // Loaded only now, since a command that a server answers needs none of it.
      const { openRuntime } = await import('../runtime');
      // The features load while the embedded store starts in its thread.
      const [runtime, { taskRunner }] = await Promise.all([
        openRuntime(settings, claim.ownership.location),
        import('./tasks'),
      ]);
      return await taskRunner(runtime.forJobs)({ name, input }, report).finally(runtime.close);
    } finally {
      await claim.ownership.release();
    }
  }) as Promise<Output<Name>>;
}
