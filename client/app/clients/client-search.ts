import type { Client } from '@/services/api/generated/api';

const maxDuplicateCount = 3;

// Latin accents, Hebrew and Arabic vowel marks, direction marks, and every kind of apostrophe.
const ignoredCharacterPattern =
  /[\u0300-\u036f\u0591-\u05bd\u05bf-\u05c7\u064b-\u0652]|[\u200e\u200f\u202a-\u202e\u2066-\u2069'"`’׳״]/g;
const wordSeparatorPattern = /[\s.,()+\u05be\u2010-\u2015-]+/g;
const finalLetterPattern = /[ךםןףץ]/g;
const regularLetters: Record<string, string> = { ך: 'כ', ם: 'מ', ן: 'נ', ף: 'פ', ץ: 'צ' };

interface SearchEntry {
  client: Client;
  name: string;
  /** The phone's digits as dialed in Israel and from abroad. Both are empty without a phone. */
  nationalDigits: string;
  internationalDigits: string;
}

/** Clients with their normalized names and phones, so that a keystroke normalizes only the query. */
export type SearchIndex = SearchEntry[];

/** Hebrew final letters become regular ones, so that a name matches while it is half typed. */
function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(ignoredCharacterPattern, '')
    .replace(finalLetterPattern, (letter) => regularLetters[letter])
    .replace(wordSeparatorPattern, ' ')
    .trim();
}

/** Returns the digits of `text` if it is a phone number or a part of one, else an empty string. */
export function extractPhoneDigits(text: string): string {
  const digits = normalizeText(text).replaceAll(' ', '');
  return /^\d+$/.test(digits) ? digits.replace(/^(?:00)?9720?(?=[1-9])/, '972') : '';
}

export function buildSearchIndex(clients: Client[]): SearchIndex {
  return clients.map((client) => {
    const internationalDigits = client.phone?.slice(1) ?? '';
    const nationalDigits = internationalDigits.replace(/^972/, '0');
    return { client, name: normalizeText(client.name), nationalDigits, internationalDigits };
  });
}

/**
 * Returns the clients whose phone contains `query`, or whose name contains each of its words.
 * Names that begin with `query` come first; otherwise the order is that of `index`.
 */
export function searchClients(index: SearchIndex, query: string): Client[] {
  const text = normalizeText(query);
  const words = text.split(' ');
  const digits = extractPhoneDigits(query);
  const typedDigits = words.join('');
  const prefixMatches: Client[] = [];
  const otherMatches: Client[] = [];

  for (const { client, name, nationalDigits, internationalDigits } of index) {
    const hasPhoneMatch =
      digits !== '' &&
      (nationalDigits.includes(typedDigits) || internationalDigits.includes(digits));
    if (name.startsWith(text)) prefixMatches.push(client);
    else if (hasPhoneMatch || words.every((word) => name.includes(word))) otherMatches.push(client);
  }
  return prefixMatches.concat(otherMatches);
}

/** Returns the first few other clients who have this phone, or this name with its words in any order. */
export function findLikelyDuplicates(
  index: SearchIndex,
  { id, name = '', phone = '' }: Partial<Client>,
): Client[] {
  const sortWords = (text: string): string => text.split(' ').sort().join(' ');
  const sortedName = sortWords(normalizeText(name));
  const digits = extractPhoneDigits(phone);
  return index
    .filter((entry) => entry.client.id !== id)
    .filter(
      (entry) =>
        (entry.name.length === sortedName.length && sortWords(entry.name) === sortedName) ||
        (digits !== '' &&
          (entry.nationalDigits === digits || entry.internationalDigits === digits)),
    )
    .slice(0, maxDuplicateCount)
    .map((entry) => entry.client);
}
