import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { selectIsForeground } from '@app/data/deviceSlice';
import { useAppSelector } from '@app/data/hooks';
import { useUser } from '@app/data/session';
import { type CalendarDate, toCalendarDate } from '@app/domain/dates';
import { getReminderTime } from '@app/domain/warranties';
import { usePlatformServices } from '@app/platform';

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

function useAreNotificationsBlocked(): boolean {
  const { permissions } = usePlatformServices();
  const isForeground = useAppSelector(selectIsForeground);
  const [isBlocked, setIsBlocked] = useState(false);

  // Checked again on foreground, when the user may be back from the system settings.
  useEffect(() => {
    if (isForeground) {
      void permissions
        .check('notifications')
        .then(status => setIsBlocked(status === 'blocked'));
    }
  }, [permissions, isForeground]);

  return isBlocked;
}

/** The date of the reminder that the form's values would schedule, or why there is none. */
export function useReminderState(control: WarrantyFormControl): ReminderState {
  const [termValues, isReminderOn] = useWatch({
    control,
    name: ['term', 'reminder'],
  });
  const { warrantyRemindersEnabled } = useUser();
  const areNotificationsBlocked = useAreNotificationsBlocked();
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
