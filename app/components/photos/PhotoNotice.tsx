import { useTranslation } from 'react-i18next';

import { usePlatformServices } from '@app/platform';
import { Banner } from '@app/ui';

import type { AddPhotosNotice } from './useAddPhotos';

export function PhotoNotice({ notice }: { notice: AddPhotosNotice | null }) {
  const { t } = useTranslation('common');
  const { permissions } = usePlatformServices();
  const settingsAction = {
    label: t('openSettings'),
    onPress: () => permissions.openSettings(),
  };

  return (
    notice && (
      <Banner
        icon="alert-circle"
        color="warning"
        message={notice.message}
        action={notice.type === 'permission' ? settingsAction : undefined}
      />
    )
  );
}
