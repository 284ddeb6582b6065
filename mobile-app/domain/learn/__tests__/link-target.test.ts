import { expect, it } from "vitest";
import { resolveLinkTarget } from "@/domain/learn/link-target";

it("resolves a link to a section of an article", () => {
  expect(resolveLinkTarget("article:operation#safety")).toEqual({
    type: "article",
    link: { articleId: "operation", anchor: "safety" },
  });
});

it.each(["https://example.com", "http://example.com", "mailto:help@example.com", "tel:+4975310000"])(
  "hands %s to another app",
  (url) => {
    expect(resolveLinkTarget(url)).toEqual({ type: "external", url });
  },
);

it.each(["sms:123", "file:///notes.txt", "app-settings:", "//example.com", "article:Two Words", ""])(
  "refuses %j",
  (url) => {
    expect(resolveLinkTarget(url)).toBeNull();
  },
);
