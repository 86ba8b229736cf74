import { ActivityIndicator } from 'react-native';
import { useTranslation } from 'react-i18next';

import { type ColorName, useTheme } from '@app/theme';

export function Spinner({ color = 'secondaryText' }: { color?: ColorName }) {
  const { t } = useTranslation('common');
  const { colors } = useTheme();

  // ActivityIndicator does not support aria-label.
  return (
    <ActivityIndicator
      accessibilityLabel={t('loading')}
      color={colors[color]}
    />
  );
}
