import { screen } from '@testing-library/react-native';

import { buildThread } from '@test/factories/messaging';
import {
  installSocketSafeTimers,
  startFakeMessaging,
} from '@test/fakeMessaging';
import { renderScreen } from '@test/render';

import { ThreadsCard } from './ThreadsCard';

beforeEach(installSocketSafeTimers);

it.each([{ itemId: 'item-1' }, { businessId: 'business-1' }])(
  'lists only the threads that match %j',
  async filter => {
    const threads = [
      buildThread(filter),
      buildThread({ id: 'other-thread', businessName: 'Awl & Last' }),
    ];
    const messaging = await startFakeMessaging({ threads });

    await renderScreen(() => <ThreadsCard filter={filter} />, {
      ...messaging,
      routeName: 'ItemDetail',
    });

    expect(await screen.findByText(/^Saffron Hill Cycles/)).toBeVisible();
    expect(screen.queryByText(/^Awl & Last/)).not.toBeOnTheScreen();
  },
);
