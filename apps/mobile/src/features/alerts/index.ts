export { AlertBridge } from './alert-bridge';
export { registerForAlerts } from './gateway';
export { matchesPath } from './notice';
export { PermissionBanner } from './permission-banner';
export { useNotificationPermission } from './use-notification-permission';
