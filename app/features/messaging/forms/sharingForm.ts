import { z } from 'zod';

import { formatPhoneNumber, parsePhoneNumber } from '@app/domain/phoneNumbers';
import type { User } from '@app/domain/records';
import { i18n } from '@app/i18n';

const t = i18n.getFixedT(null, 'messaging', 'sharing');

export const sharingFormSchema = z
  .object({
    sharePhone: z.boolean(),
    shareEmail: z.boolean(),
    /** The profile's number, or one typed because the profile has none. */
    phone: z.string(),
  })
  .refine(
    ({ sharePhone, phone }) => !sharePhone || parsePhoneNumber(phone) !== null,
    {
      path: ['phone'],
      error: t('phoneInvalid'),
    },
  );

export type SharingFormValues = z.infer<typeof sharingFormSchema>;

/** The number to save to the profile before it can be shared, if any. */
export function getNewPhone(
  { sharePhone, phone }: SharingFormValues,
  user: User,
): string | null {
  return sharePhone && user.phone === null ? parsePhoneNumber(phone) : null;
}

export function describeSharedContacts(
  { sharePhone, shareEmail, phone }: SharingFormValues,
  user: User,
): string {
  const phoneNumber = parsePhoneNumber(phone);
  const [first, second] = [
    sharePhone &&
      (phoneNumber ? formatPhoneNumber(phoneNumber) : t('yourPhone')),
    shareEmail && user.email,
  ].filter(Boolean);
  if (!first) {
    return t('noContact');
  }
  return second
    ? t('twoContacts', { first, second })
    : t('oneContact', { first });
}
