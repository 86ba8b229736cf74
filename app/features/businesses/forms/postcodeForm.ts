import { z } from 'zod';

import { i18n } from '@app/i18n';

const t = i18n.getFixedT(null, 'businesses', 'origin');

export const postcodeSchema = z.string().trim().min(1, t('postcodeRequired'));

export const postcodeFormSchema = z.object({ postcode: postcodeSchema });

export const postcodeInputProps = {
  label: t('postcode'),
  placeholder: t('postcodePlaceholder'),
  autoCapitalize: 'characters',
  autoComplete: 'postal-code',
  autoCorrect: false,
  maxLength: 16,
} as const;
