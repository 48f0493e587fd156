import { useState, type ReactElement } from 'react';
import { RefreshControl, type ViewProps } from 'react-native';
import { isOnline } from '@/lib';
import { colors } from '@/theme';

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
  return (
    <RefreshControl
      {...frame}
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={colors.muted}
      colors={[colors.link]}
      progressBackgroundColor={colors.recess}
    />
  );
}
