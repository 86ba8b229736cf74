import { createContext, type ReactNode, useRef } from 'react';
import {
  type LayoutChangeEvent,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { spacing } from '@app/theme';
import {
  HorizontalScrollView,
  type ScrollViewRef,
} from '@app/ui/HorizontalScrollView/HorizontalScrollView';

export const SelectedChipLayoutContext = createContext<
  ((event: LayoutChangeEvent) => void) | null
>(null);

interface ChipRowProps {
  label: string;
  children: ReactNode;
}

/** Scrolls horizontally, and starts with the selected chip in view. */
export function ChipRow({ label, children }: ChipRowProps) {
  const scrollViewRef = useRef<ScrollViewRef>(null);
  const windowWidth = useWindowDimensions().width;

  const scrollToChip = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    const overflow = layout.x + layout.width - windowWidth;
    if (overflow > 0) {
      scrollViewRef.current?.scrollTo({
        x: overflow + spacing.xxl,
        animated: false,
      });
    }
  };

  return (
    <HorizontalScrollView ref={scrollViewRef} style={styles.scrollView}>
      <SelectedChipLayoutContext value={scrollToChip}>
        <View role="group" aria-label={label} style={styles.chips}>
          {children}
        </View>
      </SelectedChipLayoutContext>
    </HorizontalScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: {
    flexDirection: 'row',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
