export interface PickedFile {
  name: string;
  byteCount: number;
  /** Reads the whole file into memory, so check `byteCount` first. */
  readBytes(): Promise<Uint8Array>;
}

export interface DocumentPicker {
  /** Offers files of every type. Null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
