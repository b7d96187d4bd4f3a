import { getBookedPercent } from './booked-percent';

test('stays below 100 while a working minute is free', () => {
  const staffDay = {
    staffId: 'dana',
    openRanges: [],
    blockedRanges: [],
    openMinutes: 600,
    bookedMinutes: 599,
  };

  expect(getBookedPercent({ date: '2027-01-12', staff: [staffDay] })).toBe(99);
});
