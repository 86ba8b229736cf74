import { Platform, StyleSheet } from 'react-native';

import { opacities, sizes, spacing } from '@app/theme';
import type { Action } from '@app/ui/Button/Button';
import { Spinner } from '@app/ui/Spinner/Spinner';
import { Text } from '@app/ui/Text/Text';
import { Touchable } from '@app/ui/Touchable/Touchable';

// The native header does not grow with the system text size.
const MAX_FONT_SCALE = 1.3;

interface HeaderButtonProps extends Omit<Action, 'icon'> {
  isPrimary?: boolean;
  isDisabled?: boolean;
}

export function HeaderButton({
  label,
  onPress,
  isPrimary = false,
  isBusy = false,
  isDisabled = false,
}: HeaderButtonProps) {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      {isBusy ? (
        <Spinner />
      ) : (
        <Text
          variant={isPrimary ? 'headline' : 'body'}
          color="accent"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: Platform.OS === 'ios' ? spacing.sm : spacing.lg,
  },
  disabled: { opacity: opacities.disabled },
});
