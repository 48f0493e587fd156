import { router } from 'expo-router';
import { useEffect } from 'react';
import { putPushToken } from '@/api/watches';
import { onAccountChange, useMemberId } from '@/auth';
import { useOnline } from '@/lib';
import { useForeground, useSocketConnect, useSocketEvent } from '@/socket';
import { collectInBackground } from './background';
import { collectAlerts, deliverAlert } from './deliver';
import { localGateway } from './gateway';
import { useKnownPermission } from './permission-state';
import { clearNotices, onNoticeTap } from './tray';
import { useNotificationPermission } from './use-notification-permission';

// The server keeps an alert until it is acknowledged, so a failure here costs only time.
const laterThen = (): void => {};
const collect = (): void => void collectAlerts().catch(laterThen);

async function sendToken(): Promise<void> {
  const token = await localGateway.register();
  if (token) await putPushToken(token);
}

/** Turns the member's alerts into system notifications, and their taps into screens. Mount it once. */
export function AlertBridge(): null {
  const [memberId, online] = [useMemberId(), useOnline()];
  const wanted = useNotificationPermission().status === 'granted' && !!memberId;
  const known = !!useKnownPermission().status;

  useSocketEvent('alert:new', localGateway.fire);
  useEffect(() => localGateway.onReceive((alert) => void deliverAlert(alert).catch(laterThen)), []);
  useSocketConnect(collect);
  useForeground(collect);
  useEffect(() => {
    if (wanted && online) void sendToken().then(collect, laterThen);
  }, [wanted, online, memberId]);
  useEffect(() => {
    if (known) collectInBackground(wanted).catch(laterThen);
  }, [known, wanted]);

  useEffect(() => onNoticeTap((path) => router.navigate(path)), []);
  // Notifications name a member's watches, which the next person at this device should not read.
  useEffect(() => onAccountChange(({ member }) => member || void clearNotices().catch(laterThen)), []);
  return null;
}
