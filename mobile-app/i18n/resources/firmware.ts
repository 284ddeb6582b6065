export const firmware = {} as const;
