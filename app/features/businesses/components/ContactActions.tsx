import { useTranslation } from 'react-i18next';

import type { Business } from '@app/domain/businesses';
import { Banner, Button, Section } from '@app/ui';

import type { ContactLink } from '../hooks/useContactLinks';

interface ContactActionsProps {
  business: Business;
  contactLinks: ContactLink[];
  isBlocked: boolean;
  onMessagePress: () => void;
}

/** The Message button, or why there is none and what to use instead. */
export function ContactActions({
  business,
  contactLinks,
  isBlocked,
  onMessagePress,
}: ContactActionsProps) {
  const { t } = useTranslation('businesses', { keyPrefix: 'profile' });

  if (isBlocked) {
    return <Banner icon="cancel" message={t('blocked')} />;
  }
  if (business.acceptsMessages) {
    return (
      <Section>
        <Button label={t('message')} icon="chat" onPress={onMessagePress} />
      </Section>
    );
  }
  return (
    <>
      <Banner
        icon="chat-remove-outline"
        message={t(business.hasStaff ? 'paused' : 'unstaffed')}
      />
      {contactLinks.length > 0 && (
        <Section>
          {contactLinks.map(({ action }, index) => (
            <Button
              key={action.label}
              variant={index === 0 ? 'filled' : 'tinted'}
              {...action}
            />
          ))}
        </Section>
      )}
    </>
  );
}
