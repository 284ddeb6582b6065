import type { ContentItem } from "@leeway/contract/content";
import { createStore } from "zustand/vanilla";
import { findById } from "@/domain/learn/library";
import { createTaskQueue } from "@/domain/task-queue";
import type { ArticleVersion, ContentFiles } from "@/stores/learn/content-files";
import type { ReadableStore } from "@/stores/readable-store";

export interface SavedArticleState {
  isLoaded: boolean;
  articles: readonly ContentItem[];
  downloadingIds: readonly string[];
}

export interface SavedArticleStore extends ReadableStore<SavedArticleState> {
  /** Settles once `isLoaded` is true. */
  loading: Promise<void>;
  /** Saves the fetched articles that `ids` names, in order, and stops at the first failure. */
  save(ids: readonly string[], fetchArticles: () => Promise<readonly ContentItem[]>): Promise<void>;
  remove(ids: readonly string[]): Promise<void>;
  /** Deletes the images of a version unless that version is the saved one. */
  discardImages(article: ArticleVersion): Promise<void>;
}

export function createSavedArticleStore(contentFiles: ContentFiles): SavedArticleStore {
  const store = createStore<SavedArticleState>(() => ({ isLoaded: false, articles: [], downloadingIds: [] }));
  // Tasks run one at a time, because each rewrites the one file of saved articles.
  const enqueueTask = createTaskQueue();
  const loading = enqueueTask(async () =>
    store.setState({ isLoaded: true, articles: await contentFiles.readSavedArticles() }),
  );

  async function commitArticles(articles: readonly ContentItem[]): Promise<void> {
    await contentFiles.writeSavedArticles(articles);
    store.setState({ articles });
  }

  function endDownloads(ids: readonly string[]): void {
    store.setState(({ downloadingIds }) => ({
      downloadingIds: downloadingIds.filter((id) => !ids.includes(id)),
    }));
  }

  /** The text is committed after the images, so an interruption at any point leaves the earlier copy whole. */
  async function saveArticle(article: ContentItem): Promise<void> {
    const { articles } = store.getState();
    const earlierCopy = findById(articles, article.id);
    if (earlierCopy?.version === article.version) return;
    await Promise.all(article.images.map((imageName) => contentFiles.loadImage(article, imageName)));
    await commitArticles([...articles.filter(({ id }) => id !== article.id), article]);
    if (earlierCopy) await contentFiles.deleteImages(earlierCopy);
  }

  return {
    ...store,
    loading,
    save(ids, fetchArticles) {
      store.setState(({ downloadingIds }) => ({ downloadingIds: [...downloadingIds, ...ids] }));
      return enqueueTask(async () => {
        for (const article of (await fetchArticles()).filter(({ id }) => ids.includes(id))) {
          await saveArticle(article);
          endDownloads([article.id]);
        }
      }).finally(() => endDownloads(ids));
    },
    remove: (ids) =>
      enqueueTask(async () => {
        const { articles } = store.getState();
        await commitArticles(articles.filter(({ id }) => !ids.includes(id)));
        await Promise.all(articles.filter(({ id }) => ids.includes(id)).map(contentFiles.deleteImages));
      }),
    discardImages: (article) =>
      enqueueTask(async () => {
        const savedCopy = findById(store.getState().articles, article.id);
        if (savedCopy?.version !== article.version) await contentFiles.deleteImages(article);
      }),
  };
}
