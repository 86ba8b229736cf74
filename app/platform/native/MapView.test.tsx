import { Platform } from 'react-native';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { FileSystem } from '@test/fakeFileAccess';

import { MapView } from './MapView';

jest.mock('@maplibre/maplibre-react-native', () => ({
  Camera: 'Camera',
  Map: 'Map',
  Marker: 'Marker',
}));
jest.mock('react-native-file-access', () => require('@test/fakeFileAccess'));

const pin = {
  id: 'business-1',
  coordinates: { lat: 51.5, lng: -0.1 },
  label: 'Borough Spokes',
  icon: 'bike',
  color: 'green',
};

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
});

it('reports the id of a pressed pin', async () => {
  const onPinPress = jest.fn();
  render(<MapView pins={[pin]} onPinPress={onPinPress} />);

  fireEvent.press(
    await screen.findByRole('button', { name: 'Map pin: Borough Spokes' }),
  );

  expect(onPinPress).toHaveBeenCalledWith('business-1');
});

it('marks the selected pin', async () => {
  render(<MapView pins={[pin]} selectedPinId="business-1" />);

  expect(await screen.findByRole('button')).toBeSelected();
});

it('shows an error when the tiles cannot be copied', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(FileSystem, 'cpAsset').mockRejectedValueOnce(new Error('ENOSPC'));

  render(<MapView pins={[pin]} />);

  expect(await screen.findByText('We couldn’t load the map.')).toBeVisible();
});
