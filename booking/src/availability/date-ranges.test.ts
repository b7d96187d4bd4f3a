import { expect, test } from 'vitest';

import { splitDateRange } from './date-ranges';

test('does not split a range of exactly the maximum length', () => {
  const range = { from: '2027-01-12', to: '2027-03-14' };

  expect(splitDateRange(range, 62)).toEqual([range]);
});

test('splits a longer range without a gap or an overlap', () => {
  expect(splitDateRange({ from: '2027-01-12', to: '2027-03-15' }, 62)).toEqual([
    { from: '2027-01-12', to: '2027-03-14' },
    { from: '2027-03-15', to: '2027-03-15' },
  ]);
});
