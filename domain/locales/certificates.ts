export const certificatesRefusals = {} as const;
