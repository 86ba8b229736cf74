import { z } from 'zod';

import { type Money, parseMoney } from '@app/domain/money';
import type { FormPhoto, PhotoFile, PhotoKind } from '@app/domain/records';
import { i18n } from '@app/i18n';

export function createPhotosSchema(
  kind: PhotoKind,
): z.ZodType<FormPhoto[], PhotoFile[]> {
  return z.array(
    z.custom<PhotoFile>().transform(photo => ({ ...photo, kind })),
  );
}

/** Fails a zod transform with an error on `fieldName`, or on the transformed value itself. */
export function reportIssue(
  context: z.RefinementCtx,
  message: string,
  fieldName?: string,
): never {
  context.addIssue({
    code: 'custom',
    message,
    path: fieldName ? [fieldName] : [],
  });
  return z.NEVER;
}

/** Parses an amount within a zod transform. Blank text is no amount. */
export function parseOptionalMoney(
  text: string,
  currency: string,
  context: z.RefinementCtx,
  fieldName?: string,
): Money | null {
  if (text.trim() === '') {
    return null;
  }
  const result = parseMoney(text, currency);
  return 'error' in result
    ? reportIssue(
        context,
        i18n.t(`inventory:moneyError.${result.error}`, { currency }),
        fieldName,
      )
    : result.amount;
}
