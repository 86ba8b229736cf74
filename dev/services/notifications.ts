import type {
  LocalNotification,
  NotificationService,
  NotificationTarget,
  ScheduledNotification,
} from '@app/platform';
import { createBufferedEmitter } from '@app/platform/events';

export interface FakeNotifications extends NotificationService {
  listDisplayed(): LocalNotification[];
  /** A press before the app subscribes simulates a cold start. */
  press(target: NotificationTarget): void;
}

export function createFakeNotifications(): FakeNotifications {
  const displayed = new Map<string, LocalNotification>();
  const scheduled = new Map<string, ScheduledNotification>();
  const presses = createBufferedEmitter<NotificationTarget>();
  return {
    listDisplayed: () => [...displayed.values()],
    press: presses.emit,
    async display(notification) {
      displayed.set(notification.id, notification);
    },
    async schedule(notification) {
      scheduled.set(notification.id, notification);
    },
    listScheduled: async () => [...scheduled.values()],
    async cancel(id) {
      displayed.delete(id);
      scheduled.delete(id);
    },
    async cancelAll() {
      displayed.clear();
      scheduled.clear();
    },
    subscribeToPress: presses.subscribe,
  };
}
