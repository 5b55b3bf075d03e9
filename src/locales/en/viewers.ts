export const viewers = {} as const;
