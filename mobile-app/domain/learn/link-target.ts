import { type ArticleLink, isExternalLink, parseArticleLink } from "@leeway/contract/content";

export type LinkTarget = { type: "article"; link: ArticleLink } | { type: "external"; url: string };

/** Null for a URL that the app must not open. */
export function resolveLinkTarget(url: string): LinkTarget | null {
  const link = parseArticleLink(url);
  if (link) return { type: "article", link };
  return isExternalLink(url) ? { type: "external", url } : null;
}
