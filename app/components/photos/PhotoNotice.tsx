import { Banner, useOpenSettingsAction } from '@app/ui';

import type { AddPhotosNotice } from './useAddPhotos';

export function PhotoNotice({ notice }: { notice: AddPhotosNotice | null }) {
  const settingsAction = useOpenSettingsAction();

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
