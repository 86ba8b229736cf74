import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@app/api/errors';
import { useAppDispatch } from '@app/data/hooks';
import { useThread, useUpdateSharing } from '@app/data/messaging';
import { updateAccount, useUser } from '@app/data/session';
import type { ScreenProps } from '@app/routes';
import { FormCard, FormScreen } from '@app/ui';

import { ContactFields } from '../components/ContactFields';
import {
  describeSharedContacts,
  getNewPhone,
  sharingFormSchema,
  type SharingFormValues,
} from '../forms/sharingForm';

export function ThreadSharingScreen({ route }: ScreenProps<'ThreadSharing'>) {
  const { t } = useTranslation('messaging', { keyPrefix: 'sharing' });
  const dispatch = useAppDispatch();
  const user = useUser();
  const { thread } = useThread(route.params.threadId);
  const { mutateAsync: updateSharing } = useUpdateSharing(
    route.params.threadId,
  );
  const form = useForm({
    resolver: zodResolver(sharingFormSchema),
    defaultValues: {
      sharePhone: Boolean(thread?.sharedPhone),
      shareEmail: Boolean(thread?.sharedEmail),
      phone: user.phone ?? '',
    },
  });

  const handleSubmit = async (values: SharingFormValues) => {
    const phone = getNewPhone(values, user);
    if (phone) {
      await dispatch(updateAccount({ phone }));
    }
    await updateSharing({
      sharePhone: values.sharePhone,
      shareEmail: values.shareEmail,
    });
  };

  return (
    <FormScreen
      title={t('title')}
      form={form}
      onSubmit={handleSubmit}
      getErrorMessage={getErrorMessage}
    >
      <FormCard
        control={form.control}
        fieldNames={['phone']}
        title={t('cardTitle')}
        footer={describeSharedContacts(form.watch(), user)}
      >
        <FormProvider {...form}>
          <ContactFields />
        </FormProvider>
      </FormCard>
    </FormScreen>
  );
}
