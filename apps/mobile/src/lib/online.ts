import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

export const isOnline = (): boolean => onlineManager.isOnline();

/** Calls back at each change. Returns the way to stop. */
export const onOnlineChange = (listener: (online: boolean) => void): (() => void) => onlineManager.subscribe(listener);

export function useOnline(): boolean {
  return useSyncExternalStore(onOnlineChange, isOnline);
}
