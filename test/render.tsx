import { createNavigationContainerRef } from '@react-navigation/native';
import { act, render, renderHook } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';

import { DataLayerProvider } from '@app/data/DataProvider';
import { PlatformServicesProvider } from '@app/platform';
import type { StackParamList } from '@app/routes';
import { UiProvider } from '@app/ui';

import { startTestStore, type TestStore, type TestStoreOptions } from './store';
import { type Screen, TestNavigator } from './TestNavigator';

type RouteName = keyof StackParamList;

interface ScreenOptions extends TestStoreOptions {
  params?: StackParamList[RouteName];
  /** Defaults to the component's name without the `Screen` suffix. */
  routeName?: RouteName;
  /** Further real screens. Every other route renders nothing. */
  screens?: Partial<Record<RouteName, Screen>>;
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

/** Renders `component` above an empty Tabs route, to which going back returns. */
export async function renderScreen(
  component: Screen,
  { params, routeName, screens, ...options }: ScreenOptions = {},
) {
  const navigation = createNavigationContainerRef<StackParamList>();
  const initialName = routeName ?? component.name.replace(/Screen$/, '');
  const routes = [{ name: 'Tabs' }, { name: initialName, params }];

  const testStore = await renderComponent(
    <TestNavigator
      navigation={navigation}
      initialState={{ routes }}
      screens={{ ...screens, [initialName]: component }}
    />,
    options,
  );
  return { ...testStore, navigation };
}
