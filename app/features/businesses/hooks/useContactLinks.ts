import { useTranslation } from 'react-i18next';

import { useOpenLink } from '@app/components/links';
import {
  type Business,
  getWebsiteHost,
  getWebsiteUrl,
} from '@app/domain/businesses';
import { buildPhoneUrl, formatPhoneNumber } from '@app/domain/phoneNumbers';
import type { Action } from '@app/ui';

export interface ContactLink {
  label: string;
  value: string;
  action: Action;
}

/** The phone number and website that `business` has, in that order. */
export function useContactLinks(business: Business): ContactLink[] {
  const { t } = useTranslation('businesses', { keyPrefix: 'profile' });
  const openLink = useOpenLink();
  const websiteUrl = getWebsiteUrl(business);
  const links: ContactLink[] = [];

  if (business.phone) {
    const value = formatPhoneNumber(business.phone);
    const phoneUrl = buildPhoneUrl(business.phone);
    const onPress = () => openLink(phoneUrl, value);
    links.push({
      label: t('phone'),
      value,
      action: { label: t('call'), icon: 'phone', onPress },
    });
  }
  if (websiteUrl) {
    const value = getWebsiteHost(websiteUrl);
    const onPress = () => openLink(websiteUrl, value);
    links.push({
      label: t('website'),
      value,
      action: { label: t('visitWebsite'), icon: 'web', onPress },
    });
  }
  return links;
}
