import { useState } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@app/api/errors';
import { displayNameInputProps } from '@app/components/accounts';
import { useAppDispatch } from '@app/data/hooks';
import { updateAccount, useUser } from '@app/data/session';
import { FormCard, FormScreen, TextField } from '@app/ui';

import {
  getProfileChanges,
  getProfileFormValues,
  profileFormSchema,
} from '../forms/profileForm';

export function ProfileFormScreen() {
  const { t } = useTranslation('settings', { keyPrefix: 'profile' });
  const dispatch = useAppDispatch();
  const user = useUser();
  const [initialUser] = useState(user);
  const form = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: getProfileFormValues(initialUser),
  });

  return (
    <FormScreen
      title={t('title')}
      form={form}
      onSubmit={values =>
        dispatch(updateAccount(getProfileChanges(values, initialUser)))
      }
      getErrorMessage={getErrorMessage}
    >
      <FormCard
        control={form.control}
        fieldNames={['displayName', 'phone']}
        footer={t(user.role === 'owner' ? 'ownerFooter' : 'businessFooter')}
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
