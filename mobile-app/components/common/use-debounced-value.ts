import { useEffect, useState } from "react";

/** `initialValue` until `value` has stayed the same for `delayMs`; from then on, the last value that did. */
export function useDebouncedValue<T extends string | boolean | null>(
  value: T,
  delayMs: number,
  initialValue: T,
): T {
  const [debouncedValue, setDebouncedValue] = useState(initialValue);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return debouncedValue;
}
