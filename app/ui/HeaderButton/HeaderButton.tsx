import { Platform, StyleSheet } from 'react-native';

import { spacing } from '@app/theme';
import { ButtonBase, type ButtonBaseProps } from '@app/ui/Button/ButtonBase';
import { Spinner } from '@app/ui/Spinner/Spinner';
import { Text } from '@app/ui/Text/Text';

// The native header does not grow with the system text size.
const MAX_FONT_SCALE = 1.3;

interface HeaderButtonProps extends ButtonBaseProps {
  isPrimary?: boolean;
}

export function HeaderButton({
  isPrimary = false,
  ...baseProps
}: HeaderButtonProps) {
  return (
    <ButtonBase style={styles.button} {...baseProps}>
      {baseProps.isBusy ? (
        <Spinner />
      ) : (
        <Text
          variant={isPrimary ? 'headline' : 'body'}
          color="accent"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {baseProps.label}
        </Text>
      )}
    </ButtonBase>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    paddingHorizontal: Platform.OS === 'ios' ? spacing.sm : spacing.lg,
  },
});
