import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { CATEGORY_ICONS } from '@app/components/categories';
import type { Category } from '@app/domain/categories';
import { applyOpacity, opacities, radii, spacing, useTheme } from '@app/theme';
import { Icon, StatusText, Touchable } from '@app/ui';

interface EmptyGalleryProps {
  category: Category;
  onPress: () => void;
}

export function EmptyGallery({ category, onPress }: EmptyGalleryProps) {
  const { t } = useTranslation('inventory');
  const { colors } = useTheme();
  const { icon, color } = CATEGORY_ICONS[category];
  const backgroundColor = applyOpacity(colors[color], opacities.tileTint);

  return (
    <Touchable onPress={onPress} style={[styles.frame, { backgroundColor }]}>
      <Icon name={icon} color={color} size={64} />
      <StatusText
        icon="camera-plus-outline"
        label={t('detail.addPhotos')}
        color="text"
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    gap: spacing.xs,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.card,
  },
});
