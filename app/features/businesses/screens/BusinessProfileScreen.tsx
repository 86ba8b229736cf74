import { useBusiness } from '@app/data/businesses';
import type { ScreenProps } from '@app/routes';
import { ScrollScreen } from '@app/ui';

import { BusinessDetails } from '../components/BusinessDetails';
import { BusinessQueryView } from '../components/BusinessQueryView';

export function BusinessProfileScreen({
  navigation,
  route,
}: ScreenProps<'BusinessProfile'>) {
  const { distanceKm, ...requestParams } = route.params;
  const query = useBusiness(requestParams.businessId);

  return (
    <ScrollScreen title="">
      <BusinessQueryView query={query}>
        {business => (
          <BusinessDetails
            business={business}
            distanceKm={distanceKm}
            onMessagePress={() =>
              navigation.navigate('ComposeRequest', requestParams)
            }
          />
        )}
      </BusinessQueryView>
    </ScrollScreen>
  );
}
