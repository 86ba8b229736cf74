import { useMutation } from '@tanstack/react-query';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@app/api/errors';
import { useAppDispatch } from '@app/data/hooks';
import { deleteRecord } from '@app/data/inventory';
import {
  ButtonRow,
  Card,
  FormScreen,
  type FormScreenProps,
  useConfirmation,
} from '@app/ui';

interface RecordFormScreenProps<
  Values extends FieldValues,
  Output,
> extends Pick<
  FormScreenProps<Values, Output>,
  'form' | 'onSubmit' | 'children'
> {
  type: 'item' | 'warranty' | 'repair';
  /** Undefined when the form creates a record. */
  editedId: string | undefined;
  /** Whether the edited record, or the item of a new one, has left the store. */
  isDeleted: boolean;
  /** The title of the deletion confirmation. */
  deleteTitle: string;
}

/** A `FormScreen` that handles the deletion of its record, on this device or another. */
export function RecordFormScreen<Values extends FieldValues, Output>({
  type,
  editedId,
  isDeleted,
  deleteTitle,
  children,
  ...formProps
}: RecordFormScreenProps<Values, Output>) {
  const { t } = useTranslation(['inventory', 'common', 'errors']);
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const deletion = useMutation({
    mutationFn: (id: string) => dispatch(deleteRecord({ type, id })),
  });
  const isEditing = editedId !== undefined;
  const isDeletedLocally = deletion.isPending || deletion.isSuccess;
  const isDeletedRemotely = isDeleted && !isDeletedLocally;

  const handleDeletePress = async (id: string) => {
    const isConfirmed = await requestConfirmation({
      title: deleteTitle,
      message: t(`${type}Form.deleteMessage`),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(id);
    }
  };

  return (
    <FormScreen
      title={isEditing ? t(`${type}Form.editTitle`) : t(`${type}Form.newTitle`)}
      getErrorMessage={getErrorMessage}
      blockingError={isDeletedRemotely ? t('errors:record_deleted') : undefined}
      shouldClose={deletion.isSuccess}
      {...formProps}
    >
      {children}
      {isEditing && !isDeletedRemotely && (
        <Card
          footer={t(`${type}Form.deleteMessage`)}
          errors={[deletion.error && getErrorMessage(deletion.error)]}
        >
          <ButtonRow
            isDestructive
            label={t(`${type}Form.delete`)}
            isBusy={isDeletedLocally}
            onPress={() => handleDeletePress(editedId)}
          />
        </Card>
      )}
    </FormScreen>
  );
}
