import type { MatchPage, Watch, WatchChanges, WatchDraft } from '@haabaan/core/watches';
import {
  focusManager,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { CallFailure } from '@/api/client';
import { queryClient } from '@/api/query-client';
import { eraseWatch, patchWatch, postWatch, readMatches, readWatches } from '@/api/watches';
import { currentMember, useMemberId } from '@/auth';
import { useSocketConnect, useSocketEvent } from '@/socket';

const watchesKey = (memberId = currentMember()?.id): unknown[] => ['member', memberId, 'watches'];

/** Stops any read under way first: it may have begun before the change, and a first read is not replaced by itself. */
async function reloadWatches(): Promise<void> {
  const queryKey = watchesKey();
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

export const isGone = (error: unknown): boolean => error instanceof CallFailure && error.status === 404;

/** The member's watches, with counts that follow the server. A guest has no data. */
export function useWatches(): UseQueryResult<Watch[]> {
  const memberId = useMemberId();
  useSocketEvent('watches:changed', () => void reloadWatches());
  useSocketConnect(() => void reloadWatches());
  return useQuery({
    queryKey: watchesKey(memberId),
    queryFn: ({ signal }) => readWatches(signal),
    enabled: !!memberId,
    staleTime: 0,
  });
}

/** Shows a change as soon as the server has taken it, without waiting for the list. */
async function thenShow<Answer>(
  change: Promise<Answer>,
  edit: (watches: Watch[], answer: Answer) => Watch[],
): Promise<Answer> {
  const queryKey = watchesKey();
  const answer = await change;
  queryClient.setQueryData<Watch[]>(queryKey, (watches) => watches && edit(watches, answer));
  void reloadWatches();
  return answer;
}

const without = (watches: Watch[], id: string): Watch[] => watches.filter((watch) => watch.id !== id);

export const createWatch = (draft: WatchDraft): Promise<Watch> =>
  thenShow(postWatch(draft), (watches, made) => [made, ...without(watches, made.id)]);

export const updateWatch = (id: string, changes: WatchChanges): Promise<Watch> =>
  thenShow(patchWatch(id, changes), (watches, changed) => watches.map((each) => (each.id === id ? changed : each)));

export function removeWatch(id: string): Promise<void> {
  const erased = eraseWatch(id).catch((error: unknown) => (isGone(error) ? undefined : Promise.reject(error)));
  return thenShow(erased, (watches) => without(watches, id));
}

/** Reading matches resets their count, so they are read only while someone is looking at them. */
export function useMatches({ id, unseenCount }: Watch): UseInfiniteQueryResult<InfiniteData<MatchPage>> {
  const focused = useIsFocused();
  const query = useInfiniteQuery({
    queryKey: ['member', useMemberId(), 'matches', id],
    queryFn: async ({ pageParam, signal }) => {
      const page = await readMatches(id, pageParam, signal);
      if (!pageParam) void reloadWatches();
      return page;
    },
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    enabled: focused,
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: () => focusManager.isFocused(),
    gcTime: 0,
    meta: { stored: false },
  });
  const { refetch } = query;
  useEffect(() => {
    if (unseenCount > 0 && focused && focusManager.isFocused()) void refetch({ cancelRefetch: false });
  }, [unseenCount, focused, refetch]);
  return query;
}
