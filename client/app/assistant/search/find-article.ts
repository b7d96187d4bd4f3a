import { articles } from '../articles';
import type { Article } from '../articles/article';
import { featureSynonyms } from './feature-synonyms';
import { parseQuestion, type ParsedQuestion } from './vocabulary';

const featureWeight = 2.5;
/** Nearly every question mentions one of these, so they only break ties. */
const weakConcepts = ['client', 'appointment', 'view'];
const weakWeight = 0.6;

function getWeight(concept: string): number {
  if (concept in featureSynonyms) return featureWeight;
  return weakConcepts.includes(concept) ? weakWeight : 1;
}

/** Returns 0 unless each concept of `pattern` is in a different term of the question. */
function scorePattern(pattern: string, terms: string[][]): number {
  const unusedTerms = [...terms];
  let score = 0;
  for (const concept of pattern.split(' ')) {
    const index = unusedTerms.findIndex((concepts) => concepts.includes(concept));
    if (index < 0) return 0;
    unusedTerms.splice(index, 1);
    score += getWeight(concept);
  }
  return score;
}

/** A question is about something else unless it has more recognized terms than unknown words. */
function isOnTopic({ terms, unknownWordCount }: ParsedQuestion): boolean {
  return terms.filter((concepts) => !concepts.includes('view')).length > unknownWordCount;
}

/** Returns the article that answers `question`, in either language, or undefined if none does. */
export function findArticle(question: string): Article | undefined {
  const parsed = parseQuestion(question);
  const scores = articles.map(({ patterns }) =>
    Math.max(...patterns.map((pattern) => scorePattern(pattern, parsed.terms))),
  );
  const bestScore = Math.max(...scores);
  return bestScore > 0 && isOnTopic(parsed) ? articles[scores.indexOf(bestScore)] : undefined;
}
