import type { Language } from '@kavua/common/language';

import { articles } from '../articles';
import type { Article } from '../articles/article';
import { getSearchIndex, type SearchIndex } from './search-index';
import { findCorrection } from './spelling';
import { listBaseForms, splitWords } from './words';

const minScore = 0.17;
/** Off-topic examples have little in common, so their class scores lower than an article's does. */
const offTopicScoreFactor = 3;

/** Returns the language that `question` is written in, which can differ from the app's. */
export function detectLanguage(question: string): Language {
  const words = splitWords(question);
  const hebrewWordCount = words.filter((word) => /[א-ת]/.test(word)).length;
  return hebrewWordCount >= words.length / 2 ? 'he' : 'en';
}

function isKnownWord(word: string, index: SearchIndex): boolean {
  return listBaseForms(word).some((form) => index.knownWords.has(form));
}

function correctWord(word: string, index: SearchIndex): string {
  return isKnownWord(word, index) ? word : (findCorrection(word, index.spellingIndex) ?? word);
}

/** Returns the article that answers `question`, in either language, or undefined if none does. */
export function findArticle(question: string): Article | undefined {
  const index = getSearchIndex(detectLanguage(question));
  const words = splitWords(question).map((word) => correctWord(word, index));
  const [offTopicScore, ...scores] = index.classifier.scoreClasses(index.extractFeatures(words));
  const bestScore = Math.max(...scores);
  if (bestScore <= offTopicScore * offTopicScoreFactor) return undefined;

  // Unknown words suggest another subject, so a question that has many needs a closer match.
  const knownRatio = words.filter((word) => isKnownWord(word, index)).length / words.length;
  return bestScore * knownRatio > minScore ? articles[scores.indexOf(bestScore)] : undefined;
}
