import { useCallback, useEffect, useState } from 'react';
import { useForeground } from '@/socket';
import { openSettings, readPermission } from './permission';
import type { PermissionState } from './permission-state';

/** Read again on each return to the app, since people change it in the device's settings. */
export function useNotificationPermission(): { status: PermissionState; openSettings: () => void } {
  const [status, setStatus] = useState<PermissionState>('undetermined');
  const read = useCallback(() => void readPermission().then(setStatus), []);
  useEffect(read, [read]);
  useForeground(read);
  return { status, openSettings };
}
