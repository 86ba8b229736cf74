import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { spacing } from '@app/theme';
import { ProgressBar, RowContainer, Text } from '@app/ui';

/** `progress` is from 0 to 1. */
export function ImportProgressRow({ progress }: { progress: number }) {
  const { t } = useTranslation('settings', { keyPrefix: 'import' });

  return (
    <RowContainer style={styles.row}>
      <Text aria-hidden variant="footnote" color="secondaryText">
        {t('progressDetail', { percentage: Math.round(progress * 100) })}
      </Text>
      <ProgressBar label={t('progress')} progress={progress} />
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs },
});
