import { i18n } from '@app/i18n';

export const postcodeInputProps = {
  label: i18n.t('businesses:origin.postcode'),
  placeholder: i18n.t('businesses:origin.postcodePlaceholder'),
  autoCapitalize: 'characters',
  autoComplete: 'postal-code',
  autoCorrect: false,
  maxLength: 16,
} as const;

export const MISSING_POSTCODE_MESSAGE = i18n.t(
  'businesses:origin.missingPostcode',
);
