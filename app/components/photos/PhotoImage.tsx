import {
  Image,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useTranslation } from 'react-i18next';

import {
  type PhotoReference,
  type PhotoSize,
  usePhotoUri,
} from '@app/data/photos';
import { useTheme } from '@app/theme';
import { Icon, Text } from '@app/ui';

interface PhotoImageProps {
  photo: PhotoReference;
  size: PhotoSize;
  style: StyleProp<ViewStyle>;
}

/** Fills its frame with the photo, downloading it if the device has no copy. */
export function PhotoImage({ photo, size, style }: PhotoImageProps) {
  const { t } = useTranslation('photos');
  const { colors } = useTheme();
  const { uri, isError } = usePhotoUri(photo, size);

  return (
    <View style={[styles.frame, { backgroundColor: colors.fill }, style]}>
      {uri ? (
        <Image
          source={{ uri }}
          resizeMethod="resize"
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon
          name={isError ? 'image-off-outline' : 'image-outline'}
          color="gray"
          size={28}
        />
      )}
      {!uri && isError && size === 'full' && (
        <Text variant="footnote" color="secondaryText" isCentered>
          {t('notDownloaded')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
