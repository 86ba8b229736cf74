import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { buildMailUrl, useOpenLink } from '@app/components/links';
import { useUser } from '@app/data/session';
import { APP_VERSION } from '@app/domain/version';
import { AppLogo, Card, Row, ScrollScreen, Section, Text } from '@app/ui';

const DATA_TOPICS = [
  { key: 'account', icon: 'account-outline', color: 'blue' },
  { key: 'content', icon: 'archive-outline', color: 'indigo' },
  { key: 'location', icon: 'map-marker-outline', color: 'green' },
] as const;

const CREDIT_KEYS = [
  'openStreetMap',
  'ordnanceSurvey',
  'geoNames',
  'naturalEarth',
  'notoSans',
  'icons',
] as const;

export function AboutScreen() {
  const { t } = useTranslation('settings', { keyPrefix: 'about' });
  const { supportEmail } = useUser();
  const openLink = useOpenLink();

  return (
    <ScrollScreen title={t('title')}>
      <Section style={styles.identity}>
        <AppLogo size={64} />
        <Text variant="callout" color="secondaryText">
          {t('version', { version: APP_VERSION })}
        </Text>
      </Section>
      <Card>
        <Row
          title={t('support')}
          subtitle={supportEmail}
          icon="lifebuoy"
          iconColor="orange"
          onPress={() => openLink(buildMailUrl(supportEmail), supportEmail)}
        />
      </Card>
      <Card title={t('data.title')} footer={t('data.footer')}>
        {DATA_TOPICS.map(({ key, icon, color }) => (
          <Row
            key={key}
            title={t(`data.${key}.title`)}
            subtitle={t(`data.${key}.detail`)}
            icon={icon}
            iconColor={color}
          />
        ))}
      </Card>
      <Card title={t('credits.title')}>
        {CREDIT_KEYS.map(key => (
          <Row
            key={key}
            title={t(`credits.${key}.title`)}
            subtitle={t(`credits.${key}.detail`)}
          />
        ))}
      </Card>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center' },
});
