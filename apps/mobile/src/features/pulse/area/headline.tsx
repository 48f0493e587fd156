import { withSeparators } from '@haabaan/core/money';
import { percentage, type AreaPulse } from '@haabaan/core/pulse';
import type { Deal } from '@haabaan/core/vocabulary';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormats, useT } from '@/i18n';
import { useDesktop } from '@/lib';
import { isLargeText } from '@/theme';
import { Text } from '@/ui';
import { PriceChart } from '../charts';
import { Change, MixNote, Panel } from '../parts';
import { usePhrases } from '../phrases';

function Movement({ label, percent }: { label: string; percent: number | null }): ReactElement {
  const t = useT();
  return (
    <View className="min-h-8 flex-row items-center justify-between gap-3">
      <Text variant="label" tone="muted" className="shrink">
        {label}
      </Text>
      {percent === null ? (
        <Text variant="note" tone="muted">
          {t('pulse.noChangeKnown')}
        </Text>
      ) : (
        <Change percent={percent} />
      )}
    </View>
  );
}

/** The median, how it has moved, and its chart. */
export function Headline({ area, deal }: { area: AreaPulse; deal: Deal }): ReactElement {
  const t = useT();
  const formats = useFormats();
  const phrases = usePhrases();
  const desktop = useDesktop();
  const sideBySide = desktop && !isLargeText();
  const figures = area[deal];
  const { medianPriceThb: median, listingCount, likeForLikeCount } = figures;
  const earliest = area.history.slice(0, -2).find((week) => week[deal].medianPriceThb !== null);
  const then = earliest?.[deal].medianPriceThb;
  const counted = listingCount !== null && t('pulse.listings', { count: listingCount });
  return (
    <Panel>
      <View className={sideBySide ? 'flex-row items-center justify-between gap-6' : 'gap-2'}>
        <View className="shrink gap-0.5">
          <Text variant="label" tone="muted" level={2}>
            {[t(`pulse.median_${deal}`), counted].filter(Boolean).join(' · ')}
          </Text>
          {median === null ? (
            <Text variant="title">{phrases.missing(figures)}</Text>
          ) : (
            <View className="flex-row flex-wrap items-baseline gap-x-2">
              <Text variant="display">{withSeparators(median)}</Text>
              <Text variant="callout" tone="muted">
                {t(`pulse.unit_${deal}`)}
              </Text>
            </View>
          )}
          {median === null && counted && (
            <Text variant="note" tone="muted">
              {t('pulse.tooFewHint')}
            </Text>
          )}
        </View>
        {median !== null && (
          <View style={sideBySide && { width: 290 }}>
            <Movement label={t('pulse.sinceLastWeek')} percent={figures.changePct} />
            <Movement
              label={`${t('pulse.sameHomes')} (${withSeparators(likeForLikeCount ?? 0)})`}
              percent={figures.likeForLikePct}
            />
            {!!then && (
              <Movement
                label={t('pulse.since', { date: formats.date(earliest.week) })}
                percent={percentage(median - then, then)}
              />
            )}
          </View>
        )}
      </View>
      <PriceChart history={area.history} deal={deal} height={desktop ? 280 : 200} />
      <MixNote figures={figures} deal={deal} />
    </Panel>
  );
}
