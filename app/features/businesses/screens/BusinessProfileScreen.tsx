import { useBusiness } from '@app/data/businesses';
import type { ScreenProps } from '@app/routes';
import { ScrollScreen } from '@app/ui';

import { BusinessDetails } from '../components/BusinessDetails';
import { BusinessQueryView } from '../components/BusinessQueryView';

export function BusinessProfileScreen({
  navigation,
  route,
}: ScreenProps<'BusinessProfile'>) {
  const { distanceKm, ...requestContext } = route.params;
  const query = useBusiness(requestContext.businessId);

  return (
    <ScrollScreen title="">
      <BusinessQueryView query={query}>
        {business => (
          <BusinessDetails
            business={business}
            distanceKm={distanceKm}
            onMessagePress={() =>
              navigation.navigate('ComposeRequest', requestContext)
            }
          />
        )}
      </BusinessQueryView>
    </ScrollScreen>
  );
}
