import { lazy, Suspense, type ComponentType, type ReactElement } from 'react';
import { View } from 'react-native';
import { RetryRow } from '@/ui';
import type { ChartProps } from './weekly-plot';

/** A browser remembers a script that failed to load, so only a reload tries again. */
function Unloaded({ height }: ChartProps): ReactElement {
  return (
    <View className="justify-center" style={{ height }}>
      <RetryRow onRetry={() => window.location.reload()} />
    </View>
  );
}

/** The charts and their library stay out of the first screen's script. Their room is kept while they load. */
function onDemand(name: 'PriceChart' | 'ActivityChart'): ComponentType<ChartProps> {
  const Chart = lazy(() =>
    import('./drawn').then(
      (charts) => ({ default: charts[name] }),
      () => ({ default: Unloaded }),
    ),
  );
  return (props) => (
    <Suspense fallback={<View style={{ height: props.height }} />}>
      <Chart {...props} />
    </Suspense>
  );
}

export const PriceChart = onDemand('PriceChart');
export const ActivityChart = onDemand('ActivityChart');
