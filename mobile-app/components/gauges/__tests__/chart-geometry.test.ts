import { buildChartGeometry, findNearestPoint } from "@/components/gauges/chart-geometry";

const FRAME = { width: 300, height: 100, endMs: 1_800_000, minTopValue: 1 };
const buildPoints = (timesS, value = 2) => timesS.map((timeS) => ({ timeMs: timeS * 1000, value }));

it("breaks the line where readings are missing", () => {
  const { linePath } = buildChartGeometry(buildPoints([0, 5, 10, 100, 105]), FRAME);

  expect(linePath.match(/M/g)).toHaveLength(2);
});

it("extends the axis below zero while charging", () => {
  const { getY } = buildChartGeometry(buildPoints([0, 5], -0.8), FRAME);

  expect(getY(-0.8)).toBeLessThan(FRAME.height);
});

it("reads no value inside a gap", () => {
  expect(findNearestPoint(buildPoints([0, 5, 100]), 50_000)).toBeUndefined();
});
