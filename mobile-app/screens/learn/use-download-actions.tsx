import { type ReactNode, useState } from "react";
import { ConfirmationSheet } from "@/components/common/confirmation-sheet";
import { describeError } from "@/components/common/describe-error";
import { useStores } from "@/composition/app-context";
import { useSnackbar } from "@/design-system";
import { RequestError } from "@/domain/api/request-error";
import type { LibraryEntry } from "@/domain/learn/library";
import { t } from "@/i18n";

interface DownloadActions {
  downloadArticles(entries: readonly LibraryEntry[]): void;
  /** Asks for confirmation first. */
  removeArticles(entries: readonly LibraryEntry[]): void;
  /** Removes an article that is saved and current, and downloads any other. */
  toggleDownload(entry: LibraryEntry): void;
  /** The caller renders this. */
  confirmationSheet: ReactNode;
}

function listIds(entries: readonly LibraryEntry[]): string[] {
  return entries.map(({ summary }) => summary.id);
}

function describeRemoval([entry, ...others]: readonly LibraryEntry[]): { title: string; message: string } {
  return entry && others.length === 0
    ? { title: t("learn.removal.title"), message: t("learn.removal.message", { title: entry.summary.title }) }
    : { title: t("learn.removal.allTitle"), message: t("learn.removal.allMessage") };
}

export function useDownloadActions(): DownloadActions {
  const { content } = useStores();
  const showMessage = useSnackbar();
  const [entriesToRemove, setEntriesToRemove] = useState<readonly LibraryEntry[] | null>(null);

  function showError(error: unknown): void {
    showMessage(error instanceof RequestError ? describeError(error) : t("learn.storageFailed"));
  }

  function downloadArticles(entries: readonly LibraryEntry[]): void {
    content.download(listIds(entries)).catch(showError);
  }

  return {
    downloadArticles,
    removeArticles: setEntriesToRemove,
    toggleDownload: (entry) =>
      entry.status === "saved" ? setEntriesToRemove([entry]) : downloadArticles([entry]),
    confirmationSheet: entriesToRemove && (
      <ConfirmationSheet
        {...describeRemoval(entriesToRemove)}
        confirmLabel={t("learn.removal.confirm")}
        isDestructive
        onConfirm={() => content.remove(listIds(entriesToRemove)).catch(showError)}
        onClose={() => setEntriesToRemove(null)}
      />
    ),
  };
}
