import type { SavedChange } from '@haabaan/core/saved';
import { useEffect, useRef } from 'react';
import { onOnlineChange, useOnline } from '@/lib';
import { useForeground, useSocketConnect, useSocketEvent } from '@/socket';
import { lendDetails, storeDetails } from './offline-details';
import { followMembers, savedEngine, useSaved } from './saved-state';

/** Every member hears of a changed catalogue at once, so their calls are spread over this long. */
const SPREAD_MS = 2000;
const DETAILS_AFTER_MS = 1000;

const catchUp = (): void => void savedEngine()?.catchUp();

function useStoredDetails(): void {
  const online = useOnline();
  const { items, loaded } = useSaved();
  useEffect(() => {
    if (!online || !loaded) return;
    const abort = new AbortController();
    // A failure is made good after the next change or catch-up.
    const timer = setTimeout(() => storeDetails(abort.signal).catch(() => {}), DETAILS_AFTER_MS);
    return () => {
      clearTimeout(timer);
      abort.abort();
    };
  }, [items, loaded, online]);
}

/** Mounted once. Ties the member's saved listings to the socket, the network and the app's return to the front. */
export function SavedSync(): null {
  const planned = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(followMembers, []);
  useEffect(lendDetails, []);
  useEffect(() => onOnlineChange((online) => online && catchUp()), []);
  useEffect(() => () => clearTimeout(planned.current), []);
  useSocketConnect(catchUp);
  useForeground(catchUp);
  useSocketEvent<SavedChange>('saved:changed', (change) => savedEngine()?.receive(change));
  useSocketEvent('listings:changed', () => {
    if (useSaved.getState().items.size === 0) return;
    planned.current ??= setTimeout(() => {
      planned.current = undefined;
      catchUp();
    }, Math.random() * SPREAD_MS);
  });
  useStoredDetails();
  return null;
}
