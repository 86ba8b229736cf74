import { StyleSheet, Text, View } from 'react-native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { useTheme } from '@app/theme';

import type { MapViewProps } from '../interfaces/components';
import { getMapPalette } from './style';

/** Clips the map, fills its area while it loads, and credits its data. */
export function MapFrame({
  style,
  children,
}: PropsWithChildren<Pick<MapViewProps, 'style'>>) {
  const { t } = useTranslation('platform');
  const palette = getMapPalette(useTheme().isDark);
  return (
    <View
      role="group"
      aria-label={t('map.label')}
      style={[styles.frame, { backgroundColor: palette.urban }, style]}
    >
      {children}
      <Text
        maxFontSizeMultiplier={1.2}
        style={[
          styles.attribution,
          { color: palette.label, backgroundColor: palette.urban },
        ]}
      >
        {t('map.attribution')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  attribution: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderTopLeftRadius: 6,
    fontSize: 8.5,
    opacity: 0.9,
    pointerEvents: 'none',
  },
});
