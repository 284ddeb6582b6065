import { loadContentLibrary } from "@leeway/server/learn/load-content-library";
import { expect, it } from "vitest";
import { ALARM_DEFINITIONS } from "@/domain/alarms/alarm-definitions";
import { findById } from "@/domain/learn/library";
import { extractPlainText, splitSections } from "@/domain/learn/sections";

it("splits an article before each heading", () => {
  const sections = splitSections("Opening.\n## Cut-off key\nFirst.\n### Spare **key**\nSecond.");

  expect(sections).toEqual([
    { heading: null, markdown: "Opening.\n" },
    { heading: { title: "Cut-off key", anchor: "cut-off-key", isSubheading: false }, markdown: "\nFirst.\n" },
    { heading: { title: "Spare key", anchor: "spare-key", isSubheading: true }, markdown: "\nSecond." },
  ]);
});

it("finds a section for the manual link of every alarm", () => {
  const { items } = loadContentLibrary();

  for (const { manual } of Object.values(ALARM_DEFINITIONS)) {
    const sections = splitSections(findById(items, manual.articleId).bodyMarkdown);
    expect(sections.map(({ heading }) => heading?.anchor)).toContain(manual.anchor);
  }
});

it("extracts the words of notices, lists and links", () => {
  const markdown =
    "![A boat](boat.svg)\n\n> **Note** Go slowly.\n\n1. Check the [trim](article:installation).";

  expect(extractPlainText(markdown)).toBe("Note Go slowly. Check the trim.");
});

it("separates the cells of a table", () => {
  const markdown = "| Code | Alarm |\n| ---- | ----- |\n| B12  | Low   |";

  expect(extractPlainText(markdown)).toBe("Code · Alarm · B12 · Low ·");
});

it("separates list items that end without punctuation", () => {
  const markdown = "Bring:\n\n- A paddle\n- The spare key.\n- An anchor";

  expect(extractPlainText(markdown)).toBe("Bring: A paddle · The spare key. An anchor");
});
