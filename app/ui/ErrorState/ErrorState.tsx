import { useTranslation } from 'react-i18next';

import { EmptyState } from '@app/ui/EmptyState/EmptyState';
import { useAnnouncement } from '@app/ui/hooks/useAnnouncement';

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function ErrorState({
  title,
  message,
  onRetry,
  isRetrying,
}: ErrorStateProps) {
  const { t } = useTranslation('common');
  useAnnouncement(message);

  return (
    <EmptyState
      icons={[{ icon: 'alert-circle-outline', color: 'red' }]}
      title={title ?? t('error.title')}
      message={message}
      action={{ label: t('tryAgain'), onPress: onRetry, isBusy: isRetrying }}
    />
  );
}
