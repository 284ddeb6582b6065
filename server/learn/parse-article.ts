import { basename } from "node:path";
import { type ContentItem, contentItemSchema } from "@leeway/contract/content";
import matter from "gray-matter";
import * as z from "zod";
import { computeSha256 } from "../sha256";
import type { ContentLibrary } from "./content-library";
import { findMarkdownReferences, type MarkdownReferences } from "./markdown-references";

const WORDS_PER_MINUTE = 200;
/** 48 bits, which a JavaScript number holds exactly. */
const VERSION_HEX_DIGIT_COUNT = 12;

const frontMatterSchema = z.strictObject({
  ...contentItemSchema.pick({ type: true, title: true, summary: true, cover: true }).shape,
  order: z.number().int(),
});

export interface Article {
  item: ContentItem;
  order: number;
  references: MarkdownReferences;
}

function computeVersion(parts: unknown[]): number {
  return Number.parseInt(computeSha256(JSON.stringify(parts)).slice(0, VERSION_HEX_DIGIT_COUNT), 16);
}

function estimateReadingMinutes(markdown: string): number {
  const wordCount = markdown.split(/\s+/).filter((word) => /\w/.test(word)).length;
  return Math.ceil(wordCount / WORDS_PER_MINUTE);
}

function formatParseError(error: unknown): string {
  return error instanceof z.ZodError ? z.prettifyError(error) : String(error);
}

/** Throws an error that names `fileName` if the front matter, the id or an image name is malformed. */
export function parseArticle(fileName: string, source: string, images: ContentLibrary["images"]): Article {
  try {
    const { data, content } = matter(source);
    const { order, ...frontMatter } = frontMatterSchema.parse(data);
    const bodyMarkdown = content.trim();
    const references = findMarkdownReferences(bodyMarkdown);
    const imageNames = [...new Set([frontMatter.cover, ...references.images.map((image) => image.name)])];
    const item = contentItemSchema.parse({
      ...frontMatter,
      id: basename(fileName, ".md"),
      version: computeVersion([frontMatter, bodyMarkdown, imageNames.map((name) => images.get(name))]),
      bodyMarkdown,
      images: imageNames,
      readingMinutes: estimateReadingMinutes(bodyMarkdown),
    });
    return { item, order, references };
  } catch (error) {
    throw new Error(`Invalid content in ${fileName}:\n${formatParseError(error)}`, { cause: error });
  }
}
