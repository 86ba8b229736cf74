import { z } from 'zod';

import { CATEGORIES } from '@app/domain/categories';
import { FIX_PRIORITIES } from '@app/domain/inventoryList';
import { type LocalRecord, REPAIR_OUTCOMES } from '@app/domain/records';

// These schemas check shape only. A value that breaks a limit must still load,
// so that the user can correct it after the server rejects it.

const text = z.string();
const nullableText = text.nullable();
const recordSchema = z.object({ id: text, updatedAt: text });

export const itemSchema = recordSchema.extend({
  name: text,
  category: z.enum(CATEGORIES),
  currency: text,
  fixPriority: z.enum(FIX_PRIORITIES),
  brand: nullableText,
  modelNumber: nullableText,
  serialNumber: nullableText,
  purchaseDate: nullableText,
  purchasePrice: nullableText,
  store: nullableText,
  conditionNotes: nullableText,
  importKey: nullableText,
});

export const warrantySchema = recordSchema.extend({
  itemId: text,
  provider: text,
  coverage: text,
  startDate: text,
  endDate: nullableText,
  lengthMonths: z.number().nullable(),
  reminder: z.boolean(),
  receiptPhotoId: nullableText,
});

export const repairSchema = recordSchema.extend({
  itemId: text,
  date: text,
  businessId: nullableText,
  businessName: text,
  description: text,
  cost: nullableText,
  outcome: z.enum(REPAIR_OUTCOMES),
});

export const photoSchema = recordSchema.extend({
  itemId: text,
  repairId: nullableText,
  kind: z.enum(['condition', 'receipt', 'issue', 'repair']),
  width: z.number(),
  height: z.number(),
  remoteKey: nullableText,
});

const syncFields = {
  syncState: z.enum(['local', 'synced', 'failed']),
  syncErrorCode: nullableText,
};

export const localRecordSchema: z.ZodType<LocalRecord> = z.discriminatedUnion(
  'type',
  [
    itemSchema.extend({ type: z.literal('item'), ...syncFields }),
    warrantySchema.extend({ type: z.literal('warranty'), ...syncFields }),
    repairSchema.extend({ type: z.literal('repair'), ...syncFields }),
    photoSchema.extend({
      type: z.literal('photo'),
      fileName: text,
      uploadState: z.enum(['pending', 'uploaded', 'failed']),
      uploadErrorCode: nullableText,
      ...syncFields,
    }),
    z.object({
      type: z.literal('tombstone'),
      id: text,
      recordType: z.enum(['item', 'warranty', 'repair', 'photo']),
      ...syncFields,
    }),
  ],
);
