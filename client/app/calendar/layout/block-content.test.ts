import { planBlockContent } from './block-content';

const block = { clientName: 'Alexandra Rosenblum', detail: 'Gel manicure', markCount: 0 };

test.each([
  [200, 'Alexandra Rosenblum'],
  [109, 'Alexandra R.'],
  [80, 'Alexandra'],
  [40, 'AR'],
  [12, undefined],
])('shortens the name in a block of width %i to %s', (width, expectedTitle) => {
  expect(planBlockContent({ ...block, width, height: 38 }).title).toBe(expectedTitle);
});

test.each([
  [18, []],
  [38, ['Gel']],
  [78, ['Gel', 'manicure']],
])('wraps the service in a narrow block of height %i as %j', (height, expectedLines) => {
  expect(planBlockContent({ ...block, width: 80, height }).detailLines).toEqual(expectedLines);
});

test('puts the name and the service on the one line of a wide 15-minute block', () => {
  expect(planBlockContent({ ...block, width: 300, height: 18 }).title).toBe(
    'Alexandra Rosenblum · Gel manicure',
  );
});

test.each([
  [40, 'א״ר'],
  [20, 'א'],
])('shortens a Hebrew name in a block of width %i to %s', (width, expectedTitle) => {
  const clientName = 'אלכסנדרה רוזנבלום';

  expect(planBlockContent({ ...block, clientName, width, height: 38 }).title).toBe(expectedTitle);
});

test('drops a Hebrew service that would be clipped on the one line', () => {
  const hebrewBlock = { clientName: 'אורלי אוחנה', detail: 'שפם', markCount: 0 };

  expect(planBlockContent({ ...hebrewBlock, width: 110, height: 18 }).title).toBe('אורלי אוחנה');
});

test('shows no text in a block that is lower than a line', () => {
  expect(planBlockContent({ ...block, width: 300, height: 11 }).title).toBeUndefined();
});

test('moves the marks after the first to the bottom of a narrow block', () => {
  expect(planBlockContent({ ...block, markCount: 3, width: 109, height: 78 })).toMatchObject({
    inlineMarkCount: 1,
    footerMarkCount: 2,
  });
});
