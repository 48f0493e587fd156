import type { SavedItem } from '@haabaan/core/saved';
import { DEALS, type Deal } from '@haabaan/core/vocabulary';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { openGate, useMemberId } from '@/auth';
import { BrowseList } from '@/features/listings';
import { useT } from '@/i18n';
import { useBackButton } from '@/lib';
import { Blank, Button, Screen, Segmented, showToast } from '@/ui';
import { SelectionTray, FEWEST_COMPARED, MOST_COMPARED } from './selection-tray';
import { ChoiceCard, SavedCard } from './saved-card';
import { savedEngine, useSaved } from './saved-state';
import { SyncLine } from './sync-line';

function newestFirst(a: SavedItem, b: SavedItem): number {
  if (a.savedAt !== b.savedAt) return a.savedAt < b.savedAt ? 1 : -1;
  return a.listing.id < b.listing.id ? -1 : 1;
}

function MemberSaved(): ReactElement {
  const t = useT();
  const { items, loaded, failing } = useSaved();
  const [deal, setDeal] = useState<Deal | 'all'>('all');
  const [picks, setPicks] = useState<string[] | null>(null);
  const listings = useMemo(
    () =>
      [...items.values()]
        .filter((item) => deal === 'all' || item.listing.deal === deal)
        .sort(newestFirst)
        .map((item) => item.listing),
    [items, deal],
  );
  // Another device may remove a listing that is ticked here.
  const chosen = picks?.filter((id) => items.has(id));
  useBackButton(picks !== null, setPicks, null);

  function toggle(id: string, among: string[]): void {
    if (among.includes(id)) setPicks(among.filter((other) => other !== id));
    else if (among.length < MOST_COMPARED) setPicks([...among, id]);
    else showToast(t('saved.threeAtMost'));
  }

  const select = (chosen || items.size >= FEWEST_COMPARED) && (
    <Button
      small
      kind="quiet"
      cramped="label"
      className="-mr-3"
      icon={chosen ? undefined : 'git-compare-outline'}
      label={t(chosen ? 'common.cancel' : 'saved.select')}
      onPress={() => setPicks(chosen ? null : [])}
    />
  );
  const empty =
    items.size === 0 || deal === 'all' ? (
      <Blank
        icon="heart-outline"
        title={t('saved.emptyTitle')}
        message={t('saved.empty')}
        action={{ label: t('saved.browse'), href: '/' }}
      />
    ) : (
      <Blank
        icon="heart-outline"
        title={t(`saved.none_${deal}`)}
        action={{ label: t('saved.showAll'), onPress: () => setDeal('all') }}
      />
    );

  return (
    <Screen title={t('saved.title')} width="wide" actions={select}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-4">
        <Segmented<Deal | 'all'>
          label={t('saved.show')}
          value={deal}
          onChange={setDeal}
          options={[
            { value: 'all', label: t('saved.all') },
            ...DEALS.map((value) => ({ value, label: t(`home.${value}`) })),
          ]}
        />
        <SyncLine />
      </View>
      <BrowseList
        key={deal}
        listings={listings}
        empty={empty}
        query={{
          isPending: !loaded,
          isError: failing,
          isFetching: false,
          refetch: async () => savedEngine()?.catchUp(),
        }}
        renderCard={(listing) =>
          chosen ? (
            <ChoiceCard
              listing={listing}
              chosen={chosen.includes(listing.id)}
              onToggle={() => toggle(listing.id, chosen)}
            />
          ) : (
            <SavedCard listing={listing} />
          )
        }
      />
      {chosen && <SelectionTray ids={chosen} />}
    </Screen>
  );
}

export function SavedTab(): ReactElement {
  const t = useT();
  const memberId = useMemberId();
  if (memberId) return <MemberSaved key={memberId} />;
  return (
    <Screen title={t('saved.title')} width="wide" scroll>
      <Blank
        icon="heart-outline"
        title={t('saved.guestTitle')}
        message={t('saved.empty')}
        action={{ label: t('signIn.title'), onPress: () => openGate() }}
      />
    </Screen>
  );
}
