import { MAX_RADIUS_KM, type SearchFilter } from '@app/data/businesses';
import { i18n } from '@app/i18n';
import type { Action } from '@app/ui';

const t = i18n.getFixedT(null, 'businesses');

/** One action for each restriction of `filter` that can still be relaxed. */
export function getWideningActions(
  filter: SearchFilter,
  onChange: (changes: Partial<SearchFilter>) => void,
): Action[] {
  const actions = [
    filter.radiusKm < MAX_RADIUS_KM && {
      label: t('results.widen', { radiusKm: MAX_RADIUS_KM }),
      onPress: () => onChange({ radiusKm: MAX_RADIUS_KM }),
    },
    filter.requireMessaging && {
      label: t('results.showAll'),
      onPress: () => onChange({ requireMessaging: false }),
    },
    !filter.includeChains && {
      label: t('options.includeChains'),
      onPress: () => onChange({ includeChains: true }),
    },
  ];
  return actions.filter(action => action !== false);
}
