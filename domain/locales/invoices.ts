export const invoicesRefusals = {} as const;
