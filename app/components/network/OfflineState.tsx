import { useTranslation } from 'react-i18next';

import { type Action, EmptyState } from '@app/ui';

interface OfflineStateProps {
  message: string;
  action?: Action;
}

export function OfflineState({ message, action }: OfflineStateProps) {
  const { t } = useTranslation('common');

  return (
    <EmptyState
      icons={[{ icon: 'cloud-off-outline', color: 'gray' }]}
      title={t('offline')}
      message={message}
      action={action}
    />
  );
}
