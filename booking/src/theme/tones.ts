/** An element with `data-tone` set to one of these gets `--tone-background`, `-accent` and `-text`. */
export const pageTones = ['neutral', 'success', 'warning', 'danger', 'blue', 'violet'] as const;

export type PageTone = (typeof pageTones)[number];
