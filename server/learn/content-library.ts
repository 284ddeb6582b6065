export type ContentLibrary = object;
