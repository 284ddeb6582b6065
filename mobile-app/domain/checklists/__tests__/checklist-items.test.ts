import { expect, it } from "vitest";
import { moveItem, numberItems, sortItems } from "@/domain/checklists/checklist-items";

const ITEMS = numberItems(["a", "b", "c"].map((id) => ({ id, text: id })));

it.each([
  { itemId: "a", toIndex: 2, expected: "bca" },
  { itemId: "c", toIndex: 1, expected: "acb" },
  { itemId: "b", toIndex: -1, expected: "bac" },
  { itemId: "b", toIndex: 9, expected: "acb" },
  { itemId: "unknown", toIndex: 0, expected: "abc" },
])("moves $itemId to index $toIndex", ({ itemId, toIndex, expected }) => {
  const ids = moveItem(ITEMS, itemId, toIndex).map(({ id }) => id);

  expect(ids.join("")).toBe(expected);
});

it("sorts by order, not by array index", () => {
  expect(sortItems([...ITEMS].reverse())).toEqual(ITEMS);
});
