export type ContactMessageRepository = object;
