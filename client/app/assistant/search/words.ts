const minBaseFormLength = 3;
const prefixPattern = /^[והבלמשכ]{1,3}(?=..)/;
const suffixes = 's es ed ing ies ied ה ת ו ימ ות ית תי נו'.split(' ');
const baseEndings = ['', 'e', 'y', 'ה', 'ת'];
/** Hebrew final letters, and the doubled yod, which writers often omit. */
const normalSpellings: Record<string, string> = {
  ך: 'כ',
  ם: 'מ',
  ן: 'נ',
  ף: 'פ',
  ץ: 'צ',
  יי: 'י',
};

/** Returns the words of `text` in lowercase and normal spelling, without apostrophes or vowel points. */
export function splitWords(text: string): string[] {
  const normalizedText = text
    .toLowerCase()
    .replace('%', ' percent ')
    .replace(/['’"׳״\u05B0-\u05BC\u05C1\u05C2]/g, '')
    .replace(/[ךםןףץ]|יי/g, (spelling) => normalSpellings[spelling]);
  return normalizedText.match(/[a-z]+|[א-ת]+/g) ?? [];
}

/** Returns `word`, then `word` without each leading letter that can be a Hebrew prefix. */
export function stripPrefixes(word: string): string[] {
  const prefixLength = prefixPattern.exec(word)?.[0].length ?? 0;
  return Array.from({ length: prefixLength + 1 }, (_, index) => word.slice(index));
}

function stripSuffixes(word: string): string[] {
  return suffixes
    .filter((suffix) => word.endsWith(suffix))
    .flatMap((suffix) => baseEndings.map((ending) => word.slice(0, -suffix.length) + ending))
    .filter((baseForm) => baseForm.length >= minBaseFormLength);
}

/** Returns the dictionary forms that `word` can be an inflection of, closest first. */
export function listBaseForms(word: string): string[] {
  const unprefixedForms = stripPrefixes(word);
  return [...unprefixedForms, ...unprefixedForms.flatMap(stripSuffixes)];
}
