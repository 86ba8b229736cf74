import { Platform } from 'react-native';
import notifee, { EventType } from '@notifee/react-native';

import { createNotificationService } from './notifications';

jest.mock('@notifee/react-native', () => ({
  AndroidImportance: { DEFAULT: 3, HIGH: 4 },
  EventType: { DISMISSED: 0, PRESS: 1 },
  TriggerType: { TIMESTAMP: 0 },
  createChannel: jest.fn(),
  createTriggerNotification: jest.fn(),
  displayNotification: jest.fn(),
  getInitialNotification: jest.fn(),
  getTriggerNotifications: jest.fn(),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
}));

const reminder = {
  id: 'warranty-1',
  title: 'Laptop',
  body: 'Cover ends in 30 days.',
  target: { type: 'item', id: 'item-1' },
};

async function displayNotification(notification) {
  await createNotificationService().display(notification);
  return notifee.displayNotification.mock.lastCall[0];
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  notifee.getInitialNotification.mockResolvedValue(null);
});

it('lists a scheduled notification as it was scheduled', async () => {
  const service = createNotificationService();
  const scheduledReminder = { ...reminder, title: 'B&O', timestamp: 2e12 };
  await service.schedule(scheduledReminder);
  const [notification, trigger] =
    notifee.createTriggerNotification.mock.lastCall;
  notifee.getTriggerNotifications.mockResolvedValue([
    { notification, trigger },
  ]);

  expect(await service.listScheduled()).toEqual([scheduledReminder]);
});

it('creates the channel of a displayed notification', async () => {
  const { android } = await displayNotification(reminder);

  expect(notifee.createChannel).toHaveBeenLastCalledWith(
    expect.objectContaining({
      id: android.channelId,
      name: 'Warranty reminders',
    }),
  );
});

it.each([
  ['android', '&lt;b>B&amp;O'],
  ['ios', '<b>B&O'],
])('keeps markup in a body as text on %s', async (platform, expectedBody) => {
  jest.replaceProperty(Platform, 'OS', platform);

  const { body } = await displayNotification({ ...reminder, body: '<b>B&O' });

  expect(body).toBe(expectedBody);
});

it.each([
  ['onForegroundEvent', 'PRESS', [reminder.target]],
  ['onBackgroundEvent', 'PRESS', [reminder.target]],
  ['onForegroundEvent', 'DISMISSED', []],
])(
  'maps an %s of type %s to the presses %j',
  async (method, type, expectedTargets) => {
    const notification = await displayNotification(reminder);
    const targets = [];
    createNotificationService().subscribeToPress(target =>
      targets.push(target),
    );
    const [handleEvent] = notifee[method].mock.lastCall;

    await handleEvent({ type: EventType[type], detail: { notification } });

    expect(targets).toEqual(expectedTargets);
  },
);

it('delivers the press that launched the Android app', async () => {
  const notification = await displayNotification(reminder);
  notifee.getInitialNotification.mockResolvedValue({ notification });

  const target = await new Promise(
    createNotificationService().subscribeToPress,
  );

  expect(target).toEqual(reminder.target);
});
