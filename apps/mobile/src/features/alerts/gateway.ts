import type { WatchAlert } from '@haabaan/core/watches';
import { looseUuid } from '@/api/random-id';
import { preferences } from '@/storage';
import { askPermission, readPermission } from './permission';
import { notePermission } from './permission-state';

/** How alerts reach this device. A push vendor would be another version of it. */
export interface PushGateway {
  /** Asks for permission if it has not been asked. Null unless it is granted. */
  register: () => Promise<string | null>;
  /** Returns the way to stop. */
  onReceive: (handler: (alert: WatchAlert) => void) => () => void;
}

const TOKEN = 'push-token';
const handlers = new Set<(alert: WatchAlert) => void>();

/** No vendor: its token is made up, and it hands on whatever our own socket, or a test, fires at it. */
export const localGateway: PushGateway & { fire: (alert: WatchAlert) => void } = {
  async register() {
    if ((await readPermission()) === 'undetermined') await askPermission();
    if (notePermission(await readPermission()) !== 'granted') return null;
    if (!preferences.contains(TOKEN)) preferences.set(TOKEN, `local-${looseUuid()}`);
    return preferences.getString(TOKEN)!;
  },
  onReceive(handler) {
    handlers.add(handler);
    return () => void handlers.delete(handler);
  },
  fire: (alert) => handlers.forEach((handler) => handler(alert)),
};

/** Call it from a press: browsers show their prompt for nothing else. `AlertBridge` then sends the token. */
export const registerForAlerts = (): void => void localGateway.register();
