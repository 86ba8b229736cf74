import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { translateErrorCode } from '@app/api/errors';
import { type SyncFailure, useSyncFailures } from '@app/data/sync';
import { Card, Row } from '@app/ui';

// A rejected import can fail thousands of records, all for the same reason.
const MAX_LISTED_FAILURES = 20;

export function SyncFailuresCard() {
  const { t } = useTranslation('inventory', { keyPrefix: 'sync' });
  const navigation = useNavigation();
  const failures = useSyncFailures();

  const openForm = ({ type, id, itemId }: SyncFailure) => {
    if (type === 'warranty') {
      navigation.navigate('WarrantyForm', { itemId, warrantyId: id });
    } else if (type === 'repair') {
      navigation.navigate('RepairForm', { itemId, repairId: id });
    } else {
      navigation.navigate('ItemForm', { itemId });
    }
  };

  if (failures.length === 0) {
    return null;
  }

  return (
    <Card title={t('failures')} detail={failures.length}>
      {failures.slice(0, MAX_LISTED_FAILURES).map(failure => (
        <Row
          key={failure.id}
          icon="alert-circle-outline"
          iconColor="red"
          title={t(`failureTitle.${failure.type}`, {
            itemName: failure.itemName,
          })}
          subtitle={translateErrorCode(failure.errorCode)}
          onPress={() => openForm(failure)}
        />
      ))}
    </Card>
  );
}
