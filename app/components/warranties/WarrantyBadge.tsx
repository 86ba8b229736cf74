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

interface WarrantyBadgeProps {
  status: WarrantyStatus;
  /** Replaces the status word where nothing around it mentions a warranty. */
  label?: string;
}

export function WarrantyBadge({ status, label }: WarrantyBadgeProps) {
  const { t } = useTranslation('items');
  const statusLabel = t(`warrantyStatus.${status}`);

  return (
    <Badge
      label={label ?? statusLabel}
      aria-label={label ?? t('warrantyStatusLabel', { status: statusLabel })}
      {...BADGE_PROPS[status]}
    />
  );
}
