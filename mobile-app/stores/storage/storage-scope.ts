import type * as z from "zod";
import { createStore } from "zustand/vanilla";
import type { ReadableStore } from "@/stores/readable-store";
import {
  type CollectionOptions,
  createStoredCollection,
  type StoredCollection,
} from "@/stores/storage/stored-collection";
import { deserializeValue, serializeValue } from "@/stores/storage/stored-format";
import type { WriteQueue } from "@/stores/storage/write-queue";

export interface StoredValue<T> extends ReadableStore<T> {
  set(value: T): void;
  /** Deletes the stored value and returns to the default. */
  reset(): void;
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
  createCollection<T>(name: string, schema: z.ZodType<T>, options?: CollectionOptions): StoredCollection<T>;
  /** Replaces the state of every value and collection with what `namespace` holds. */
  open(namespace: string): Promise<void>;
}

/** The entries whose key starts with `prefix`, keyed by the rest of it. */
function selectByPrefix(entries: ReadonlyMap<string, string>, prefix: string): Map<string, string> {
  const selectedEntries = new Map<string, string>();
  entries.forEach((text, key) => {
    if (key.startsWith(prefix)) selectedEntries.set(key.slice(prefix.length), text);
  });
  return selectedEntries;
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

  function createCollection<T>(
    name: string,
    schema: z.ZodType<T>,
    options: CollectionOptions = { isLazy: false },
  ): StoredCollection<T> {
    const recordPrefix = `${name}/`;
    const { collection, load } = createStoredCollection<T>(
      {
        parseRecord: (id, text) => readValue(recordPrefix + id, text, schema),
        writeRecord: (id, record) =>
          enqueueWrite(recordPrefix + id, record === null ? null : serializeValue(record)),
      },
      options,
    );
    loaders.push((entries) => load(selectByPrefix(entries, recordPrefix)));
    return collection;
  }

  async function openNamespace(namespace: string): Promise<void> {
    const prefix = `${namespace}/`;
    const entries = selectByPrefix(await writeQueue.readEntries(prefix), prefix);
    keyPrefix = prefix;
    unreadableKeys = [];
    for (const load of loaders) load(entries);
    scope.setState({ namespace, unreadableKeys });
  }

  return { ...scope, createValue, createCollection, open: openNamespace };
}
