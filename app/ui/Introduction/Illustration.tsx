import { StyleSheet, View } from 'react-native';

import { useTheme } from '@app/theme';
import { type ColoredIcon, IconTile } from '@app/ui/IconTile/IconTile';

const MAIN_TILE_SIZE = 88;

/** Size, offset from the centre and rotation of the tiles around the main one. */
const SECONDARY_TILES = [
  { size: 56, x: -82, y: 20, rotate: '-10deg' },
  { size: 56, x: 82, y: 16, rotate: '10deg' },
  { size: 40, x: -70, y: -42, rotate: '-14deg' },
  { size: 40, x: 72, y: -46, rotate: '12deg' },
];

// A translucent tile would barely show on the black page of dark mode.
function OpaqueTile({ size, ...icon }: ColoredIcon & { size: number }) {
  const { colors, isDark } = useTheme();
  const backgroundColor = isDark ? colors.card : colors.page;

  return (
    <View style={{ borderRadius: size / 4, backgroundColor }}>
      <IconTile {...icon} size={size} />
    </View>
  );
}

/** One large icon tile, surrounded by up to four smaller ones. */
export function Illustration({ icons }: { icons: readonly ColoredIcon[] }) {
  const [mainIcon, ...secondaryIcons] = icons;

  return (
    <View aria-hidden style={styles.illustration}>
      {mainIcon && <OpaqueTile {...mainIcon} size={MAIN_TILE_SIZE} />}
      {SECONDARY_TILES.map(({ size, x, y, rotate }, index) => {
        const icon = secondaryIcons[index];
        const transform = [{ translateX: x }, { translateY: y }, { rotate }];
        return (
          icon && (
            <View key={index} style={[styles.secondaryTile, { transform }]}>
              <OpaqueTile {...icon} size={size} />
            </View>
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { height: 136, alignItems: 'center', justifyContent: 'center' },
  secondaryTile: { position: 'absolute' },
});
