import { measureColumn } from "@/components/learn/markdown/table-columns";

it("makes a column as wide as the longest word of its header", () => {
  expect(measureColumn(["Severity", "Info"]).minWidth).toBe(measureColumn(["Code", "Critical"]).minWidth);
});

it("keeps a short cell on one line", () => {
  expect(measureColumn(["Model", "Leeway 11"]).minWidth).toBeGreaterThan(
    measureColumn(["Model", "Leeway"]).minWidth,
  );
});

it("gives the spare width to the column whose text wraps", () => {
  const alarmColumn = measureColumn(["Alarm", "Battery connection is loose"]);

  expect(alarmColumn.weight).toBeGreaterThan(measureColumn(["Code", "B16"]).weight);
});
