import { Image, useWindowDimensions } from 'react-native';
import { fitContainer, useImageResolution } from 'react-native-zoom-toolkit';

import { type PhotoReference, usePhotoUri } from '@app/data/photos';
import { Spinner } from '@app/ui';

interface ViewerPageProps {
  photo: PhotoReference;
  label: string;
}

/** Sized to the photo itself, so that panning stops at its edges. */
function FittedImage({ uri, label }: { uri: string; label: string }) {
  const windowSize = useWindowDimensions();
  const { resolution = windowSize } = useImageResolution({ uri });
  const size = fitContainer(resolution.width / resolution.height, windowSize);

  return (
    <Image
      alt={label}
      source={{ uri }}
      resizeMode="contain"
      resizeMethod="scale"
      accessibilityIgnoresInvertColors
      style={size}
    />
  );
}

export function ViewerPage({ photo, label }: ViewerPageProps) {
  const { uri, isError } = usePhotoUri(photo, 'full');

  if (uri) {
    return <FittedImage uri={uri} label={label} />;
  }
  return isError ? null : <Spinner color="onScrim" />;
}
