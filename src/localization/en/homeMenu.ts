export const homeMenu = {} as const;
