import { isExternalLink, parseArticleLink } from "@leeway/contract/content";
import type { ContentLibrary } from "./content-library";
import type { Article } from "./parse-article";

const HEADING_TAGS = ["h2", "h3"];

function isLinkResolvable(url: string, articles: Article[]): boolean {
  const link = parseArticleLink(url);
  if (!link) return isExternalLink(url);

  const target = articles.find((article) => article.item.id === link.articleId);
  if (!target) return false;
  return !link.anchor || target.references.headings.some((heading) => heading.anchor === link.anchor);
}

/** One message for each reference or heading of `article` that the app could not show or open. */
export function findArticleProblems(
  { item, references }: Article,
  articles: Article[],
  images: ContentLibrary["images"],
): string[] {
  const anchors = references.headings.map((heading) => heading.anchor);

  return [
    ...item.images.filter((name) => !images.has(name)).map((name) => `image "${name}" does not exist`),
    ...references.images
      .filter((image) => !image.altText)
      .map(({ name }) => `image "${name}" has no alt text`),
    ...references.linkUrls
      .filter((url) => !isLinkResolvable(url, articles))
      .map((url) => `link "${url}" does not resolve`),
    ...references.headings
      .filter((heading) => !HEADING_TAGS.includes(heading.tag))
      .map(({ anchor }) => `heading "${anchor}" is not of level 2 or 3`),
    ...anchors
      .filter((anchor, index) => anchors.indexOf(anchor) !== index)
      .map((anchor) => `anchor "${anchor}" is not unique`),
  ].map((problem) => `${item.id}.md: ${problem}`);
}
