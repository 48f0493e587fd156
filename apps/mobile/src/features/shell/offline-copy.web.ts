import { translate } from '@/i18n';
import { showToast } from '@/ui';

const OFFER_MS = 60_000;

/** Installs the service worker, and offers a reload when it has fetched a new release. */
export function keepOfflineCopy(): void {
  // Browsers give service workers to https and loopback only.
  const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;
  if (__DEV__ || !workers) return;

  let installed = !!workers.controller;
  workers.addEventListener('controllerchange', () => {
    if (installed) {
      showToast(translate('shell.newRelease'), {
        action: { label: translate('shell.reload'), onPress: () => location.reload() },
        durationMs: OFFER_MS,
      });
    }
    installed = true;
  });

  // A failure costs only the offline copy, and the next return to the tab tries again.
  const install = (): void =>
    void workers
      .register('/sw.js')
      .then((registration) => registration.update())
      .catch(() => {});
  install();
  document.addEventListener('visibilitychange', () => !document.hidden && install());
}
