const minStemLength = 3;
const maxPrefixLength = 3;
const hebrewPrefixLetters = 'והבלמשכ';
const suffixes = [
  'ing',
  'ies',
  'ed',
  'es',
  's',
  'e',
  'y',
  'ימ',
  'ות',
  'ית',
  'תי',
  'נו',
  'ה',
  'ת',
  'ו',
];
const regularLetters: Record<string, string> = { ך: 'כ', ם: 'מ', ן: 'נ', ף: 'פ', ץ: 'צ' };

/** Returns the lowercase words of `text`, without apostrophes, vowel points or Hebrew final letters. */
export function splitWords(text: string): string[] {
  const normalizedText = text
    .toLowerCase()
    .replace(/['’"׳״\u05B0-\u05BC\u05C1\u05C2]/g, '')
    .replace(/[ךםןףץ]/g, (letter) => regularLetters[letter]);
  return normalizedText.match(/[a-z]+|[א-ת]+/g) ?? [];
}

export function stripSuffix(word: string): string {
  const suffix = suffixes.find(
    (ending) => word.endsWith(ending) && word.length - ending.length >= minStemLength,
  );
  return suffix ? word.slice(0, -suffix.length) : word;
}

/** Returns the stem of `word`, then its stems without each leading letter that can be a Hebrew prefix. */
export function listStems(word: string): string[] {
  const stems = [stripSuffix(word)];
  for (let index = 0; index < Math.min(maxPrefixLength, word.length - 2); index++) {
    if (!hebrewPrefixLetters.includes(word[index])) break;
    stems.push(stripSuffix(word.slice(index + 1)));
  }
  return stems;
}
