export const teeTimes = {} as const;
