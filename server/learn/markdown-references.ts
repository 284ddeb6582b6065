import { createHeadingAnchor } from "@leeway/contract/content";
import MarkdownIt from "markdown-it";

export interface MarkdownReferences {
  headings: { tag: string; anchor: string }[];
  images: { name: string; altText: string }[];
  linkUrls: string[];
}

// The app renders with the same parser, so both see the same headings and links.
const parser = new MarkdownIt();

export function findMarkdownReferences(markdown: string): MarkdownReferences {
  const blockTokens = parser.parse(markdown, {});
  const inlineTokens = blockTokens.flatMap((token) => token.children ?? []);

  return {
    headings: blockTokens.flatMap((token, index) =>
      token.type === "heading_open"
        ? [{ tag: token.tag, anchor: createHeadingAnchor(blockTokens[index + 1]?.content ?? "") }]
        : [],
    ),
    images: inlineTokens
      .filter((token) => token.type === "image")
      .map((token) => ({ name: token.attrGet("src") ?? "", altText: token.content })),
    linkUrls: inlineTokens
      .filter((token) => token.type === "link_open")
      .map((token) => token.attrGet("href") ?? ""),
  };
}
