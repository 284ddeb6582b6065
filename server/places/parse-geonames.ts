import { coordinateSchema, createTextSchema } from "@leeway/contract/fields";
import { MAX_PLACE_QUERY_LENGTH } from "@leeway/contract/places";
import * as z from "zod";
import type { SkippedRecord } from "../imports/import-records";
import { degreesTextSchema, parseRecord } from "../imports/parse-record";
import { buildStoredPlace } from "./build-stored-place";
import type { StoredPlace } from "./repository";

const COLUMN_COUNT = 19;
const POPULATED_PLACE_CLASS = "P";

/** Historical, abandoned and destroyed places. */
const FORMER_PLACE_CODES = ["PPLH", "PPLCH", "PPLQ", "PPLW"];

/** Smaller places rarely have a name in another language, and their variants would triple the index. */
const MIN_POPULATION_FOR_ALTERNATE_NAMES = 15_000;

const placeRowSchema = z.object({
  id: z.string().regex(/^\d{1,20}$/, "expected a GeoNames id"),
  name: createTextSchema(MAX_PLACE_QUERY_LENGTH, "expected a name"),
  asciiName: createTextSchema(MAX_PLACE_QUERY_LENGTH),
  lat: degreesTextSchema.pipe(coordinateSchema.shape.lat),
  lon: degreesTextSchema.pipe(coordinateSchema.shape.lon),
  featureClass: z.string().regex(/^[A-Z]?$/, "expected one capital letter"),
  countryCode: z.string().regex(/^([A-Z]{2})?$/, "expected two capital letters"),
  population: z
    .string()
    .regex(/^-?\d*$/, "expected an integer")
    .transform(Number),
});

/** Continents exceed this range, so only populated places are checked against it. */
const populationSchema = z.object({ population: z.int32().nonnegative() });

const regionRowSchema = z.object({
  code: z.string().regex(/^[A-Z]{2}\.\S+$/, "expected a code such as DE.01"),
  name: createTextSchema(MAX_PLACE_QUERY_LENGTH, "expected a name"),
});

/** Maps codes such as "DE.01" to names. */
type RegionNames = Map<string, string>;

/** Reads GeoNames' admin1CodesASCII.txt. */
export function parseRegionNames(text: string, path: string): RegionNames {
  const regionNames: RegionNames = new Map();
  for (const [index, line] of text.split("\n").entries()) {
    if (line.trim() === "") continue;
    const [code, name] = line.split("\t");
    const region = parseRecord(regionRowSchema, { code, name }, `${path}, line ${index + 1}`);
    regionNames.set(region.code, region.name);
  }
  return regionNames;
}

/** Without a name, a code of letters such as "TX" still tells a user something, and a number does not. */
function getRegionName(regionNames: RegionNames, countryCode: string, regionCode: string): string {
  return regionNames.get(`${countryCode}.${regionCode}`) ?? (/^[A-Z]+$/.test(regionCode) ? regionCode : "");
}

function parseLine(line: string, location: string, regionNames: RegionNames): StoredPlace | SkippedRecord {
  const cells = line.split("\t").map((cell) => cell.trim());
  if (cells.length < COLUMN_COUNT) {
    throw new Error(`${location}: expected ${COLUMN_COUNT} tab-separated columns, found ${cells.length}`);
  }
  const [id, name, asciiName, alternateNames = "", lat, lon, featureClass, featureCode = "", countryCode] =
    cells;
  const { 10: regionCode = "", 14: population } = cells;
  const row = { id, name, asciiName, lat, lon, featureClass, countryCode, population };
  const { featureClass: _, ...place } = parseRecord(placeRowSchema, row, location);

  if (featureClass !== POPULATED_PLACE_CLASS || FORMER_PLACE_CODES.includes(featureCode)) {
    return { skipReason: "not a populated place" };
  }
  parseRecord(populationSchema, place, location);
  return buildStoredPlace({
    region: getRegionName(regionNames, place.countryCode, regionCode),
    alternateNames:
      place.population >= MIN_POPULATION_FOR_ALTERNATE_NAMES
        ? alternateNames.split(",").filter(({ length }) => length > 0 && length <= MAX_PLACE_QUERY_LENGTH)
        : [],
    ...place,
  });
}

/** Reads one line at a time, so that the memory use does not depend on the size of the dump. */
export async function* parseGeoNames(
  lines: AsyncIterable<string> | Iterable<string>,
  path: string,
  regionNames: RegionNames,
): AsyncGenerator<StoredPlace | SkippedRecord> {
  let lineNumber = 0;
  for await (const line of lines) {
    lineNumber += 1;
    if (line.trim() === "" || line.startsWith("#")) continue;
    yield parseLine(line, `${path}, line ${lineNumber}`, regionNames);
  }
}
