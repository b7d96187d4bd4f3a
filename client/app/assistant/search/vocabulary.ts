import MiniSearch from 'minisearch';

import { actionSynonyms } from './action-synonyms';
import { featureSynonyms } from './feature-synonyms';
import { stopWords } from './stop-words';
import { subjectSynonyms } from './subject-synonyms';
import { listBaseForms, splitWords, stripPrefixes } from './words';

const minCorrectableLength = 5;

/** Maps a word, or two joined by a space, to its concepts. A stop word has none. */
const conceptsByTerm = new Map<string, string[]>(splitWords(stopWords).map((word) => [word, []]));
for (const [concept, { en, he }] of Object.entries({
  ...actionSynonyms,
  ...subjectSynonyms,
  ...featureSynonyms,
})) {
  for (const synonym of `${en} ${he}`.split(' ')) {
    const term = splitWords(synonym).join(' ');
    conceptsByTerm.set(term, [...(conceptsByTerm.get(term) ?? []), concept]);
  }
}

const spellingIndex = new MiniSearch<{ id: string }>({
  fields: ['id'],
  tokenize: (term) => [term],
});
spellingIndex.addAll([...conceptsByTerm.keys()].map((id) => ({ id })));

function findConcepts(terms: string[]): string[] | undefined {
  return terms.map((term) => conceptsByTerm.get(term)).find(Boolean);
}

/** Returns the known terms that `word` can be a misspelling of. A typo rarely changes the first letter. */
function listCorrections(word: string): string[] {
  return stripPrefixes(word)
    .filter((form) => form.length >= minCorrectableLength)
    .flatMap((form) =>
      spellingIndex
        .search(form, { fuzzy: getMaxEditDistance(form) })
        .map((result): string => result.id)
        .filter((term) => term[0] === form[0]),
    );
}

/** Hebrew is written without most vowels, so its words are closer to each other than English ones. */
function getMaxEditDistance(word: string): number {
  return /^[a-z]{6}|.{8}/.test(word) ? 2 : 1;
}

export interface ParsedQuestion {
  /** The possible concepts of each recognized word or phrase. */
  terms: string[][];
  unknownWordCount: number;
}

export function parseQuestion(question: string): ParsedQuestion {
  const words = splitWords(question);
  const parsed: ParsedQuestion = { terms: [], unknownWordCount: 0 };
  for (let index = 0; index < words.length; index++) {
    const forms = listBaseForms(words[index]);
    const phrases = forms.flatMap((form) =>
      listBaseForms(words[index + 1] ?? '').map((nextForm) => `${form} ${nextForm}`),
    );
    const phraseConcepts = findConcepts(phrases);
    const concepts =
      phraseConcepts ?? findConcepts(forms) ?? findConcepts(listCorrections(words[index]));
    if (phraseConcepts) index++;
    if (!concepts) parsed.unknownWordCount++;
    else if (concepts.length > 0) parsed.terms.push(concepts);
  }
  return parsed;
}
