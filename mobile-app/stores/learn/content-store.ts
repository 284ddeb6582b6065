import { type ContentItem, contentListSchema } from "@leeway/contract/content";
import * as z from "zod";
import { type ArticleSummary, articleSummarySchema, findById } from "@/domain/learn/library";
import type { FileStore } from "@/domain/ports/file-store";
import type { CoreStores } from "@/stores/core-stores";
import { type ArticleVersion, createContentFiles } from "@/stores/learn/content-files";
import { createSavedArticleStore, type SavedArticleState } from "@/stores/learn/saved-article-store";
import type { ReadableStore } from "@/stores/readable-store";

const IMAGE_QUERY_NAME = "contentImage";

interface Query<T> {
  queryKey: readonly unknown[];
  queryFn(): Promise<T>;
}

/** The tutorials and the manual. They belong to the phone, so they outlast a sign-out. */
export interface ContentStore {
  /** The server's list as last seen. */
  summaries: ReadableStore<readonly ArticleSummary[]>;
  saved: ReadableStore<SavedArticleState>;
  listQuery: Query<ContentItem[]>;
  getImageQuery(article: ArticleVersion, imageName: string): Query<string>;
  /** Saves the server's current version. Rejects with `RequestError`, or with the error of a failed write. */
  download(ids: readonly string[]): Promise<void>;
  /** Downloads the manual's sections that are neither saved nor removed by the user. */
  downloadMissingManual(): Promise<void>;
  remove(ids: readonly string[]): Promise<void>;
}

export function createContentStore(
  files: FileStore,
  { phoneStorage, session, queryClient }: Pick<CoreStores, "phoneStorage" | "session" | "queryClient">,
): ContentStore {
  const contentFiles = createContentFiles(files, session.api);
  const saved = createSavedArticleStore(contentFiles);
  const summaries = phoneStorage.createValue("content-summaries", z.array(articleSummarySchema), []);
  const removedIds = phoneStorage.createValue("removed-content-ids", z.array(z.string()), []);

  async function fetchArticles(): Promise<ContentItem[]> {
    const articles = await session.api.get("/content", contentListSchema);
    for (const summary of summaries.getState()) {
      if (findById(articles, summary.id)?.version !== summary.version) void saved.discardImages(summary);
    }
    summaries.set(articles.map((article) => articleSummarySchema.parse(article)));
    return articles;
  }

  const listQuery = { queryKey: ["content"], queryFn: fetchArticles };

  async function downloadArticles(ids: readonly string[]): Promise<void> {
    await saved.save(ids, () => queryClient.fetchQuery(listQuery));
    // Images on screen that had failed to load are now on the phone.
    await queryClient.refetchQueries({ queryKey: [IMAGE_QUERY_NAME], type: "active", stale: true });
  }

  function isMissingManualSection({ id, type }: ArticleSummary): boolean {
    const isSaved = findById(saved.getState().articles, id) !== undefined;
    return type === "manualSection" && !isSaved && !removedIds.getState().includes(id);
  }

  return {
    summaries,
    saved,
    listQuery,
    getImageQuery: (article, imageName) => ({
      queryKey: [IMAGE_QUERY_NAME, article.id, article.version, imageName],
      queryFn: () => contentFiles.loadImage(article, imageName),
    }),
    download: downloadArticles,
    async downloadMissingManual() {
      await saved.loading;
      if (summaries.getState().length === 0) await queryClient.fetchQuery(listQuery);
      const missingSections = summaries.getState().filter(isMissingManualSection);
      if (missingSections.length > 0) await downloadArticles(missingSections.map(({ id }) => id));
    },
    remove(ids) {
      removedIds.set([...new Set([...removedIds.getState(), ...ids])]);
      return saved.remove(ids);
    },
  };
}
