import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { radii, sizes, spacing, useTheme } from '@app/theme';
import { Icon } from '@app/ui/Icon/Icon';
import { IconButton } from '@app/ui/IconButton/IconButton';
import { TextInput } from '@app/ui/TextInput/TextInput';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  placeholder,
  value,
  onChangeText,
}: SearchFieldProps) {
  const { t } = useTranslation('common');
  const { colors } = useTheme();

  return (
    <View style={[styles.field, { backgroundColor: colors.fill }]}>
      <Icon name="magnify" color="secondaryText" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('clearSearch')}
          color="secondaryText"
          size={18}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    paddingLeft: spacing.md,
    borderRadius: radii.card,
  },
  input: { flex: 1, minHeight: sizes.touchTarget, marginRight: spacing.sm },
});
