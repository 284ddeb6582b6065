import type { StoreApi } from "zustand/vanilla";

/** What a screen needs for `useStore`. State changes only through a store's own actions. */
export type ReadableStore<T> = Pick<StoreApi<T>, "getState" | "getInitialState" | "subscribe">;
