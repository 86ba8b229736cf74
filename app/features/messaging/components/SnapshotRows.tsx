import { useTranslation } from 'react-i18next';

import { formatBrandAndModel } from '@app/components/items';
import { useRole } from '@app/data/messaging';
import { formatDate } from '@app/domain/dates';
import type { ItemSnapshot } from '@app/domain/threads';
import { ValueRow } from '@app/ui';

/** The non-empty fields of `snapshot` that `SnapshotSummary` does not show to this role. */
export function SnapshotRows({ snapshot }: { snapshot: ItemSnapshot }) {
  const { t } = useTranslation(['messaging', 'items']);
  const isOwner = useRole() === 'owner';
  const { purchaseDate, serialNumber, warrantyStatus } = snapshot;
  const model = formatBrandAndModel(snapshot);

  return (
    <>
      {isOwner && model !== '' && (
        <ValueRow label={t('thread.model')} value={model} />
      )}
      {isOwner && (
        <ValueRow
          label={t('thread.warranty')}
          value={t(`items:warrantyStatus.${warrantyStatus}`)}
        />
      )}
      {purchaseDate ? (
        <ValueRow label={t('thread.bought')} value={formatDate(purchaseDate)} />
      ) : null}
      {serialNumber ? (
        <ValueRow label={t('thread.serialNumber')} value={serialNumber} />
      ) : null}
    </>
  );
}
