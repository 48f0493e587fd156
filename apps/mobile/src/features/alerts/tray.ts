import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { translate } from '@/i18n';
import type { SystemNotice } from './notice';

const CHANNEL = 'matches';

// Without a handler, a notification is dropped while the app is in front.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Calling it again only renames the channel, so its name follows the language. */
export async function prepareChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: translate('alerts.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export async function showNotice({ id, title, path }: SystemNotice): Promise<void> {
  await prepareChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, data: { path }, sound: true },
    trigger: { channelId: CHANNEL },
  });
}

export const clearNotices = (): Promise<void> => Notifications.dismissAllNotificationsAsync();

/** Hears taps, beginning with the one that launched the app. Returns the way to stop. */
export function onNoticeTap(open: (path: string) => void): () => void {
  const follow = (response: Notifications.NotificationResponse | null): void => {
    const path = response?.notification.request.content.data?.path;
    if (typeof path !== 'string') return;
    Notifications.clearLastNotificationResponse();
    open(path);
  };
  follow(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(follow);
  return () => subscription.remove();
}
