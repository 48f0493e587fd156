import type { SystemNotice } from './notice';

// Browsers give service workers to https and loopback only.
const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;

let openInPage: ((path: string) => void) | undefined;

/**
 * Through the service worker where there is one: Chrome on Android has no other way, and its notifications still
 * open after the tab has closed. `public/notification-click.js` answers their taps.
 */
export async function showNotice({ id, title, path }: SystemNotice): Promise<void> {
  const registration = await workers?.getRegistration();
  if (registration?.active) return registration.showNotification(title, { tag: id, data: { path } });
  const notification = new Notification(title, { tag: id });
  notification.onclick = () => {
    notification.close();
    window.focus();
    openInPage?.(path);
  };
}

export async function clearNotices(): Promise<void> {
  const registration = await workers?.getRegistration();
  for (const notification of (await registration?.getNotifications()) ?? []) notification.close();
}

export function onNoticeTap(open: (path: string) => void): () => void {
  const hear = ({ data }: MessageEvent<{ tappedPath?: string } | null>): void => {
    if (data?.tappedPath) open(data.tappedPath);
  };
  openInPage = open;
  workers?.addEventListener('message', hear);
  return () => {
    openInPage = undefined;
    workers?.removeEventListener('message', hear);
  };
}
