import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { MAX_TEXT_LENGTH } from '@app/domain/limits';
import { spacing } from '@app/theme';
import { Text } from '@app/ui';

export function CharacterCounter({ length }: { length: number }) {
  const { t } = useTranslation('messaging');
  const isTooLong = length > MAX_TEXT_LENGTH;

  return (
    <Text
      variant="footnote"
      color={isTooLong ? 'error' : 'secondaryText'}
      style={styles.counter}
    >
      {t(isTooLong ? 'tooManyCharacters' : 'characterCount', {
        length,
        maxLength: MAX_TEXT_LENGTH,
      })}
    </Text>
  );
}

const styles = StyleSheet.create({
  counter: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    textAlign: 'right',
  },
});
