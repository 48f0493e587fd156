import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useReducer } from 'react';
import { useMemberId } from '@/auth';
import { useOnline } from '@/lib';
import { currentSocket, holdConnection, socketListeners } from './connection';

export { currentSocket };

/** Hears one of the server's events, or `connect` or `disconnect`, across reconnections and accounts. */
export function useSocketEvent<Payload>(name: string, handler: (payload: Payload) => void): void {
  const handle = useEffectEvent(handler);
  useEffect(() => {
    const listener = (heard: string, payload: unknown): void => {
      if (heard === name) handle(payload as Payload);
    };
    socketListeners.add(listener);
    return () => void socketListeners.delete(listener);
  }, [name]);
}

/** Runs on each connection and reconnection, which is the time to fetch what was missed. */
export function useSocketConnect(handler: () => void): void {
  useSocketEvent('connect', handler);
}

/** Runs each time that the app, or the browser tab, comes to the front. */
export function useForeground(handler: () => void): void {
  const handle = useEffectEvent(handler);
  useEffect(() => focusManager.subscribe((focused) => focused && handle()), []);
}

/** Holds a socket open while a member is signed in and online. Call it once. */
export function useMemberConnection(): void {
  const [memberId, online] = [useMemberId(), useOnline()];
  const [attempt, startOver] = useReducer((count: number) => count + 1, 0);
  useForeground(() => currentSocket()?.connected || startOver());
  useEffect(() => (memberId && online ? holdConnection() : undefined), [memberId, online, attempt]);
}
