import { onAccountChange } from '@/auth';
import { cache } from '@/storage';

export interface Draft {
  text: string;
  /** Set once this very text has been sent, so that sending it again cannot make a second message. */
  sendId?: string;
}

const PREFIX = 'chat-draft.';

export function storedDraft(threadId: string): Draft {
  return JSON.parse(cache.getString(PREFIX + threadId) ?? '{"text":""}');
}

export function storeDraft(threadId: string, draft: Draft): void {
  if (draft.text) cache.set(PREFIX + threadId, JSON.stringify(draft));
  else cache.remove(PREFIX + threadId);
}

onAccountChange(() => {
  for (const key of cache.getAllKeys()) if (key.startsWith(PREFIX)) cache.remove(key);
});
