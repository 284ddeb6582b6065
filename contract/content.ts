import * as z from "zod";

const contentTypeSchema = z.enum(["tutorial", "manualSection"]);

/** Ids and image names become file names on the phone, so neither can hold a path separator. */
const contentIdSchema = z.string().regex(/^[a-z0-9-]+$/);
const imageNameSchema = z.string().regex(/^[a-z0-9-]+\.svg$/);

export const contentItemSchema = z.object({
  id: contentIdSchema,
  type: contentTypeSchema,
  title: z.string().min(1),
  summary: z.string().min(1),
  /** A hash of the item and its images. Compare for equality only: a newer version can be smaller. */
  version: z.number().int().nonnegative(),
  /** Starts below the title. Its headings are of level 2 and 3, and their anchors are unique. */
  bodyMarkdown: z.string().min(1),
  cover: imageNameSchema,
  /** Every image that the item needs, the cover included. */
  images: z.array(imageNameSchema),
  readingMinutes: z.number().int().positive(),
});
export type ContentItem = z.infer<typeof contentItemSchema>;

/** In display order within each type. */
export const contentListSchema = z.array(contentItemSchema);

/** The viewBox of every image. */
export const CONTENT_IMAGE_SIZE = { width: 720, height: 400 } as const;

export interface ArticleLink {
  articleId: string;
  anchor?: string;
}

export function getContentImagePath(imageName: string): string {
  return `/content/images/${imageName}`;
}

/** "Cut-off switch alarms" becomes "cut-off-switch-alarms". */
export function createHeadingAnchor(text: string): string {
  return text
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, "-")
    .replace(/^-|-$/g, "");
}

/** Reads `article:<id>` or `article:<id>#<anchor>`; undefined for any other URL. */
export function parseArticleLink(url: string): ArticleLink | undefined {
  const [, articleId, anchor] = /^article:([a-z0-9-]+)(?:#([a-z0-9-]+))?$/.exec(url) ?? [];
  return articleId ? { articleId, anchor } : undefined;
}

/** Whether `url` has a scheme that the app hands to another app. */
export function isExternalLink(url: string): boolean {
  return /^(?:https?:\/\/|mailto:|tel:)/i.test(url);
}
