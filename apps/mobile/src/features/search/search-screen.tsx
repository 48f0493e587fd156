import type { ListingFilters } from '@haabaan/core/filters';
import { clsx } from 'clsx';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSite } from '@/api/listings';
import { AiSearchBox, InterpretationHeader } from '@/features/ai-search';
import { BrowseList } from '@/features/listings';
import { ResultsMap } from '@/features/map';
import { SaveAsWatch } from '@/features/watches';
import { useT } from '@/i18n';
import { useBackButton, useDesktop, useTabsClearance } from '@/lib';
import { Button, focusInside, Icon, Loading, Screen, SkipLink, Text, useTopInset } from '@/ui';
import { useFilterPanel } from './filter-panel';
import { FilterButton, FilterRail } from './filter-rail';
import { NoResults } from './no-results';
import { PortalTicker } from './portal-ticker';
import { useResults } from './results';
import { useSearch } from './search-state';
import { SortButton } from './sort-button';

function SampleNotice(): ReactElement {
  const t = useT();
  return (
    <View className="flex-row items-center gap-1.5 pb-1">
      <Icon name="flask-outline" size={14} tone="warning" />
      <Text variant="caption" tone="warning" className="shrink">
        {t('search.sample')}
      </Text>
    </View>
  );
}

export function FindHomes(): ReactElement {
  const t = useT();
  const desktop = useDesktop();
  const top = useTopInset();
  const clearance = useTabsClearance();
  const { search, change, untouched } = useSearch();
  const { filters, sort } = search;
  const fields = { filters, onChange: (next: ListingFilters) => change({ filters: next }) };
  const [panel, openPanel] = useFilterPanel(fields);
  const { listings, total, query } = useResults(search);
  const [mapChoice, setMapChoice] = useState<boolean>();
  const site = useSite();
  const map = useRef<View>(null);
  const mapShown = mapChoice ?? desktop;
  const covered = mapShown && !desktop;
  useBackButton(covered, setMapChoice, false);

  const mapToggle = {
    icon: covered ? 'list' : 'map-outline',
    label: t(mapShown ? (desktop ? 'search.hideMap' : 'search.list') : 'search.map'),
    onPress: () => setMapChoice(!mapShown),
  } as const;

  const header = (
    <View className="pt-1">
      <InterpretationHeader {...fields} brief={covered} />
      <View className="-mr-3 flex-row flex-wrap items-center">
        <Text variant={desktop ? 'heading' : 'callout'} weight="semibold" level={1} aria-live="polite" className="grow">
          {total === undefined ? t('tabs.search') : t('search.count', { count: total })}
        </Text>
        <SaveAsWatch filters={filters} />
        <SortButton sort={sort} onChange={(next) => change({ sort: next })} />
        {desktop && <Button small kind="quiet" {...mapToggle} />}
      </View>
      {site.data?.sampleMarket && <SampleNotice />}
    </View>
  );
  // On a first visit the list waits to hear whether the sample notice goes above it.
  const list =
    site.isLoading && query.isPending ? (
      <Loading />
    ) : (
      <BrowseList
        subject={JSON.stringify(search)}
        listings={listings}
        query={query}
        header={covered ? undefined : header}
        empty={<NoResults {...fields} yielding={untouched && !query.isFetching} />}
      />
    );

  return (
    <Screen bare width="full" title={t('tabs.search')}>
      <View className="border-b border-line pb-1.5" style={{ paddingTop: top }}>
        <View className="flex-row items-center pl-4 pr-1">
          <PortalTicker />
          {!desktop && <Button small kind="quiet" icon="pulse" cramped="label" label={t('tabs.pulse')} href="/pulse" />}
        </View>
        <View className={desktop ? 'flex-row items-start pb-1.5' : 'gap-1.5'}>
          <View className={clsx('flex-row items-start gap-2 pl-4', desktop ? 'w-[36%] max-w-xl' : 'pr-4')}>
            <View className="flex-1">
              <AiSearchBox {...fields} />
            </View>
            <FilterButton filters={filters} onOpen={openPanel} />
          </View>
          <View className={clsx(desktop && 'flex-1')}>
            <FilterRail {...fields} onOpen={openPanel} />
          </View>
        </View>
      </View>
      <View className="flex-1 flex-row">
        {desktop && mapShown && <SkipLink label={t('search.skipToMap')} onPress={() => focusInside(map)} />}
        {/* Under a phone's map the list keeps its place. */}
        <View aria-hidden={covered} className={clsx('flex-1', covered && 'web:invisible')}>
          {list}
        </View>
        {mapShown && (
          <View ref={map} className={desktop ? 'w-[36%] border-l border-line' : 'absolute inset-0 bg-page'}>
            {!desktop && <View className="px-4 pb-1">{header}</View>}
            <ResultsMap filters={filters} />
          </View>
        )}
      </View>
      {!desktop && (mapShown || listings.length > 0) && (
        <View className="absolute self-center" style={{ bottom: clearance }}>
          <Button small className="!rounded-full !px-5" {...mapToggle} />
        </View>
      )}
      {panel}
    </Screen>
  );
}
