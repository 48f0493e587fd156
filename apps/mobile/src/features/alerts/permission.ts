import * as Linking from 'expo-linking';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { preferences } from '@/storage';
import type { PermissionState } from './permission-state';
import { prepareChannel } from './tray';

const ASKED = 'notifications-asked';

export async function readPermission(): Promise<PermissionState> {
  const { status, canAskAgain } = await getPermissionsAsync();
  // From Android 13, an app that has never asked is reported as denied.
  return status === 'denied' && canAskAgain && !preferences.getBoolean(ASKED) ? 'undetermined' : status;
}

export async function askPermission(): Promise<void> {
  // Android shows its prompt only once the app has a channel.
  await prepareChannel();
  await requestPermissionsAsync();
  preferences.set(ASKED, true);
}

export function openSettings(): void {
  void Linking.openSettings();
}
