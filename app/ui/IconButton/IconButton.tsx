import { StyleSheet } from 'react-native';

import { type ColorName, sizes } from '@app/theme';
import { ButtonBase, type ButtonBaseProps } from '@app/ui/Button/ButtonBase';
import { Icon, type IconName } from '@app/ui/Icon/Icon';
import { Spinner } from '@app/ui/Spinner/Spinner';

interface IconButtonProps extends ButtonBaseProps {
  icon: IconName;
  color?: ColorName;
  size?: number;
}

/** Shows only `icon`; `label` is for screen readers. */
export function IconButton({
  icon,
  color = 'accent',
  size = 26,
  ...baseProps
}: IconButtonProps) {
  return (
    <ButtonBase style={styles.button} {...baseProps}>
      {baseProps.isBusy ? (
        <Spinner />
      ) : (
        <Icon name={icon} color={color} size={size} />
      )}
    </ButtonBase>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
  },
});
