import { z } from 'zod';

import { i18n } from '@app/i18n';

export const inviteCodeFormSchema = z.object({
  inviteCode: z.string().trim().min(1, i18n.t('auth:inviteCode.codeRequired')),
});

export type InviteCodeFormValues = z.infer<typeof inviteCodeFormSchema>;
