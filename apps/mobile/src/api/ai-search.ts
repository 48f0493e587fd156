import type { AiSearchAnswer, AiSearchRequest, Quota } from '@haabaan/core/ai-search';
import { preferences } from '@/storage';
import { call } from './client';
import { looseUuid } from './random-id';

const DEVICE_ID = 'device-id';

/** A guest's searches are counted by this. */
function deviceHeader(): Record<string, string> {
  const id = preferences.getString(DEVICE_ID) ?? looseUuid();
  preferences.set(DEVICE_ID, id);
  return { 'X-Device-Id': id };
}

export function searchByText(body: AiSearchRequest): Promise<AiSearchAnswer> {
  return call('POST', '/ai-search', { body, headers: deviceHeader() });
}

export async function readSearchQuota(signal: AbortSignal): Promise<Quota> {
  return (await call<{ quota: Quota }>('GET', '/ai-search/quota', { headers: deviceHeader(), signal })).quota;
}
