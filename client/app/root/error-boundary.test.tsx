import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import { Button } from '@/components';
import { pressButton, renderComponent } from '@/tests/support';

function FailingButton() {
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) throw new Error('render failed');
  return <Button label="Fail" onPress={() => setHasFailed(true)} />;
}

test('Retry mounts the app again after a render error', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderComponent(<FailingButton />);
  await pressButton('Fail');

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Fail' })).toBeOnTheScreen();
});
