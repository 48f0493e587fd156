import type { MatchPage, Watch, WatchAlert, WatchChanges, WatchDraft } from '@haabaan/core/watches';
import { call } from './client';

const pathOf = (id: string): string => `/watches/${encodeURIComponent(id)}`;

export async function readWatches(signal: AbortSignal): Promise<Watch[]> {
  return (await call<{ items: Watch[] }>('GET', '/watches', { signal })).items;
}

export const postWatch = (body: WatchDraft): Promise<Watch> => call('POST', '/watches', { body });
export const patchWatch = (id: string, body: WatchChanges): Promise<Watch> => call('PATCH', pathOf(id), { body });
export const eraseWatch = (id: string): Promise<void> => call('DELETE', pathOf(id));

/** Reading the first page resets the watch's unseen count. */
export const readMatches = (id: string, cursor: string, signal: AbortSignal): Promise<MatchPage> =>
  call('GET', `${pathOf(id)}/matches`, { query: { cursor: cursor || undefined }, signal });

export const readAlerts = async (): Promise<WatchAlert[]> =>
  (await call<{ items: WatchAlert[] }>('GET', '/alerts')).items;
export const acknowledgeAlerts = (ids: string[]): Promise<void> =>
  call('POST', '/alerts/acknowledge', { body: { ids } });
export const putPushToken = (token: string): Promise<void> => call('PUT', '/me/push-token', { body: { token } });
