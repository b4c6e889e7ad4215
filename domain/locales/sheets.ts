export const sheetsRefusals = {} as const;
