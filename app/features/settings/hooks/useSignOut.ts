import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '@app/data/hooks';
import { signOut, useUnsyncedCounts } from '@app/data/session';
import { useConfirmation } from '@app/ui';

const COUNT_NAMES = ['recordCount', 'photoCount', 'messageCount'] as const;

/** Returns a function that asks first, naming anything that exists only on this device. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation('settings', { keyPrefix: 'signOut' });
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const counts = useUnsyncedCounts();

  return async () => {
    const unsyncedSummary = COUNT_NAMES.filter(name => counts[name] > 0)
      .map(name => t(name, { count: counts[name] }))
      .join(', ');
    const isConfirmed = await requestConfirmation({
      title: t('title'),
      message: unsyncedSummary
        ? t('unsyncedMessage', { unsyncedSummary })
        : t('message'),
      confirmLabel: t('label'),
      isDestructive: unsyncedSummary !== '',
    });
    if (isConfirmed) {
      await dispatch(signOut());
    }
  };
}
