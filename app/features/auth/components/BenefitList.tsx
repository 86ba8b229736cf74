import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { spacing } from '@app/theme';
import { IconTile, Section, Text } from '@app/ui';

const BENEFITS = [
  { key: 'records', icon: 'receipt-text-outline', color: 'blue' },
  { key: 'businesses', icon: 'map-marker-radius-outline', color: 'green' },
  { key: 'privacy', icon: 'lock-outline', color: 'purple' },
] as const;

export function BenefitList() {
  const { t } = useTranslation('auth', { keyPrefix: 'signIn.benefits' });

  return (
    <Section style={styles.list}>
      {BENEFITS.map(({ key, icon, color }) => (
        <View key={key} accessible style={styles.benefit}>
          <IconTile icon={icon} color={color} size={40} />
          <View style={styles.text}>
            <Text variant="rowTitle">{t(`${key}.title`)}</Text>
            <Text variant="footnote" color="secondaryText">
              {t(`${key}.detail`)}
            </Text>
          </View>
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  list: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
