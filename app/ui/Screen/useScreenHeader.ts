import { type ReactNode, useLayoutEffect } from 'react';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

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

  useLayoutEffect(() => {
    const options: NativeStackNavigationOptions = {
      title,
      headerLargeTitleEnabled: hasLargeTitle,
      headerRight: headerRight ? () => headerRight : undefined,
    };
    if (headerLeft) {
      options.headerLeft = () => headerLeft;
      options.headerTitleAlign = 'center';
    }
    navigation.setOptions(options);
  }, [navigation, title, hasLargeTitle, headerLeft, headerRight]);
}
