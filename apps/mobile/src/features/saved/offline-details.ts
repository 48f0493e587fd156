import type { Listing, ListingCard } from '@haabaan/core/listing';
import { DETAILS_PER_CALL } from '@haabaan/core/saved';
import { queryClient } from '@/api/query-client';
import { fetchSavedDetails } from '@/api/saved';
import { currentMember } from '@/auth';
import { isOnline } from '@/lib';
import { detailStore } from './detail-store';
import { useSaved } from './saved-state';

const INDEX = 'index.v1';
const WEEK_MS = 7 * 86_400_000;

/** A copy is fetched again when its card shows a change, and weekly for changes that a card does not show. */
function editionOf({ sourceRef, status, priceThb, lastCheckedAt }: ListingCard): string {
  return [sourceRef, status, priceThb, Math.floor(Date.parse(lastCheckedAt) / WEEK_MS)].join();
}

/** Makes the stored details those of the saved listings, fetching only what is missing or has changed. */
export async function storeDetails(signal: AbortSignal): Promise<void> {
  const { items } = useSaved.getState();
  const editions: Record<string, string> = JSON.parse((await detailStore.read(INDEX)) ?? '{}');
  const write = (key: string, value: unknown): Promise<void> =>
    signal.aborted ? Promise.reject(new Error('Called off')) : detailStore.write(key, JSON.stringify(value));

  const unsaved = Object.keys(editions).filter((id) => !items.has(id));
  for (const id of unsaved) {
    await detailStore.remove(id);
    delete editions[id];
  }
  if (unsaved.length > 0) await write(INDEX, editions);

  const due = [...items.values()].map((item) => item.listing).filter((card) => editions[card.id] !== editionOf(card));
  for (let start = 0; start < due.length; start += DETAILS_PER_CALL) {
    const cards = due.slice(start, start + DETAILS_PER_CALL);
    for (const listing of await fetchSavedDetails(cards.map((card) => card.id))) await write(listing.id, listing);
    for (const card of cards) editions[card.id] = editionOf(card);
    await write(INDEX, editions);
  }
}

async function fillIn(card: ListingCard): Promise<void> {
  const stored = await detailStore.read(card.id);
  queryClient.setQueryData<Listing>(['listing', card.id], (shown) => {
    if (shown) return isOnline() ? undefined : { ...shown, ...card };
    return stored ? { ...JSON.parse(stored), ...card } : undefined;
  });
}

/** Gives the detail screen a saved listing's card at once, and its stored details next. Returns the way to stop. */
export function lendDetails(): () => void {
  return queryClient.getQueryCache().subscribe(({ type, query }) => {
    const [kind, id] = query.queryKey as string[];
    const card = kind === 'listing' && id ? useSaved.getState().items.get(id)?.listing : undefined;
    if (!card) return;
    if (type === 'added') queryClient.setQueryData(['member', currentMember()?.id, 'opened-from-saved'], card);
    if (type === 'observerAdded') fillIn(card).catch(() => {});
  });
}
