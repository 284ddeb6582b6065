import { createHeadingAnchor } from "@leeway/contract/content";

export interface SectionHeading {
  title: string;
  anchor: string;
  isSubheading: boolean;
}

export interface ArticleSection {
  /** Null for the text above the first heading. */
  heading: SectionHeading | null;
  /** Without the heading. */
  markdown: string;
}

/** Drops images and markup, and separates table cells and unpunctuated list items with a middle dot. */
export function extractPlainText(markdown: string): string {
  return markdown
    .replace(/!\[[^\]]*\]\([^)]*\)/g, "")
    .replace(/\[([^\]]*)\]\([^)]*\)/g, "$1")
    .replace(/^\|[-:| ]+$/gm, "")
    .replace(/(?<=[^\s.:!?])\n(?= *(?:- |\d+\. ))/g, " ·\n")
    .replace(/^ *(?:[>|]|- |\d+\. )|[*`]/gm, "")
    .replace(/\|/g, "·")
    .replace(/\s+/g, " ")
    .trim();
}

function parseSection(text: string): ArticleSection {
  const [headingLine, marker, headingMarkdown] = /^(#{2,3}) +(.+)/.exec(text) ?? [];
  if (!headingLine || !headingMarkdown) return { heading: null, markdown: text };
  const title = extractPlainText(headingMarkdown);
  return {
    heading: { title, anchor: createHeadingAnchor(title), isSubheading: marker === "###" },
    markdown: text.slice(headingLine.length),
  };
}

/** Splits before every heading. The sections are the units of the table of contents, of anchors and of search. */
export function splitSections(bodyMarkdown: string): ArticleSection[] {
  return bodyMarkdown.split(/^(?=#{2,3} )/m).map(parseSection);
}
