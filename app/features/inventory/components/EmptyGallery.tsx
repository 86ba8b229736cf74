import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { CATEGORY_ICONS } from '@app/components/categories';
import { PhotoNotice, useAddPhotos } from '@app/components/photos';
import { useAppDispatch } from '@app/data/hooks';
import { addItemPhotos } from '@app/data/inventory';
import { MAX_ITEM_PHOTOS } from '@app/domain/limits';
import type { Item } from '@app/domain/records';
import { applyOpacity, opacities, spacing, useTheme } from '@app/theme';
import { Card, Icon, RowContainer, Spinner, StatusText } from '@app/ui';

/** Adds an item's first condition photos without opening its form. */
export function EmptyGallery({ item }: { item: Item }) {
  const { t } = useTranslation('inventory');
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const { addPhotos, isAdding, notice } = useAddPhotos({
    remainingCount: MAX_ITEM_PHOTOS,
    limitMessage: t('photoLimit', { limit: MAX_ITEM_PHOTOS }),
    onAdd: photos =>
      dispatch(
        addItemPhotos(
          item.id,
          photos.map(photo => ({ ...photo, kind: 'condition' })),
        ),
      ),
  });
  const { icon, color } = CATEGORY_ICONS[item.category];
  const backgroundColor = applyOpacity(colors[color], opacities.tileTint);

  return (
    <>
      <Card>
        <RowContainer
          aria-busy={isAdding}
          isDisabled={isAdding}
          onPress={addPhotos}
          style={[styles.frame, { backgroundColor }]}
        >
          <Icon name={icon} color={color} size={64} />
          {isAdding ? (
            <Spinner />
          ) : (
            <StatusText
              icon="camera-plus-outline"
              label={t('detail.addPhotos')}
              color="text"
            />
          )}
        </RowContainer>
      </Card>
      <PhotoNotice notice={notice} />
    </>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xl },
});
