import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { describe, expect, it, onTestFinished } from "vitest";
import { loadContentLibrary } from "../load-content-library";

const FRONT_MATTER = { type: "tutorial", order: 1, title: "Knots", summary: "Tie up.", cover: "cover.svg" };

function createArticleSource(body: string, overrides: object = {}) {
  const lines = Object.entries({ ...FRONT_MATTER, ...overrides }).map(([key, value]) => `${key}: ${value}`);
  return ["---", ...lines, "---", body].join("\n");
}

function loadFiles(files: Record<string, string>) {
  const directory = mkdtempSync(join(tmpdir(), "leeway-content-"));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  mkdirSync(join(directory, "images"));
  for (const [path, text] of Object.entries({ "images/cover.svg": "<svg/>", ...files })) {
    writeFileSync(join(directory, path), text);
  }
  return loadContentLibrary(directory).items;
}

describe("items", () => {
  it("takes the id from the file name and the other fields from the front matter", () => {
    const items = loadFiles({ "knots.md": createArticleSource("Use a bowline.") });

    expect(items).toMatchObject([
      { id: "knots", type: "tutorial", title: "Knots", summary: "Tie up.", bodyMarkdown: "Use a bowline." },
    ]);
  });

  it("sorts by order", () => {
    const items = loadFiles({
      "anchors.md": createArticleSource("Text", { order: 2 }),
      "knots.md": createArticleSource("Text", { order: 1 }),
    });

    expect(items.map((item) => item.id)).toEqual(["knots", "anchors"]);
  });

  it("lists the cover and each image once", () => {
    const [item] = loadFiles({
      "knots.md": createArticleSource("![A](bowline.svg)\n\n![B](bowline.svg)"),
      "images/bowline.svg": "<svg/>",
    });

    expect(item?.images).toEqual(["cover.svg", "bowline.svg"]);
  });

  it("rounds the reading time up", () => {
    const [item] = loadFiles({ "knots.md": createArticleSource("word ".repeat(201)) });

    expect(item?.readingMinutes).toBe(2);
  });
});

describe("version", () => {
  function loadVersion(changedFiles: Record<string, string> = {}) {
    return loadFiles({ "knots.md": createArticleSource("Text"), ...changedFiles })[0]?.version;
  }

  it.each([
    ["the body", { "knots.md": createArticleSource("Other text") }],
    ["the title", { "knots.md": createArticleSource("Text", { title: "Hitches" }) }],
    ["one of its images", { "images/cover.svg": "<svg><g/></svg>" }],
  ])("changes with %s", (_description, changedFiles) => {
    expect(loadVersion(changedFiles)).not.toBe(loadVersion());
  });

  it.each([
    ["the order", { "knots.md": createArticleSource("Text", { order: 2 }) }],
    ["an image that it does not use", { "images/other.svg": "<svg/>" }],
  ])("does not change with %s", (_description, changedFiles) => {
    expect(loadVersion(changedFiles)).toBe(loadVersion());
  });
});

describe("validation", () => {
  it("accepts links to articles, headings, web pages, e-mail addresses and phone numbers", () => {
    const body =
      "## The bowline\n\n[a](article:knots) [b](article:knots#the-bowline) [c](https://example.com) [d](mailto:a@example.com) [e](tel:112)";

    expect(loadFiles({ "knots.md": createArticleSource(body) })).toHaveLength(1);
  });

  it.each([
    ["![Knot](missing.svg)", 'image "missing.svg" does not exist'],
    ["![](cover.svg)", 'image "cover.svg" has no alt text'],
    ["[a](article:missing)", 'link "article:missing" does not resolve'],
    ["[a](article:knots#missing)", 'link "article:knots#missing" does not resolve'],
    ["[a](ftp://example.com)", 'link "ftp://example.com" does not resolve'],
    ["# Title", 'heading "title" is not of level 2 or 3'],
    ["## Tie up\n\n### Tie up", 'anchor "tie-up" is not unique'],
  ])("rejects the body %j", (body, expectedProblem) => {
    expect(() => loadFiles({ "knots.md": createArticleSource(body) })).toThrow(
      `knots.md: ${expectedProblem}`,
    );
  });

  it.each([
    ["an unknown type", { type: "essay" }, /knots\.md.*type/s],
    ["an unknown key", { version: 2 }, /knots\.md.*version/s],
    ["a missing cover", { cover: "missing.svg" }, /knots\.md.*missing\.svg/s],
    ["invalid YAML", { title: "[Knots" }, /knots\.md.*YAML/s],
  ])("rejects front matter with %s", (_description, overrides, expectedMessage) => {
    expect(() => loadFiles({ "knots.md": createArticleSource("Text", overrides) })).toThrow(expectedMessage);
  });

  it("rejects a file name that is not a valid id", () => {
    expect(() => loadFiles({ "My knots.md": createArticleSource("Text") })).toThrow(/My knots\.md.*id/s);
  });
});
