import { buildTestLayout } from '@/tests/support/calendar-layout';

import { getInitialMinute } from './initial-scroll';

test.each([
  ['the opening time on another date', undefined, 525],
  ['the opening time before the business opens', 360, 525],
  ['a third of the viewport before the current time', 840, 740],
  ['the last working hours after the business closes', 1380, 855],
])('opens at %s', (_name, currentMinute, expectedMinute) => {
  expect(getInitialMinute(buildTestLayout([]).columns, 300, currentMinute)).toBe(expectedMinute);
});
