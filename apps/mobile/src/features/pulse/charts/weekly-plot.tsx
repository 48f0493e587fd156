import type { AreaPulse } from '@haabaan/core/pulse';
import type { Deal } from '@haabaan/core/vocabulary';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';
import { useFormats, useT } from '@/i18n';
import { colors, lettering } from '@/theme';
import { Text } from '@/ui';
import { usePhrases } from '../phrases';
import { Scrubber } from './scrubber';

export interface ChartProps {
  history: AreaPulse['history'];
  deal: Deal;
  height: number;
}

export interface Geometry {
  x: (index: number) => number;
  y: (value: number) => number;
  /** The width of one week. */
  band: number;
  floor: number;
  /** The week under the finger or pointer. */
  picked: number | null;
}

interface Props extends Omit<ChartProps, 'deal'> {
  /** Above the plot until a week is picked. */
  caption: ReactNode;
  inWords: string;
  ticks: number[];
  /** A week's value in words. */
  reading: (index: number) => string;
  draw: (geometry: Geometry) => ReactNode;
}

const CAPTION_HEIGHT = 24;
const [TOP, RIGHT, DATES] = [10, 12, 36];
const CHARACTER_WIDTH = 6.5;
const DATE_WIDTH = 58;

function Label({ text, ...place }: { text: string; x: number; y: number; textAnchor: 'middle' | 'end' }): ReactElement {
  return (
    <SvgText {...place} fontFamily={lettering(text, 'caption').fontFamily} fontSize={11} fill={colors.muted}>
      {text}
    </SvgText>
  );
}

/** Axes for twelve weeks, with gaps and partial weeks shaded and a reading for the week picked. */
export function WeeklyPlot({ history, height, caption, inWords, ticks, reading, draw }: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const { brief } = usePhrases();
  const [width, setWidth] = useState(0);
  const [picked, pick] = useState<number | null>(null);

  const last = history.length - 1;
  const plotHeight = height - CAPTION_HEIGHT;
  const floor = plotHeight - DATES;
  const left = Math.max(...ticks.map((tick) => brief(tick).length)) * CHARACTER_WIDTH + 10;
  const band = (width - left - RIGHT) / history.length;
  const x = (index: number): number => left + (index + 0.5) * band;
  const y = (value: number): number => floor - ((value - ticks[0]!) / (ticks.at(-1)! - ticks[0]!)) * (floor - TOP);
  const dateEvery = Math.ceil(DATE_WIDTH / band);

  const current = history[picked ?? last]!;
  const when = [formats.date(current.week), current.coverage === 'partial' && t('pulse.partial')].filter(Boolean);
  return (
    <View style={{ minHeight: height }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View aria-hidden className="flex-row items-center justify-between gap-2" style={{ minHeight: CAPTION_HEIGHT }}>
        {picked === null ? (
          caption
        ) : (
          <>
            <Text variant="caption" tone="muted" numberOfLines={1} className="shrink">
              {when.join(' · ')}
            </Text>
            <Text variant="note" weight="semibold">
              {reading(picked)}
            </Text>
          </>
        )}
      </View>
      <View style={{ height: plotHeight }}>
        {band > 0 && (
          <Svg aria-hidden width={width} height={plotHeight}>
            {history.map(
              ({ week, coverage }, index) =>
                coverage === 'partial' && (
                  <Rect
                    key={week}
                    x={x(index) - band / 2}
                    y={TOP}
                    width={band}
                    height={floor - TOP}
                    fill={colors.warning}
                    opacity={0.12}
                  />
                ),
            )}
            {ticks.map((tick, index) => (
              <G key={tick}>
                <Line x1={left} x2={width} y1={y(tick)} y2={y(tick)} stroke={index ? colors.line : colors.outline} />
                <Label text={brief(tick)} x={left - 8} y={y(tick) + 4} textAnchor="end" />
              </G>
            ))}
            {history.map(
              ({ week }, index) =>
                (last - index) % dateEvery === 0 && (
                  <G key={week}>
                    <Line x1={x(index)} x2={x(index)} y1={floor} y2={floor + 4} stroke={colors.outline} />
                    <Label text={formats.dayMonth(week)} x={x(index)} y={floor + 18} textAnchor="middle" />
                    <Label text={formats.date(week).slice(-4)} x={x(index)} y={floor + 32} textAnchor="middle" />
                  </G>
                ),
            )}
            {picked !== null && (
              <Line x1={x(picked)} x2={x(picked)} y1={TOP} y2={floor} stroke={colors.muted} strokeDasharray="3 3" />
            )}
            {draw({ x, y, band, floor, picked })}
          </Svg>
        )}
        <Scrubber
          label={inWords}
          valueText={`${when.join(', ')}: ${reading(picked ?? last)}`}
          index={picked ?? last}
          count={history.length}
          indexAt={(at) => Math.floor((at - left) / band)}
          onChange={pick}
        />
      </View>
    </View>
  );
}

export function Key({ colour, label }: { colour: string; label: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className="h-2 w-2 rounded-sm" style={{ backgroundColor: colour }} />
      <Text variant="caption" tone="muted">
        {label}
      </Text>
    </View>
  );
}

export function PartialKey({ history }: Pick<ChartProps, 'history'>): ReactElement | null {
  const t = useT();
  if (!history.some(({ coverage }) => coverage === 'partial')) return null;
  return <Key colour={colors.warning} label={t('pulse.partial')} />;
}
