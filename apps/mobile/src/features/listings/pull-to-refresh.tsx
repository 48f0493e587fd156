import { useState, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { isOnline } from '@/lib';
import { PullControl } from './pull-control';

/** A scroll view's refresh control, which spins until `onRefresh` settles. */
export function PullToRefresh({
  onRefresh,
  ...frame
}: ViewProps & { onRefresh: () => Promise<unknown> }): ReactElement {
  const [refreshing, setRefreshing] = useState(false);
  const refresh = (): void => {
    if (!isOnline()) return;
    setRefreshing(true);
    void onRefresh().finally(() => setRefreshing(false));
  };
  return <PullControl {...frame} refreshing={refreshing} onRefresh={refresh} />;
}
