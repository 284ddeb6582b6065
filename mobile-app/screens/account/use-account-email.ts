import { useStore } from "zustand";
import { useStores } from "@/composition/app-context";

/** Null for a guest. */
export function useAccountEmail(): string | null {
  return useStore(useStores().session, (session) => ("email" in session ? session.email : null));
}
