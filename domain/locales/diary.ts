export const diaryRefusals = {} as const;
