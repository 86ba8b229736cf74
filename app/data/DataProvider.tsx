import { type PropsWithChildren, useEffect, useState } from 'react';
import { QueryClientProvider } from '@tanstack/react-query';
import { Provider } from 'react-redux';

import { StoreExtraContext } from './hooks';
import {
  createDataLayer,
  type DataLayer,
  type DataLayerOptions,
} from './store';

export function DataLayerProvider({
  dataLayer: { store, extra },
  children,
}: PropsWithChildren<{ dataLayer: DataLayer }>) {
  return (
    <Provider store={store}>
      <QueryClientProvider client={extra.queryClient}>
        <StoreExtraContext value={extra}>{children}</StoreExtraContext>
      </QueryClientProvider>
    </Provider>
  );
}

/** Creates, starts and provides the data layer. */
export function DataProvider({
  services,
  apiUrl,
  children,
}: PropsWithChildren<DataLayerOptions>) {
  const [dataLayer] = useState(() => createDataLayer({ services, apiUrl }));
  const [startError, setStartError] = useState<unknown>();

  useEffect(() => {
    dataLayer.start().catch(setStartError);
    return dataLayer.stop;
  }, [dataLayer]);

  // A storage failure goes to the error boundary; an empty inventory would look like data loss.
  if (startError) {
    throw startError;
  }
  return (
    <DataLayerProvider dataLayer={dataLayer}>{children}</DataLayerProvider>
  );
}
