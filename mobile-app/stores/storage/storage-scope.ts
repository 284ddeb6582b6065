import type * as z from "zod";
import { createStore } from "zustand/vanilla";
import type { ReadableStore } from "@/stores/readable-store";
import { deserializeValue, serializeValue } from "@/stores/storage/stored-format";
import type { WriteQueue } from "@/stores/storage/write-queue";

export interface StoredValue<T> extends ReadableStore<T> {
  set(value: T): void;
  /** Deletes the stored value and returns to the default. */
  reset(): void;
}

export interface StoredCollection<T> extends ReadableStore<ReadonlyMap<string, T>> {
  put(id: string, record: T): void;
  remove(id: string): void;
  /** Stores only the records whose identity changed. */
  replaceAll(records: ReadonlyMap<string, T>): void;
}

export interface ScopeState {
  /** Null until the first `open`. It changes after all values and collections have been reloaded. */
  namespace: string | null;
  /** The keys, without the namespace, that could not be read and were moved to a backup key. */
  unreadableKeys: readonly string[];
}

/** Values and collections that are stored under one namespace at a time. Declare them before `open`. */
export interface StorageScope extends ReadableStore<ScopeState> {
  createValue<T>(name: string, schema: z.ZodType<T>, defaultValue: T): StoredValue<T>;
  /** Stores each record under a key of its own. */
  createCollection<T>(name: string, schema: z.ZodType<T>): StoredCollection<T>;
  /** Replaces the state of every value and collection with what `namespace` holds. */
  open(namespace: string): Promise<void>;
}

export function createStorageScope(writeQueue: WriteQueue): StorageScope {
  const scope = createStore<ScopeState>(() => ({ namespace: null, unreadableKeys: [] }));
  const loaders: ((entries: ReadonlyMap<string, string>) => void)[] = [];
  let keyPrefix: string | null = null;
  let unreadableKeys: string[] = [];

  function enqueueWrite(key: string, text: string | null): void {
    if (keyPrefix === null) throw new Error(`key "${key}" was written before the storage scope was opened`);
    writeQueue.enqueue(keyPrefix + key, text);
  }

  function readValue<T>(key: string, text: string, schema: z.ZodType<T>): T | undefined {
    const value = deserializeValue(text, schema);
    if (value !== undefined) return value;
    unreadableKeys.push(key);
    enqueueWrite(`backup/${Date.now()}/${key}`, text);
    enqueueWrite(key, null);
    return undefined;
  }

  function createValue<T>(name: string, schema: z.ZodType<T>, defaultValue: T): StoredValue<T> {
    const store = createStore<T>(() => defaultValue);
    loaders.push((entries) => {
      const text = entries.get(name);
      const value = text === undefined ? undefined : readValue(name, text, schema);
      store.setState(value === undefined ? defaultValue : value, true);
    });
    return {
      ...store,
      set(value) {
        enqueueWrite(name, serializeValue(value));
        store.setState(value, true);
      },
      reset() {
        enqueueWrite(name, null);
        store.setState(defaultValue, true);
      },
    };
  }

  function createCollection<T>(name: string, schema: z.ZodType<T>): StoredCollection<T> {
    const store = createStore<ReadonlyMap<string, T>>(() => new Map());
    const recordPrefix = `${name}/`;
    loaders.push((entries) => {
      const records = new Map<string, T>();
      for (const [key, text] of entries) {
        const record = key.startsWith(recordPrefix) ? readValue(key, text, schema) : undefined;
        if (record !== undefined) records.set(key.slice(recordPrefix.length), record);
      }
      store.setState(records, true);
    });

    function replaceAll(records: ReadonlyMap<string, T>): void {
      const previous = store.getState();
      for (const id of previous.keys()) if (!records.has(id)) enqueueWrite(recordPrefix + id, null);
      for (const [id, record] of records) {
        if (record !== previous.get(id)) enqueueWrite(recordPrefix + id, serializeValue(record));
      }
      store.setState(records, true);
    }

    return {
      ...store,
      replaceAll,
      put: (id, record) => replaceAll(new Map(store.getState()).set(id, record)),
      remove(id) {
        const records = new Map(store.getState());
        if (records.delete(id)) replaceAll(records);
      },
    };
  }

  async function open(namespace: string): Promise<void> {
    const prefix = `${namespace}/`;
    const storedEntries = await writeQueue.readEntries(prefix);
    const entries = new Map([...storedEntries].map(([key, text]) => [key.slice(prefix.length), text]));
    keyPrefix = prefix;
    unreadableKeys = [];
    for (const load of loaders) load(entries);
    scope.setState({ namespace, unreadableKeys });
  }

  return { ...scope, createValue, createCollection, open };
}
