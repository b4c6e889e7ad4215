export const documentsRefusals = {} as const;
