export const AlertBridge = (): null => null;
export { useNotificationPermission } from './use-notification-permission';
