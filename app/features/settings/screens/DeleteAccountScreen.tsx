import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@app/api/errors';
import { OfflineBanner } from '@app/components/network';
import { useAppDispatch } from '@app/data/hooks';
import { deleteAccount, useUser } from '@app/data/session';
import type { ScreenProps } from '@app/routes';
import { ButtonRow, Card, Row, ScrollScreen, useConfirmation } from '@app/ui';

export function DeleteAccountScreen({
  navigation,
}: ScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation('settings', { keyPrefix: 'deleteAccount' });
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const role = useUser().role ?? 'owner';
  // The confirmation is part of the mutation, so the row is disabled from the first press.
  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      const isConfirmed = await requestConfirmation({
        title: t('confirmTitle'),
        message: t('confirmMessage'),
        confirmLabel: t('confirm'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await dispatch(deleteAccount());
      }
    },
  });

  return (
    <ScrollScreen title={t('title')}>
      <OfflineBanner message={t('offline')} />
      <Card title={t('effects')} footer={t(`${role}.footer`)}>
        <Row
          title={t('immediately')}
          subtitle={t(`${role}.immediately`)}
          icon="account-remove-outline"
          iconColor="red"
        />
        <Row
          title={t('later')}
          subtitle={t(`${role}.later`)}
          icon="delete-clock-outline"
          iconColor="red"
        />
      </Card>
      <Card>
        <Row
          title={t('export')}
          subtitle={t('exportDetail')}
          icon="tray-arrow-up"
          iconColor="orange"
          onPress={() => navigation.navigate('Export')}
        />
      </Card>
      <Card errors={[error && getErrorMessage(error)]}>
        <ButtonRow
          isDestructive
          label={t('submit')}
          isBusy={isPending}
          onPress={mutate}
        />
      </Card>
    </ScrollScreen>
  );
}
