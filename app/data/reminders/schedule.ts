import { selectWarranties } from '@app/data/inventory/selectors';
import { selectUser } from '@app/data/session/slice';
import type { AppThunk, RootState } from '@app/data/types';
import { formatDate } from '@app/domain/dates';
import { compareStrings } from '@app/domain/text';
import {
  getFirstRemindableEndDate,
  getReminderTime,
} from '@app/domain/warranties';
import { i18n } from '@app/i18n';
import type { ScheduledNotification } from '@app/platform';

// Some Android devices drop pending triggers beyond the 26th.
const MAX_SCHEDULED_REMINDERS = 25;

function buildReminders(state: RootState): ScheduledNotification[] {
  if (!selectUser(state)?.warrantyRemindersEnabled) {
    return [];
  }
  const firstEndDate = getFirstRemindableEndDate(new Date());
  return selectWarranties(state)
    .flatMap(({ id, itemId, endDate, reminder }) => {
      const item = state.inventory.item[itemId];
      const needsReminder =
        reminder && endDate !== null && endDate >= firstEndDate;
      return item && needsReminder ? [{ id, item, endDate }] : [];
    })
    .sort((left, right) => compareStrings(left.endDate, right.endDate))
    .slice(0, MAX_SCHEDULED_REMINDERS)
    .map(({ id, item, endDate }) => ({
      id,
      title: i18n.t('reminders:title', { itemName: item.name }),
      body: i18n.t('reminders:body', { endDate: formatDate(endDate) }),
      target: { type: 'item', id: item.id },
      timestamp: getReminderTime(endDate).getTime(),
    }));
}

function includesReminder(
  reminders: ScheduledNotification[],
  { id, title, timestamp }: ScheduledNotification,
): boolean {
  return reminders.some(
    other =>
      other.id === id && other.title === title && other.timestamp === timestamp,
  );
}

/** Makes the scheduled notifications match the warranties in the store. */
export function reconcileReminders(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { getUserScope, services }) => {
    const { notifications, permissions } = services;
    const { signal } = getUserScope();
    const permissionStatus = await permissions.check('notifications');
    const scheduled = await notifications.listScheduled();
    if (permissionStatus !== 'granted' || signal.aborted) {
      return;
    }
    const expected = buildReminders(getState());
    await Promise.all(
      scheduled
        .filter(reminder => !includesReminder(expected, reminder))
        .map(({ id }) => notifications.cancel(id)),
    );
    for (const reminder of expected) {
      if (!signal.aborted && !includesReminder(scheduled, reminder)) {
        await notifications.schedule(reminder);
      }
    }
  };
}
