import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { getResponseData } from '@app/api/client';
import { useApi } from '@app/data/hooks';
import type { BusinessUpdate } from '@app/domain/businesses';

import { businessKeys } from './keys';
import { findCachedBusiness } from './nearbySearch';

export function useBusiness(businessId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: businessKeys.detail(businessId),
    queryFn: ({ signal }) =>
      getResponseData(
        api.GET('/businesses/{business_id}', {
          params: { path: { business_id: businessId } },
          signal,
        }),
      ),
    // A business in a cached search opens at once, and offline.
    initialData: () => findCachedBusiness(queryClient, businessId)?.business,
    initialDataUpdatedAt: () =>
      findCachedBusiness(queryClient, businessId)?.updatedAt,
    meta: { persist: true },
  });
}

export function useUpdateBusiness(businessId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = businessKeys.detail(businessId);
  return useMutation({
    mutationFn: (body: BusinessUpdate) =>
      getResponseData(
        api.PATCH('/businesses/{business_id}', {
          params: { path: { business_id: businessId } },
          body,
        }),
      ),
    onSuccess: async business => {
      // A refetch that started before the update would restore the old values.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, business);
    },
  });
}
