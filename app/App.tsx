import { StatusBar } from 'react-native';
import { I18nextProvider } from 'react-i18next';

import { DataProvider } from '@app/data/DataProvider';
import { i18n } from '@app/i18n';
import { AppNavigation } from '@app/navigation/AppNavigation';
import { type PlatformServices, PlatformServicesProvider } from '@app/platform';
import { useTheme } from '@app/theme';
import { ErrorBoundary, UiProvider } from '@app/ui';

interface AppProps {
  services: PlatformServices;
  apiUrl: string;
}

export function App({ services, apiUrl }: AppProps) {
  const { isDark } = useTheme();

  return (
    <PlatformServicesProvider services={services}>
      <I18nextProvider i18n={i18n}>
        <UiProvider>
          <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
          <ErrorBoundary>
            <DataProvider services={services} apiUrl={apiUrl}>
              <AppNavigation />
            </DataProvider>
          </ErrorBoundary>
        </UiProvider>
      </I18nextProvider>
    </PlatformServicesProvider>
  );
}
