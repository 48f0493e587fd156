import type { ChatReply, ThreadPage, TranscriptPage } from '@haabaan/core/concierge';
import {
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { readThread, readThreads } from '@/api/concierge';
import { useSocketConnect, useSocketEvent } from '@/socket';

type Paged<Page> = UseInfiniteQueryResult<InfiniteData<Page>>;

export const threadsKey = (memberId: string): string[] => ['member', memberId, 'threads'];
export const transcriptKey = (memberId: string, threadId: string): string[] => ['member', memberId, 'thread', threadId];

// Cited listings may have gone since the last look, and another device may have written.
const PAGING = {
  initialPageParam: '',
  staleTime: 0,
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
};

export function useThreads(memberId: string): Paged<ThreadPage> {
  const query = useInfiniteQuery({
    queryKey: threadsKey(memberId),
    queryFn: ({ pageParam, signal }) => readThreads(pageParam, signal),
    ...PAGING,
  });
  useSocketEvent('chat:reply', () => void query.refetch());
  useSocketConnect(() => void query.refetch());
  return query as Paged<ThreadPage>;
}

function withReply(page: TranscriptPage, reply: ChatReply): TranscriptPage {
  const { messageId: id, text, citedListingIds, createdAt, question } = reply;
  if (page.messages.some((message) => message.id === id)) return page;
  return {
    ...page,
    messages: [
      ...page.messages,
      question,
      { id, role: 'assistant', text, citedListingIds, createdAt, sendId: question.sendId },
    ],
    listings: [...page.listings.filter((listing) => !citedListingIds.includes(listing.id)), ...reply.listings],
  };
}

/** A thread's messages, latest page first, with replies added as they arrive. */
export function useTranscript(memberId: string, threadId: string): Paged<TranscriptPage> {
  const client = useQueryClient();
  const queryKey = transcriptKey(memberId, threadId);
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => readThread(threadId, pageParam, signal),
    ...PAGING,
  });
  useSocketConnect(() => void query.refetch());
  useSocketEvent<ChatReply>('chat:reply', (reply) => {
    if (reply.threadId !== threadId) return;
    client.setQueryData<InfiniteData<TranscriptPage>>(
      queryKey,
      (data) =>
        data && { ...data, pages: data.pages.map((page, index) => (index === 0 ? withReply(page, reply) : page)) },
    );
    // A read that began before the reply was stored would take it away again.
    if (client.isFetching({ queryKey })) void query.refetch();
  });
  return query as Paged<TranscriptPage>;
}
