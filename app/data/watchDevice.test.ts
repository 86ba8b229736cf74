import { startTestStore } from '@test/store';

import { selectToday } from './deviceSlice';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 2, 1, 23, 59) }));
afterEach(() => jest.useRealTimers());

it('updates today at midnight', async () => {
  const { store } = await startTestStore({ user: null });

  jest.advanceTimersByTime(60_000);

  expect(selectToday(store.getState())).toBe('2027-03-02');
});

it('updates today on foreground', async () => {
  const { services, store } = await startTestStore({ user: null });
  services.appState.setForeground(false);
  jest.setSystemTime(new Date(2027, 2, 5));

  services.appState.setForeground(true);

  expect(selectToday(store.getState())).toBe('2027-03-05');
});
