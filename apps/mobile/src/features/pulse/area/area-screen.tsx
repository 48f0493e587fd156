import { filtersToQuery } from '@haabaan/core/filter-query';
import { placeNameSchema } from '@haabaan/core/filters';
import { placeName } from '@haabaan/core/places';
import { filtersOfSegment } from '@haabaan/core/pulse';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePulse } from '@/api/pulse';
import { useLanguage, useT } from '@/i18n';
import { useDesktop } from '@/lib';
import { Button, Screen, Text } from '@/ui';
import { pathWith, useViewing } from '../address';
import { ActivityChart } from '../charts';
import { DownloadButton } from '../download-button';
import { HowWeCount } from '../method-sheet';
import { Panel } from '../parts';
import { usePhrases } from '../phrases';
import { PulseFrame, type BuiltPulse } from '../pulse-frame';
import { Breakdowns, Comparison } from './breakdowns';
import { Headline } from './headline';
import { KeyFigures, MiddleHalf } from './key-figures';
import { DealChoice, SegmentChips } from './segment-chips';

function AreaFigures({ pulse: { areas, week } }: { pulse: BuiltPulse }): ReactElement | null {
  const t = useT();
  const desktop = useDesktop();
  const [{ deal }] = useViewing();
  const [area] = areas;
  if (!area) return null;
  const headline = <Headline area={area} deal={deal} />;
  const activity = (
    <Panel title={t('pulse.activity')}>
      <ActivityChart history={area.history} deal={deal} height={180} />
    </Panel>
  );
  const figures = (
    <>
      <MiddleHalf figures={area[deal]} />
      <KeyFigures figures={area[deal]} />
    </>
  );
  const breakdowns = area[deal].listingCount !== null && <Breakdowns area={area} week={week} />;
  const comparison = area[deal].listingCount !== null && <Comparison key={area.place} area={area} />;
  return (
    <>
      {desktop ? (
        <View className="flex-row items-start gap-4">
          <View className="flex-[5] gap-4">
            {headline}
            {activity}
            {comparison}
          </View>
          <View className="flex-[3] gap-4">
            {figures}
            {breakdowns}
          </View>
        </View>
      ) : (
        <>
          {headline}
          {figures}
          {activity}
          {breakdowns}
          {comparison}
        </>
      )}
      <View className="items-center">
        <DownloadButton week={week} areas={[area.place]} />
      </View>
    </>
  );
}

function AreaPage({ name }: { name: string }): ReactElement {
  const t = useT();
  const language = useLanguage();
  const phrases = usePhrases();
  const desktop = useDesktop();
  const [viewing] = useViewing();
  const query = usePulse({ ...viewing, areas: [name] });
  const area = query.data?.areas[0];
  const search = area && pathWith('/', filtersToQuery(filtersOfSegment(area, viewing.deal, viewing)));
  const seeListings = search && <Button small={desktop} icon="search" label={t('pulse.seeListings')} href={search} />;

  const controls = (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-x-4">
        <DealChoice />
        <Text variant="note" tone="muted" className="shrink">
          {[area && phrases.within(area), t('pulseMethod.asking')].filter(Boolean).join(' · ')}
        </Text>
      </View>
      {!desktop && <SegmentChips />}
    </>
  );
  return (
    <Screen
      scroll
      title={area ? phrases.place(area) : placeName(name, language)}
      back="/pulse"
      width="wide"
      footer={!desktop && seeListings}
      actions={
        <>
          <HowWeCount />
          {desktop && seeListings}
        </>
      }
    >
      <PulseFrame query={query} controls={controls} below={desktop && <SegmentChips />}>
        {(pulse) => <AreaFigures pulse={pulse} />}
      </PulseFrame>
    </Screen>
  );
}

export function AreaScreen(): ReactElement {
  const name = placeNameSchema.safeParse(useLocalSearchParams().name).data;
  return name ? <AreaPage key={name} name={name} /> : <Redirect href="/pulse" />;
}
