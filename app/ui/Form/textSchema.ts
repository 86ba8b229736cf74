import { z } from 'zod';

import { countCodePoints } from '@app/domain/text';
import { i18n } from '@app/i18n';

/** Trimmed text of at most `maxLength` code points. The error names the field by `label`. */
export function createTextSchema(
  label: string,
  maxLength: number,
): z.ZodString {
  return z
    .string()
    .trim()
    .refine(
      text => countCodePoints(text) <= maxLength,
      i18n.t('form.tooLong', { label, maxLength }),
    );
}
