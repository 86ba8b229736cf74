import { type ReactNode, useLayoutEffect } from 'react';
import { Platform } from 'react-native';
import { useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import { useTheme } from '@app/theme';

// Android's app bar has no collapsing title, so a stack's first screen enlarges its own.
const APP_BAR_TITLE_STYLE = { fontSize: 28, fontWeight: '700' } as const;

export interface ScreenHeaderOptions {
  title: string;
  /** Uses the collapsing large title on iOS. */
  hasLargeTitle?: boolean;
  /** Replaces the back button and centres the title, as in a modal. */
  headerLeft?: ReactNode;
  headerRight?: ReactNode;
}

export function useScreenHeader({
  title,
  hasLargeTitle = false,
  headerLeft,
  headerRight,
}: ScreenHeaderOptions): void {
  const navigation = useNavigation();
  const route = useRoute();
  const { colors } = useTheme();
  const isFirstRoute = navigation.getState()?.routes[0]?.key === route.key;

  useLayoutEffect(() => {
    const options: NativeStackNavigationOptions = {
      title,
      headerLargeTitleEnabled: hasLargeTitle,
      headerRight: headerRight ? () => headerRight : undefined,
    };
    if (hasLargeTitle && isFirstRoute && Platform.OS !== 'ios') {
      options.headerTitleStyle = { ...APP_BAR_TITLE_STYLE, color: colors.text };
    }
    if (headerLeft) {
      options.headerLeft = () => headerLeft;
      options.headerTitleAlign = 'center';
    }
    navigation.setOptions(options);
  }, [
    navigation,
    colors,
    isFirstRoute,
    title,
    hasLargeTitle,
    headerLeft,
    headerRight,
  ]);
}
