import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '@app/api/client';
import type { PlatformServices } from '@app/platform';

import type { RootState } from './rootReducer';
import type { UserScope } from './userScope';

export type { RootState };

/** Omits the components, so that benchmarks and tests can run the store in Node. */
export type StoreServices = Omit<PlatformServices, 'DateControl' | 'MapView'>;

export interface StoreExtra {
  services: StoreServices;
  api: ApiClient;
  apiUrl: string;
  queryClient: QueryClient;
  /** The scope of the current session, or the closed scope of the last one. */
  getUserScope(): UserScope;
  openUserScope(userId: string, token: string): UserScope;
}

export type AppDispatch = ThunkDispatch<RootState, StoreExtra, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  StoreExtra,
  UnknownAction
>;

export type AppStartListening = TypedStartListening<
  RootState,
  AppDispatch,
  StoreExtra
>;
