import { withSeparators } from '@haabaan/core/money';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormats, useT } from '@/i18n';
import { Text } from '@/ui';

interface Props {
  low: number;
  median: number;
  high: number;
  /** A home's own price, marked on the band in place of the median's label. */
  price?: number;
}

/** Where the band begins, as a percentage of the track. It ends as far from the other side. */
const INSET = 22;

/** The middle half of prices on a track. A price far outside it rests at the track's end. */
export function QuartileBar({ low, median, high, price }: Props): ReactElement {
  const t = useT();
  const { baht } = useFormats();
  const along = (value: number): number => {
    const fromMiddle = (value - (low + high) / 2) / (high - low || 1e-9);
    return Math.min(98, Math.max(2, 50 + fromMiddle * (100 - 2 * INSET)));
  };
  const labelled = along(price ?? median);
  // The label is a third of the track wide: centred on its mark, but never far past an end.
  const labelLeft = Math.min(72, Math.max(-5, labelled - 100 / 6));
  return (
    <View
      accessible
      role="img"
      aria-label={t('pulse.bandInWords', { low: baht(low), high: baht(high) })}
      className="gap-1"
    >
      <Text
        variant="caption"
        weight="semibold"
        maxFontSizeMultiplier={1.3}
        className="w-1/3 text-center"
        style={{ marginLeft: `${labelLeft}%` }}
      >
        {t(price === undefined ? 'pulse.median' : 'pulse.thisHome')}
      </Text>
      <View className="h-5 justify-center">
        <View className="h-1 rounded-full bg-outline" />
        <View className="absolute h-2.5 rounded-full bg-accent" style={{ left: `${INSET}%`, right: `${INSET}%` }} />
        <View className="absolute -ml-px h-5 w-0.5 rounded-full bg-ink" style={{ left: `${along(median)}%` }} />
        {price !== undefined && (
          <View
            className="absolute -ml-2.5 h-5 w-5 rounded-full border-[3px] border-card bg-ink"
            style={{ left: `${labelled}%` }}
          />
        )}
      </View>
      <View className="flex-row justify-between">
        {[low, high].map((value, index) => (
          <Text
            key={index}
            variant="note"
            tone="muted"
            maxFontSizeMultiplier={1.4}
            className="text-center"
            style={{ width: `${2 * INSET}%` }}
          >
            {withSeparators(value)}
          </Text>
        ))}
      </View>
    </View>
  );
}
