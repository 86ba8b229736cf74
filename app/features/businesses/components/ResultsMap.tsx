import { StyleSheet, View } from 'react-native';

import { CATEGORY_ICONS } from '@app/components/categories';
import type { NearbyBusiness } from '@app/domain/businesses';
import type { RepairCategory } from '@app/domain/categories';
import { type MapViewProps, usePlatformServices } from '@app/platform';
import { radii, useTheme } from '@app/theme';
import { Section } from '@app/ui';

interface ResultsMapProps extends Omit<MapViewProps, 'pins' | 'style'> {
  businesses: NearbyBusiness[];
  category: RepairCategory;
}

// Each pin is a native view, so the map shows only the nearest of a long list.
const MAX_PIN_COUNT = 50;

/** Renders a placeholder of the same size until `origin` is known. */
export function ResultsMap({
  businesses,
  category,
  ...mapProps
}: ResultsMapProps) {
  const { MapView } = usePlatformServices();
  const { colors } = useTheme();
  const { icon, color } = CATEGORY_ICONS[category];
  const pins = businesses
    .slice(0, MAX_PIN_COUNT)
    .map(({ id, name, lat, lng }) => ({
      id,
      coordinates: { lat, lng },
      label: name,
      icon,
      color: colors[color],
    }));

  return (
    <Section>
      {mapProps.origin ? (
        <MapView pins={pins} style={styles.map} {...mapProps} />
      ) : (
        <View style={[styles.map, { backgroundColor: colors.fill }]} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  map: { height: 210, borderRadius: radii.card },
});
