import { MAX_WATCHES } from '@haabaan/core/watches';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMemberId } from '@/auth';
import { PermissionBanner } from '@/features/alerts';
import { useT } from '@/i18n';
import { useOnline } from '@/lib';
import { IconButton, Loading, Notice, RetryRow, Screen } from '@/ui';
import { GuestIntro, Intro } from './intro';
import { NEW_WATCH_PATH } from './paths';
import { useWatches } from './queries';
import { WatchRow } from './watch-row';

export function WatchesTab(): ReactElement {
  const t = useT();
  const online = useOnline();
  const { data: watches, isError, isPending, refetch } = useWatches();
  if (!useMemberId()) return <GuestIntro />;

  const full = !!watches && watches.length >= MAX_WATCHES;
  const add = { disabled: !online || full, onPress: () => router.push(NEW_WATCH_PATH) };
  return (
    <Screen
      scroll
      title={t('tabs.watches')}
      actions={<IconButton kind="primary" icon="add" label={t('watches.new')} {...add} />}
    >
      <View className="grow gap-3">
        {!online && <Notice icon="cloud-offline-outline" message={t('watches.offline')} />}
        <PermissionBanner waiting={!!watches?.some(({ notify, active }) => notify && active)} />
        {full && <Notice icon="information-circle-outline" message={t('watches.full', { max: MAX_WATCHES })} />}
        {isError && online && <RetryRow onRetry={refetch} />}
        {isPending && <Loading />}
        {watches?.length === 0 && <Intro label={t('watches.create')} {...add} />}
        {watches?.map((watch) => (
          <WatchRow key={watch.id} watch={watch} />
        ))}
      </View>
    </Screen>
  );
}
