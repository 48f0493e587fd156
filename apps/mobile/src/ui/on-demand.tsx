import type { ComponentType, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { scriptOnDemand, useOnline } from '@/lib';
import { Loading, RetryRow } from './states';

const fillScreen = (_: unknown, failure: ReactNode): ReactElement =>
  failure ? <View className="p-4">{failure}</View> : <Loading />;

/**
 * A component whose script is fetched when it is first shown. `standIn` keeps its place until then, and is given the
 * Retry row if the fetch failed.
 */
export function onDemand<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  standIn: (props: Props, failure: ReactNode) => ReactElement = fillScreen,
): ComponentType<Props> {
  const script = scriptOnDemand(load);
  return function OnDemand(props) {
    const { exports: Loaded, failed } = script.useFetched();
    const online = useOnline();
    return Loaded ? <Loaded {...props} /> : standIn(props, failed && online && <RetryRow onRetry={script.fetch} />);
  };
}
