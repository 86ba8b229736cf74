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

export const termSchema = z
  .object({
    type: z.enum(TERM_TYPES),
    startDate: z.string(),
    endDate: z.string().nullable(),
    lengthMonths: z.string(),
  })
  .transform(
    ({ type, startDate, endDate, lengthMonths }, context): WarrantyTerm => {
      if (type === 'lifetime') {
        return { startDate, endDate: null, lengthMonths: null };
      }
      if (type === 'length') {
        const monthCount = lengthMonthsSchema.safeParse(lengthMonths).data;
        return monthCount === undefined
          ? reportIssue(
              context,
              t('lengthInvalid', { limit: MAX_WARRANTY_MONTHS }),
              'lengthMonths',
            )
          : {
              startDate,
              endDate: addMonths(startDate, monthCount),
              lengthMonths: monthCount,
            };
      }
      if (endDate === null) {
        return reportIssue(context, t('endDateRequired'), 'endDate');
      }
      return endDate < startDate
        ? reportIssue(context, t('endBeforeStart'), 'endDate')
        : { startDate, endDate, lengthMonths: null };
    },
  );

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
  return {
    provider: item?.brand ?? '',
    coverage: '',
    term: {
      type: 'length',
      startDate: item?.purchaseDate ?? today,
      endDate: null,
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
      endDate: warranty.endDate,
      lengthMonths: String(warranty.lengthMonths ?? DEFAULT_LENGTH_MONTHS),
    },
    receiptPhotos: itemPhotos.filter(
      photo => photo.id === warranty.receiptPhotoId,
    ),
    reminder: warranty.reminder,
  };
}
