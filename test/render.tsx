import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { act, render, renderHook } from '@testing-library/react-native';
import type {
  ComponentType,
  PropsWithChildren,
  ReactElement,
  ReactNode,
} from 'react';

import { DataLayerProvider } from '@app/data/DataProvider';
import { Stack } from '@app/navigation/Stack';
import { PlatformServicesProvider } from '@app/platform';
import type { StackParamList } from '@app/routes';
import { UiProvider } from '@app/ui';

import { startTestStore, type TestStore, type TestStoreOptions } from './store';

type RouteName = keyof StackParamList;
type Screen = (props: never) => ReactNode;

interface ScreenOptions extends TestStoreOptions {
  params?: StackParamList[RouteName];
  /** The name of the component without `Screen` by default. */
  routeName?: RouteName;
  /** Further real screens. Every other route renders nothing. */
  screens?: Partial<Record<RouteName, Screen>>;
}

const ROUTE_NAMES: RouteName[] = [
  'Tabs',
  'SignIn',
  'VerifyCode',
  'RoleChoice',
  'InviteCode',
  'Inventory',
  'ItemDetail',
  'ItemForm',
  'WarrantyForm',
  'RepairForm',
  'PhotoViewer',
  'SyncStatus',
  'FindRepair',
  'SearchOptions',
  'BusinessProfile',
  'Listing',
  'ListingForm',
  'ComposeRequest',
  'ItemPicker',
  'Messages',
  'Thread',
  'ThreadSharing',
  'ThreadReport',
  'Settings',
  'About',
  'ProfileForm',
  'EmailChange',
  'Import',
  'Export',
  'DeleteAccount',
];

function EmptyScreen() {
  return null;
}

function createWrapper(testStore: TestStore) {
  return ({ children }: PropsWithChildren) => (
    <PlatformServicesProvider services={testStore.services}>
      <UiProvider>
        <DataLayerProvider dataLayer={testStore}>{children}</DataLayerProvider>
      </UiProvider>
    </PlatformServicesProvider>
  );
}

/** Applies the state updates of the effects that resolve at once. */
function flushEffects(): Promise<void> {
  return act(async () => {});
}

async function renderComponent(
  element: ReactElement,
  options?: TestStoreOptions,
) {
  const testStore = await startTestStore(options);
  render(element, { wrapper: createWrapper(testStore) });
  await flushEffects();
  return testStore;
}

export async function renderAppHook<Result>(
  useResult: () => Result,
  options?: TestStoreOptions,
) {
  const testStore = await startTestStore(options);
  const hook = renderHook(useResult, { wrapper: createWrapper(testStore) });
  await flushEffects();
  return { ...testStore, ...hook };
}

/** Pushes component onto the Tabs route, to which going back returns. */
export async function renderScreen(
  component: Screen,
  { params, routeName, screens, ...options }: ScreenOptions = {},
) {
  const navigation = createNavigationContainerRef<StackParamList>();
  const initialName = routeName ?? component.name.replace(/Screen$/, '');
  const components = { ...screens, [initialName]: component };
  const routes = [{ name: 'Tabs' }, { name: initialName, params }];

  const testStore = await renderComponent(
    <NavigationContainer ref={navigation} initialState={{ routes }}>
      <Stack.Navigator>
        {ROUTE_NAMES.map(name => (
          <Stack.Screen
            key={name}
            name={name}
            component={(components[name] ?? EmptyScreen) as ComponentType}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>,
    options,
  );
  return { ...testStore, navigation };
}
