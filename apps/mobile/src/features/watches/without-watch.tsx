import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useMemberId } from '@/auth';
import { useT } from '@/i18n';
import { Blank, Loading, RetryRow, Screen } from '@/ui';
import { GuestIntro } from './intro';
import { WATCHES_PATH } from './paths';

/** What a watch's own screens show when the list does not hold it: not yet, not for a guest, or not any more. */
export function WithoutWatch({ list }: { list: UseQueryResult<unknown> }): ReactElement {
  const t = useT();
  if (!useMemberId()) return <GuestIntro back={WATCHES_PATH} />;
  const action = { label: t('watches.toWatches'), onPress: () => router.dismissTo(WATCHES_PATH) };
  let content = <Blank icon="notifications-off-outline" title={t('watches.gone')} action={action} />;
  if (list.isPending || list.fetchStatus !== 'idle') content = <Loading />;
  else if (list.isError) content = <RetryRow onRetry={list.refetch} />;
  return (
    <Screen scroll title={t('tabs.watches')} back={WATCHES_PATH}>
      {content}
    </Screen>
  );
}
