export const languages = ['en', 'he'] as const;

export type Language = (typeof languages)[number];

/** Wraps `text` in Unicode isolates, so that it reads left-to-right inside Hebrew. */
export function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}
