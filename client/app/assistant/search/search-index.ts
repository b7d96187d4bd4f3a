import type { Language } from '@kavua/common/language';

import { articles } from '../articles';
import { Classifier } from './classifier';
import { examplesByArticleId, offTopicExamples } from './examples';
import { createFeatureExtractor, type FeatureExtractor } from './features';
import { buildLexicon } from './lexicon';
import { buildSpellingIndex, type SpellingIndex } from './spelling';
import { splitWords } from './words';

export interface SearchIndex {
  /** Class 0 is off-topic. The other classes are in the order of `articles`. */
  classifier: Classifier;
  extractFeatures: FeatureExtractor;
  spellingIndex: SpellingIndex;
  /** The words of the examples and the lexicon. */
  knownWords: Set<string>;
}

const indexes: Partial<Record<Language, SearchIndex>> = {};

function buildSearchIndex(language: Language): SearchIndex {
  const lexicon = buildLexicon();
  const extractFeatures = createFeatureExtractor(lexicon);
  const examplesByClass = [
    offTopicExamples[language],
    ...articles.map((article) => [
      article[language].title,
      ...examplesByArticleId[article.id][language],
    ]),
  ].map((questions) => questions.map(splitWords));
  return {
    classifier: new Classifier(examplesByClass.map((examples) => examples.map(extractFeatures))),
    extractFeatures,
    spellingIndex: buildSpellingIndex(lexicon),
    knownWords: new Set([...examplesByClass.flat(2), ...lexicon.conceptsByTerm.keys()]),
  };
}

/** Returns the index of `language`, which is built on first use. */
export function getSearchIndex(language: Language): SearchIndex {
  return (indexes[language] ??= buildSearchIndex(language));
}
