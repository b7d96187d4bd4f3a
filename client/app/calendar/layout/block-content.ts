import {
  formatInitials,
  getFirstName,
  getInitials,
  getMonogram,
} from '@kavua/common/format-contact';

export const markSize = 12;
export const markGap = 3;
export const accentWidth = 3;

const minRegularWidth = 72;
const minInlineMarksWidth = 150;
const minTimeWidth = 140;

export const textMetrics = {
  regular: { fontSize: 12, lineHeight: 15, paddingStart: 6, paddingEnd: 5 },
  compact: { fontSize: 11, lineHeight: 13, paddingStart: 3, paddingEnd: 1 },
};

interface BlockContentInput {
  /** The block's size in points, divided by the font scale. */
  width: number;
  height: number;
  clientName: string;
  detail: string;
  markCount: number;
}

export interface BlockContent {
  density: keyof typeof textMetrics;
  lineCount: number;
  title?: string;
  detailLines: string[];
  hasTime: boolean;
  /** The number of marks beside the title, and in a row at the bottom. */
  inlineMarkCount: number;
  footerMarkCount: number;
}

/** Returns an approximate advance in em for Inter and Heebo. */
function estimateCharacterWidth(character: string): number {
  if ('\u2066\u2069'.includes(character)) return 0;
  if (" .,'-ijlI·׳".includes(character)) return 0.28;
  if ('וין'.includes(character)) return 0.32;
  if ('frtנגז״'.includes(character)) return 0.39;
  if ('בדכלרךצץ'.includes(character)) return 0.54;
  if ('bdghnopquהחטעף'.includes(character)) return 0.62;
  if ('אמםספקת'.includes(character)) return 0.65;
  if ('mwMWש'.includes(character)) return 0.9;
  if ('ACDGHNOQUV'.includes(character)) return 0.76;
  return character === character.toLowerCase() ? 0.59 : 0.67;
}

/** Returns the first of `texts` that fits on one line of `width`. */
export function findFittingText(
  texts: string[],
  width: number,
  fontSize: number,
): string | undefined {
  return texts.find(
    (text) =>
      [...text].reduce((sum, character) => sum + estimateCharacterWidth(character), 0) <=
      width / fontSize,
  );
}

/** Returns `text` and then each shorter prefix that ends in a word of several characters. */
export function listTruncations(text: string): string[] {
  const wordEnds = [...text.matchAll(/[^\s-]{2}(?=[\s-])/g)].map((match) => match.index + 2);
  return [text, ...wordEnds.reverse().map((end) => text.slice(0, end))];
}

function listNameForms(name: string, density: BlockContent['density']): string[] {
  const firstName = getFirstName(name);
  const lastInitial = [...getInitials(name)][1];
  const shortForms = [firstName, formatInitials(name), getMonogram(name)];
  if (density === 'compact' || !lastInitial) return shortForms;
  return [name, `${firstName} ${lastInitial}.`, ...shortForms];
}

/** Wraps `text` over at most `lineCount` lines, and drops the words that do not fit. */
function wrapText(text: string, width: number, fontSize: number, lineCount: number): string[] {
  const line = lineCount > 0 && findFittingText(listTruncations(text), width, fontSize);
  if (!line) return [];
  const remainder = text.slice(line.length + 1).trim();
  return [line, ...wrapText(remainder, width, fontSize, lineCount - 1)];
}

/** Chooses the text and marks that fit a block, so that text is shortened or dropped, not clipped. */
export function planBlockContent(input: BlockContentInput): BlockContent {
  const { width, height, clientName, detail } = input;
  const density = width >= minRegularWidth ? 'regular' : 'compact';
  const { fontSize, lineHeight, paddingStart, paddingEnd } = textMetrics[density];
  const textWidth = width - accentWidth - paddingStart - paddingEnd;
  const lineCount = Math.max(0, Math.floor((height - 3) / lineHeight));

  const markCount = density === 'regular' ? input.markCount : Math.min(input.markCount, 1);
  const maxInlineMarkCount = width >= minInlineMarksWidth ? markCount : Math.min(markCount, 1);
  const inlineMarkCount = density === 'regular' && lineCount > 0 ? maxInlineMarkCount : 0;
  const footerCapacity = Math.max(0, Math.floor((textWidth + markGap) / (markSize + markGap)));
  const footerMarkCount = lineCount > 2 ? Math.min(markCount - inlineMarkCount, footerCapacity) : 0;

  const titles = listNameForms(clientName, density);
  if (lineCount === 1) titles.unshift(`${titles[0]} · ${detail}`);
  const titleWidth = textWidth - inlineMarkCount * (markSize + markGap);
  const title = lineCount > 0 ? findFittingText(titles, titleWidth, fontSize) : undefined;

  const freeLineCount = title ? lineCount - (footerMarkCount > 0 ? 2 : 1) : 0;
  const detailLines = wrapText(detail, textWidth, fontSize, Math.min(freeLineCount, 2));
  const hasTime = width >= minTimeWidth && freeLineCount > detailLines.length;

  return { density, lineCount, title, detailLines, hasTime, inlineMarkCount, footerMarkCount };
}
