import { Platform } from 'react-native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import { typography, useTheme } from '@app/theme';

// A header with a large title is transparent. iOS 26 blurs the content behind it; earlier versions do not.
const NEEDS_HEADER_BLUR =
  Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 26;

export function useStackOptions(): NativeStackNavigationOptions {
  const { colors } = useTheme();

  return {
    headerBlurEffect: NEEDS_HEADER_BLUR ? 'systemChromeMaterial' : undefined,
    headerLargeStyle: { backgroundColor: 'transparent' },
    headerLargeTitleStyle: { color: colors.text },
    headerShadowVisible: false,
    headerTintColor: colors.accent,
    headerTitleStyle: {
      color: colors.text,
      fontWeight: typography.headline.fontWeight,
    },
  };
}
