import { expect, it } from "vitest";
import { buildLibrary, type LibrarySources } from "@/domain/learn/library";
import { createArticle } from "./article-fixture";

const ARTICLE = createArticle({ version: 5 });

function buildEntries(sources: Partial<LibrarySources>) {
  return buildLibrary({
    summaries: [ARTICLE],
    serverArticles: [ARTICLE],
    savedArticles: [],
    downloadingIds: [],
    isOnline: true,
    ...sources,
  });
}

it.each([
  ["notDownloaded", {}],
  ["needsConnection", { isOnline: false }],
  ["downloading", { downloadingIds: [ARTICLE.id] }],
  ["saved", { savedArticles: [ARTICLE], isOnline: false }],
])("reports the status %s", (status, sources) => {
  expect(buildEntries(sources)).toMatchObject([{ status }]);
});

it("offers an update whose version is smaller than the saved one", () => {
  const entries = buildEntries({ savedArticles: [createArticle({ version: 9 })] });

  expect(entries).toMatchObject([{ status: "updateAvailable" }]);
});

it("prefers the saved copy to the server's", () => {
  const savedCopy = createArticle({ version: 9 });

  const [entry] = buildEntries({ savedArticles: [savedCopy] });

  expect(entry.article).toBe(savedCopy);
});

it("keeps a saved article that the server no longer lists", () => {
  const entries = buildEntries({ savedArticles: [createArticle({ id: "withdrawn" })] });

  expect(entries.map(({ summary }) => summary.id)).toEqual(["docking", "withdrawn"]);
});
