import { act, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { fillField, pressButton } from '@test/interactions';
import { renderScreen } from '@test/render';

import { TextField } from './fields';
import { FormScreen } from './FormScreen';

function renderForm(onSubmit: () => Promise<void> = async () => {}) {
  function NameFormScreen() {
    const form = useForm({ defaultValues: { name: '' } });
    return (
      <FormScreen title="Profile" form={form} onSubmit={onSubmit}>
        <TextField control={form.control} name="name" label="Name" />
      </FormScreen>
    );
  }
  return renderScreen(NameFormScreen, { routeName: 'ProfileForm' });
}

it('closes an unchanged form without asking', async () => {
  const { navigation } = await renderForm();

  await pressButton('Cancel');

  expect(navigation.getCurrentRoute()?.name).toBe('Tabs');
});

it.each([
  [false, 'ProfileForm'],
  [true, 'Tabs'],
])(
  'after going back and answering %s to Discard, shows %s',
  async (isConfirmed, expectedRouteName) => {
    const { navigation, services } = await renderForm();
    await fillField('Name', 'Sam');
    services.alerts.queueAnswer(isConfirmed);

    await act(async () => navigation.goBack());

    expect(navigation.getCurrentRoute()?.name).toBe(expectedRouteName);
  },
);

it('closes a saved form without asking', async () => {
  const { navigation } = await renderForm();
  await fillField('Name', 'Sam');

  await pressButton('Save');

  expect(navigation.getCurrentRoute()?.name).toBe('Tabs');
});

it('disables Save while saving', async () => {
  await renderForm(() => new Promise(() => {}));

  await pressButton('Save');

  expect(
    screen.getByRole('button', { name: 'Save', busy: true }),
  ).toBeDisabled();
});

it('shows a failed save', async () => {
  await renderForm(() => Promise.reject(new Error('Storage is full')));

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved/);
});

it('closes when a second attempt succeeds', async () => {
  const onSubmit = jest
    .fn()
    .mockRejectedValueOnce(new Error('Storage is full'));
  const { navigation } = await renderForm(onSubmit);
  await pressButton('Save');

  await pressButton('Save');

  expect(navigation.getCurrentRoute()?.name).toBe('Tabs');
});
