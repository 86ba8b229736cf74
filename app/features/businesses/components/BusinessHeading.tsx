import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { Business } from '@app/domain/businesses';
import { spacing } from '@app/theme';
import { Badge, Section, Text } from '@app/ui';

import { formatDistance } from '../formatDistance';
import { BusinessAvatar } from './BusinessAvatar';

interface BusinessHeadingProps {
  business: Business;
  distanceKm?: number;
}

export const AVATAR_SIZE = 64;

export function BusinessHeading({
  business,
  distanceKm,
}: BusinessHeadingProps) {
  const { t } = useTranslation('businesses');

  return (
    <Section style={styles.heading}>
      <BusinessAvatar business={business} size={AVATAR_SIZE} />
      <Text role="heading" variant="title" isCentered style={styles.name}>
        {business.name}
      </Text>
      <View style={styles.details}>
        {business.isIndependent ? (
          <Badge label={t('independent')} color="success" />
        ) : (
          <Badge label={t('chain')} />
        )}
        {distanceKm !== undefined && (
          <Text variant="callout" color="secondaryText">
            {t('profile.distance', { distance: formatDistance(distanceKm) })}
          </Text>
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', marginTop: spacing.sm },
  name: { alignSelf: 'stretch' },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
