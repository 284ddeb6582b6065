import { type Dealer, dealerSchema } from "@leeway/contract/dealers";
import Papa from "papaparse";
import * as z from "zod";
import { degreesTextSchema, parseRecord } from "../imports/parse-record";

const COLUMNS = ["id", "name", "lat", "lon", "phone", "email", "address"];
const COLUMN_ALIASES: Record<string, string> = {
  latitude: "lat",
  longitude: "lon",
  lng: "lon",
  "e-mail": "email",
};
const DELIMITERS = [",", ";", "\t", "|"];

const rowSchema = dealerSchema.extend({
  lat: degreesTextSchema.pipe(dealerSchema.shape.lat),
  lon: degreesTextSchema.pipe(dealerSchema.shape.lon),
  phone: dealerSchema.shape.phone.refine(
    (phone) => !/\dE\+\d/i.test(phone),
    "the spreadsheet rounded this number; format the column as text",
  ),
  email: dealerSchema.shape.email.pipe(
    z.string().regex(/^([^\s@]+@[^\s@]+)?$/, "expected one e-mail address"),
  ),
});

interface Table {
  rows: string[][];
  header: string[];
  headerIndex: number;
}

function normalizeHeader(row: string[]): string[] {
  return row.map((cell) => cell.trim().toLowerCase()).map((name) => COLUMN_ALIASES[name] ?? name);
}

/** The delimiter is the one that yields the header. A title row would mislead Papa Parse's own detection. */
function findTable(csv: string, path: string): Table {
  let missingColumns = COLUMNS;
  for (const delimiter of DELIMITERS) {
    const { data: rows, errors } = Papa.parse<string[]>(csv, { delimiter });
    for (const [headerIndex, row] of rows.entries()) {
      const header = normalizeHeader(row);
      const missingInRow = COLUMNS.filter((column) => !header.includes(column));
      if (missingInRow.length < missingColumns.length) missingColumns = missingInRow;
      if (missingInRow.length > 0) continue;
      const [error] = errors;
      if (error) throw new Error(`${path}, row ${(error.row ?? 0) + 1}: ${error.message}`);
      return { rows, header, headerIndex };
    }
  }
  throw new Error(`${path}: the header lacks these columns: ${missingColumns.join(", ")}`);
}

/** Row numbers in errors are those that a spreadsheet shows. */
export function parseDealerCsv(csv: string, path: string): Dealer[] {
  const { rows, header, headerIndex } = findTable(csv.replace(/\r\n?/g, "\n"), path);
  const repeatedColumn = COLUMNS.find((column) => header.indexOf(column) !== header.lastIndexOf(column));
  if (repeatedColumn) throw new Error(`${path}: the header has the column ${repeatedColumn} twice`);

  const dealers: Dealer[] = [];
  const rowNumbersById = new Map<string, number>();
  for (const [index, row] of rows.entries()) {
    if (index <= headerIndex || row.every((cell) => cell.trim() === "")) continue;
    const location = `${path}, row ${index + 1}`;
    if (row.slice(header.length).some((cell) => cell.trim() !== "")) {
      throw new Error(`${location}: more cells than the header has; quote values that contain the delimiter`);
    }
    const cells = Object.fromEntries(COLUMNS.map((column) => [column, row[header.indexOf(column)]]));
    const dealer = parseRecord(rowSchema, cells, location);
    const earlierRowNumber = rowNumbersById.get(dealer.id);
    if (earlierRowNumber)
      throw new Error(`${location}: id "${dealer.id}" is also in row ${earlierRowNumber}`);
    rowNumbersById.set(dealer.id, index + 1);
    dealers.push(dealer);
  }
  return dealers;
}
