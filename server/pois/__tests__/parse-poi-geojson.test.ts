import { expect, it } from "vitest";
import { parsePoiGeoJson } from "../parse-poi-geojson";

const SLIPWAY = { leisure: "slipway" };
const LINE = [
  [9, 47],
  [9.2, 47],
  [9.2, 47.2],
  [9, 47],
];

function parseFeature(properties, overrides = {}) {
  const feature = {
    type: "Feature",
    properties,
    geometry: { type: "Point", coordinates: [9, 47] },
    ...overrides,
  };
  return parsePoiGeoJson({ type: "FeatureCollection", features: [feature] }, "pois.geojson")[0];
}

it("reads the details of a restaurant", () => {
  const poi = parseFeature({
    "@id": "node/1",
    amenity: "restaurant",
    name: "Netzboden",
    cuisine: "fish;ice_cream",
    opening_hours: "Mo-Fr 11:00-22:00; Sa off",
    "contact:phone": "555 0100; 555 0101",
    website: "netzboden.example",
    "addr:street": "Seeweg",
    "addr:housenumber": 4,
    "addr:city": "Hagnau",
  });

  expect(poi).toMatchObject({
    id: "node/1",
    kind: "restaurant",
    name: "Netzboden",
    cuisine: "Fish, ice cream",
    openingHours: "Mo-Fr 11:00-22:00; Sa off",
    phone: "555 0100",
    website: "https://netzboden.example",
    address: "Seeweg 4, Hagnau",
  });
});

it.each([SLIPWAY, { tags: SLIPWAY }, { "seamark:small_craft_facility:category": "toilets;slipway" }])(
  "reads %j as a ramp with a default name",
  (properties) => {
    expect(parseFeature(properties)).toMatchObject({ kind: "ramp", name: "Launch ramp" });
  },
);

it.each([
  ["Point", [9.1, 47.1, 400]],
  ["LineString", LINE],
  ["Polygon", [LINE]],
  ["MultiPolygon", [[LINE]]],
])("uses the centre of a %s", (type, coordinates) => {
  expect(parseFeature(SLIPWAY, { geometry: { type, coordinates } })).toMatchObject({ lat: 47.1, lon: 9.1 });
});

it("finds the centre of a line across the 180° meridian", () => {
  const geometry = {
    type: "LineString",
    coordinates: [
      [179.9, -16],
      [-179.7, -16],
    ],
  };

  expect(parseFeature(SLIPWAY, { geometry })).toMatchObject({ lon: -179.9 });
});

it("does not use a row number as the id", () => {
  expect(parseFeature(SLIPWAY, { id: 0 })).toMatchObject({ id: "ramp/47,9" });
});

it("drops a website with another scheme", () => {
  expect(parseFeature({ ...SLIPWAY, website: "tel:5550100" })).toMatchObject({ website: "" });
});

it.each([null, { leisure: "marina" }, { ...SLIPWAY, access: "private" }])(
  "skips the tags %j",
  (properties) => {
    expect(parseFeature(properties)).toHaveProperty("skipReason");
  },
);

it.each([null, { type: "Point", coordinates: [513000, 5280000] }])(
  "names the feature with geometry %j",
  (geometry) => {
    expect(() => parseFeature({ ...SLIPWAY, name: "Staad" }, { geometry })).toThrow(
      "pois.geojson, feature 1 (Staad): geometry",
    );
  },
);
