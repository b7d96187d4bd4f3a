import { screen } from '@testing-library/react-native';

import { Button } from '@/components';
import type { ConfirmOptions } from '@/components/overlay/overlay-context';
import type { ApiError } from '@/services/api/api-error';
import { confirmDialog, pressButton, renderComponent } from '@/tests/support';

import { useSubmit } from './use-submit';

function SaveButton({
  action,
  confirmation,
}: {
  action: () => Promise<unknown>;
  confirmation?: ConfirmOptions;
}) {
  const { submit } = useSubmit(action, { confirmation, successMessage: 'Saved' });
  return <Button label="Save" onPress={submit} />;
}

test('ignores a second tap while the action runs', async () => {
  const action = jest.fn(() => new Promise(() => {}));
  await renderComponent(<SaveButton action={action} />);

  await pressButton('Save');
  await pressButton('Save');

  expect(action).toHaveBeenCalledTimes(1);
});

test('can be retried after a failure', async () => {
  const action = jest.fn().mockRejectedValueOnce(new Error('disk full'));
  await renderComponent(<SaveButton action={action} />);
  await pressButton('Save');
  await screen.findByText('Something went wrong. Try again.');

  await pressButton('Save');

  expect(await screen.findByText('Saved')).toBeOnTheScreen();
});

test('shows a field error as a toast if there is no such field', async () => {
  const error: ApiError = {
    status: 422,
    code: 'invalid_input',
    message: 'Check the marked fields',
    fields: { phone: 'Enter a valid phone' },
  };
  await renderComponent(<SaveButton action={() => Promise.reject(error)} />);

  await pressButton('Save');

  expect(await screen.findByText('Enter a valid phone')).toBeOnTheScreen();
});

test('does not run the action if its confirmation is declined', async () => {
  const action = jest.fn();
  await renderComponent(
    <SaveButton action={action} confirmation={{ title: 'Replace it?', confirmLabel: 'Replace' }} />,
  );
  await pressButton('Save');

  await confirmDialog('Cancel');

  await screen.findByRole('button', { name: 'Save' });
  expect(action).not.toHaveBeenCalled();
});
