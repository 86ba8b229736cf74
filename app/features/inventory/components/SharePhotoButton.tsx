import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@app/api/errors';
import { useAppDispatch } from '@app/data/hooks';
import { type PhotoReference, sharePhoto, usePhotoUri } from '@app/data/photos';
import { usePlatformServices } from '@app/platform';
import { IconButton } from '@app/ui';

export function SharePhotoButton({ photo }: { photo: PhotoReference }) {
  const { t } = useTranslation('inventory', { keyPrefix: 'viewer' });
  const { alerts } = usePlatformServices();
  const dispatch = useAppDispatch();
  const { uri } = usePhotoUri(photo, 'full');
  const sharing = useMutation({
    mutationFn: () => dispatch(sharePhoto(photo)),
    onError: error =>
      alerts.show({ title: t('shareFailed'), message: getErrorMessage(error) }),
  });

  return (
    <IconButton
      icon="export-variant"
      color="onScrim"
      label={t('share')}
      isDisabled={!uri}
      isBusy={sharing.isPending}
      onPress={sharing.mutate}
    />
  );
}
