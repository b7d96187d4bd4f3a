import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@/tests/support';

import { Button } from './button';

test('ignores a press while loading', async () => {
  const onPress = jest.fn();
  await renderComponent(<Button label="Save" isLoading onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});

test('disables a write while offline', async () => {
  await renderComponent(<Button label="Save" requiresConnection onPress={jest.fn()} />, {
    isConnected: false,
  });

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('keeps other buttons enabled while offline', async () => {
  await renderComponent(<Button label="Copy" onPress={jest.fn()} />, { isConnected: false });

  expect(screen.getByRole('button', { name: 'Copy' })).toBeEnabled();
});
