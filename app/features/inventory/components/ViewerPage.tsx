import { Image } from 'react-native';
import { fitContainer, useImageResolution } from 'react-native-zoom-toolkit';

import { type PhotoReference, usePhotoUri } from '@app/data/photos';
import { Spinner } from '@app/ui';

interface FittedImageProps {
  uri: string;
  label: string;
  frameSize: { width: number; height: number };
}

interface ViewerPageProps extends Omit<FittedImageProps, 'uri'> {
  photo: PhotoReference;
}

/** Sized to the photo itself, so that panning stops at its edges. */
function FittedImage({ uri, label, frameSize }: FittedImageProps) {
  const { resolution = frameSize } = useImageResolution({ uri });
  const size = fitContainer(resolution.width / resolution.height, frameSize);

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

export function ViewerPage({ photo, ...imageProps }: ViewerPageProps) {
  const { uri, isError } = usePhotoUri(photo, 'full');

  if (uri) {
    return <FittedImage uri={uri} {...imageProps} />;
  }
  return isError ? null : <Spinner color="onScrim" />;
}
