import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { spacing, typography } from '@app/theme';
import { Text } from '@app/ui/Text/Text';
import { TextInput, type TextInputProps } from '@app/ui/TextInput/TextInput';

import { RowContainer } from './RowContainer';

export interface TextFieldRowProps extends TextInputProps {
  label: string;
  isInvalid?: boolean;
}

const nextFieldProps: TextInputProps = {
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

/** With `enterKeyHint="next"`, the return key focuses the next field on the screen. */
export function TextFieldRow({
  label,
  isInvalid = false,
  style,
  ...inputProps
}: TextFieldRowProps) {
  const { fontScale } = useWindowDimensions();
  // The input extends over its label, so that the whole row is the touch target.
  const labelHeight = spacing.sm + typography.label.lineHeight * fontScale;

  return (
    <RowContainer style={styles.row}>
      <View aria-hidden style={styles.label}>
        <Text variant="label" color={isInvalid ? 'error' : 'secondaryText'}>
          {label}
        </Text>
      </View>
      <TextInput
        aria-label={label}
        autoComplete="off"
        style={[
          styles.input,
          { marginTop: -labelHeight, paddingTop: labelHeight + spacing.xxs },
          style,
        ]}
        {...(inputProps.multiline && { scrollEnabled: false })}
        {...(inputProps.enterKeyHint === 'next' && nextFieldProps)}
        {...inputProps}
      />
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 0 },
  label: { paddingTop: spacing.sm },
  input: { paddingBottom: 10 },
});
