export const returnAdvice = {} as const;
