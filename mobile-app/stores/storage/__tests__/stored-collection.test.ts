import { expect, it, vi } from "vitest";
import { createStoredCollection } from "@/stores/storage/stored-collection";

function loadLazyCollection() {
  const parseRecord = vi.fn((_id, text) => Number(text));
  const { collection, load } = createStoredCollection({ parseRecord, writeRecord() {} }, { isLazy: true });
  load(new Map([["a", "1"]]));
  return { collection, load, parseRecord };
}

it("counts lazy records without parsing them", () => {
  const { collection, parseRecord } = loadLazyCollection();

  expect(collection.getCount()).toBe(1);
  expect(parseRecord).not.toHaveBeenCalled();
});

it("keeps the lazy records when the first use is a write", () => {
  const { collection } = loadLazyCollection();

  collection.put("b", 2);

  expect(Object.fromEntries(collection.getState())).toEqual({ a: 1, b: 2 });
});

it("holds only the records of the latest load", () => {
  const { collection, load } = loadLazyCollection();
  collection.getState();

  load(new Map([["b", "2"]]));

  expect(Object.fromEntries(collection.getState())).toEqual({ b: 2 });
});

it("notifies a subscriber of a later load at once", () => {
  const { collection, load } = loadLazyCollection();
  const listener = vi.fn();
  collection.subscribe(listener);

  load(new Map());

  expect(listener).toHaveBeenCalledTimes(1);
});
