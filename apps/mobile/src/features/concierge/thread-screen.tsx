import { useQueryClient } from '@tanstack/react-query';
import { useMemo, type ReactElement } from 'react';
import { CallFailure } from '@/api/client';
import { eraseThread } from '@/api/concierge';
import { useMemberId } from '@/auth';
import { useT } from '@/i18n';
import { useOnline } from '@/lib';
import { askToConfirm, Blank, goBack, IconButton, Loading, RetryRow, Screen, showToast } from '@/ui';
import { Composer } from './composer';
import { storeDraft } from './drafts';
import { NextPageButton } from './next-page';
import { threadsKey, transcriptKey, useTranscript } from './queries';
import { useSending } from './sending';
import { GuestConcierge } from './guest-view';
import { Transcript } from './transcript';

const ALL_THREADS = '/concierge';

function Chat({ memberId, threadId }: { memberId: string; threadId: string }): ReactElement {
  const t = useT();
  const online = useOnline();
  const client = useQueryClient();
  const query = useTranscript(memberId, threadId);
  const pages = query.data?.pages;
  const messages = useMemo(() => [...(pages ?? [])].reverse().flatMap((page) => page.messages), [pages]);
  const sending = useSending(threadId, messages, () => void query.refetch());
  const frame = { title: t('tabs.concierge'), back: ALL_THREADS };

  async function erase(): Promise<void> {
    const question = {
      title: t('concierge.deleteTitle'),
      message: t('concierge.deleteHint'),
      confirmLabel: t('common.delete'),
      destructive: true,
    };
    if (!(await askToConfirm(question))) return;
    try {
      await eraseThread(threadId);
    } catch {
      return showToast(t('concierge.notDeleted'));
    }
    goBack(ALL_THREADS);
    storeDraft(threadId, { text: '' });
    client.removeQueries({ queryKey: transcriptKey(memberId, threadId) });
    await client.invalidateQueries({ queryKey: threadsKey(memberId) });
  }

  if (query.error instanceof CallFailure && [400, 404].includes(query.error.status ?? 0)) {
    return (
      <Screen scroll {...frame}>
        <Blank
          icon="chatbubbles-outline"
          title={t('concierge.missing')}
          message={t('concierge.missingHint')}
          action={{ label: t('concierge.allChats'), href: ALL_THREADS }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      {...frame}
      actions={
        messages.length > 0 && (
          <IconButton
            icon="trash-outline"
            tone="muted"
            label={t('concierge.delete')}
            className="-mr-2"
            disabled={!online}
            onPress={() => void erase()}
          />
        )
      }
      footer={<Composer sending={sending} />}
    >
      {query.isError && online && <RetryRow className="px-4 pb-2" onRetry={query.refetch} />}
      {pages ? (
        <Transcript
          pages={pages}
          messages={messages}
          sending={sending}
          earlier={<NextPageButton query={query} label={t('concierge.earlier')} />}
        />
      ) : (
        !query.isError && <Loading />
      )}
    </Screen>
  );
}

export function ThreadScreen({ threadId }: { threadId: string }): ReactElement {
  const memberId = useMemberId();
  return memberId ? (
    <Chat key={`${memberId} ${threadId}`} memberId={memberId} threadId={threadId} />
  ) : (
    <GuestConcierge back={ALL_THREADS} />
  );
}
