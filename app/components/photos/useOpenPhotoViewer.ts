import { useNavigation } from '@react-navigation/native';

import type { PhotoReference } from '@app/data/photos';

type OpenPhotoViewer = (
  photos: readonly PhotoReference[],
  initialIndex: number,
) => void;

export function useOpenPhotoViewer(): OpenPhotoViewer {
  const navigation = useNavigation();

  return (photos, initialIndex) =>
    navigation.navigate('PhotoViewer', {
      photos: photos.map(({ id, fileName }) => ({ id, fileName })),
      initialIndex,
    });
}
