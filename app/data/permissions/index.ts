export { useNotificationPermission } from './hooks';
export { requestNotificationPermission } from './notifications';
