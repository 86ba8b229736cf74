import { z } from 'zod';

import { MAX_LINE_LENGTH } from '@app/domain/limits';
import { i18n } from '@app/i18n';
import { createTextSchema } from '@app/ui';

const CODE_LENGTH = 6;

const t = i18n.getFixedT(null, 'auth', 'fields');

// The server decides which addresses are valid; this only catches typing mistakes.
export const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .regex(/^[^\s@]+@[^\s@]+\.[^\s@.]+$/, t('invalidEmail')),
});

export const emailInputProps = {
  placeholder: t('emailPlaceholder'),
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

/** Accepts a code that was pasted with spaces or punctuation. */
export const codeFormSchema = z.object({
  code: z
    .string()
    .overwrite(text => text.replace(/\D/g, ''))
    .length(CODE_LENGTH, t('incompleteCode')),
});

export const displayNameFormSchema = z.object({
  displayName: createTextSchema(t('name'), MAX_LINE_LENGTH),
});

export const displayNameInputProps = {
  label: t('name'),
  autoComplete: 'name',
  autoCapitalize: 'words',
  autoCorrect: false,
} as const;
