import { withSeparators } from '@haabaan/core/money';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Rect } from 'react-native-svg';
import { useT } from '@/i18n';
import { colors } from '@/theme';
import { ticksFor } from './ticks';
import { Key, PartialKey, WeeklyPlot, type ChartProps, type Geometry } from './weekly-plot';

const SERIES = [
  { count: 'newCount', name: 'new', colour: colors.accent },
  { count: 'removedCount', name: 'removed', colour: colors.muted },
] as const;

/** New and removed listings, side by side for each week. */
export function ActivityChart({ history, deal, height }: ChartProps): ReactElement {
  const t = useT();
  const counts = SERIES.map(({ count }) => history.map((week) => week[deal][count] ?? 0));
  const [arrived, removed] = counts.map((series) => withSeparators(series.reduce((sum, count) => sum + count)));
  const reading = (index: number): string =>
    history[index]!.coverage === 'gap'
      ? t('pulse.gap')
      : SERIES.map(({ count }, series) => t(`pulse.${count}`, { count: counts[series]![index]! })).join(' · ');

  const draw = ({ x, y, band, floor, picked }: Geometry): ReactElement[] => {
    const width = Math.min(14, band * 0.34);
    return SERIES.flatMap(({ name, colour }, series) =>
      counts[series]!.map((count, index) => (
        <Rect
          key={`${name}${index}`}
          x={x(index) + (series === 0 ? -width - 1 : 1)}
          y={y(count)}
          width={width}
          height={floor - y(count)}
          rx={2}
          fill={colour}
          opacity={picked === null || picked === index ? 1 : 0.45}
        />
      )),
    );
  };
  return (
    <WeeklyPlot
      history={history}
      height={height}
      ticks={ticksFor(0, Math.max(...counts.flat()))}
      reading={reading}
      draw={draw}
      inWords={t('pulse.activityInWords', { arrived: arrived!, removed: removed! })}
      caption={
        <>
          <View className="flex-row gap-3">
            {SERIES.map(({ name, colour }) => (
              <Key key={name} colour={colour} label={t(`pulse.${name}`)} />
            ))}
          </View>
          <PartialKey history={history} />
        </>
      }
    />
  );
}
