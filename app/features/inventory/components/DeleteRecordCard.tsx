import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@app/api/errors';
import { useAppDispatch } from '@app/data/hooks';
import { deleteRecord } from '@app/data/inventory';
import { ButtonRow, Card, useConfirmation } from '@app/ui';

interface DeleteRecordCardProps {
  type: 'item' | 'warranty' | 'repair';
  id: string;
  confirmationTitle: string;
}

export function DeleteRecordCard({
  type,
  id,
  confirmationTitle,
}: DeleteRecordCardProps) {
  const { t } = useTranslation(['inventory', 'common']);
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const deletion = useMutation({
    mutationFn: () => dispatch(deleteRecord({ type, id })),
    networkMode: 'always',
  });

  const handlePress = async () => {
    const isConfirmed = await requestConfirmation({
      title: confirmationTitle,
      message: t(`${type}Form.deleteMessage`),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate();
    }
  };

  return (
    <Card
      footer={t(`${type}Form.deleteMessage`)}
      errors={[deletion.error && getErrorMessage(deletion.error)]}
    >
      <ButtonRow
        isDestructive
        label={t(`${type}Form.delete`)}
        isBusy={deletion.isPending}
        onPress={handlePress}
      />
    </Card>
  );
}
