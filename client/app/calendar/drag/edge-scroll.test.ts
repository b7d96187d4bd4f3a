import { getEdgePageStep, getEdgeScrollSpeed } from './edge-scroll';

test.each([
  [-40, -0.6],
  [28, -0.3],
  [250, 0],
  [472, 0.3],
  [600, 0.6],
])('scrolls a viewport of 500 at position %i by %d points per millisecond', (position, speed) => {
  expect(getEdgeScrollSpeed(position, 500)).toBeCloseTo(speed);
});

test.each([
  [-30, -1],
  [5, 0],
  [480, 0],
  [495, 1],
])('pages a viewport of 500 at position %i by %i', (position, expectedStep) => {
  expect(getEdgePageStep(position, 500)).toBe(expectedStep);
});
