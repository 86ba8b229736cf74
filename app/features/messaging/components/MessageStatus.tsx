import { useTranslation } from 'react-i18next';

import { formatTime } from '@app/components/threads';
import { useIsOnline } from '@app/data/hooks';
import { ProgressBar, StatusText, Text } from '@app/ui';

import type { DeliveryStatus } from '../timeline';
import { FailedMessageActions } from './FailedMessageActions';

export function MessageStatus({ status }: { status: DeliveryStatus }) {
  const { t } = useTranslation('messaging', { keyPrefix: 'message' });
  const isOnline = useIsOnline();

  if (status.type === 'sent') {
    const time = formatTime(status.sentAt);
    return (
      <Text variant="footnote" color="secondaryText">
        {status.receipt ? `${time} · ${t(status.receipt)}` : time}
      </Text>
    );
  }

  const { delivery, photoIds, uploadedPhotoCount } = status.message;
  if (delivery.state === 'failed') {
    return (
      <FailedMessageActions
        message={status.message}
        errorCode={delivery.errorCode}
      />
    );
  }
  if (status.isBehindFailure) {
    return <StatusText icon="clock-outline" label={t('waiting')} />;
  }
  if (!isOnline) {
    return <StatusText icon="clock-outline" label={t('offline')} />;
  }
  if (uploadedPhotoCount < photoIds.length) {
    const label = t('uploading', {
      number: uploadedPhotoCount + 1,
      total: photoIds.length,
    });
    return (
      <>
        <StatusText icon="cloud-upload-outline" label={label} />
        <ProgressBar
          label={label}
          progress={uploadedPhotoCount / photoIds.length}
        />
      </>
    );
  }
  return <StatusText icon="clock-outline" label={t('sending')} />;
}
