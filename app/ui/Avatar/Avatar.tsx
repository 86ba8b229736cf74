import { StyleSheet, Text, View } from 'react-native';

import {
  applyOpacity,
  type ColorName,
  opacities,
  radii,
  sizes,
  useTheme,
} from '@app/theme';

interface AvatarProps {
  name: string;
  color?: ColorName;
  size?: number;
}

function getInitials(name: string): string {
  const words = name.match(/[\p{L}\p{N}]\S*/gu) ?? [];
  return words
    .slice(0, 2)
    .map(([firstCodePoint]) => firstCodePoint)
    .join('')
    .toUpperCase();
}

export function Avatar({
  name,
  color = 'success',
  size = sizes.iconTile,
}: AvatarProps) {
  const { colors } = useTheme();
  const backgroundColor = applyOpacity(colors[color], opacities.badgeTint);

  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor }]}
    >
      <Text
        allowFontScaling={false}
        style={[
          styles.initials,
          { color: colors[color], fontSize: size * 0.38 },
        ]}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  initials: { fontWeight: '600' },
});
