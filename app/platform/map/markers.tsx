import { StyleSheet, View } from 'react-native';
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useTranslation } from 'react-i18next';

import { useTheme } from '@app/theme';

import type { MapPin } from '../interfaces/components';

interface PinMarkerProps {
  pin: MapPin;
  isSelected: boolean;
}

/** The map library that positions the marker also detects its press. */
export function PinMarker({ pin, isSelected }: PinMarkerProps) {
  const { t } = useTranslation('platform');
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="button"
      aria-label={t('map.pinLabel', { name: pin.label })}
      aria-selected={isSelected}
      style={styles.container}
    >
      <View
        style={[
          styles.circle,
          isSelected ? styles.selectedPin : styles.pin,
          {
            backgroundColor: isSelected ? colors.accentFill : pin.color,
            borderColor: colors.onAccent,
          },
        ]}
      >
        <MaterialDesignIcons
          name={pin.icon}
          size={isSelected ? 22 : 17}
          color={colors.onAccent}
        />
      </View>
    </View>
  );
}

export function OriginMarker() {
  const { t } = useTranslation('platform');
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={t('map.originLabel')}
      style={styles.container}
    >
      <View style={[styles.halo, { backgroundColor: colors.accent }]} />
      <View
        style={[
          styles.circle,
          styles.origin,
          { backgroundColor: colors.accentFill, borderColor: colors.onAccent },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 20,
    borderWidth: 2,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.35)',
  },
  pin: { width: 32 },
  selectedPin: { width: 40 },
  origin: { width: 17, borderWidth: 3 },
  halo: { position: 'absolute', inset: 4, borderRadius: 18, opacity: 0.22 },
});
