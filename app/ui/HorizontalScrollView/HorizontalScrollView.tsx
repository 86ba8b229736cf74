import { ScrollView, type ScrollViewProps } from 'react-native';
import type { ComponentRef, Ref } from 'react';

export type ScrollViewRef = ComponentRef<typeof ScrollView>;

/** A row of controls that respond to the first tap while the keyboard is open. */
export function HorizontalScrollView(
  props: ScrollViewProps & { ref?: Ref<ScrollViewRef> },
) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      {...props}
    />
  );
}
