import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORY_ICONS, getCategoryLabel } from '@app/components/categories';
import type { Business } from '@app/domain/businesses';
import { Card, Row, TextRow, ValueRow } from '@app/ui';

import { useContactLinks } from '../hooks/useContactLinks';
import { BusinessHeading } from './BusinessHeading';
import { ClaimCard } from './ClaimCard';
import { ContactActions } from './ContactActions';
import { HoursCard } from './HoursCard';
import { LocationCard } from './LocationCard';

interface BusinessDetailsProps {
  business: Business;
  distanceKm?: number;
  isBlocked?: boolean;
  onMessagePress: () => void;
  /** Rendered below the description. */
  children?: ReactNode;
}

export function BusinessDetails({
  business,
  distanceKm,
  isBlocked = false,
  onMessagePress,
  children,
}: BusinessDetailsProps) {
  const { t } = useTranslation('businesses');
  const contactLinks = useContactLinks(business);

  return (
    <>
      <BusinessHeading business={business} distanceKm={distanceKm} />
      <ContactActions
        business={business}
        contactLinks={contactLinks}
        isBlocked={isBlocked}
        onMessagePress={onMessagePress}
      />
      {business.description !== '' && (
        <Card>
          <TextRow text={business.description} />
        </Card>
      )}
      {children}
      <Card title={t('profile.categories')}>
        {business.categories.map(category => (
          <Row
            key={category}
            title={getCategoryLabel(category)}
            icon={CATEGORY_ICONS[category].icon}
            iconColor={CATEGORY_ICONS[category].color}
          />
        ))}
      </Card>
      <HoursCard hoursText={business.hoursText} />
      <LocationCard business={business} />
      {contactLinks.length > 0 && (
        <Card title={t('profile.contact')}>
          {contactLinks.map(({ label, value, action }) => (
            <ValueRow
              key={label}
              label={label}
              value={value}
              onPress={action.onPress}
            />
          ))}
        </Card>
      )}
      {!business.hasStaff && <ClaimCard business={business} />}
    </>
  );
}
