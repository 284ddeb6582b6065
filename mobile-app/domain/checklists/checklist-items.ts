import type { ChecklistItem } from "@leeway/contract/checklists";

export function sortItems(items: readonly ChecklistItem[]): ChecklistItem[] {
  return [...items].sort((a, b) => a.order - b.order);
}

/** Sets each item's `order` to its index. */
export function numberItems(items: readonly Omit<ChecklistItem, "order">[]): ChecklistItem[] {
  return items.map((item, order) => ({ ...item, order }));
}

/** A `toIndex` outside the list moves the item to the nearer end. */
export function moveItem(items: readonly ChecklistItem[], itemId: string, toIndex: number): ChecklistItem[] {
  const item = items.find(({ id }) => id === itemId);
  const reordered = items.filter(({ id }) => id !== itemId);
  if (item) reordered.splice(Math.max(0, toIndex), 0, item);
  return reordered;
}
