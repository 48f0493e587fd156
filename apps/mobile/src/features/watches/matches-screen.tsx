import type { Watch } from '@haabaan/core/watches';
import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { BrowseList, HomeCard } from '@/features/listings';
import { useFormats, useLanguage, useT } from '@/i18n';
import { useOnline } from '@/lib';
import { Blank, IconButton, Notice, Screen, Text } from '@/ui';
import { editorPath, searchPath, WATCHES_PATH } from './paths';
import { useMatches, useWatches } from './queries';
import { summaryOf } from './summary';
import { WithoutWatch } from './without-watch';

function Matches({ watch }: { watch: Watch }): ReactElement {
  const t = useT();
  const formats = useFormats();
  const language = useLanguage();
  const online = useOnline();
  const query = useMatches(watch);
  const { listings, matchedAt } = useMemo(() => {
    const items = query.data?.pages.flatMap((page) => page.items) ?? [];
    return {
      listings: items.map(({ listing }) => listing),
      matchedAt: new Map(items.map((item) => [item.listing.id, item.matchedAt])),
    };
  }, [query.data]);

  return (
    <Screen
      title={watch.name}
      back={WATCHES_PATH}
      width="wide"
      actions={
        <IconButton
          kind="filled"
          icon="create-outline"
          label={t('watches.editTitle')}
          href={editorPath(watch.id)}
          disabled={!online}
        />
      }
    >
      <BrowseList
        listings={listings}
        query={query}
        header={
          <View className="gap-3 pb-2">
            <Text variant="note" tone="muted">
              {summaryOf(watch, language)}
            </Text>
            {!watch.active && <Notice icon="pause-circle-outline" message={t('watches.paused')} />}
          </View>
        }
        renderCard={(listing) => (
          <HomeCard
            listing={listing}
            note={
              <Text variant="note" tone="muted">
                {t('watches.matched', { date: formats.date(matchedAt.get(listing.id)!) })}
              </Text>
            }
          />
        )}
        empty={
          <Blank
            icon="notifications-outline"
            title={t('watches.noMatches')}
            message={t('watches.noMatchesHint')}
            action={{ label: t('watches.searchNow'), onPress: () => router.dismissTo(searchPath(watch)) }}
          />
        }
      />
    </Screen>
  );
}

export function MatchesScreen({ watchId }: { watchId: string }): ReactElement {
  const list = useWatches();
  const watch = list.data?.find(({ id }) => id === watchId);
  return watch ? <Matches key={watch.id} watch={watch} /> : <WithoutWatch list={list} />;
}
