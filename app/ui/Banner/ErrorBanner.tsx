import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';

interface ErrorBannerProps {
  message: string;
  /** Adds a "Try again" button. */
  onRetry?: () => void;
  isRetrying?: boolean;
}

export function ErrorBanner({
  message,
  onRetry,
  isRetrying,
}: ErrorBannerProps) {
  const { t } = useTranslation('common');
  const retryAction = onRetry && {
    label: t('tryAgain'),
    onPress: onRetry,
    isBusy: isRetrying,
  };

  return (
    <Banner
      icon="alert-circle"
      color="error"
      message={message}
      action={retryAction}
    />
  );
}
