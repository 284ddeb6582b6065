import { type ContentItem, contentItemSchema } from "@leeway/contract/content";
import type * as z from "zod";

/** What the phone keeps of every listed article, so that the list is complete offline. */
export const articleSummarySchema = contentItemSchema.omit({ bodyMarkdown: true, images: true });
export type ArticleSummary = z.infer<typeof articleSummarySchema>;

export type DownloadStatus =
  "notDownloaded" | "needsConnection" | "downloading" | "saved" | "updateAvailable";

export interface LibraryEntry {
  summary: ArticleSummary;
  /** The saved copy, else the server's. Undefined when the phone has neither. */
  article: ContentItem | undefined;
  isSaved: boolean;
  status: DownloadStatus;
}

export interface LibrarySources {
  /** The server's list as last seen, in display order. */
  summaries: readonly ArticleSummary[];
  serverArticles: readonly ContentItem[];
  savedArticles: readonly ContentItem[];
  downloadingIds: readonly string[];
  isOnline: boolean;
}

export function findById<T extends { id: string }>(items: readonly T[], id: string): T | undefined {
  return items.find((item) => item.id === id);
}

function getDownloadStatus(listed: ArticleSummary, sources: LibrarySources): DownloadStatus {
  if (sources.downloadingIds.includes(listed.id)) return "downloading";
  const saved = findById(sources.savedArticles, listed.id);
  if (!saved) return sources.isOnline ? "notDownloaded" : "needsConnection";
  // A version is a hash, so a newer one can be smaller.
  return saved.version !== listed.version ? "updateAvailable" : "saved";
}

/** A saved article that the server no longer lists comes last, and stays until the user removes it. */
export function buildLibrary(sources: LibrarySources): LibraryEntry[] {
  const { summaries, serverArticles, savedArticles } = sources;
  const unlistedArticles = savedArticles.filter(({ id }) => !findById(summaries, id));
  return [...summaries, ...unlistedArticles].map((listed) => {
    const saved = findById(savedArticles, listed.id);
    return {
      summary: saved ?? listed,
      article: saved ?? findById(serverArticles, listed.id),
      isSaved: saved !== undefined,
      status: getDownloadStatus(listed, sources),
    };
  });
}
