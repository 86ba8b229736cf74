export { requestReminderPermission } from './permission';
