import { BusinessProfileScreen } from '@app/features/businesses/screens/BusinessProfileScreen';
import { FindRepairScreen } from '@app/features/businesses/screens/FindRepairScreen';
import { ListingFormScreen } from '@app/features/businesses/screens/ListingFormScreen';
import { ListingScreen } from '@app/features/businesses/screens/ListingScreen';
import { SearchOptionsScreen } from '@app/features/businesses/screens/SearchOptionsScreen';

import { Stack } from '../Stack';

export const businessScreens = (
  <>
    <Stack.Screen name="FindRepair" component={FindRepairScreen} />
    <Stack.Screen name="BusinessProfile" component={BusinessProfileScreen} />
    <Stack.Screen name="Listing" component={ListingScreen} />
  </>
);

export const businessModals = (
  <>
    <Stack.Screen name="SearchOptions" component={SearchOptionsScreen} />
    <Stack.Screen name="ListingForm" component={ListingFormScreen} />
  </>
);
