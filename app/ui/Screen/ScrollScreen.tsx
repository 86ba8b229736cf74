import type { ReactNode, Ref } from 'react';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { type ScreenHeaderOptions, useScreenHeader } from './useScreenHeader';
import { useScrollViewProps } from './useScrollViewProps';

// Leaves room above the keyboard for an error or a button under the focused field.
const KEYBOARD_OFFSET = 96;

interface ScrollScreenProps extends ScreenHeaderOptions {
  ref?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

export function ScrollScreen({
  ref,
  children,
  ...headerOptions
}: ScrollScreenProps) {
  useScreenHeader(headerOptions);
  const scrollViewProps = useScrollViewProps();

  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={KEYBOARD_OFFSET}
      keyboardDismissMode="interactive"
      {...scrollViewProps}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
