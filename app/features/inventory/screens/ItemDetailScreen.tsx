import { useEffect } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ThreadsCard } from '@app/components/threads';
import { useItem, useItemPhotos } from '@app/data/inventory';
import type { ScreenProps } from '@app/routes';
import {
  Button,
  HeaderButton,
  ScrollScreen,
  Section,
  useSnackbar,
} from '@app/ui';

import { EmptyGallery } from '../components/EmptyGallery';
import { InventoryOfflineBanner } from '../components/InventoryOfflineBanner';
import { ItemFieldsCard } from '../components/ItemFieldsCard';
import { ItemSummary } from '../components/ItemSummary';
import { PhotoGallery } from '../components/PhotoGallery';
import { PriorityCard } from '../components/PriorityCard';
import { RepairsCard } from '../components/RepairsCard';
import { WarrantiesCard } from '../components/WarrantiesCard';

export function ItemDetailScreen({
  navigation,
  route,
}: ScreenProps<'ItemDetail'>) {
  const { itemId } = route.params;
  const { t } = useTranslation(['inventory', 'common']);
  const showSnackbar = useSnackbar();
  const isFocused = useIsFocused();
  const item = useItem(itemId);
  const photos = useItemPhotos(itemId);
  const shouldClose = item === undefined && isFocused;

  useEffect(() => {
    if (shouldClose) {
      navigation.goBack();
      showSnackbar(t('detail.deleted'));
    }
  }, [shouldClose, navigation, showSnackbar, t]);

  if (!item) {
    return null;
  }

  return (
    <ScrollScreen
      title={item.name}
      hasLargeTitle
      headerRight={
        <HeaderButton
          label={t('common:edit')}
          onPress={() => navigation.navigate('ItemForm', { itemId })}
        />
      }
    >
      <ItemSummary item={item} />
      <InventoryOfflineBanner />
      {photos.length > 0 ? (
        <PhotoGallery photos={photos} />
      ) : (
        <EmptyGallery item={item} />
      )}
      <PriorityCard item={item} />
      <Section>
        <Button
          icon="map-marker"
          label={t('detail.findRepair')}
          onPress={() => navigation.navigate('FindRepair', { itemId })}
        />
      </Section>
      <WarrantiesCard itemId={itemId} />
      <RepairsCard item={item} />
      <ThreadsCard filter={{ itemId }} titleSize="large" />
      <ItemFieldsCard item={item} />
    </ScrollScreen>
  );
}
