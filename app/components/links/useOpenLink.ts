import { useTranslation } from 'react-i18next';

import { usePlatformServices } from '@app/platform';

/** The returned function opens `url`, or shows `label` when no app handles it. */
export function useOpenLink(): (url: string, label: string) => Promise<void> {
  const { t } = useTranslation('common');
  const { alerts, links } = usePlatformServices();

  return async (url, label) => {
    if (!(await links.openUrl(url))) {
      await alerts.show({ title: t('linkFailed', { label }) });
    }
  };
}
