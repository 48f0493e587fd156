import { bangkokDay } from '@haabaan/core/calendar';
import type { Thread } from '@haabaan/core/concierge';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMemberId } from '@/auth';
import { useFormats, useT } from '@/i18n';
import { useOnline } from '@/lib';
import { Blank, Button, Icon, Loading, Notice, RetryRow, Screen, Tap, Text } from '@/ui';
import { NextPageButton } from './next-page';
import { threadRoute, useOpenThread } from './open-thread';
import { useThreads } from './queries';
import { GuestConcierge } from './guest-view';

function ThreadRow({ thread }: { thread: Thread }): ReactElement {
  const formats = useFormats();
  const today = bangkokDay(thread.updatedAt) === bangkokDay(Date.now());
  return (
    <Tap
      still
      href={threadRoute(thread.id)}
      className="flex-row items-center gap-3 rounded-card bg-card p-4 web:hover:bg-recess"
    >
      <View className="h-11 w-11 items-center justify-center rounded-full bg-tint">
        <Icon name={thread.contextListingId ? 'home-outline' : 'chatbubble-outline'} tone="link" />
      </View>
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text variant="callout" weight="semibold" numberOfLines={1} className="flex-1">
            {thread.title}
          </Text>
          <Text variant="caption" tone="muted">
            {today ? formats.time(thread.updatedAt) : formats.date(thread.updatedAt)}
          </Text>
        </View>
        <Text variant="note" tone="muted" numberOfLines={2}>
          {thread.preview}
        </Text>
      </View>
    </Tap>
  );
}

function MemberThreads({ memberId }: { memberId: string }): ReactElement {
  const t = useT();
  const online = useOnline();
  const query = useThreads(memberId);
  const { open, opening } = useOpenThread();
  const threads = query.data?.pages.flatMap((page) => page.items);
  const start = { label: t('concierge.newChat'), disabled: !online, busy: opening, onPress: () => open() };
  const empty = threads?.length === 0;
  return (
    <Screen
      scroll
      title={t('tabs.concierge')}
      actions={!empty && <Button small icon="add" cramped="label" {...start} />}
    >
      <View className="grow gap-2">
        {!online && <Notice icon="cloud-offline-outline" message={t('concierge.offline')} />}
        {query.isError && online && <RetryRow onRetry={query.refetch} />}
        {query.isPending && <Loading />}
        {empty && (
          <Blank
            icon="chatbubbles-outline"
            title={t('concierge.intro')}
            message={t('concierge.introHint')}
            action={start}
          />
        )}
        {threads?.map((thread) => (
          <ThreadRow key={thread.id} thread={thread} />
        ))}
        <NextPageButton query={query} label={t('concierge.older')} />
      </View>
    </Screen>
  );
}

export function ThreadList(): ReactElement {
  const memberId = useMemberId();
  return memberId ? <MemberThreads memberId={memberId} /> : <GuestConcierge />;
}
