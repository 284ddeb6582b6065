export function sumBy<T>(items: readonly T[], getValue: (item: T) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** The weights must have a positive sum. */
export function getWeightedMean<T>(
  items: readonly T[],
  getValue: (item: T) => number,
  getWeight: (item: T) => number,
): number {
  return sumBy(items, (item) => getValue(item) * getWeight(item)) / sumBy(items, getWeight);
}

/** Hermes has no Map.groupBy. */
export function groupBy<T, Key>(items: readonly T[], getKey: (item: T) => Key): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function roundTo(value: number, digitCount: number): number {
  const factor = 10 ** digitCount;
  return Math.round(value * factor) / factor;
}
