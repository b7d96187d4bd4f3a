import { fireEvent, screen, within } from '@testing-library/react-native';

type Name = string | RegExp;

/** Waits for an enabled button with this label or text, then presses it. */
export async function pressButton(name: Name): Promise<void> {
  // A sheet's button follows any button of the same name on the screen below it.
  const buttons = await screen.findAllByRole('button', { name, disabled: false });
  fireEvent.press(buttons[buttons.length - 1]);
}

/** Selects a tab of the tab bar or a segment of a `SegmentedControl`. */
export async function selectTab(name: Name): Promise<void> {
  fireEvent.press(await screen.findByRole('tab', { name, disabled: false }));
}

/** Replaces the text of the field with this label. */
export async function typeText(label: Name, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function toggleSwitch(name: Name): Promise<void> {
  const element = await screen.findByRole('switch', { name });
  fireEvent(element, 'valueChange', !element.props.accessibilityState.checked);
}

/** Presses the button with this label in the open confirmation dialog. */
export async function confirmDialog(name: Name): Promise<void> {
  fireEvent.press(
    within(await screen.findByTestId('confirm-dialog')).getByRole('button', { name }),
  );
}

async function pickValue(label: Name, value: string | number): Promise<void> {
  await pressButton(label);
  fireEvent(await screen.findByTestId('fake-picker'), 'confirm', value);
}

/** Opens the date field with this label and picks `date`, given as `YYYY-MM-DD`. */
export function pickDate(label: Name, date: string): Promise<void> {
  return pickValue(label, date);
}

/** Opens the time field with this label and picks `time`, given as `HH:mm`. */
export function pickTime(label: Name, time: string): Promise<void> {
  const [hours, minutes] = time.split(':').map(Number);
  return pickValue(label, hours * 60 + minutes);
}
