import { useMemo } from 'react';
import {
  DefaultTheme,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { darkColors } from './colors';
import { useTheme } from './useTheme';

export function useNavigationTheme(): NavigationTheme {
  const { isDark, colors } = useTheme();

  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: colors.accent,
        background: colors.page,
        // The header has the colour of the page.
        card: colors.page,
        text: colors.text,
        border: colors.separator,
        notification: colors.notification,
      },
    }),
    [isDark, colors],
  );
}

export function usePaperTheme(): MD3Theme {
  const { isDark, colors } = useTheme();

  return useMemo(() => {
    const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
    return {
      ...baseTheme,
      colors: {
        ...baseTheme.colors,
        primary: colors.accent,
        surfaceVariant: colors.fill,
        // The snackbar uses the inverse colours, and is dark in both schemes.
        inverseSurface: darkColors.fill,
        inverseOnSurface: darkColors.text,
        inversePrimary: darkColors.accent,
      },
    };
  }, [isDark, colors]);
}
