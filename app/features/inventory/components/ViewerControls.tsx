import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type PhotoReference, usePhotoUri } from '@app/data/photos';
import { spacing, useTheme } from '@app/theme';
import { Button, Icon, IconButton, Text, useAnnouncement } from '@app/ui';

import { SharePhotoButton } from './SharePhotoButton';

interface ViewerControlsProps {
  photo: PhotoReference;
  index: number;
  photoCount: number;
  onIndexChange: (index: number) => void;
  onClose: () => void;
}

/** Drawn over the gallery, whose gesture layer would intercept a button inside a page. */
export function ViewerControls({
  photo,
  index,
  photoCount,
  onIndexChange,
  onClose,
}: ViewerControlsProps) {
  const { t } = useTranslation(['inventory', 'common']);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { isError, retry } = usePhotoUri(photo, 'full');
  const position = t('viewer.position', {
    number: index + 1,
    total: photoCount,
  });
  useAnnouncement(isError ? t('viewer.loadFailed') : position);

  return (
    <View style={styles.overlay}>
      <View
        style={[
          styles.toolbar,
          { paddingTop: insets.top, backgroundColor: colors.scrim },
        ]}
      >
        <IconButton
          icon="close"
          color="onScrim"
          label={t('common:close')}
          onPress={onClose}
        />
        <Text variant="headline" color="onScrim">
          {position}
        </Text>
        <SharePhotoButton photo={photo} />
      </View>
      {isError && (
        <View style={styles.error}>
          <Icon name="image-off-outline" color="gray" size={56} />
          <Text role="alert" color="onScrim" isCentered>
            {t('viewer.loadFailed')}
          </Text>
          <Button label={t('common:tryAgain')} onPress={retry} />
        </View>
      )}
      {photoCount > 1 && (
        <View
          style={[
            styles.toolbar,
            { paddingBottom: insets.bottom, backgroundColor: colors.scrim },
          ]}
        >
          <IconButton
            icon="chevron-left"
            color="onScrim"
            label={t('viewer.previous')}
            isDisabled={index === 0}
            onPress={() => onIndexChange(index - 1)}
          />
          <IconButton
            icon="chevron-right"
            color="onScrim"
            label={t('viewer.next')}
            isDisabled={index === photoCount - 1}
            onPress={() => onIndexChange(index + 1)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
  },
  error: {
    alignItems: 'center',
    gap: spacing.lg,
    marginVertical: 'auto',
    padding: spacing.xxl,
  },
});
