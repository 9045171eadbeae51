export const sleep = {} as const;
