import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { translateErrorCode } from '@app/api/errors';
import { usePhoto } from '@app/data/inventory';
import { type SyncFailure, useSyncFailures } from '@app/data/sync';
import { Card, Row } from '@app/ui';

// A rejected import can fail thousands of records, all for the same reason.
const MAX_LISTED_FAILURES = 20;

/** Keeps one of the failures whose rows would be identical, such as an item's 20 photos. */
function deduplicateFailures(failures: SyncFailure[]): SyncFailure[] {
  const failuresByKey = new Map(
    failures.map(failure => [
      `${failure.type}:${failure.itemId}:${failure.errorCode}`,
      failure,
    ]),
  );
  return [...failuresByKey.values()];
}

function SyncFailureRow({
  type,
  id,
  itemId,
  itemName,
  errorCode,
}: SyncFailure) {
  const { t } = useTranslation('inventory');
  const navigation = useNavigation();
  const photo = usePhoto(type === 'photo' ? id : undefined);
  const repairId = type === 'repair' ? id : photo?.repairId;

  const openForm = () => {
    if (type === 'warranty') {
      navigation.navigate('WarrantyForm', { itemId, warrantyId: id });
    } else if (repairId) {
      navigation.navigate('RepairForm', { itemId, repairId });
    } else {
      navigation.navigate('ItemForm', { itemId });
    }
  };

  return (
    <Row
      icon="alert-circle-outline"
      iconColor="red"
      title={t(`sync.failureTitle.${type}`, { itemName })}
      subtitle={translateErrorCode(errorCode)}
      onPress={openForm}
    />
  );
}

export function SyncFailuresCard() {
  const { t } = useTranslation('inventory');
  const failures = useSyncFailures();

  if (failures.length === 0) {
    return null;
  }

  return (
    <Card title={t('sync.failures')} detail={failures.length}>
      {deduplicateFailures(failures)
        .slice(0, MAX_LISTED_FAILURES)
        .map(failure => (
          <SyncFailureRow key={failure.id} {...failure} />
        ))}
    </Card>
  );
}
