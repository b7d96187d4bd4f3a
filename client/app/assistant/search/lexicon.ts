import { actionSynonyms } from './action-synonyms';
import { featureSynonyms } from './feature-synonyms';
import { offTopicWords } from './off-topic-words';
import { subjectSynonyms } from './subject-synonyms';
import { splitWords } from './words';

export const offTopicConcept = 'offTopic';

export interface Lexicon {
  /** Maps a word, or two joined by a space, to the concepts that it can mean. */
  conceptsByTerm: Map<string, string[]>;
  /** The first word of each term that has two. */
  phraseStarts: Set<string>;
}

export function buildLexicon(): Lexicon {
  const conceptsByTerm = new Map(
    splitWords(offTopicWords).map((word) => [word, [offTopicConcept]]),
  );
  const phraseStarts = new Set<string>();
  const synonyms = { ...actionSynonyms, ...subjectSynonyms, ...featureSynonyms };
  for (const [concept, { en, he }] of Object.entries(synonyms)) {
    for (const words of `${en} ${he}`.split(' ').map(splitWords)) {
      const term = words.join(' ');
      conceptsByTerm.set(term, [...new Set(conceptsByTerm.get(term)).add(concept)]);
      if (words.length > 1) phraseStarts.add(words[0]);
    }
  }
  return { conceptsByTerm, phraseStarts };
}

function findConcepts(terms: string[], lexicon: Lexicon): string[] | undefined {
  return terms.map((term) => lexicon.conceptsByTerm.get(term)).find(Boolean);
}

/**
 * Returns the possible concepts of each recognized word or phrase of a text.
 * `baseFormsByWord` has the result of `listBaseForms` for each of its words, in order.
 */
export function listConcepts(baseFormsByWord: string[][], lexicon: Lexicon): string[][] {
  const conceptLists: string[][] = [];
  for (let index = 0; index < baseFormsByWord.length; index++) {
    const forms = baseFormsByWord[index];
    const nextForms = baseFormsByWord[index + 1] ?? [];
    const phraseConcepts = findConcepts(
      forms
        .filter((form) => lexicon.phraseStarts.has(form))
        .flatMap((form) => nextForms.map((nextForm) => `${form} ${nextForm}`)),
      lexicon,
    );
    if (phraseConcepts) index++;
    const concepts = phraseConcepts ?? findConcepts(forms, lexicon);
    if (concepts) conceptLists.push(concepts);
  }
  return conceptLists;
}
