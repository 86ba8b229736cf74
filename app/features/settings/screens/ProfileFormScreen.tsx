import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { getErrorMessage } from '@app/api/errors';
import {
  displayNameInputProps,
  displayNameSchema,
} from '@app/components/accounts';
import { useAppDispatch } from '@app/data/hooks';
import { updateAccount, useUser } from '@app/data/session';
import { formatPhoneNumber, parsePhoneNumber } from '@app/domain/phoneNumbers';
import { i18n } from '@app/i18n';
import { FormCard, FormScreen, TextField } from '@app/ui';

const formSchema = z.object({
  displayName: displayNameSchema,
  phone: z
    .string()
    .trim()
    .refine(
      text => text === '' || parsePhoneNumber(text) !== null,
      i18n.t('settings:profile.invalidPhone'),
    )
    .transform(parsePhoneNumber),
});

export function ProfileFormScreen() {
  const { t } = useTranslation('settings', { keyPrefix: 'profile' });
  const dispatch = useAppDispatch();
  const { displayName, phone, role } = useUser();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      displayName,
      phone: phone ? formatPhoneNumber(phone) : '',
    },
  });

  return (
    <FormScreen
      title={t('title')}
      form={form}
      onSubmit={values => dispatch(updateAccount(values))}
      getErrorMessage={getErrorMessage}
    >
      <FormCard
        control={form.control}
        fieldNames={['displayName', 'phone']}
        footer={role === 'owner' ? t('ownerFooter') : t('businessFooter')}
      >
        <TextField
          control={form.control}
          name="displayName"
          placeholder={t('optional')}
          enterKeyHint="next"
          {...displayNameInputProps}
        />
        <TextField
          control={form.control}
          name="phone"
          label={t('phone')}
          placeholder={t('optional')}
          inputMode="tel"
          autoComplete="tel"
        />
      </FormCard>
    </FormScreen>
  );
}
