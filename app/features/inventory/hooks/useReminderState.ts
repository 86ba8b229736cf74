import { useWatch } from 'react-hook-form';

import { useNotificationPermission } from '@app/data/permissions';
import { useUser } from '@app/data/session';
import { type CalendarDate, toCalendarDate } from '@app/domain/dates';
import { getReminderTime } from '@app/domain/warranties';

import { termSchema, type WarrantyFormControl } from '../forms/warrantyForm';

export type ReminderState =
  | { type: 'scheduled'; date: CalendarDate }
  | {
      type:
        | 'lifetime'
        | 'tooLate'
        | 'off'
        | 'disabledInSettings'
        | 'blocked'
        | 'noEndDate';
    };

/** The date of the reminder that the form's values would schedule, or why there is none. */
export function useReminderState(control: WarrantyFormControl): ReminderState {
  const [termValues, isReminderOn] = useWatch({
    control,
    name: ['term', 'reminder'],
  });
  const { warrantyRemindersEnabled } = useUser();
  const areNotificationsBlocked =
    useNotificationPermission().data === 'blocked';
  const endDate = termSchema.safeParse(termValues).data?.endDate;
  const reminderTime = endDate ? getReminderTime(endDate) : null;

  if (termValues.type === 'lifetime') {
    return { type: 'lifetime' };
  }
  if (reminderTime && reminderTime <= new Date()) {
    return { type: 'tooLate' };
  }
  if (!isReminderOn) {
    return { type: 'off' };
  }
  if (!warrantyRemindersEnabled) {
    return { type: 'disabledInSettings' };
  }
  if (areNotificationsBlocked) {
    return { type: 'blocked' };
  }
  return reminderTime
    ? { type: 'scheduled', date: toCalendarDate(reminderTime) }
    : { type: 'noEndDate' };
}
