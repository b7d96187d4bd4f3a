import { expect, test } from 'vitest';

import { findRecipient } from './find-recipient';

const clients = ['Noa Cohen', 'Tamar Cohen', 'Tamar Levi'].map((name, index) => ({
  id: `client-${index}`,
  name,
  hasCurrentForm: false,
  marketingOptIn: false,
  usualItems: [],
}));

test.each([
  { name: ' tamar  LEVI ', expectedName: 'Tamar Levi' },
  { name: 'Noa', expectedName: 'Noa Cohen' },
  { name: 'Tamar', expectedName: undefined },
  { name: 'Noa Levi', expectedName: undefined },
  { name: '', expectedName: 'Noa Cohen' },
])('preselects $expectedName for the typed name $name', ({ name, expectedName }) => {
  expect(findRecipient(clients, { name })?.name).toBe(expectedName);
});

test('prefers the chosen client to the typed name', () => {
  expect(findRecipient(clients, { name: 'Noa Cohen', clientId: 'client-1' })?.name).toBe(
    'Tamar Cohen',
  );
});

test('selects nobody after "Someone else" was chosen', () => {
  expect(findRecipient(clients, { name: 'Noa', clientId: null })).toBeUndefined();
});
