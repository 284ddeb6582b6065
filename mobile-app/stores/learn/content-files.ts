import { type ContentItem, contentListSchema, getContentImagePath } from "@leeway/contract/content";
import { RequestError, type RequestFailure } from "@/domain/api/request-error";
import type { DownloadFailure, FileStore } from "@/domain/ports/file-store";
import type { SessionApi } from "@/stores/session/session-api";
import { deserializeValue, serializeValue } from "@/stores/storage/stored-format";

const SAVED_ARTICLES_PATH = "content/articles.json";

export type ArticleVersion = Pick<ContentItem, "id" | "version">;

export interface ContentFiles {
  /** Empty if the file is missing or unreadable; everything in it can be downloaded again. */
  readSavedArticles(): Promise<ContentItem[]>;
  /** Replaces the file whole or not at all. */
  writeSavedArticles(articles: readonly ContentItem[]): Promise<void>;
  /** Returns the SVG text, and downloads it first unless the phone has it. */
  loadImage(article: ArticleVersion, imageName: string): Promise<string>;
  /** Never rejects: images that stay behind only take up space. */
  deleteImages(article: ArticleVersion): Promise<void>;
}

/** One directory per version, so that an update never touches the images of the saved copy. */
function getImageDirectory({ id, version }: ArticleVersion): string {
  return `content/${id}/${version}`;
}

/** False for a Wi-Fi login page, which answers any address with 200. */
function isSvg(text: string | null): text is string {
  return text?.trimEnd().endsWith("</svg>") ?? false;
}

function convertFailure({ type }: DownloadFailure): RequestFailure {
  if (type === "unreachable") return { kind: "offline" };
  return type === "timedOut" ? { kind: "timeout" } : { kind: "invalidResponse" };
}

export function createContentFiles(files: FileStore, api: SessionApi): ContentFiles {
  return {
    async readSavedArticles() {
      const text = await files.readText(SAVED_ARTICLES_PATH).catch(() => null);
      return deserializeValue(text ?? "", contentListSchema) ?? [];
    },
    writeSavedArticles: (articles) => files.writeText(SAVED_ARTICLES_PATH, serializeValue(articles)),
    async loadImage(article, imageName) {
      const path = `${getImageDirectory(article)}/${imageName}`;
      const storedText = await files.readText(path);
      if (isSvg(storedText)) return storedText;

      const result = await files.download(path, api.describeDownload(getContentImagePath(imageName)));
      if (result.type !== "saved") throw new RequestError(convertFailure(result));
      const downloadedText = await files.readText(path);
      if (!isSvg(downloadedText)) throw new RequestError({ kind: "invalidResponse" });
      return downloadedText;
    },
    deleteImages: (article) => files.delete(getImageDirectory(article)).catch(() => {}),
  };
}
