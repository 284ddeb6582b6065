import { OUTBOARD_MODELS } from "@leeway/contract/catalog";
import { CONTENT_IMAGE_SIZE } from "@leeway/contract/content";
import { SERVICE_INTERVALS } from "@leeway/contract/service-schedule";
import { describe, expect, it } from "vitest";
import { THEMES } from "@/design-system/theme/themes";
import { ALARM_DEFINITIONS } from "@/domain/alarms/alarm-definitions";
import { alarmTexts } from "@/i18n/resources/alarm-texts";
import { loadContentLibrary } from "../load-content-library";
import { findMarkdownReferences } from "../markdown-references";

const { items, images } = loadContentLibrary();

/** The Markdown from the heading with `anchor` to the next heading, without the padding of table cells. */
function findSection({ articleId, anchor }: { articleId: string; anchor: string }) {
  const sections = items.find((item) => item.id === articleId)?.bodyMarkdown.split(/^(?=#+ )/m);
  return sections
    ?.find((section) => findMarkdownReferences(section).headings[0]?.anchor === anchor)
    ?.replace(/ +/g, " ");
}

function formatRow(...cells: string[]) {
  return `| ${cells.join(" | ")} |`;
}

describe.each(Object.entries(ALARM_DEFINITIONS))("alarm %s", (code, { severity, manual }) => {
  it("links to a section that lists its title and severity", () => {
    const { title } = alarmTexts[code as keyof typeof ALARM_DEFINITIONS];

    expect(findSection(manual)?.toLowerCase()).toContain(formatRow(code, title, severity).toLowerCase());
  });
});

describe.each(SERVICE_INTERVALS)("$name", ({ name, intervalHours, intervalMonths, manual }) => {
  it("is in the table of service intervals", () => {
    expect(findSection({ articleId: "maintenance", anchor: "service-intervals" })).toContain(
      formatRow(name, `${intervalHours.toLocaleString("en-GB")} hours`, `${intervalMonths} months`),
    );
  });

  it("links to its procedure", () => {
    expect(findSection(manual)).toContain(`## ${name}`);
  });
});

describe.each(OUTBOARD_MODELS)("$model", (outboard) => {
  const { model, nominalKW, batteryCapacityKWh, includesModule, table, planningRow } = outboard;

  it("has the catalog's specifications", () => {
    expect(findSection({ articleId: "operation", anchor: "specifications" })).toContain(
      formatRow(
        model,
        `${nominalKW} kW`,
        `${batteryCapacityKWh} kWh`,
        includesModule ? "Built in" : "Optional",
      ),
    );
  });

  it("has the performance of its model table", () => {
    const rangeKm = Math.floor((batteryCapacityKWh / planningRow.powerKW) * planningRow.speedKmh);

    expect(findSection({ articleId: "operation", anchor: "typical-performance" })).toContain(
      formatRow(model, `${table.at(-1)?.speedKmh} km/h`, `${planningRow.speedKmh} km/h`, `${rangeKm} km`),
    );
  });

  it("has the catalog's power in the installation section", () => {
    expect(findSection({ articleId: "installation", anchor: "check-the-boat" })).toContain(
      formatRow(model, `${nominalKW} kW`),
    );
  });

  it("has the catalog's capacity in the charging table", () => {
    expect(findSection({ articleId: "battery-care", anchor: "charge-the-battery" })).toContain(
      formatRow(model, `${batteryCapacityKWh} kWh`),
    );
  });
});

describe("images", () => {
  it("are all used by an article", () => {
    expect(new Set(items.flatMap((item) => item.images))).toEqual(new Set(images.keys()));
  });

  it("use only day theme colours, which the app replaces in the other themes", () => {
    const dayColors = Object.values(THEMES.day).flatMap((color) =>
      typeof color === "string" ? [color] : [color.fill, color.accent],
    );

    const usedColors = [...images.values()].flatMap((svg) =>
      [...svg.matchAll(/(?:fill|stroke)="(?!none)(.*?)"/g)].map(([, color]) => color),
    );

    expect(dayColors).toEqual(expect.arrayContaining([...new Set(usedColors)]));
  });

  it("have the size that the app reserves for them", () => {
    const viewBoxes = [...images.values()].map((svg) => /viewBox="(.*?)"/.exec(svg)?.[1]);

    expect(new Set(viewBoxes)).toEqual(
      new Set([`0 0 ${CONTENT_IMAGE_SIZE.width} ${CONTENT_IMAGE_SIZE.height}`]),
    );
  });
});
