import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useUser } from '@app/data/session';
import { formatPhoneNumber } from '@app/domain/phoneNumbers';
import { Avatar, Card, Row } from '@app/ui';

export function ProfileCard() {
  const { t } = useTranslation('settings', { keyPrefix: 'profile' });
  const navigation = useNavigation();
  const { displayName, email, phone } = useUser();

  return (
    <Card title={t('title')}>
      <Row
        title={displayName || t('addName')}
        subtitle={phone ? formatPhoneNumber(phone) : t('noPhone')}
        icon="account-outline"
        leading={
          displayName ? <Avatar name={displayName} color="accent" /> : undefined
        }
        onPress={() => navigation.navigate('ProfileForm')}
      />
      <Row
        title={t('email')}
        subtitle={email}
        icon="email-outline"
        iconColor="indigo"
        onPress={() => navigation.navigate('EmailChange')}
      />
    </Card>
  );
}
