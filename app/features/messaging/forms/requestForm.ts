import { z } from 'zod';

import type { RequestContent } from '@app/data/messaging';
import { MAX_TEXT_LENGTH } from '@app/domain/limits';
import type { User } from '@app/domain/records';
import { countCodePoints } from '@app/domain/text';
import { buildRequestBody, type RequestItem } from '@app/domain/threads';
import { i18n } from '@app/i18n';

import { describeSharedContacts, sharingFormSchema } from './sharingForm';

const t = i18n.getFixedT(null, 'messaging');

export function getBodyLength({
  issue,
  notes,
}: Pick<RequestContent, 'issue' | 'notes'>): number {
  return countCodePoints(buildRequestBody(issue, notes));
}

export const requestFormSchema = sharingFormSchema
  .safeExtend({
    itemId: z.string().min(1, t('compose.itemRequired')),
    issue: z.string(),
    notes: z.string(),
    photos: z.array(
      z.object({ id: z.string(), fileName: z.string().optional() }),
    ),
    includeSerial: z.boolean(),
  })
  .refine(values => getBodyLength(values) > 0, {
    path: ['issue'],
    error: t('compose.issueRequired'),
  })
  .refine(values => getBodyLength(values) <= MAX_TEXT_LENGTH, {
    path: ['notes'],
    error: t('compose.tooLong', { maxLength: MAX_TEXT_LENGTH }),
  });

export type RequestFormValues = z.infer<typeof requestFormSchema>;

export function getRequestFormValues(
  item: RequestItem | null,
  sourceRequest: RequestContent | undefined,
  user: User,
): RequestFormValues {
  return {
    itemId: item?.id ?? '',
    issue: sourceRequest?.issue ?? item?.issue ?? '',
    notes: sourceRequest?.notes ?? '',
    photos: sourceRequest?.photos ?? [],
    sharePhone: false,
    shareEmail: false,
    includeSerial: false,
    phone: user.phone ?? '',
  };
}

function describeSerialNumber(serialNumber: string | null | undefined): string {
  return serialNumber
    ? t('sharing.serial', { serialNumber })
    : t('sharing.noSerial');
}

/** Everything that the business will see of this request. */
export function describeSharedDetails(
  values: RequestFormValues,
  user: User,
  item: RequestItem | null,
): string {
  return [
    user.displayName
      ? t('sharing.seenWithName', { name: user.displayName })
      : t('sharing.seenWithoutName'),
    values.includeSerial && describeSerialNumber(item?.serialNumber),
    describeSharedContacts(values, user),
  ]
    .filter(Boolean)
    .join(' ');
}
