export const holiday = {} as const;
