import {
  Image,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import {
  type PhotoReference,
  type PhotoSize,
  usePhotoUri,
} from '@app/data/photos';
import { useTheme } from '@app/theme';
import { Icon } from '@app/ui';

interface PhotoImageProps {
  photo: PhotoReference;
  size: PhotoSize;
  style: StyleProp<ViewStyle>;
}

/** Fills its frame with the photo, downloading it if the device has no copy. */
export function PhotoImage({ photo, size, style }: PhotoImageProps) {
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
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
