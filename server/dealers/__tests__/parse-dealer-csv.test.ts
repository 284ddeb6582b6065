import { expect, it } from "vitest";
import { parseDealerCsv } from "../parse-dealer-csv";

const HEADER = "id,name,lat,lon,phone,email,address";
const ROW = '007,Seewind,47.69,-9.27,0555 0100,a@b.example,"Quay 1, Hagnau"';
const DEALER = {
  id: "007",
  name: "Seewind",
  lat: 47.69,
  lon: -9.27,
  phone: "0555 0100",
  email: "a@b.example",
  address: "Quay 1, Hagnau",
};

const parseLines = (...lines) => parseDealerCsv(lines.join("\r\n"), "dealers.csv");

it.each([
  ["commas", [HEADER, ROW]],
  ["a title row", ["Dealers; spring; north", HEADER, ROW]],
  ["empty rows", ["", HEADER, ",,,,,,", ROW, ""]],
  [
    "semicolons and decimal commas",
    ["id;name;lat;lon;phone;email;address", "007;Seewind;47,69;-9,27;0555 0100;a@b.example;Quay 1, Hagnau"],
  ],
  [
    "another header case and order",
    [
      "Address,E-Mail,PHONE,Longitude,Latitude,Note, Name ,ID",
      '"Quay 1, Hagnau",a@b.example,0555 0100,-9.27,47.69,x,Seewind,007',
    ],
  ],
])("reads a file with %s", (_, lines) => {
  expect(parseLines(...lines)).toEqual([DEALER]);
});

it.each([
  ["8,Werft,91,9,,,", "row 3: lat is 91"],
  ["8,Werft,,9,,,", 'row 3: lat is ""'],
  ["8,,47,9,,,", 'row 3: name is ""'],
  ["8,Werft,47,9,4.98999E+11,,", 'row 3: phone is "4.98999E+11"'],
  ["8,Werft,47,9,,none,", 'row 3: email is "none"'],
  ["8,Werft,47,9,,,Quay 1, Hagnau", "row 3: more cells than the header"],
  ['8,"Werft,47,9,,,', "row 3: Quoted field unterminated"],
  [ROW, 'row 3: id "007" is also in row 2'],
])("names the fault in %s", (row, expectedMessage) => {
  expect(() => parseLines(HEADER, ROW, row)).toThrow(`dealers.csv, ${expectedMessage}`);
});

it("names the missing columns", () => {
  expect(() => parseLines("id,name,lat,lon,phone")).toThrow("lacks these columns: email, address");
});
