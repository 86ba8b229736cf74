import { screen } from '@testing-library/react-native';

import { buildThread } from '@test/factories/messaging';
import {
  installSocketSafeTimers,
  startFakeMessaging,
} from '@test/fakeMessaging';
import { renderScreen } from '@test/render';

import { ItemThreadsCard } from './ItemThreadsCard';

beforeEach(installSocketSafeTimers);

it('lists only the threads about its item', async () => {
  const threads = [
    buildThread({ itemId: 'item-1' }),
    buildThread({ id: 'other-thread', businessName: 'Awl & Last' }),
  ];
  const messaging = await startFakeMessaging({ threads });

  await renderScreen(() => <ItemThreadsCard itemId="item-1" />, {
    ...messaging,
    routeName: 'ItemDetail',
  });

  expect(await screen.findByText(/^Saffron Hill Cycles/)).toBeVisible();
  expect(screen.queryByText(/^Awl & Last/)).not.toBeOnTheScreen();
});
