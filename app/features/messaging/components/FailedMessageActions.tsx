import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, translateErrorCode } from '@app/api/errors';
import { useAppDispatch } from '@app/data/hooks';
import {
  deleteFailedMessage,
  type QueuedMessage,
  retryFailedMessage,
} from '@app/data/messaging';
import { spacing } from '@app/theme';
import { Button, ErrorText, useConfirmation, useSnackbar } from '@app/ui';

interface FailedMessageActionsProps {
  message: QueuedMessage;
  errorCode: string;
}

export function FailedMessageActions({
  message,
  errorCode,
}: FailedMessageActionsProps) {
  const { t } = useTranslation(['messaging', 'common']);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();

  const reason =
    errorCode === 'rate_limited'
      ? t('message.rateLimited')
      : translateErrorCode(errorCode);

  const handleDelete = async () => {
    const kind = message.request ? 'request' : 'reply';
    const isConfirmed = await requestConfirmation({
      title: t(`message.delete.${kind}.title`),
      message: t(`message.delete.${kind}.message`),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    if (message.request) {
      navigation.goBack();
    }
    await dispatch(deleteFailedMessage(message)).catch(error =>
      showSnackbar(getErrorMessage(error)),
    );
  };

  return (
    <>
      <ErrorText message={t('message.failed', { reason })} />
      <View style={styles.buttons}>
        <Button
          variant="plain"
          size="small"
          label={t('common:delete')}
          onPress={handleDelete}
        />
        <Button
          size="small"
          icon="refresh"
          label={t('common:retry')}
          onPress={() => dispatch(retryFailedMessage(message))}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.xs,
  },
});
