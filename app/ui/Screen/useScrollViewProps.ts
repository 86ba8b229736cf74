import { Platform, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@app/theme';

type SharedScrollViewProps = Pick<
  ScrollViewProps,
  | 'contentInsetAdjustmentBehavior'
  | 'keyboardShouldPersistTaps'
  | 'contentContainerStyle'
>;

/** Keeps a screen's scrolling content clear of the header and the system bars. */
export function useScrollViewProps(): SharedScrollViewProps {
  const insets = useSafeAreaInsets();

  return {
    contentInsetAdjustmentBehavior: 'automatic',
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      flexGrow: 1,
      paddingTop: spacing.sm,
      // On iOS, contentInsetAdjustmentBehavior already adds the bottom inset.
      paddingBottom: Platform.OS === 'ios' ? 0 : insets.bottom,
    },
  };
}
