import type { ContentItem } from "@leeway/contract/content";

export interface ContentLibrary {
  /** In display order within each type. */
  items: ContentItem[];
  /** SVG source by file name. */
  images: ReadonlyMap<string, string>;
}
