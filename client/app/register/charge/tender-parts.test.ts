import { toTenders } from './tender-parts';

const preview = { dueAgorot: 15_000, depositCreditAgorot: 0 };

test('gives the remainder to the last part', () => {
  expect(toTenders([{ method: 'cash', amountAgorot: 4_000 }, { method: 'bit' }], preview)).toEqual([
    { method: 'cash', amountAgorot: 4_000 },
    { method: 'bit', amountAgorot: 11_000 },
  ]);
});

test('needs no method when the deposit covers the total', () => {
  expect(toTenders([{}], { dueAgorot: 0, depositCreditAgorot: 5_000 })).toEqual([
    { method: 'deposit_credit', amountAgorot: 5_000 },
  ]);
});

test('rejects parts that leave no remainder', () => {
  expect(
    toTenders([{ method: 'cash', amountAgorot: 15_000 }, { method: 'bit' }], preview),
  ).toBeNull();
});
