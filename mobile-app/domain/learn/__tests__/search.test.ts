import { expect, it } from "vitest";
import { buildSearchIndex, searchDocuments } from "@/domain/learn/search";
import { createArticle } from "./article-fixture";

const ARTICLE = createArticle({
  bodyMarkdown: [
    "## Approach",
    "Come in slowly against the wind, with the fenders out and a [line](article:knots) ready.",
    "## Fenders",
    "Hang them at the height of the jetty.",
  ].join("\n\n"),
});

function searchArticle(query: string, { hasBody = true } = {}) {
  const entry = {
    summary: ARTICLE,
    article: hasBody ? ARTICLE : undefined,
    isSaved: true,
    status: "saved" as const,
  };
  return searchDocuments(buildSearchIndex([entry]), query);
}

function listTitles(query: string) {
  return searchArticle(query).map(({ title }) => title);
}

it("links a match in the text to its section", () => {
  expect(searchArticle("JETTY")).toMatchObject([{ link: { articleId: "docking", anchor: "fenders" } }]);
});

it("ranks a match in a heading above a match in the text", () => {
  expect(listTitles("fender")).toEqual(["Fenders", "Approach"]);
});

it("lists an article once for a match in its title", () => {
  expect(listTitles("docking")).toEqual(["Docking"]);
});

it("requires every term, and accepts one from the article's title", () => {
  expect(listTitles("docking fenders wind")).toEqual(["Approach"]);
});

it("matches only the start of a word", () => {
  expect(listTitles("owly")).toEqual([]);
});

it("ignores the address of a link", () => {
  expect(listTitles("knots")).toEqual([]);
});

it("finds nothing for a query of punctuation", () => {
  expect(listTitles("(*")).toEqual([]);
});

it("finds an article without a body by its summary", () => {
  expect(searchArticle("alongside", { hasBody: false })).toMatchObject([{ title: "Docking" }]);
});

it("starts the excerpt shortly before the marked match", () => {
  const [{ excerpt }] = searchArticle("ready");

  const words = excerpt.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text));

  expect(words.join(" ")).toBe("… out and a line [ready.]");
});
