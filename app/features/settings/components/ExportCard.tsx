import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@app/api/errors';
import { type ExportFormat, shareExport } from '@app/data/exports';
import { useAppDispatch } from '@app/data/hooks';
import { useUnsyncedCounts } from '@app/data/session';
import { syncNow } from '@app/data/sync';
import { Card, Icon, Row, Spinner, useConfirmation } from '@app/ui';

const FORMAT_ICONS = {
  csv: { icon: 'file-table-outline', iconColor: 'green' },
  zip: { icon: 'folder-zip-outline', iconColor: 'orange' },
} as const;

export function ExportCard({ format }: { format: ExportFormat }) {
  const { t } = useTranslation('settings', { keyPrefix: 'export' });
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  const requestConfirmation = useConfirmation();
  const { messageCount } = useUnsyncedCounts();

  function confirmIncompleteExport() {
    return requestConfirmation({
      title: t('incomplete.title'),
      message: t('incomplete.message'),
      confirmLabel: t('incomplete.confirm'),
    });
  }

  const mutationKey = ['export', format];
  const { mutate, isPending, error } = useMutation({
    mutationKey,
    async mutationFn() {
      const { hasPendingChanges } = await dispatch(syncNow());
      const hasUnsentMessages = format === 'zip' && messageCount > 0;
      const isComplete = !hasPendingChanges && !hasUnsentMessages;
      if (isComplete || (await confirmIncompleteExport())) {
        await dispatch(shareExport(format));
      }
    },
  });

  const handlePress = () => {
    // A second press can arrive before the render that disables the row.
    if (queryClient.isMutating({ mutationKey }) === 0) {
      mutate();
    }
  };

  return (
    <Card
      footer={t(`${format}.footer`)}
      errors={[error && getErrorMessage(error)]}
    >
      <Row
        title={t(`${format}.title`)}
        subtitle={isPending ? t('preparing') : t(`${format}.detail`)}
        trailing={
          isPending ? <Spinner /> : <Icon name="tray-arrow-up" color="accent" />
        }
        hasChevron={false}
        aria-busy={isPending}
        isDisabled={isPending}
        onPress={handlePress}
        {...FORMAT_ICONS[format]}
      />
    </Card>
  );
}
