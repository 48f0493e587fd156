import { withSeparators } from '@haabaan/core/money';
import type { Figures } from '@haabaan/core/pulse';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useT } from '@/i18n';
import { Tap, Text } from '@/ui';
import { Change, Panel } from '../parts';
import { usePhrases } from '../phrases';

export interface RankedRow {
  key: string;
  name: string;
  figures: Figures;
  current: boolean;
  onPress?: () => void;
  href?: string;
}

/** Medians as bars on one scale, each leading to its own figures. */
export function Ranking({ title, rows }: { title: string; rows: RankedRow[] }): ReactElement | null {
  const t = useT();
  const phrases = usePhrases();
  if (rows.length === 0) return null;
  const dearest = Math.max(...rows.map(({ figures }) => figures.medianPriceThb ?? 0));
  return (
    <Panel title={title}>
      <View className="-mx-2 -mb-1">
        {rows.map(({ key, name, figures, current, ...leadsTo }) => {
          const { medianPriceThb: median, changePct, listingCount } = figures;
          return (
            <Tap
              key={key}
              still
              {...leadsTo}
              aria-current={current || undefined}
              className="min-h-11 justify-center gap-1.5 rounded-control p-2 web:hover:bg-recess"
            >
              <View className="flex-row flex-wrap items-center gap-x-2">
                <View className="shrink grow flex-row flex-wrap items-baseline gap-x-2">
                  <Text variant="label" weight="semibold" tone={current ? 'link' : 'ink'} className="shrink">
                    {name}
                  </Text>
                  <Text variant="caption" tone="muted">
                    {t('pulse.listings', { count: listingCount ?? 0 })}
                  </Text>
                </View>
                <Text variant={median === null ? 'caption' : 'label'} tone={median === null ? 'muted' : 'ink'}>
                  {median === null ? phrases.missing(figures) : withSeparators(median)}
                </Text>
              </View>
              {median !== null && (
                <View className="-mt-1 min-h-4 flex-row items-center gap-2">
                  <View className="flex-1">
                    <View
                      className={clsx('h-1.5 min-w-1.5 rounded-full', current ? 'bg-link' : 'bg-action')}
                      style={{ width: `${(100 * median) / dearest}%` }}
                    />
                  </View>
                  <View className="min-w-16 items-end">
                    {changePct !== null && <Change percent={changePct} variant="caption" />}
                  </View>
                </View>
              )}
            </Tap>
          );
        })}
      </View>
    </Panel>
  );
}
