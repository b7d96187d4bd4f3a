import { screen } from '@testing-library/react-native';

import { renderComponent } from '@/tests/support';

import { Avatar } from './avatar';

test.each([
  ['Noa Cohen', 'NC'],
  ['ליאור אזולאי', 'ל'],
])('abbreviates %s as %s', async (name, expectedText) => {
  await renderComponent(<Avatar name={name} />);

  expect(screen.getByText(expectedText, { includeHiddenElements: true })).toBeOnTheScreen();
});
