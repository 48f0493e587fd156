import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { onDemand } from '@/ui';
import type { ChartProps } from './weekly-plot';

const keepRoom = ({ height }: ChartProps, failure: ReactNode): ReactElement => (
  <View className="justify-center" style={{ height }}>
    {failure}
  </View>
);

// The charts and their library stay out of the first screen's script.
export const PriceChart = onDemand(async () => (await import('./drawn')).PriceChart, keepRoom);
export const ActivityChart = onDemand(async () => (await import('./drawn')).ActivityChart, keepRoom);
