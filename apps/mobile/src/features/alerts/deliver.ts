import { ALERTS_PER_CALL, type WatchAlert } from '@haabaan/core/watches';
import { acknowledgeAlerts, readAlerts } from '@/api/watches';
import { currentMember } from '@/auth';
import { translate } from '@/i18n';
import { cache } from '@/storage';
import { matchesPath } from './notice';
import { readPermission } from './permission';
import { showNotice } from './tray';

const SHOWN = 'shown-alerts';
const SHOWN_KEPT = 2 * ALERTS_PER_CALL;

/** An acknowledgement can be lost, and the tabs of one browser each hear every alert. */
const shownIds = (): string[] => cache.getString(SHOWN)?.split(',') ?? [];

/** Alerts that piled up for one watch while the device was away make one notification. */
async function showUnseen(memberId: string, alerts: WatchAlert[]): Promise<void> {
  for (const watchId of new Set(alerts.map((alert) => alert.watchId))) {
    const shown = shownIds();
    const unseen = alerts.filter((alert) => alert.watchId === watchId && !alert.viewed && !shown.includes(alert.id));
    const latest = unseen.at(-1);
    if (!latest || currentMember()?.id !== memberId) continue;
    const count = unseen.reduce((sum, alert) => sum + alert.count, 0);
    const title = translate('alerts.title', { count, name: latest.watchName });
    await showNotice({ id: latest.id, title, path: matchesPath(watchId) });
    cache.set(SHOWN, [...shownIds(), ...unseen.map(({ id }) => id)].slice(-SHOWN_KEPT).join());
  }
}

let lastDelivery: Promise<unknown> = Promise.resolve();

/** One at a time. A device that may not notify acknowledges nothing, which leaves the alerts for one that may. */
function deliver(take: () => Promise<WatchAlert[]>): Promise<number> {
  const memberId = currentMember()?.id;
  const delivery = lastDelivery.then(async () => {
    if (!memberId || (await readPermission()) !== 'granted') return 0;
    const alerts = await take();
    await showUnseen(memberId, alerts);
    if (alerts.length > 0) await acknowledgeAlerts(alerts.map(({ id }) => id));
    return alerts.length;
  });
  lastDelivery = delivery.catch(() => {});
  return delivery;
}

export const deliverAlert = (alert: WatchAlert): Promise<unknown> => deliver(async () => [alert]);

/** Fetches and shows the alerts that the server still holds. */
export async function collectAlerts(): Promise<void> {
  while ((await deliver(readAlerts)) === ALERTS_PER_CALL);
}
