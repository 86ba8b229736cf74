import type { Unsubscribe } from './system';

/** The record that opens when a notification is pressed. */
export interface NotificationTarget {
  type: 'item' | 'thread';
  id: string;
}

export interface LocalNotification {
  /** Reusing an id replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface ScheduledNotification extends LocalNotification {
  /** Milliseconds since the epoch; must be in the future. */
  timestamp: number;
}

/** Needs the `notifications` permission of PermissionService. */
export interface NotificationService {
  display(notification: LocalNotification): Promise<void>;
  schedule(notification: ScheduledNotification): Promise<void>;
  listScheduled(): Promise<ScheduledNotification[]>;
  /** Removes a scheduled or displayed notification. */
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /**
   * A press with no subscriber, such as the one that launched the app, is
   * delivered once to the next subscriber.
   */
  subscribeToPress(listener: (target: NotificationTarget) => void): Unsubscribe;
}
