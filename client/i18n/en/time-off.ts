export const timeOff = {} as const;
