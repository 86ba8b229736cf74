import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { spacing, useTheme } from '@app/theme';

import { BUBBLE_RADIUS } from './MessageBubble';

export function PlaceholderBubbles() {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const bubbleStyle = {
    borderRadius: BUBBLE_RADIUS,
    backgroundColor: colors.fill,
  };

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      aria-busy
      style={styles.container}
    >
      <View style={[bubbleStyle, styles.long, styles.own]} />
      <View style={[bubbleStyle, styles.long]} />
      <View style={[bubbleStyle, styles.short, styles.own]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.lg, padding: spacing.lg },
  long: { width: '70%', height: 60 },
  short: { width: '45%', height: 38 },
  own: { alignSelf: 'flex-end' },
});
