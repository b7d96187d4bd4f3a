import MiniSearch from 'minisearch';

import { offTopicConcept, type Lexicon } from './lexicon';
import { stripPrefixes } from './words';

const minLengthForOneEdit = 5;
const minLengthForTwoEdits = 8;

export type SpellingIndex = MiniSearch<{ id: string }>;

/** Indexes the on-topic words of `lexicon`. */
export function buildSpellingIndex(lexicon: Lexicon): SpellingIndex {
  const index: SpellingIndex = new MiniSearch({ fields: ['id'] });
  for (const [term, concepts] of lexicon.conceptsByTerm) {
    if (!term.includes(' ') && !concepts.includes(offTopicConcept)) index.add({ id: term });
  }
  return index;
}

/** Returns `word` with each pair of adjacent letters swapped, which MiniSearch counts as two edits. */
function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) => word.slice(0, index) + word[index + 1] + word[index] + word.slice(index + 2),
  );
}

/** Returns the indexed word that `word` is a misspelling of. A typo rarely changes the first letter. */
export function findCorrection(word: string, index: SpellingIndex): string | undefined {
  const corrections = stripPrefixes(word)
    .filter((form) => form.length >= minLengthForOneEdit)
    .flatMap((form) => {
      const fuzzy = form.length >= minLengthForTwoEdits ? 2 : 1;
      const similarWords = index.search(form, { fuzzy }).map((result): string => result.id);
      return [...listTranspositions(form), ...similarWords].filter(
        (candidate) => candidate[0] === form[0] && index.has(candidate),
      );
    });
  return corrections[0];
}
