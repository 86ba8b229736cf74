import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@app/api/errors';
import { useAppDispatch } from '@app/data/hooks';
import { updateAccount, useUser } from '@app/data/session';
import { SwitchRow, useSnackbar } from '@app/ui';

interface NotificationSwitchProps {
  name:
    | 'warrantyRemindersEnabled'
    | 'messageNotificationsEnabled'
    | 'emailNotificationsEnabled';
}

/** Shows the new value while it is being saved, and reverts if that fails. */
export function NotificationSwitch({ name }: NotificationSwitchProps) {
  const { t } = useTranslation('settings', { keyPrefix: 'notifications' });
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const user = useUser();
  const mutation = useMutation({
    mutationFn: (isEnabled: boolean) =>
      dispatch(updateAccount({ [name]: isEnabled })),
    onError: error => showSnackbar(getErrorMessage(error)),
  });

  return (
    <SwitchRow
      label={t(name)}
      value={mutation.isPending ? mutation.variables : user[name]}
      onChange={mutation.mutate}
    />
  );
}
