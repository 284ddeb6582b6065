export type PasskeyRepository = object;
