import { act, fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { fillField, pressButton } from '@test/interactions';
import { renderScreen } from '@test/render';

import { TextField } from './fields';
import { FormCard } from './FormCard';
import { FormScreen, type FormScreenProps } from './FormScreen';

type Values = { name: string };

function renderForm(props?: Partial<FormScreenProps<Values, Values>>) {
  function NameFormScreen() {
    const form = useForm({ defaultValues: { name: '' } });
    const { control } = form;
    return (
      <FormScreen
        title="Profile"
        form={form}
        onSubmit={async () => {}}
        {...props}
      >
        <FormCard control={control} fieldNames={['name']}>
          <TextField
            control={control}
            name="name"
            label="Name"
            enterKeyHint="go"
          />
        </FormCard>
      </FormScreen>
    );
  }
  return renderScreen(NameFormScreen, { routeName: 'ProfileForm' });
}

function pressReturnKey() {
  return act(async () => {
    fireEvent(screen.getByLabelText('Name'), 'submitEditing');
  });
}

function rejectSubmit() {
  return Promise.reject(new Error('Storage is full'));
}

it('closes an unchanged form without a confirmation', async () => {
  const { navigation } = await renderForm();

  await pressButton('Cancel');

  expect(navigation.getCurrentRoute()?.name).toBe('Tabs');
});

it('stays open when the discard confirmation is cancelled', async () => {
  const { navigation, services } = await renderForm();
  await fillField('Name', 'Sam');
  services.alerts.queueAnswer(false);

  await act(async () => navigation.goBack());

  expect(navigation.getCurrentRoute()?.name).toBe('ProfileForm');
});

it('closes when the discard confirmation is accepted', async () => {
  const { navigation, services } = await renderForm();
  await fillField('Name', 'Sam');
  services.alerts.queueAnswer(true);

  await act(async () => navigation.goBack());

  expect(navigation.getCurrentRoute()?.name).toBe('Tabs');
});

it('closes a saved form without a confirmation', async () => {
  const { navigation } = await renderForm();
  await fillField('Name', 'Sam');

  await pressButton('Save');

  expect(navigation.getCurrentRoute()?.name).toBe('Tabs');
});

it('disables Save while saving', async () => {
  await renderForm({ onSubmit: () => new Promise(() => {}) });

  await pressButton('Save');

  expect(
    screen.getByRole('button', { name: 'Save', busy: true }),
  ).toBeDisabled();
});

it('shows a failed save', async () => {
  await renderForm({ onSubmit: rejectSubmit });

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved/);
});

it('closes when a second attempt succeeds', async () => {
  const onSubmit = jest
    .fn()
    .mockRejectedValueOnce(new Error('Storage is full'));
  const { navigation } = await renderForm({ onSubmit });
  await pressButton('Save');

  await pressButton('Save');

  expect(navigation.getCurrentRoute()?.name).toBe('Tabs');
});

it('clears the error of errorFieldName when that field changes', async () => {
  await renderForm({ onSubmit: rejectSubmit, errorFieldName: 'name' });
  await pressButton('Save');
  await screen.findByRole('alert');

  await fillField('Name', 'Sam');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

it('submits on the return key of a "go" field', async () => {
  const onSubmit = jest.fn();
  await renderForm({ onSubmit });
  await fillField('Name', 'Sam');

  await pressReturnKey();

  expect(onSubmit).toHaveBeenCalledWith({ name: 'Sam' });
});

it('ignores the return key while saving', async () => {
  const onSubmit = jest.fn(() => new Promise(() => {}));
  await renderForm({ onSubmit });
  await pressButton('Save');

  await pressReturnKey();

  expect(onSubmit).toHaveBeenCalledTimes(1);
});
