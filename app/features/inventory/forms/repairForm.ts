import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { MAX_LINE_LENGTH, MAX_TEXT_LENGTH } from '@app/domain/limits';
import {
  type LocalPhoto,
  type Repair,
  REPAIR_OUTCOMES,
} from '@app/domain/records';
import { i18n } from '@app/i18n';
import { createTextSchema } from '@app/ui';

import { createPhotosSchema, parseOptionalMoney } from './validation';

const t = i18n.getFixedT(null, 'inventory', 'repairForm');

export function createRepairFormSchema(currency: string) {
  return z.object({
    description: createTextSchema(t('description'), MAX_TEXT_LENGTH).min(
      1,
      t('descriptionRequired'),
    ),
    date: z.string(),
    businessId: z.string().nullable(),
    businessName: createTextSchema(t('business'), MAX_LINE_LENGTH),
    outcome: z.enum(REPAIR_OUTCOMES),
    cost: z
      .string()
      .transform((text, context) =>
        parseOptionalMoney(text, currency, context),
      ),
    photos: createPhotosSchema('repair'),
  });
}

type RepairFormSchema = ReturnType<typeof createRepairFormSchema>;
type RepairFormValues = z.input<RepairFormSchema>;
export type RepairFormOutput = z.output<RepairFormSchema>;
export type RepairFormControl = Control<
  RepairFormValues,
  unknown,
  RepairFormOutput
>;

export function getRepairFormValues(
  repair: Partial<Repair> & Pick<Repair, 'date'>,
  photos: LocalPhoto[],
): RepairFormValues {
  return {
    description: repair.description ?? '',
    date: repair.date,
    businessId: repair.businessId ?? null,
    businessName: repair.businessName ?? '',
    outcome: repair.outcome ?? 'fixed',
    cost: repair.cost ?? '',
    photos,
  };
}
