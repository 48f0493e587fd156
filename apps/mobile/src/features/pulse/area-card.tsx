import type { BangkokDay } from '@haabaan/core/calendar';
import { withSeparators } from '@haabaan/core/money';
import type { AreaPulse, Figures } from '@haabaan/core/pulse';
import { DEALS, type Deal } from '@haabaan/core/vocabulary';
import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useT } from '@/i18n';
import { isLargeText, textScale, typeScale, type TypeStep } from '@/theme';
import { Icon, Tap, Text } from '@/ui';
import { areaPath } from './address';
import { PriceChart } from './charts';
import { Change, MixNote } from './parts';
import { usePhrases } from './phrases';

/** The largest type in which a price fits half a card. A digit or comma takes a little over half the type's size. */
function stepFor(price: string, windowWidth: number): TypeStep {
  const room = Math.min(windowWidth, 380) / 2 - 58;
  const fits = (step: TypeStep): boolean => price.length * 0.55 * typeScale[step][0] * textScale() <= room;
  return isLargeText() ? 'title' : ((['title', 'heading', 'body'] as const).find(fits) ?? 'label');
}

interface TileProps {
  deal: Deal;
  figures: Figures;
  step: TypeStep;
  selected: boolean;
  onPress: () => void;
}

function DealTile({ deal, figures, step, selected, onPress }: TileProps): ReactElement {
  const t = useT();
  const phrases = usePhrases();
  const narrow = useWindowDimensions().width < 360;
  const { medianPriceThb: median, changePct, listingCount, newCount } = figures;
  return (
    <Tap
      still
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      className={clsx(
        'rounded-control border px-2.5 py-2',
        !isLargeText() && 'flex-1',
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
          <Text variant={step} weight="semibold">
            {withSeparators(median)}
          </Text>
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
          {[t('pulse.listings', { count: listingCount }), t('pulse.newCount', { count: newCount ?? 0 })].join(
            narrow ? '\n' : ' · ',
          )}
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
  const dearest = Math.max(...DEALS.map((each) => area[each].medianPriceThb ?? 0));
  const step = stepFor(withSeparators(dearest), useWindowDimensions().width);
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
      <View role="radiogroup" aria-label={t('pulse.charted')} className={clsx('gap-2', !isLargeText() && 'flex-row')}>
        {DEALS.map((each) => (
          <DealTile
            key={each}
            deal={each}
            figures={area[each]}
            step={step}
            selected={each === deal}
            onPress={() => choose(each)}
          />
        ))}
      </View>
      <PriceChart history={area.history} deal={deal} height={184} />
      {DEALS.map((each) => (
        <MixNote key={each} figures={area[each]} deal={each} />
      ))}
    </View>
  );
}
