import { useBusiness } from '@app/data/businesses';
import { useUser } from '@app/data/session';

export function useOwnBusiness() {
  const { businessId } = useUser();
  if (businessId === null) {
    throw new Error('useOwnBusiness requires a user with a businessId');
  }
  return useBusiness(businessId);
}
