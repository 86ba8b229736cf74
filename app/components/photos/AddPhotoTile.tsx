import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { radii, sizes, spacing, useTheme } from '@app/theme';
import { type Action, Icon, Spinner, Text, Touchable } from '@app/ui';

interface AddPhotoTileProps extends Omit<Action, 'icon'> {
  isDisabled: boolean;
}

export function AddPhotoTile({
  label,
  isBusy,
  isDisabled,
  onPress,
}: AddPhotoTileProps) {
  const { t } = useTranslation('common');
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors.accentTint }]}
    >
      {isBusy ? (
        <Spinner color="accent" />
      ) : (
        <Icon name="camera-plus-outline" color="accent" size={26} />
      )}
      <Text variant="label" color="accent">
        {t('add')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: sizes.thumbnail,
    minHeight: sizes.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    padding: spacing.xs,
    marginVertical: spacing.md,
    borderRadius: radii.tile,
  },
});
