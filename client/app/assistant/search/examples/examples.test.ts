import { languages } from '@kavua/common/language';

import { articles } from '../../articles';
import { examplesByArticleId, offTopicExamples } from '.';

test('the examples have the same IDs as the articles', () => {
  const articleIds = articles.map((article) => article.id);

  expect(Object.keys(examplesByArticleId).sort()).toEqual(articleIds.sort());
});

test.each(languages)('no example in %s is listed twice', (language) => {
  const questions = [...Object.values(examplesByArticleId), offTopicExamples].flatMap(
    (examples) => examples[language],
  );

  expect(questions.filter((question, index) => questions.indexOf(question) !== index)).toEqual([]);
});
