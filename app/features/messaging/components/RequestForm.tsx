import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@app/api/errors';
import { OfflineBanner } from '@app/components/network';
import type { RequestContent } from '@app/data/messaging';
import { useUser } from '@app/data/session';
import type { Business } from '@app/domain/businesses';
import { FormCard, FormScreen, SwitchField, TextField } from '@app/ui';

import {
  describeSharedDetails,
  getBodyLength,
  getRequestFormValues,
  requestFormSchema,
  type RequestFormValues,
} from '../forms/requestForm';
import { useRequestItem } from '../hooks/useRequestItem';
import { useSendRequest } from '../hooks/useSendRequest';
import { CharacterCounter } from './CharacterCounter';
import { ContactFields } from './ContactFields';
import { RequestItemRow } from './RequestItemRow';
import { RequestPhotosCard } from './RequestPhotosCard';

interface RequestFormProps {
  business: Business;
  itemId: string | undefined;
  /** The content of an earlier request, which "Ask another shop" reuses. */
  sourceRequest: RequestContent | undefined;
  onSent: (threadId: string) => void;
}

export function RequestForm({
  business,
  itemId,
  sourceRequest,
  onSent,
}: RequestFormProps) {
  const { t } = useTranslation('messaging');
  const user = useUser();
  const item = useRequestItem(business, itemId, sourceRequest?.item);
  const { threadId, sendRequest } = useSendRequest(business);
  const form = useForm<RequestFormValues>({
    resolver: zodResolver(requestFormSchema),
    values: getRequestFormValues(item, sourceRequest, user),
    // Choosing another item refills only the fields that the owner has not edited.
    resetOptions: { keepDirtyValues: true, keepDirty: true },
  });
  const { control } = form;
  const values = form.watch();

  return (
    <FormScreen
      title={t('compose.title')}
      form={form}
      submitLabel={t('send')}
      onSubmit={async validValues => item && sendRequest(item, validValues)}
      onSubmitted={() => onSent(threadId)}
      getErrorMessage={getErrorMessage}
    >
      <OfflineBanner message={t('compose.offline')} />
      <FormCard
        control={control}
        fieldNames={['itemId']}
        title={t('compose.recipient', { name: business.name })}
      >
        <RequestItemRow business={business} item={item} />
      </FormCard>
      <FormCard control={control} fieldNames={['issue', 'notes']}>
        <TextField
          control={control}
          name="issue"
          rules={{ deps: 'notes' }}
          label={t('compose.issue')}
          placeholder={t('compose.issuePlaceholder')}
          multiline
        />
        <TextField
          control={control}
          name="notes"
          rules={{ deps: 'issue' }}
          label={t('compose.notes')}
          placeholder={t('compose.notesPlaceholder')}
          multiline
        />
        <CharacterCounter length={getBodyLength(values)} />
      </FormCard>
      <RequestPhotosCard control={control} itemId={item?.id} />
      <FormCard
        control={control}
        fieldNames={['phone']}
        title={t('sharing.cardTitle')}
        footer={describeSharedDetails(values, user, item)}
      >
        <FormProvider {...form}>
          <ContactFields />
        </FormProvider>
        <SwitchField
          control={control}
          name="includeSerial"
          label={t('sharing.includeSerial')}
        />
      </FormCard>
    </FormScreen>
  );
}
