import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUser } from '@app/data/session';
import { SwitchField, TextField } from '@app/ui';

import type { SharingFormValues } from '../forms/sharingForm';

/** Needs a `FormProvider` whose values include `SharingFormValues`. */
export function ContactFields() {
  const { t } = useTranslation('messaging', { keyPrefix: 'sharing' });
  const { control } = useFormContext<SharingFormValues>();
  const sharePhone = useWatch({ control, name: 'sharePhone' });
  const user = useUser();

  return (
    <>
      <SwitchField
        control={control}
        name="sharePhone"
        label={t('sharePhone')}
      />
      {sharePhone && user.phone === null && (
        <TextField
          control={control}
          name="phone"
          label={t('phone')}
          placeholder={t('phonePlaceholder')}
          inputMode="tel"
          autoComplete="tel"
          autoFocus
          enterKeyHint="done"
        />
      )}
      <SwitchField
        control={control}
        name="shareEmail"
        label={t('shareEmail')}
      />
    </>
  );
}
