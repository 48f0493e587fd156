import { withSeparators } from '@haabaan/core/money';
import type { Figures } from '@haabaan/core/pulse';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormats, useT } from '@/i18n';
import { isLargeText } from '@/theme';
import { Text } from '@/ui';
import { Panel } from '../parts';
import { usePhrases } from '../phrases';
import { QuartileBar } from '../quartile-bar';

export function MiddleHalf({ figures }: { figures: Figures }): ReactElement | null {
  const t = useT();
  const { lowerQuartileThb: low, medianPriceThb: median, upperQuartileThb: high } = figures;
  if (low === null || median === null || high === null) return null;
  return (
    <Panel title={t('pulse.band')}>
      <QuartileBar low={low} median={median} high={high} />
    </Panel>
  );
}

/** Each figure with the number of listings that it rests on. */
export function KeyFigures({ figures }: { figures: Figures }): ReactElement | null {
  const t = useT();
  const { baht } = useFormats();
  const phrases = usePhrases();
  const { listingCount } = figures;
  if (listingCount === null) return null;
  const listings = (count: number | null): string => t('pulse.listings', { count: count ?? 0 });
  const inWeek = t('pulse.inWeek', { count: listingCount });
  const tiles = [
    ['perM2', figures.medianPerM2Thb, baht, listings(figures.perM2Count)],
    ['priceCuts', figures.priceCutPct, (share: number) => `${share.toFixed(1)}%`, inWeek],
    ['active', figures.activeCount, withSeparators, inWeek],
    [
      'daysListed',
      figures.medianDaysListed,
      (count: number) => t('pulse.days', { count }),
      listings(figures.daysListedCount),
    ],
    ['new', figures.newCount, withSeparators, inWeek],
    ['removed', figures.removedCount, withSeparators, inWeek],
  ] as const;
  return (
    <Panel>
      <View className="-m-2 flex-row flex-wrap">
        {tiles.map(([name, value, write, basis]) => (
          <View key={name} accessible className={isLargeText() ? 'w-full p-2' : 'w-1/2 p-2'}>
            <Text variant="note" tone="muted">
              {t(`pulse.${name}`)}
            </Text>
            {/* As tall as a line of Thai, so that figures with and without a unit sit level. */}
            <View className="min-h-[29px] justify-center">
              <Text variant={value === null ? 'callout' : 'heading'} weight="semibold">
                {value === null ? phrases.missing(figures) : write(value)}
              </Text>
            </View>
            <Text variant="caption" tone="muted">
              {basis}
            </Text>
          </View>
        ))}
      </View>
    </Panel>
  );
}
