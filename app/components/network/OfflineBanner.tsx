import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@app/data/hooks';
import { Banner } from '@app/ui';

export function OfflineBanner({ message }: { message?: string }) {
  const { t } = useTranslation('common');
  const isOnline = useIsOnline();

  return isOnline ? null : (
    <Banner icon="cloud-off-outline" message={message ?? t('offline')} />
  );
}
