import { createI18n } from './create-i18n';
import { resources } from './resources';

function flattenTexts(texts: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(texts).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

/** Omits `count`, which Hebrew spells as a word for one and two. */
function listPlaceholders(text = ''): string {
  const names = [...text.matchAll(/{{(\w+)/g)].map((match) => match[1]);
  return [...new Set(names)]
    .filter((name) => name !== 'count')
    .sort()
    .join();
}

test('every Hebrew text has the placeholders of its English text', () => {
  const hebrewTexts = new Map(flattenTexts(resources.he.translation));

  const mismatches = flattenTexts(resources.en.translation).filter(
    ([key, text]) => listPlaceholders(text) !== listPlaceholders(hebrewTexts.get(key)),
  );

  expect(mismatches).toEqual([]);
});

test('Hebrew has a dual form', () => {
  const { t } = createI18n('he');

  expect([1, 2, 24].map((count) => t('business.rules.hours', { count }))).toEqual([
    'שעה',
    'שעתיים',
    '24 שעות',
  ]);
});
