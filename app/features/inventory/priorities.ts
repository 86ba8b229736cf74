import { FIX_PRIORITIES } from '@app/domain/inventoryList';
import type { FixPriority } from '@app/domain/records';
import { i18n } from '@app/i18n';
import type { ColoredIcon } from '@app/ui';

export const PRIORITY_ICONS: Record<FixPriority, ColoredIcon> = {
  fix_now: { icon: 'wrench', color: 'red' },
  fix_later: { icon: 'wrench-clock', color: 'orange' },
  fine: { icon: 'check-circle', color: 'green' },
};

export function getPriorityOptions(): { value: FixPriority; label: string }[] {
  return FIX_PRIORITIES.map(value => ({
    value,
    label: i18n.t(`inventory:priority.${value}`),
  }));
}
