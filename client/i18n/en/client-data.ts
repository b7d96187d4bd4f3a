export const clientData = {} as const;
