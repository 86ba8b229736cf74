import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useInventoryList } from '@app/data/inventory';
import { useThreadList } from '@app/data/messaging';
import { Row } from '@app/ui';

/** Renders nothing once the owner has items or threads, which a business account cannot hold. */
export function JoinBusinessRow() {
  const { t } = useTranslation('settings', { keyPrefix: 'joinBusiness' });
  const navigation = useNavigation();
  const itemCount = useInventoryList().counts.total;
  const threadCount = useThreadList({}).entries.length;

  if (itemCount > 0 || threadCount > 0) {
    return null;
  }

  return (
    <Row
      title={t('title')}
      subtitle={t('detail')}
      icon="storefront-outline"
      iconColor="green"
      onPress={() => navigation.navigate('InviteCode')}
    />
  );
}
