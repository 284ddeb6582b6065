import type { ContentItem } from "@leeway/contract/content";

export function createArticle(fields: Partial<ContentItem> = {}): ContentItem {
  return {
    id: "docking",
    type: "tutorial",
    title: "Docking",
    summary: "Come alongside gently.",
    version: 5,
    bodyMarkdown: "An opening.\n",
    cover: "cover.svg",
    images: ["cover.svg"],
    readingMinutes: 1,
    ...fields,
  };
}
