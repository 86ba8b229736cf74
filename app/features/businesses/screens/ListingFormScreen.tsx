import { ListingForm } from '../components/ListingForm';
import { useOwnBusiness } from '../hooks/useOwnBusiness';

export function ListingFormScreen() {
  // Listing offers Edit only once the business is in the cache.
  const { data: business } = useOwnBusiness();

  return business && <ListingForm business={business} />;
}
