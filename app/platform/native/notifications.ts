import { Platform } from 'react-native';
import notifee, {
  AndroidImportance,
  type Event,
  EventType,
  type Notification,
  type TriggerNotification,
  TriggerType,
} from '@notifee/react-native';
import { z } from 'zod';

import { i18n } from '@app/i18n';
import { lightColors } from '@app/theme/colors';

import { createBufferedEmitter } from '../events';
import type {
  LocalNotification,
  NotificationService,
  NotificationTarget,
  ScheduledNotification,
} from '../interfaces/notifications';

// Each target type has its own Android channel, which the user can silence.
const CHANNEL_IMPORTANCE = {
  item: AndroidImportance.DEFAULT,
  thread: AndroidImportance.HIGH,
};

// The system keeps a notification across app updates, so its data is validated.
const dataSchema = z
  .object({
    id: z.string(),
    title: z.string(),
    body: z.string(),
    targetType: z.enum(['item', 'thread']),
    targetId: z.string(),
  })
  .transform(({ targetType, targetId, ...content }) => ({
    ...content,
    target: { type: targetType, id: targetId },
  }));

/** On Android, notifee renders title and body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}

async function buildNotification({
  id,
  title,
  body,
  target,
}: LocalNotification): Promise<Notification> {
  await notifee.createChannel({
    id: target.type,
    name: i18n.t(`platform:notificationChannels.${target.type}`),
    importance: CHANNEL_IMPORTANCE[target.type],
    sound: 'default',
  });
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: { id, title, body, targetType: target.type, targetId: target.id },
    android: {
      channelId: target.type,
      smallIcon: 'ic_notification',
      color: lightColors.accentFill,
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

function parseScheduledNotification({
  notification,
  trigger,
}: TriggerNotification): ScheduledNotification[] {
  const { data } = dataSchema.safeParse(notification.data);
  return data && 'timestamp' in trigger
    ? [{ ...data, timestamp: trigger.timestamp }]
    : [];
}

function listenForPresses(onPress: (target: NotificationTarget) => void): void {
  function handlePress(notification: Notification | undefined): void {
    const { data } = dataSchema.safeParse(notification?.data);
    if (data) {
      onPress(data.target);
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS sends the press that launched the app as a foreground event.
  if (Platform.OS === 'android') {
    void notifee
      .getInitialNotification()
      .then(initial => handlePress(initial?.notification));
  }
}

/** Must be called from the entry point, which also runs for a background event. */
export function createNotificationService(): NotificationService {
  const presses = createBufferedEmitter<NotificationTarget>();
  listenForPresses(presses.emit);
  return {
    async display(notification) {
      await notifee.displayNotification(await buildNotification(notification));
    },
    async schedule(notification) {
      // Without alarmManager, Android needs no exact alarm permission.
      await notifee.createTriggerNotification(
        await buildNotification(notification),
        { type: TriggerType.TIMESTAMP, timestamp: notification.timestamp },
      );
    },
    async listScheduled() {
      const triggerNotifications = await notifee.getTriggerNotifications();
      return triggerNotifications.flatMap(parseScheduledNotification);
    },
    cancel: id => notifee.cancelNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
    subscribeToPress: presses.subscribe,
  };
}
