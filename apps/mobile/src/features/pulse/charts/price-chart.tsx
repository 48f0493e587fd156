import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { useFormats, useT } from '@/i18n';
import { colors } from '@/theme';
import { Text } from '@/ui';
import { usePhrases } from '../phrases';
import { priceTicks, unbrokenRuns } from './ticks';
import { PartialKey, WeeklyPlot, type ChartProps, type Geometry } from './weekly-plot';

/** The median over twelve weeks. The line breaks where a week has no figure. */
export function PriceChart({ history, deal, height }: ChartProps): ReactElement {
  const t = useT();
  const formats = useFormats();
  const phrases = usePhrases();
  const fade = `fade${useId().replace(/\W/g, '')}`;
  const medians = history.map((week) => week[deal].medianPriceThb);
  const runs = unbrokenRuns(medians);
  const known = runs.flat();
  const title = t('pulse.trend', { figure: t(`pulse.median_${deal}`) });
  if (known.length === 0) {
    return (
      <View
        className="items-center justify-center rounded-control border border-dashed border-outline p-4"
        style={{ height }}
      >
        <Text variant="note" tone="muted" className="text-center">
          {`${title}: ${t('pulse.tooFew')}`}
        </Text>
      </View>
    );
  }

  const reading = (index: number): string =>
    medians[index] == null ? phrases.missing(history[index]![deal]) : phrases.price(medians[index], deal);
  const [first, last] = [known[0]!, known.at(-1)!];
  const draw = ({ x, y, floor, picked }: Geometry): ReactElement => (
    <>
      <Defs>
        <LinearGradient id={fade} gradientUnits="userSpaceOnUse" x1={0} x2={0} y1={0} y2={floor}>
          <Stop offset={0} stopColor={colors.accent} stopOpacity={0.35} />
          <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {runs.map((run) => {
        const line = `M${run.map((index) => `${x(index)} ${y(medians[index]!)}`).join('L')}`;
        return (
          <G key={run[0]}>
            <Path d={`${line}V${floor}H${x(run[0]!)}Z`} fill={`url(#${fade})`} />
            <Path
              testID="price-line"
              d={line}
              fill="none"
              stroke={colors.accent}
              strokeWidth={2}
              strokeLinejoin="round"
            />
          </G>
        );
      })}
      {known.map((index) => {
        const main = index === (picked ?? history.length - 1);
        return (
          <Circle
            key={index}
            cx={x(index)}
            cy={y(medians[index]!)}
            r={main ? 4.5 : 2.5}
            fill={main ? colors.ink : colors.card}
            stroke={history[index]!.coverage === 'partial' ? colors.warning : colors.accent}
            strokeWidth={main ? 2.5 : 1.5}
          />
        );
      })}
    </>
  );
  return (
    <WeeklyPlot
      history={history}
      height={height}
      ticks={priceTicks(known.map((index) => medians[index]!))}
      reading={reading}
      draw={draw}
      inWords={t('pulse.trendInWords', {
        title,
        first: reading(first),
        firstWeek: formats.date(history[first]!.week),
        last: reading(last),
        lastWeek: formats.date(history[last]!.week),
      })}
      caption={
        <>
          <Text variant="caption" tone="muted" className="shrink">
            {title}
          </Text>
          <PartialKey history={history} />
        </>
      }
    />
  );
}
