import { expect, it } from "vitest";
import { parseGeoNames, parseRegionNames } from "../parse-geonames";

function buildLine({
  name = "Munich",
  lat = "48.137",
  feature = "P\tPPLA",
  region = "02",
  population = "1260391",
} = {}) {
  return `1\t${name}\tMunich\tMonaco di Baviera\t${lat}\t11.575\t${feature}\tDE\t\t${region}\t\t\t\t${population}\t\t524\tEurope/Berlin\t2023-10-12`;
}

async function parseLines(lines, regionNames = new Map()) {
  const records = [];
  for await (const record of parseGeoNames(lines, "cities.txt", regionNames)) records.push(record);
  return records;
}

it("reads a populated place", async () => {
  const regionNames = parseRegionNames("DE.02\tBavaria\tBavaria\t2951839\n", "regions.txt");

  expect(await parseLines([buildLine()], regionNames)).toEqual([
    {
      id: "1",
      name: "Munich",
      lat: 48.137,
      lon: 11.575,
      region: "Bavaria",
      country: "Germany",
      countryCode: "DE",
      population: 1_260_391,
      nameKeys: ["munich"],
      alternateKeys: ["monaco di baviera"],
    },
  ]);
});

it.each([
  ["TX", "TX"],
  ["02", ""],
])("turns the region code %s without a name into %j", async (region, expectedRegion) => {
  expect(await parseLines([buildLine({ region })])).toMatchObject([{ region: expectedRegion }]);
});

it("treats a quotation mark as text", async () => {
  expect(await parseLines([buildLine({ name: '"Old' }), buildLine()])).toMatchObject([
    { name: '"Old' },
    { name: "Munich" },
  ]);
});

it.each(["L\tCONT", "P\tPPLQ"])("skips the feature %j", async (feature) => {
  const records = await parseLines([buildLine({ feature, population: "3812366000" })]);

  expect(records).toEqual([{ skipReason: "not a populated place" }]);
});

it.each([
  [buildLine({ lat: "north" }), 'lat is "north"'],
  [buildLine({ population: "3812366000" }), "population is 3812366000"],
  ["2\tTruncated", "expected 19 tab-separated columns, found 2"],
])("names the line of invalid record %#", async (line, expectedMessage) => {
  await expect(parseLines([buildLine(), "", line])).rejects.toThrow(`cities.txt, line 3: ${expectedMessage}`);
});
