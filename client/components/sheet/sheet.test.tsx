import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal, Platform, ScrollView, TextInput } from 'react-native';

import { Sheet } from '@/components';
import { renderComponent } from '@/tests/support';

/** Opens the keyboard for a 50-point input at `inputY`, in a sheet whose viewport is 200 points. */
async function showKeyboard(inputY: number) {
  await renderComponent(<Sheet isOpen onClose={jest.fn()} />);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  const scrollTo = jest.spyOn(scrollView.instance, 'scrollTo').mockClear();
  const measureLayout = jest.fn((_content, onSuccess) => onSuccess(0, inputY, 300, 50));
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValueOnce({ measureLayout } as never);
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 200 } } });
  act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));
  return scrollTo;
}

test('a nested sheet presents a second modal only on Android', async () => {
  await renderComponent(
    <Sheet isOpen title="Choose a client" onClose={jest.fn()}>
      <Sheet isOpen title="New client" onClose={jest.fn()} />
    </Sheet>,
  );

  expect(screen.getByText('New client')).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'android' ? 2 : 1);
});

test("VoiceOver's double tap on the backdrop closes the sheet", async () => {
  const onClose = jest.fn();
  await renderComponent(<Sheet isOpen onClose={onClose} />);

  fireEvent(screen.getByRole('button', { name: 'Close' }), 'accessibilityTap');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('scrolls to a focused input that the keyboard hides', async () => {
  expect(await showKeyboard(400)).toHaveBeenCalledWith({ y: 298 });
});

test('does not scroll to a focused input that is visible', async () => {
  expect(await showKeyboard(20)).not.toHaveBeenCalled();
});
