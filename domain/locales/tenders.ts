export const tendersRefusals = {} as const;
