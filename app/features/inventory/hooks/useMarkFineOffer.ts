import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '@app/data/hooks';
import { setFixPriority } from '@app/data/inventory';
import type { Item } from '@app/domain/records';
import { useConfirmation } from '@app/ui';

/** Returns a function that asks whether a repaired item is now fine. Only the user changes a priority. */
export function useMarkFineOffer(): (item: Item) => Promise<void> {
  const { t } = useTranslation('inventory');
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();

  return async item => {
    if (item.fixPriority === 'fine') {
      return;
    }
    const isConfirmed = await requestConfirmation({
      title: t('repairForm.markFineTitle', { name: item.name }),
      message: t('repairForm.markFineMessage', {
        priority: t(`priority.${item.fixPriority}`),
      }),
      confirmLabel: t('repairForm.markFine'),
      cancelLabel: t('repairForm.keepPriority'),
    });
    if (isConfirmed) {
      await dispatch(setFixPriority(item.id, 'fine'));
    }
  };
}
