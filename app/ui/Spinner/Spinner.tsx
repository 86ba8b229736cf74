import { ActivityIndicator } from 'react-native';
import { useTranslation } from 'react-i18next';

import { type ColorName, useTheme } from '@app/theme';

export function Spinner({ color = 'secondaryText' }: { color?: ColorName }) {
  const { t } = useTranslation('common');
  const { colors } = useTheme();

  return <ActivityIndicator aria-label={t('loading')} color={colors[color]} />;
}
