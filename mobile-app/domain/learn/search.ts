import type { ArticleLink } from "@leeway/contract/content";
import type { LibraryEntry } from "@/domain/learn/library";
import { extractPlainText, splitSections } from "@/domain/learn/sections";

const MAX_RESULT_COUNT = 30;
const EXCERPT_WORD_COUNT = 18;
const LEADING_WORD_COUNT = 4;
const TITLE_MATCH_SCORE = 3;

/** An article's title with its summary and opening, or one of its sections. */
export interface SearchDocument {
  link: ArticleLink;
  articleTitle: string;
  title: string;
  text: string;
}

export interface ExcerptWord {
  text: string;
  isMatch: boolean;
}

export interface SearchResult extends Omit<SearchDocument, "text"> {
  excerpt: ExcerptWord[];
}

function listDocuments({ summary, article }: LibraryEntry): SearchDocument[] {
  const { id: articleId, title: articleTitle } = summary;
  const sections = splitSections(article?.bodyMarkdown ?? "");
  const opening = sections.find(({ heading }) => heading === null)?.markdown ?? "";
  const documents: SearchDocument[] = [
    {
      link: { articleId },
      articleTitle,
      title: articleTitle,
      text: extractPlainText(`${summary.summary}\n${opening}`),
    },
  ];
  for (const { heading, markdown } of sections) {
    if (!heading) continue;
    const link = { articleId, anchor: heading.anchor };
    documents.push({ link, articleTitle, title: heading.title, text: extractPlainText(markdown) });
  }
  return documents;
}

export function buildSearchIndex(entries: readonly LibraryEntry[]): SearchDocument[] {
  return entries.flatMap(listDocuments);
}

/** Each pattern matches the start of a word. Terms hold only letters and digits, so they need no escaping. */
function parseQuery(query: string): RegExp[] {
  return (query.match(/[\p{L}\p{N}]+/gu) ?? []).map((term) => new RegExp(`\\b${term}`, "i"));
}

/** Zero unless every term occurs in the document, or else in the title of its article. */
function scoreDocument({ articleTitle, title, text }: SearchDocument, terms: readonly RegExp[]): number {
  let score = 0;
  for (const term of terms) {
    const termScore = (term.test(title) ? TITLE_MATCH_SCORE : 0) + (term.test(text) ? 1 : 0);
    if (termScore === 0 && !term.test(articleTitle)) return 0;
    score += termScore;
  }
  return score;
}

function buildExcerpt(text: string, terms: readonly RegExp[]): ExcerptWord[] {
  const words = text
    .split(" ")
    .map((word) => ({ text: word, isMatch: terms.some((term) => term.test(word)) }));
  const startIndex = Math.max(0, words.findIndex(({ isMatch }) => isMatch) - LEADING_WORD_COUNT);
  const endIndex = startIndex + EXCERPT_WORD_COUNT;
  const ellipsis = { text: "…", isMatch: false };
  return [
    ...(startIndex > 0 ? [ellipsis] : []),
    ...words.slice(startIndex, endIndex),
    ...(endIndex < words.length ? [ellipsis] : []),
  ];
}

/** Best match first; equal matches stay in reading order. */
export function searchDocuments(documents: readonly SearchDocument[], query: string): SearchResult[] {
  const terms = parseQuery(query);
  return documents
    .map((document, index) => ({ document, index, score: scoreDocument(document, terms) }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score || a.index - b.index)
    .slice(0, MAX_RESULT_COUNT)
    .map(({ document: { text, ...result } }) => ({ ...result, excerpt: buildExcerpt(text, terms) }));
}
