import type { Socket } from 'socket.io-client';
import { SERVER_URL } from '@/api/client';
import { isSessionEnd, sessionToken } from '@/auth';
import { translate } from '@/i18n';
import { showToast } from '@/ui';
import { loadSocketLibrary } from './library';

const LONGEST_PAUSE_MS = 30_000;

type Listener = (name: string, payload: unknown) => void;

export const socketListeners = new Set<Listener>();
const announce: Listener = (name, payload) => socketListeners.forEach((listener) => listener(name, payload));

let current: Socket | null = null;

/** The member's socket, which may be reconnecting. Null for a guest and while offline. */
export const currentSocket = (): Socket | null => current;

/** Connects as the member and stays connected. Returns the way to stop. */
export function holdConnection(): () => void {
  let socket: Socket | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let token: string | undefined;
  let [failures, stopped] = [0, false];

  function tryAgain(refused?: string): void {
    if (stopped) return;
    const pause = Math.min(LONGEST_PAUSE_MS, 250 * 2 ** failures++) * (0.5 + Math.random());
    clearTimeout(retry);
    retry = setTimeout(() => void connect(refused), pause);
  }

  async function create(): Promise<Socket> {
    // Reconnecting is ours, because each try may need a new token.
    const io = await loadSocketLibrary();
    return io(SERVER_URL, {
      autoConnect: false,
      forceNew: true,
      reconnection: false,
      transports: ['websocket', 'polling'],
      tryAllTransports: true,
    })
      .onAny(announce)
      .on('connect', () => {
        failures = 0;
        announce('connect', undefined);
      })
      .on('connect_error', ({ message }) => tryAgain(message === 'unauthorized' ? token : undefined))
      .on('disconnect', (reason) => {
        announce('disconnect', reason);
        // The server cuts off a session that has ended. A refresh finds out whether this one has.
        tryAgain(reason === 'io server disconnect' ? token : undefined);
      });
  }

  async function connect(refused?: string): Promise<void> {
    try {
      socket ??= await create();
      token = (await sessionToken(refused)) ?? undefined;
      if (stopped) return;
      socket.auth = { token };
      current = socket.connect();
    } catch (error) {
      if (isSessionEnd(error)) showToast(translate('signIn.signedOut'));
      else tryAgain();
    }
  }

  void connect();
  return () => {
    stopped = true;
    clearTimeout(retry);
    socket?.disconnect();
    current = null;
  };
}
