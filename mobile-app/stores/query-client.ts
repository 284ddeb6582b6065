import { QueryClient } from "@tanstack/react-query";
import type { StorageScope } from "@/stores/storage/storage-scope";
import type { SystemStatusStore } from "@/stores/system-status-store";

const STALE_TIME_MS = 300_000;

export function createQueryClient(userStorage: StorageScope, systemStatus: SystemStatusStore): QueryClient {
  // A request fails at once and the screen offers Retry, rather than waiting silently for a network.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false, staleTime: STALE_TIME_MS },
      mutations: { networkMode: "always" },
    },
  });
  const refetchStaleQueries = (): Promise<void> =>
    queryClient.refetchQueries({ type: "active", stale: true });
  systemStatus.onOnline(refetchStaleQueries);
  systemStatus.onForeground(refetchStaleQueries);
  userStorage.subscribe(() => queryClient.clear());
  return queryClient;
}
