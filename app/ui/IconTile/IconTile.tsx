import { StyleSheet, View } from 'react-native';

import {
  applyOpacity,
  type ColorName,
  opacities,
  sizes,
  useTheme,
} from '@app/theme';
import { Icon, type IconName } from '@app/ui/Icon/Icon';

export interface ColoredIcon {
  icon: IconName;
  color: ColorName;
}

interface IconTileProps extends ColoredIcon {
  size?: number;
}

export function IconTile({
  icon,
  color,
  size = sizes.iconTile,
}: IconTileProps) {
  const { colors } = useTheme();
  const backgroundColor = applyOpacity(colors[color], opacities.tileTint);

  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size / 4, backgroundColor },
      ]}
    >
      <Icon name={icon} color={color} size={Math.round(size * 0.6)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
