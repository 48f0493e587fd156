import { useEffect } from 'react';
import { useForeground } from '@/socket';
import { openSettings, readPermission } from './permission';
import { notePermission, useKnownPermission, type PermissionState } from './permission-state';

const read = (): void => void readPermission().then(notePermission);

/** Read again on each return to the app, since people change it in the device's settings. */
export function useNotificationPermission(): { status: PermissionState; openSettings: () => void } {
  useEffect(read, []);
  useForeground(read);
  return { status: useKnownPermission().status ?? 'undetermined', openSettings };
}
