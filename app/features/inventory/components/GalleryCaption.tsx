import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { LocalPhoto } from '@app/domain/records';
import { radii, spacing, useTheme } from '@app/theme';
import { StatusText, Text } from '@app/ui';

const UPLOAD_ICONS = {
  pending: 'cloud-upload-outline',
  failed: 'cloud-alert-outline',
} as const;

interface GalleryCaptionProps {
  photo: LocalPhoto;
  index: number;
  photoCount: number;
}

export function GalleryCaption({
  photo: { kind, uploadState },
  index,
  photoCount,
}: GalleryCaptionProps) {
  const { t } = useTranslation('inventory', { keyPrefix: 'detail' });
  const { colors } = useTheme();

  return (
    <View style={[styles.caption, { backgroundColor: colors.scrim }]}>
      <Text variant="badge" color="onScrim">
        {t('photoCaption', {
          kind: t(`photoKind.${kind}`),
          number: index + 1,
          total: photoCount,
        })}
      </Text>
      {uploadState !== 'uploaded' && (
        <StatusText
          icon={UPLOAD_ICONS[uploadState]}
          label={t(`uploadState.${uploadState}`)}
          color="onScrim"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.tile,
  },
});
