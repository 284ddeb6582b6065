export interface KeyValueStorage {
  /** Reads every entry whose key starts with `prefix`. */
  readEntries(prefix: string): Promise<[key: string, value: string][]>;
  writeEntries(entries: [key: string, value: string][]): Promise<void>;
  deleteKeys(keys: string[]): Promise<void>;
}
