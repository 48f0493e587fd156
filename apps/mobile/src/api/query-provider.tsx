import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import type { PropsWithChildren, ReactElement } from 'react';
import { queryClient } from './query-client';
import { followDevice } from './query-signals';
import { queryStorage } from './query-storage';

followDevice();

// Stored answers show at once, but however recent they are, a launch asks again.
const distrustStored = (): void => void queryClient.invalidateQueries();

export function ServerData({ children }: PropsWithChildren): ReactElement {
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={queryStorage} onSuccess={distrustStored}>
      {children}
    </PersistQueryClientProvider>
  );
}
