export const flyover = {} as const;
