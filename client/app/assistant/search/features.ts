import type { Feature } from './classifier';
import { listConcepts, offTopicConcept, type Lexicon } from './lexicon';
import { stopWords } from './stop-words';
import { listBaseForms, splitWords } from './words';

const weights = { word: 1, baseForm: 1, ngram: 0.3, concept: 1.6, offTopic: 3.2, conceptPair: 0.5 };
const ngramLength = 4;
const stopWordSet = new Set(splitWords(stopWords));

interface WordAnalysis {
  baseForms: string[];
  features: Feature[];
}

function analyzeWord(word: string): WordAnalysis {
  const baseForms = [...new Set(listBaseForms(word))];
  if (stopWordSet.has(word)) return { baseForms, features: [] };
  const features = [{ name: `word:${word}`, weight: weights.word }];
  for (const form of baseForms) {
    features.push({ name: `base:${form}`, weight: weights.baseForm / Math.sqrt(baseForms.length) });
  }
  const paddedWord = ` ${word} `;
  for (let start = 0; start + ngramLength <= paddedWord.length; start++) {
    features.push({ name: paddedWord.slice(start, start + ngramLength), weight: weights.ngram });
  }
  return { baseForms, features };
}

function listConceptFeatures(conceptLists: string[][]): Feature[] {
  const features: Feature[] = [];
  const previousConcepts: string[] = [];
  for (const concepts of conceptLists) {
    for (const concept of concepts) {
      if (previousConcepts.includes(concept)) continue;
      const weight = concept === offTopicConcept ? weights.offTopic : weights.concept;
      features.push({ name: `concept:${concept}`, weight: weight / Math.sqrt(concepts.length) });
      for (const other of previousConcepts) {
        const name = concept < other ? `${concept}+${other}` : `${other}+${concept}`;
        features.push({ name, weight: weights.conceptPair });
      }
      previousConcepts.push(concept);
    }
  }
  return features;
}

export type FeatureExtractor = (words: string[]) => Feature[];

/**
 * The features of a question are its words, their base forms and character n-grams, its concepts
 * and each pair of them. The readings of an ambiguous word share one weight.
 */
export function createFeatureExtractor(lexicon: Lexicon): FeatureExtractor {
  const cache = new Map<string, WordAnalysis>();

  function getAnalysis(word: string): WordAnalysis {
    const analysis = cache.get(word) ?? analyzeWord(word);
    cache.set(word, analysis);
    return analysis;
  }

  return (words) => {
    const analyses = words.map(getAnalysis);
    const baseFormsByWord = analyses.map((analysis) => analysis.baseForms);
    const wordFeatures = [...new Set(analyses)].map((analysis) => analysis.features);
    return listConceptFeatures(listConcepts(baseFormsByWord, lexicon)).concat(...wordFeatures);
  };
}
