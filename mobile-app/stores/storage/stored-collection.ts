import { createStore } from "zustand/vanilla";
import type { ReadableStore } from "@/stores/readable-store";

export interface StoredCollection<T> extends ReadableStore<ReadonlyMap<string, T>> {
  put(id: string, record: T): void;
  remove(id: string): void;
  removeWhere(isMatch: (record: T, id: string) => boolean): void;
  /** Stores only the records whose identity changed. */
  replaceAll(records: ReadonlyMap<string, T>): void;
  /** Parses nothing, so the count of a lazy collection includes unreadable records until its first use. */
  getCount(): number;
}

export interface CollectionOptions {
  /** Parses the records at their first use, so that the launch does not wait for them. */
  isLazy: boolean;
}

interface RecordStorage<T> {
  /** Returns undefined for an unreadable `text`. */
  parseRecord(id: string, text: string): T | undefined;
  /** Deletes the record for null. */
  writeRecord(id: string, record: T | null): void;
}

export function createStoredCollection<T>(
  { parseRecord, writeRecord }: RecordStorage<T>,
  { isLazy }: CollectionOptions,
): { collection: StoredCollection<T>; load(textsById: ReadonlyMap<string, string>): void } {
  const store = createStore<ReadonlyMap<string, T>>(() => new Map());
  let unparsedTexts: ReadonlyMap<string, string> | null = null;
  let hasSubscribed = false;

  function parseLoadedTexts(): void {
    if (!unparsedTexts) return;
    const records = new Map<string, T>();
    for (const [id, text] of unparsedTexts) {
      const record = parseRecord(id, text);
      if (record !== undefined) records.set(id, record);
    }
    unparsedTexts = null;
    store.setState(records, true);
  }

  function getState(): ReadonlyMap<string, T> {
    parseLoadedTexts();
    return store.getState();
  }

  function replaceAll(records: ReadonlyMap<string, T>): void {
    const previous = getState();
    for (const id of previous.keys()) if (!records.has(id)) writeRecord(id, null);
    for (const [id, record] of records) if (record !== previous.get(id)) writeRecord(id, record);
    store.setState(records, true);
  }

  function removeWhere(isMatch: (record: T, id: string) => boolean): void {
    const keptRecords = new Map([...getState()].filter(([id, record]) => !isMatch(record, id)));
    if (keptRecords.size < getState().size) replaceAll(keptRecords);
  }

  return {
    load(textsById) {
      unparsedTexts = textsById;
      if (!isLazy || hasSubscribed) parseLoadedTexts();
    },
    collection: {
      getState,
      replaceAll,
      removeWhere,
      getInitialState: store.getInitialState,
      getCount: () => (unparsedTexts ?? store.getState()).size,
      subscribe(listener) {
        parseLoadedTexts();
        hasSubscribed = true;
        return store.subscribe(listener);
      },
      put: (id, record) => replaceAll(new Map(getState()).set(id, record)),
      remove: (id) => removeWhere((_, otherId) => otherId === id),
    },
  };
}
