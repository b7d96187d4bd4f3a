import type { Language } from '@kavua/common/language';

/** The words for each concept, separated by spaces. An underscore joins a phrase of two words. */
export type Synonyms = Record<string, Record<Language, string>>;
