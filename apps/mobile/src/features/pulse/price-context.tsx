import type { ListingCard } from '@haabaan/core/listing';
import { withSeparators } from '@haabaan/core/money';
import { placeKey, segmentOf, TOP_BEDROOM_BAND } from '@haabaan/core/pulse';
import { hasBedrooms, type HomeType } from '@haabaan/core/vocabulary';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePulse } from '@/api/pulse';
import { useT, type Translate } from '@/i18n';
import { Button, Text } from '@/ui';
import { areaPath } from './address';
import { Panel } from './parts';
import { usePhrases } from './phrases';
import { QuartileBar } from './quartile-bar';
import { standingOf } from './standing';

function likeHomes(t: Translate, type: HomeType, band: number | null): string {
  const homes = t(`pulse.many_${type}`);
  if (band === null) return t('pulse.byArea', { homes });
  if (band === 0) return t('pulse.studioHomes', { homes });
  return t('pulse.bedHomes', { homes, bedrooms: band === TOP_BEDROOM_BAND ? `${band}+` : band });
}

/** Places a listing's price among like homes in its area. With too few of them it shows nothing. */
export function PriceContext({ listing }: { listing: ListingCard }): ReactElement | null {
  const t = useT();
  const phrases = usePhrases();
  const { deal, type } = listing;
  const segment = segmentOf(listing);
  const comparable = segment.bedrooms !== null || !hasBedrooms(type);
  const query = usePulse({ areas: [placeKey(listing.city, listing.areaName)], ...segment }, comparable);
  const area = comparable && !query.isPlaceholderData ? query.data?.areas[0] : undefined;
  const standing = area && standingOf(listing, area[deal]);
  if (!area || !standing) return null;

  const { percent, count, median, perM2 } = standing;
  const place = phrases.place(area);
  const { lowerQuartileThb: low, upperQuartileThb: high } = area[deal];
  const price = perM2 ? t('home.perSquareMetre', { amount: withSeparators(median) }) : phrases.price(median, deal);
  return (
    <View className="gap-3">
      <Text variant="heading" level={2}>
        {t('pulse.priceContext')}
      </Text>
      <Panel>
        <Text weight="semibold">
          {t(percent < 0 ? 'pulse.below' : percent > 0 ? 'pulse.above' : 'pulse.at', {
            percent: withSeparators(Math.abs(percent)),
            homes: likeHomes(t, type, segment.bedrooms),
            place,
            count,
          })}
        </Text>
        {!perM2 && <QuartileBar low={low!} median={median} high={high!} price={standing.price} />}
        <Text variant="note" tone="muted">
          {t('pulse.contextNote', { price, range: phrases.weekRange(query.data!.week!) })}
        </Text>
        <Button
          small
          kind="secondary"
          icon="pulse"
          label={t('pulse.openPulse', { place })}
          href={areaPath(area.place, { deal, ...segment })}
        />
      </Panel>
    </View>
  );
}
