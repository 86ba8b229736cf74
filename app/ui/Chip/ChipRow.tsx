import {
  type ComponentRef,
  createContext,
  type ReactNode,
  useRef,
} from 'react';
import {
  type LayoutChangeEvent,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { spacing } from '@app/theme';

export const SelectedChipLayoutContext = createContext<
  ((event: LayoutChangeEvent) => void) | null
>(null);

interface ChipRowProps {
  label: string;
  children: ReactNode;
}

export function ChipRow({ label, children }: ChipRowProps) {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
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
    <ScrollView
      ref={scrollViewRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
    >
      <SelectedChipLayoutContext value={scrollToChip}>
        <View role="group" aria-label={label} style={styles.chips}>
          {children}
        </View>
      </SelectedChipLayoutContext>
    </ScrollView>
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
