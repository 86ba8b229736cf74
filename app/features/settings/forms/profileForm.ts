import { z } from 'zod';

import { displayNameFormSchema } from '@app/components/accounts';
import { formatPhoneNumber, parsePhoneNumber } from '@app/domain/phoneNumbers';
import type { User } from '@app/domain/records';
import { i18n } from '@app/i18n';

export const profileFormSchema = displayNameFormSchema.extend({
  phone: z
    .string()
    .trim()
    .refine(
      text => text === '' || parsePhoneNumber(text) !== null,
      i18n.t('settings:profile.invalidPhone'),
    )
    .transform(parsePhoneNumber),
});

type ProfileFormValues = z.input<typeof profileFormSchema>;
type ProfileFormOutput = z.output<typeof profileFormSchema>;

export function getProfileFormValues({
  displayName,
  phone,
}: User): ProfileFormValues {
  return { displayName, phone: phone ? formatPhoneNumber(phone) : '' };
}

/** Omits an unchanged field, so that a save does not undo an edit on another device. */
export function getProfileChanges(
  { displayName, phone }: ProfileFormOutput,
  initialUser: User,
): Partial<ProfileFormOutput> {
  return {
    displayName:
      displayName === initialUser.displayName ? undefined : displayName,
    phone: phone === initialUser.phone ? undefined : phone,
  };
}
