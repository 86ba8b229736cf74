import { useTranslation } from 'react-i18next';

import { usePlatformServices } from '@app/platform';
import { useSnackbar } from '@app/ui';

/** The returned function opens url, or shows label when no app handles it. */
export function useOpenLink(): (url: string, label: string) => Promise<void> {
  const { t } = useTranslation('common');
  const { links } = usePlatformServices();
  const showSnackbar = useSnackbar();

  return async (url, label) => {
    if (!(await links.openUrl(url))) {
      showSnackbar(t('linkFailed', { label }));
    }
  };
}
