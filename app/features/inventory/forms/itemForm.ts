import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { CATEGORIES } from '@app/domain/categories';
import { FIX_PRIORITIES } from '@app/domain/inventoryList';
import {
  MAX_ITEM_NAME_LENGTH,
  MAX_LINE_LENGTH,
  MAX_TEXT_LENGTH,
} from '@app/domain/limits';
import { isCurrencyCode } from '@app/domain/money';
import type { Item, LocalPhoto } from '@app/domain/records';
import { trimToNull } from '@app/domain/text';
import { i18n } from '@app/i18n';
import { createTextSchema } from '@app/ui';

import { createPhotosSchema, parseOptionalMoney } from './validation';

const t = i18n.getFixedT(null, 'inventory');

function createOptionalTextSchema(label: string, maxLength = MAX_LINE_LENGTH) {
  return createTextSchema(label, maxLength).transform(trimToNull);
}

const priceSchema = z
  .object({
    amount: z.string(),
    currency: z
      .string()
      .trim()
      .toUpperCase()
      .refine(isCurrencyCode, t('itemForm.currencyInvalid')),
  })
  .transform(({ amount, currency }, context) => ({
    purchasePrice: parseOptionalMoney(amount, currency, context, 'amount'),
    currency,
  }));

export const itemFormSchema = z
  .object({
    name: createTextSchema(t('field.name'), MAX_ITEM_NAME_LENGTH).min(
      1,
      t('itemForm.nameRequired'),
    ),
    category: z
      .enum(CATEGORIES)
      .nullable()
      .pipe(z.enum(CATEGORIES, t('itemForm.categoryRequired'))),
    brand: createOptionalTextSchema(t('field.brand')),
    modelNumber: createOptionalTextSchema(t('field.modelNumber')),
    serialNumber: createOptionalTextSchema(t('field.serialNumber')),
    purchaseDate: z.string().nullable(),
    price: priceSchema,
    store: createOptionalTextSchema(t('field.store')),
    fixPriority: z.enum(FIX_PRIORITIES),
    conditionNotes: createOptionalTextSchema(
      t('field.conditionNotes'),
      MAX_TEXT_LENGTH,
    ),
    conditionPhotos: createPhotosSchema('condition'),
    receiptPhotos: createPhotosSchema('receipt'),
  })
  .transform(({ price, conditionPhotos, receiptPhotos, ...fields }) => ({
    fields: { ...fields, ...price },
    photos: [...conditionPhotos, ...receiptPhotos],
  }));

type ItemFormValues = z.input<typeof itemFormSchema>;
export type ItemFormOutput = z.output<typeof itemFormSchema>;
export type ItemFormControl = Control<ItemFormValues, unknown, ItemFormOutput>;

export function getItemFormValues(
  item: Partial<Item> & Pick<Item, 'currency'>,
  photos: LocalPhoto[],
): ItemFormValues {
  return {
    name: item.name ?? '',
    category: item.category ?? null,
    brand: item.brand ?? '',
    modelNumber: item.modelNumber ?? '',
    serialNumber: item.serialNumber ?? '',
    purchaseDate: item.purchaseDate ?? null,
    price: {
      amount: item.purchasePrice ?? '',
      currency: item.currency,
    },
    store: item.store ?? '',
    fixPriority: item.fixPriority ?? 'fine',
    conditionNotes: item.conditionNotes ?? '',
    conditionPhotos: photos.filter(photo => photo.kind !== 'receipt'),
    receiptPhotos: photos.filter(photo => photo.kind === 'receipt'),
  };
}
