import { createContext, useContext } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import type { ApiClient } from '@app/api/client';
import type { CalendarDate } from '@app/domain/dates';

import { selectIsOnline, selectToday } from './deviceSlice';
import type { AppDispatch, RootState, StoreExtra } from './types';
import type { UserScope } from './userScope';

export const StoreExtraContext = createContext<StoreExtra | null>(null);

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

function useStoreExtra(): StoreExtra {
  const extra = useContext(StoreExtraContext);
  if (extra === null) {
    throw new Error('useStoreExtra requires a DataProvider');
  }
  return extra;
}

export function useApi(): ApiClient {
  return useStoreExtra().api;
}

export function useUserScope(): UserScope {
  return useStoreExtra().getUserScope();
}

export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}

export function useToday(): CalendarDate {
  return useAppSelector(selectToday);
}
