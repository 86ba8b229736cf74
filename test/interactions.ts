import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses a control and applies the state updates that follow at once. */
export async function pressControl(
  role: string,
  name: string | RegExp,
): Promise<void> {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => {
    fireEvent.press(control);
  });
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function fillField(label: string, text: string): Promise<void> {
  await act(async () =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
}

export async function setSwitch(name: string, value: boolean): Promise<void> {
  const control = await screen.findByRole('switch', { name });
  await act(async () => {
    fireEvent(control, 'valueChange', value);
  });
}
