import { loadContentLibrary } from "@leeway/server/learn/load-content-library";
import { recolorSvg } from "@/components/learn/recolor-svg";
import { THEMES } from "@/design-system";

it("does not recolour the result of an earlier replacement", () => {
  const svg = '<path fill="#FFFFFF" stroke="#0B1418"/>';

  expect(recolorSvg(svg, "dark")).toBe(
    `<path fill="${THEMES.dark.card}" stroke="${THEMES.dark.foreground}"/>`,
  );
});

it("leaves only the night theme's colours in the shipped images", () => {
  const svg = [...loadContentLibrary().images.values()].join("");

  const colors = new Set(recolorSvg(svg, "night").match(/#\w+/g));

  expect([...colors].filter((color) => !JSON.stringify(THEMES.night).includes(`"${color}"`))).toEqual([]);
});
