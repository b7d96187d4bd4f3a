import { languages } from '@kavua/common/language';
import { createInstance } from 'i18next';

import { resources } from '@/i18n/resources';

import { articles, listArticles } from '.';
import { suggestedIds } from '../suggested-topics';
import { splitStep } from './article';

test.each(languages)('every label that a step names is a complete text in %s', async (language) => {
  const i18n = createInstance();
  await i18n.init({ resources, lng: language });
  const labelKeys = articles
    .flatMap((article) => article[language].steps.flatMap(splitStep))
    .flatMap((part) => ('labelKey' in part ? part.labelKey : []));

  expect(labelKeys.filter((key) => !i18n.exists(key) || i18n.t(key).includes('{{'))).toEqual([]);
});

test('every related article exists', () => {
  const relatedIds = articles.flatMap((article) => article.relatedIds);

  expect(listArticles(relatedIds).map((article) => article.id)).toEqual(relatedIds);
});

test('every suggested article exists', () => {
  expect(listArticles(suggestedIds).map((article) => article.id)).toEqual(suggestedIds);
});
