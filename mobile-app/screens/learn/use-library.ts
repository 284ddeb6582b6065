import { useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";
import { isOfflineError } from "@/components/common/describe-error";
import { useStores } from "@/composition/app-context";
import { buildLibrary, type LibraryEntry } from "@/domain/learn/library";

export interface Library {
  entries: readonly LibraryEntry[];
  /** True until both the saved articles and the server's first answer are there. */
  isLoading: boolean;
  /** Why the server's list could not be fetched. */
  error: Error | null;
  retry(): void;
}

export function useLibrary(): Library {
  const { content, systemStatus } = useStores();
  const summaries = useStore(content.summaries);
  const { isLoaded, articles: savedArticles, downloadingIds } = useStore(content.saved);
  const hasNetwork = useStore(systemStatus, ({ isOnline }) => isOnline);
  const { data, error, isPending, refetch } = useQuery(content.listQuery);
  const isOnline = hasNetwork && !isOfflineError(error);
  const entries = buildLibrary({
    summaries,
    serverArticles: data ?? [],
    savedArticles,
    downloadingIds,
    isOnline,
  });
  return {
    entries: isLoaded ? entries : [],
    isLoading: !isLoaded || isPending,
    error,
    retry: () => void refetch(),
  };
}
