import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { addMonths, type CalendarDate } from '@app/domain/dates';
import {
  MAX_LINE_LENGTH,
  MAX_TEXT_LENGTH,
  MAX_WARRANTY_MONTHS,
} from '@app/domain/limits';
import type { Item, LocalPhoto, Warranty } from '@app/domain/records';
import { i18n } from '@app/i18n';
import { createTextSchema } from '@app/ui';

import { createPhotosSchema, reportIssue } from './validation';

export const TERM_TYPES = ['length', 'endDate', 'lifetime'] as const;
const DEFAULT_LENGTH_MONTHS = 12;

type WarrantyTerm = Pick<Warranty, 'startDate' | 'endDate' | 'lengthMonths'>;

const t = i18n.getFixedT(null, 'inventory', 'warrantyForm');

const lengthMonthsSchema = z
  .string()
  .trim()
  .regex(/^\d+$/)
  .transform(Number)
  .pipe(z.number().min(1).max(MAX_WARRANTY_MONTHS));

const termFieldsSchema = z.object({
  type: z.enum(TERM_TYPES),
  startDate: z.string(),
  endDate: z.string(),
  lengthMonths: z.string(),
});

/** Validates only the fields that the term's `type` shows. */
function parseTerm(
  { type, startDate, endDate, lengthMonths }: z.infer<typeof termFieldsSchema>,
  context: z.RefinementCtx,
): WarrantyTerm {
  switch (type) {
    case 'length': {
      const monthCount = lengthMonthsSchema.safeParse(lengthMonths).data;
      if (monthCount === undefined) {
        const message = t('lengthInvalid', { limit: MAX_WARRANTY_MONTHS });
        return reportIssue(context, message, 'lengthMonths');
      }
      return {
        startDate,
        endDate: addMonths(startDate, monthCount),
        lengthMonths: monthCount,
      };
    }
    case 'endDate':
      if (endDate < startDate) {
        return reportIssue(context, t('endBeforeStart'), 'endDate');
      }
      return { startDate, endDate, lengthMonths: null };
    case 'lifetime':
      return { startDate, endDate: null, lengthMonths: null };
  }
}

export const termSchema = termFieldsSchema.transform(parseTerm);

export const warrantyFormSchema = z.object({
  provider: createTextSchema(t('provider'), MAX_LINE_LENGTH),
  coverage: createTextSchema(t('coverage'), MAX_TEXT_LENGTH),
  term: termSchema,
  receiptPhotos: createPhotosSchema('receipt'),
  reminder: z.boolean(),
});

type WarrantyFormValues = z.input<typeof warrantyFormSchema>;
export type WarrantyFormOutput = z.output<typeof warrantyFormSchema>;
export type WarrantyFormControl = Control<
  WarrantyFormValues,
  unknown,
  WarrantyFormOutput
>;

function getTermType({ endDate, lengthMonths }: Warranty) {
  if (endDate === null) {
    return 'lifetime';
  }
  return lengthMonths === null ? 'endDate' : 'length';
}

export function getNewWarrantyFormValues(
  item: Item | undefined,
  today: CalendarDate,
): WarrantyFormValues {
  const startDate = item?.purchaseDate ?? today;
  return {
    provider: item?.brand ?? '',
    coverage: '',
    term: {
      type: 'length',
      startDate,
      endDate: addMonths(startDate, DEFAULT_LENGTH_MONTHS),
      lengthMonths: String(DEFAULT_LENGTH_MONTHS),
    },
    receiptPhotos: [],
    reminder: true,
  };
}

export function getWarrantyFormValues(
  warranty: Warranty,
  itemPhotos: LocalPhoto[],
): WarrantyFormValues {
  return {
    provider: warranty.provider,
    coverage: warranty.coverage,
    term: {
      type: getTermType(warranty),
      startDate: warranty.startDate,
      endDate:
        warranty.endDate ??
        addMonths(warranty.startDate, DEFAULT_LENGTH_MONTHS),
      lengthMonths: String(warranty.lengthMonths ?? DEFAULT_LENGTH_MONTHS),
    },
    receiptPhotos: itemPhotos.filter(
      photo => photo.id === warranty.receiptPhotoId,
    ),
    reminder: warranty.reminder,
  };
}
