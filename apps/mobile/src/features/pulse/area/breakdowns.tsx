import type { BangkokDay } from '@haabaan/core/calendar';
import { MAX_PULSE_AREAS, type AreaPulse } from '@haabaan/core/pulse';
import type { ReactElement } from 'react';
import { useBreakdown, usePulse } from '@/api/pulse';
import { useMember } from '@/auth';
import { useT } from '@/i18n';
import { RetryRow } from '@/ui';
import { areaPath, useViewing } from '../address';
import { usePhrases } from '../phrases';
import { Ranking } from './ranking';

/** The area's week by type, within the bedrooms chosen, and by bedrooms, within the type chosen. */
export function Breakdowns({ area, week }: { area: AreaPulse; week: BangkokDay }): ReactElement | null {
  const t = useT();
  const phrases = usePhrases();
  const [{ deal, type, bedrooms }, change] = useViewing();
  const query = useBreakdown(area.place, week);
  if (!query.data) return query.isError ? <RetryRow onRetry={query.refetch} /> : null;
  if (query.isPlaceholderData && query.isPaused) return null;
  const items = query.data.items.filter((item) => item.deal === deal && item.listingCount);
  return (
    <>
      <Ranking
        title={t('pulse.byType')}
        rows={items
          .filter((item) => item.type !== null && item.bedrooms === bedrooms)
          .map((item) => ({
            key: item.type!,
            name: t(`home.${item.type!}`),
            figures: item,
            current: item.type === type,
            onPress: () => change({ type: item.type === type ? null : item.type }),
          }))}
      />
      <Ranking
        title={t('pulse.byBedrooms')}
        rows={items
          .filter((item) => item.bedrooms !== null && item.type === type)
          .map((item) => ({
            key: String(item.bedrooms),
            name: phrases.bedroomBand(item.bedrooms!),
            figures: item,
            current: item.bedrooms === bedrooms,
            onPress: () => change({ bedrooms: item.bedrooms === bedrooms ? null : item.bedrooms }),
          }))}
      />
    </>
  );
}

/** The same segment in the member's other areas, or the busiest ones, and in the whole city. Dearest first. */
export function Comparison({ area }: { area: AreaPulse }): ReactElement | null {
  const t = useT();
  const phrases = usePhrases();
  const [viewing] = useViewing();
  const favourites = useMember()?.favouriteAreas ?? [];
  const busiest = usePulse({ areas: [] }, favourites.length === 0).data?.areas.map(({ place }) => place);
  const others = favourites.length > 0 ? favourites : busiest;
  const areas = [...new Set([area.place, area.city, ...(others ?? [])])].filter(Boolean).slice(0, MAX_PULSE_AREAS);
  const query = usePulse({ ...viewing, areas }, others !== undefined);
  if (!query.data) return query.isError ? <RetryRow onRetry={query.refetch} /> : null;
  if ((query.isPlaceholderData && query.isPaused) || query.data.areas.length < 2) return null;
  const rows = query.data.areas
    .map((each) => ({
      key: each.place,
      name: each.wholeCity ? t('pulse.allOf', { city: phrases.place(each) }) : phrases.place(each),
      figures: each[viewing.deal],
      current: each.place === area.place,
      href: areaPath(each.place, viewing),
    }))
    .sort((a, b) => (b.figures.medianPriceThb ?? 0) - (a.figures.medianPriceThb ?? 0));
  return <Ranking title={t('pulse.comparison')} rows={rows} />;
}
