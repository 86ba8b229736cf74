import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { BusinessSearch } from '@app/data/businesses';
import { radii, sizes, spacing, useTheme } from '@app/theme';
import { Icon, Text, Touchable } from '@app/ui';

/** Shows the origin and radius, and opens the search options. */
export function SearchBar({ search }: { search: BusinessSearch }) {
  const { t } = useTranslation('businesses');
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { origin, radiusKm } = search;
  const originLabel =
    origin.type === 'device'
      ? t('findRepair.nearDevice')
      : t('findRepair.nearPostcode', { postcode: origin.postcode });

  return (
    <Touchable
      aria-label={t('findRepair.changeSearch', {
        origin: originLabel,
        radiusKm,
      })}
      onPress={() => navigation.navigate('SearchOptions')}
      style={[styles.bar, { backgroundColor: colors.card }]}
    >
      <View style={styles.origin}>
        <Icon
          name={origin.type === 'device' ? 'crosshairs-gps' : 'map-marker'}
          color="accent"
        />
        <Text style={styles.originLabel}>{originLabel}</Text>
      </View>
      <View style={[styles.radius, { backgroundColor: colors.accentTint }]}>
        <Text variant="control" color="accent">
          {t('radius', { radiusKm })}
        </Text>
        <Icon name="tune-variant" color="accent" size={16} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.row,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    padding: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.card,
  },
  origin: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  originLabel: { flexShrink: 1 },
  radius: {
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
  },
});
