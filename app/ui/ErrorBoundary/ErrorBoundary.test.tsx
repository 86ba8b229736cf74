import { Text } from 'react-native';
import { render, screen } from '@testing-library/react-native';

import { pressButton } from '@test/interactions';

import { ErrorBoundary } from './ErrorBoundary';

function FailingContent(): never {
  throw new Error('Render failed');
}

it('renders its children again on Try again', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  render(<FailingContent />, { wrapper: ErrorBoundary });
  screen.rerender(<Text>Inventory</Text>);

  await pressButton('Try again');

  expect(screen.getByText('Inventory')).toBeOnTheScreen();
});
