import { ensurePermission } from './ensure-permission';

test.each([
  ['granted', { granted: true, canAskAgain: true }],
  ['permanently denied', { granted: false, canAskAgain: false }],
])('does not request a permission that is %s', async (_name, permission) => {
  const requestPermission = jest.fn();

  const isGranted = await ensurePermission(async () => permission, requestPermission);

  expect(isGranted).toBe(permission.granted);
  expect(requestPermission).not.toHaveBeenCalled();
});

test.each([true, false])(
  'returns %s from the prompt for an undecided permission',
  async (granted) => {
    const isGranted = await ensurePermission(
      async () => ({ granted: false, canAskAgain: true }),
      async () => ({ granted, canAskAgain: true }),
    );

    expect(isGranted).toBe(granted);
  },
);
