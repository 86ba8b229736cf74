import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { CATEGORY_ICONS } from '@app/components/categories';
import type { Business } from '@app/domain/businesses';
import { usePlatformServices } from '@app/platform';
import { useTheme } from '@app/theme';
import { Card, TextRow } from '@app/ui';

export function LocationCard({ business }: { business: Business }) {
  const { t } = useTranslation('businesses');
  const { MapView } = usePlatformServices();
  const { colors } = useTheme();
  const [category = 'other'] = business.categories;
  const address = [business.address, business.postcode]
    .filter(Boolean)
    .join('\n');
  const pin = {
    id: business.id,
    coordinates: { lat: business.lat, lng: business.lng },
    label: business.name,
    icon: CATEGORY_ICONS[category].icon,
    color: colors.accentFill,
  };

  return (
    <Card title={t('profile.location')}>
      <MapView pins={[pin]} selectedPinId={pin.id} style={styles.map} />
      {address !== '' && <TextRow text={address} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 150 },
});
