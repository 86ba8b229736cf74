import { Text, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { MapViewProps } from '@app/platform';

export function FakeMapView({
  pins,
  selectedPinId,
  onPinPress,
  style,
}: MapViewProps) {
  const { t } = useTranslation('platform');
  return (
    <View aria-label={t('map.label')} style={style}>
      {pins.map(pin => (
        <Text
          key={pin.id}
          role="button"
          aria-selected={pin.id === selectedPinId}
          onPress={() => onPinPress?.(pin.id)}
        >
          {t('map.pinLabel', { name: pin.label })}
        </Text>
      ))}
    </View>
  );
}
