import { Platform } from 'react-native';

const tapListeners = new Set();
const tasks = new Map();
const fresh = () => ({
  /** Null until the prompt has been answered. */
  allowed: null,
  /** What the person will answer. */
  willAllow: true,
  prompts: 0,
  channels: new Set(),
  /** Every notification shown, oldest first. */
  shown: [],
  scheduled: new Set(),
  lastTap: null,
});

/** The phone's side of notifications and background tasks, as far as the packages' sources describe it. */
export const phone = {
  ...fresh(),
  reset: () => void Object.assign(phone, fresh()),
  titles: () => phone.shown.map(({ content }) => content.title),
  tap(request) {
    phone.lastTap = { notification: { request } };
    for (const listener of tapListeners) listener(phone.lastTap);
  },
  /** Runs the registered background tasks, and gives their results. */
  wake: () => Promise.all([...phone.scheduled].map((name) => tasks.get(name)())),
};

function permission() {
  const android = Platform.OS === 'android';
  if (phone.allowed) return { status: 'granted', canAskAgain: true };
  // Android 13 says "denied" before it has asked, and allows a second prompt.
  if (android) return { status: 'denied', canAskAgain: true };
  return phone.allowed === null
    ? { status: 'undetermined', canAskAgain: true }
    : { status: 'denied', canAskAgain: false };
}

export const notifications = {
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler() {},
  setNotificationChannelAsync: async (id) => void phone.channels.add(id),
  getPermissionsAsync: async () => permission(),
  async requestPermissionsAsync() {
    phone.prompts++;
    phone.allowed = phone.willAllow;
    return permission();
  },
  async scheduleNotificationAsync(request) {
    if (Platform.OS === 'android' && !phone.channels.has(request.trigger.channelId)) throw new Error('No such channel');
    phone.shown.push(request);
  },
  dismissAllNotificationsAsync: async () => void (phone.shown = []),
  getLastNotificationResponse: () => phone.lastTap,
  clearLastNotificationResponse: () => void (phone.lastTap = null),
  addNotificationResponseReceivedListener(listener) {
    tapListeners.add(listener);
    return { remove: () => tapListeners.delete(listener) };
  },
};

export const taskManager = { defineTask: (name, task) => void tasks.set(name, task) };

export const backgroundTask = {
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async (name) => void phone.scheduled.add(name),
  unregisterTaskAsync: async (name) => void phone.scheduled.delete(name),
};
