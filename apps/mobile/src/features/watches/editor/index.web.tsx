import { lazy, Suspense, type ReactElement } from 'react';
import { Loading, RetryRow } from '@/ui';

/** A browser remembers a script that failed to load, so only a reload tries again. */
const Unloaded = (): ReactElement => <RetryRow className="m-4" onRetry={() => window.location.reload()} />;

// The form library stays out of the first screen's script.
const Editor = lazy(() =>
  import('./watch-editor').then(
    (loaded) => ({ default: loaded.WatchEditor }),
    () => ({ default: Unloaded }),
  ),
);

export function WatchEditor(props: { watchId?: string }): ReactElement {
  return (
    <Suspense fallback={<Loading />}>
      <Editor {...props} />
    </Suspense>
  );
}
