import { getPermissionsAsync } from 'expo-notifications';
import { Linking } from 'react-native';
import type { PermissionState } from './permission-state';

export async function readPermission(): Promise<PermissionState> {
  return (await getPermissionsAsync()).status;
}

export function openSettings(): void {
  void Linking.openSettings();
}
