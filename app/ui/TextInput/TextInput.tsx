import { StyleSheet, TextInput as NativeTextInput } from 'react-native';
import type { ComponentProps, ComponentRef, Ref } from 'react';

import { typography, useTheme } from '@app/theme';

export type TextInputRef = ComponentRef<typeof NativeTextInput>;

export interface TextInputProps extends ComponentProps<typeof NativeTextInput> {
  ref?: Ref<TextInputRef>;
}

export function TextInput({ style, ...props }: TextInputProps) {
  const { colors } = useTheme();

  return (
    <NativeTextInput
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.accent}
      style={[styles.input, { color: colors.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // No lineHeight: iOS misaligns the text of a single-line input that has one.
  input: { minWidth: 0, padding: 0, fontSize: typography.body.fontSize },
});
