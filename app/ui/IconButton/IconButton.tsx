import { StyleSheet } from 'react-native';

import { type ColorName, opacities, sizes } from '@app/theme';
import type { Action } from '@app/ui/Button/Button';
import { Icon, type IconName } from '@app/ui/Icon/Icon';
import { Spinner } from '@app/ui/Spinner/Spinner';
import { Touchable } from '@app/ui/Touchable/Touchable';

interface IconButtonProps extends Action {
  icon: IconName;
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
}

/** Shows only `icon`; `label` is for screen readers. */
export function IconButton({
  label,
  icon,
  onPress,
  color = 'accent',
  size = 26,
  isBusy = false,
  isDisabled = false,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      {isBusy ? <Spinner /> : <Icon name={icon} color={color} size={size} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: opacities.disabled },
});
