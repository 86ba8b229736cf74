import { z } from 'zod';

import { MAX_TEXT_LENGTH } from '@app/domain/limits';
import type { Item, User } from '@app/domain/records';
import { countCodePoints } from '@app/domain/text';
import { buildRequestBody } from '@app/domain/threads';
import { i18n } from '@app/i18n';

import { describeSharedContacts, sharingSchema } from './sharingForm';

const t = i18n.getFixedT(null, 'messaging');

export function getBodyLength({
  issue,
  notes,
}: {
  issue: string;
  notes: string;
}): number {
  return countCodePoints(buildRequestBody(issue, notes));
}

export const requestSchema = sharingSchema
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
    message: t('compose.issueRequired'),
  })
  .refine(values => getBodyLength(values) <= MAX_TEXT_LENGTH, {
    path: ['notes'],
    message: t('compose.tooLong', { maxLength: MAX_TEXT_LENGTH }),
  });

export type RequestValues = z.infer<typeof requestSchema>;

function describeSerialNumber(serialNumber: string | null | undefined): string {
  return serialNumber
    ? t('sharing.serial', { serialNumber })
    : t('sharing.noSerial');
}

/** Everything that the business will see of this request. */
export function describeSharedDetails(
  values: RequestValues,
  user: User,
  item: Item | undefined,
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
