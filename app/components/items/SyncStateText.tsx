import { useTranslation } from 'react-i18next';

import type { SyncState } from '@app/domain/records';
import { type ColoredIcon, StatusText } from '@app/ui';

const SYNC_STATE_ICONS: Record<SyncState, ColoredIcon> = {
  local: { icon: 'cloud-upload-outline', color: 'secondaryText' },
  synced: { icon: 'cloud-check-outline', color: 'secondaryText' },
  failed: { icon: 'cloud-alert-outline', color: 'error' },
};

export function SyncStateText({ syncState }: { syncState: SyncState }) {
  const { t } = useTranslation('items');

  return (
    <StatusText
      label={t(`syncState.${syncState}`)}
      {...SYNC_STATE_ICONS[syncState]}
    />
  );
}
