import { useIsFocused } from "@react-navigation/native";
import { useSyncExternalStore } from "react";
import type { ReadableStore } from "@/stores/readable-store";

function subscribeToNothing(): () => void {
  return () => {};
}

/** Like `useStore`, but a screen that is not in view does not render. For state that changes every second. */
export function useFocusedStore<State, Slice>(
  store: ReadableStore<State>,
  select: (state: State) => Slice,
): Slice {
  const isFocused = useIsFocused();
  return useSyncExternalStore(isFocused ? store.subscribe : subscribeToNothing, () =>
    select(store.getState()),
  );
}
