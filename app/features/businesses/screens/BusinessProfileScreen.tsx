import { ThreadsCard } from '@app/components/threads';
import { useBusiness } from '@app/data/businesses';
import { useIsBusinessBlocked } from '@app/data/messaging';
import type { ScreenProps } from '@app/routes';
import { ScrollScreen } from '@app/ui';

import { BusinessDetails } from '../components/BusinessDetails';
import { BusinessQueryView } from '../components/BusinessQueryView';

export function BusinessProfileScreen({
  navigation,
  route,
}: ScreenProps<'BusinessProfile'>) {
  const { distanceKm, ...requestContext } = route.params;
  const { businessId } = requestContext;
  const query = useBusiness(businessId);
  const isBlocked = useIsBusinessBlocked(businessId);

  return (
    <ScrollScreen title="">
      <BusinessQueryView query={query}>
        {business => (
          <BusinessDetails
            business={business}
            distanceKm={distanceKm}
            isBlocked={isBlocked}
            onMessagePress={() =>
              navigation.navigate('ComposeRequest', requestContext)
            }
          >
            <ThreadsCard filter={{ businessId }} />
          </BusinessDetails>
        )}
      </BusinessQueryView>
    </ScrollScreen>
  );
}
