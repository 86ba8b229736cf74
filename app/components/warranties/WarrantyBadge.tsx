import { useTranslation } from 'react-i18next';

import type { WarrantyStatus } from '@app/domain/warranties';
import { Badge, type IconName, type StatusColor } from '@app/ui';

const BADGE_PROPS: Record<
  WarrantyStatus,
  { icon: IconName; color: StatusColor }
> = {
  active: { icon: 'shield-check-outline', color: 'success' },
  expiring: { icon: 'shield-alert-outline', color: 'warning' },
  expired: { icon: 'shield-remove-outline', color: 'error' },
  none: { icon: 'shield-off-outline', color: 'secondaryText' },
};

export function WarrantyBadge({ status }: { status: WarrantyStatus }) {
  const { t } = useTranslation('items');
  const label = t(`warrantyStatus.${status}`);

  return (
    <Badge
      label={label}
      aria-label={t('warrantyStatusLabel', { status: label })}
      {...BADGE_PROPS[status]}
    />
  );
}
