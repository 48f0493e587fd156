import type { Quota } from '@haabaan/core/ai-search';
import type { Thread, ThreadPage, TranscriptPage } from '@haabaan/core/concierge';
import { call } from './client';

const threadPath = (id: string): string => `/threads/${encodeURIComponent(id)}`;

export const postThread = (contextListingId?: string): Promise<Thread> =>
  call('POST', '/threads', { body: { contextListingId } });

export const readThreads = (cursor: string, signal: AbortSignal): Promise<ThreadPage> =>
  call('GET', '/threads', { query: { cursor: cursor || undefined }, signal });

export const readThread = (id: string, cursor: string, signal: AbortSignal): Promise<TranscriptPage> =>
  call('GET', threadPath(id), { query: { cursor: cursor || undefined }, signal });

export const eraseThread = (id: string): Promise<void> => call('DELETE', threadPath(id));

export async function readChatQuota(signal: AbortSignal): Promise<Quota> {
  return (await call<{ quota: Quota }>('GET', '/threads/quota', { signal })).quota;
}
