import { useTranslation } from 'react-i18next';

import { getCategoryLabel } from '@app/components/categories';
import { type NearbyBusiness, splitHoursLines } from '@app/domain/businesses';
import { Row, StatusText, Text } from '@app/ui';

import { formatDistance } from '../formatDistance';
import { BusinessAvatar } from './BusinessAvatar';

interface BusinessRowProps {
  business: NearbyBusiness;
  isSelected: boolean;
  /** Whether the user already has a thread with the business. */
  hasThread: boolean;
  onPress: () => void;
}

export function BusinessRow({
  business,
  isSelected,
  hasThread,
  onPress,
}: BusinessRowProps) {
  const { t } = useTranslation('businesses');
  const ownership = t(business.isIndependent ? 'independent' : 'chain');
  const categories = business.categories.map(getCategoryLabel).join(', ');
  const hours = splitHoursLines(business.hoursText).join('\n');

  return (
    <Row
      title={business.name}
      subtitle={`${ownership} · ${categories}`}
      numberOfLines={3}
      leading={<BusinessAvatar business={business} />}
      trailing={
        <Text variant="callout" color="secondaryText">
          {t('distance', { distance: formatDistance(business.distanceKm) })}
        </Text>
      }
      isHighlighted={isSelected}
      aria-selected={isSelected}
      onPress={onPress}
    >
      {hours !== '' && (
        <Text variant="footnote" color="secondaryText" numberOfLines={3}>
          {hours}
        </Text>
      )}
      {business.acceptsMessages && (
        <StatusText
          icon="chat-outline"
          label={t('takesMessages')}
          color="success"
        />
      )}
      {hasThread && <StatusText icon="history" label={t('hasThread')} />}
    </Row>
  );
}
