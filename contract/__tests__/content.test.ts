import { describe, expect, it } from "vitest";
import { createHeadingAnchor, parseArticleLink } from "../content";

describe("createHeadingAnchor", () => {
  it.each([
    ["Cut-off switch alarms", "cut-off-switch-alarms"],
    ["Fit a **Leeway Link**", "fit-a-leeway-link"],
    ["Every 50 hours?", "every-50-hours"],
  ])("converts %j to %j", (heading, expectedAnchor) => {
    expect(createHeadingAnchor(heading)).toBe(expectedAnchor);
  });
});

describe("parseArticleLink", () => {
  it("reads a link to an article", () => {
    expect(parseArticleLink("article:more-range")).toEqual({ articleId: "more-range" });
  });

  it("reads a link to a heading", () => {
    expect(parseArticleLink("article:operation#safety")).toEqual({
      articleId: "operation",
      anchor: "safety",
    });
  });

  it.each(["https://example.com", "article:", "article:../operation"])("returns undefined for %s", (url) => {
    expect(parseArticleLink(url)).toBeUndefined();
  });
});
