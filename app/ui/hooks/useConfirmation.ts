import { useTranslation } from 'react-i18next';

import { type ConfirmOptions, usePlatformServices } from '@app/platform';

interface ConfirmationRequest extends Omit<ConfirmOptions, 'cancelLabel'> {
  cancelLabel?: string;
}

/** Returns a function that shows a system alert and resolves to whether the user confirmed. */
export function useConfirmation(): (
  request: ConfirmationRequest,
) => Promise<boolean> {
  const { t } = useTranslation('common');
  const { alerts } = usePlatformServices();

  return request => alerts.confirm({ cancelLabel: t('cancel'), ...request });
}
