import type { BangkokDay } from '@haabaan/core/calendar';
import { withSeparators } from '@haabaan/core/money';
import type { AreaPulse, Figures } from '@haabaan/core/pulse';
import { DEALS, type Deal } from '@haabaan/core/vocabulary';
import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useT } from '@/i18n';
import { Icon, Tap, Text } from '@/ui';
import { areaPath } from './address';
import { PriceChart } from './charts';
import { Change, MixNote } from './parts';
import { usePhrases } from './phrases';

/** Nine digits do not fit half a small phone at the usual size. */
const LONG_PRICE = 100_000_000;

interface TileProps {
  deal: Deal;
  figures: Figures;
  selected: boolean;
  onPress: () => void;
}

function DealTile({ deal, figures, selected, onPress }: TileProps): ReactElement {
  const t = useT();
  const phrases = usePhrases();
  const { medianPriceThb: median, changePct, listingCount, newCount } = figures;
  return (
    <Tap
      still
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      className={clsx(
        'flex-1 rounded-control border px-2.5 py-2',
        selected ? 'border-accent bg-tint' : 'border-line web:hover:bg-recess',
      )}
    >
      <Text variant="note" tone={selected ? 'link' : 'muted'}>
        {t(`pulse.median_${deal}`)}
      </Text>
      {median === null ? (
        <Text variant="label" weight="semibold" className="py-1">
          {phrases.missing(figures)}
        </Text>
      ) : (
        <>
          <Text variant={median < LONG_PRICE ? 'title' : 'heading'}>{withSeparators(median)}</Text>
          <Text variant="caption" tone="muted">
            {t(`pulse.unit_${deal}`)}
          </Text>
          <View className="items-start pt-1.5">
            {changePct === null ? (
              <Text variant="caption" tone="muted" className="py-0.5">
                {t('pulse.noChangeKnown')}
              </Text>
            ) : (
              <Change percent={changePct} />
            )}
          </View>
        </>
      )}
      {listingCount !== null && (
        <Text variant="caption" tone="muted" className="mt-auto pt-0.5">
          {`${t('pulse.listings', { count: listingCount })} · ${t('pulse.newCount', { count: newCount ?? 0 })}`}
        </Text>
      )}
    </Tap>
  );
}

/** An area's rent and sale figures, either of which can be charted. */
export function AreaCard({ area, week }: { area: AreaPulse; week?: BangkokDay }): ReactElement {
  const t = useT();
  const phrases = usePhrases();
  const [chosen, choose] = useState<Deal>();
  const deal = chosen ?? DEALS.find((each) => area[each].medianPriceThb !== null) ?? 'rent';
  return (
    <View testID="area-card" className="grow gap-3 rounded-card bg-card px-4 pb-4 pt-2">
      <Tap still href={areaPath(area.place, { week, deal })} className="-mb-1 min-h-11 flex-row items-center gap-2">
        <Text variant="heading" level={2} numberOfLines={2} className="shrink">
          {phrases.place(area)}
        </Text>
        <Text variant="note" tone="muted" className="grow">
          {phrases.within(area)}
        </Text>
        <Icon name="chevron-forward" size={18} tone="muted" />
      </Tap>
      <View role="radiogroup" aria-label={t('pulse.charted')} className="flex-row gap-2">
        {DEALS.map((each) => (
          <DealTile key={each} deal={each} figures={area[each]} selected={each === deal} onPress={() => choose(each)} />
        ))}
      </View>
      <PriceChart history={area.history} deal={deal} height={184} />
      {DEALS.map((each) => (
        <MixNote key={each} figures={area[each]} deal={each} />
      ))}
    </View>
  );
}
