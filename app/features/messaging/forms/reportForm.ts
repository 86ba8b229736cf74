import { z } from 'zod';

import { MAX_TEXT_LENGTH } from '@app/domain/limits';
import type { ReportReason } from '@app/domain/threads';
import { i18n } from '@app/i18n';
import { createTextSchema } from '@app/ui';

const t = i18n.getFixedT(null, 'messaging', 'report');

export const REPORT_REASONS = [
  'spam',
  'harassment',
  'scam',
  'other',
] as const satisfies ReportReason[];

export const reportFormSchema = z.object({
  reason: z.enum(REPORT_REASONS, t('reasonRequired')),
  details: createTextSchema(t('details'), MAX_TEXT_LENGTH),
});

export type ReportFormValues = z.infer<typeof reportFormSchema>;
