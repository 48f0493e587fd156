import { translate } from '@/i18n';
import { showToast } from '@/ui';
import type { PermissionState } from './permission-state';

export async function readPermission(): Promise<PermissionState> {
  if (typeof Notification === 'undefined') return 'denied';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

export async function askPermission(): Promise<void> {
  await Notification.requestPermission();
}

/** A page cannot open the browser's settings, so it says where they are. */
export function openSettings(): void {
  showToast(translate('alerts.browserSettings'));
}
