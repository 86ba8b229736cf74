import { z } from 'zod';

import { CATEGORIES } from '@app/domain/categories';

const threadCreateSchema = z.object({
  businessId: z.string(),
  itemId: z.string(),
  itemSnapshot: z.object({
    name: z.string(),
    category: z.enum(CATEGORIES),
    brand: z.string().nullish(),
    modelNumber: z.string().nullish(),
    serialNumber: z.string().nullish(),
    purchaseDate: z.string().nullish(),
    warrantyStatus: z.enum(['active', 'expiring', 'expired', 'none']),
    issue: z.string(),
  }),
  includeSerial: z.boolean(),
  sharePhone: z.boolean(),
  shareEmail: z.boolean(),
});

const threadRequestSchema = z.object({
  body: threadCreateSchema,
  businessName: z.string(),
  /** A number typed into the form. It is saved to the profile on delivery, because the form also works offline. */
  newPhone: z.string().nullable(),
});

export const queuedMessageSchema = z.object({
  id: z.string(),
  threadId: z.string(),
  body: z.string(),
  photoIds: z.array(z.string()),
  /** Set on the first message of a thread, which creates the thread. */
  request: threadRequestSchema.nullable(),
  /** Unix time in milliseconds; strictly increasing within the queue. */
  queuedAt: z.number(),
  uploadedPhotoCount: z.number(),
  delivery: z.discriminatedUnion('state', [
    z.object({ state: z.literal('queued'), failedAttemptCount: z.number() }),
    z.object({
      state: z.literal('failed'),
      failedAttemptCount: z.number(),
      errorCode: z.string(),
    }),
  ]),
});

export type ThreadRequest = z.infer<typeof threadRequestSchema>;
export type QueuedMessage = z.infer<typeof queuedMessageSchema>;

export function isFailed(message: QueuedMessage): boolean {
  return message.delivery.state === 'failed';
}
