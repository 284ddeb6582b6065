import { nameSchema } from "@leeway/contract/fields";
import fc from "fast-check";
import { expect, it } from "vitest";
import { getDistanceKm } from "../../geo/geodesy";
import { exportRouteGpx, exportTrackGpx } from "../export-gpx";
import { getGpxFileName, normalizeName } from "../names";
import { importText } from "./import-text";

const pathArbitrary = fc.array(
  fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lon: fc.double({ min: -180, max: 180, noNaN: true }),
  }),
  { minLength: 1 },
);
const nameArbitrary = fc.string({
  unit: fc.oneof(
    fc.nat(0xffff).map((code) => String.fromCharCode(code)),
    fc.constantFrom("&", "<", "]]>", "\0", "\ud83d", "🚤"),
  ),
  maxLength: 80,
  size: "max",
});

it("writes a GPX 1.1 route", () => {
  expect(
    exportRouteGpx("Fish & <chips>", [{ lat: 47.6895, lon: 9.267 }]),
  ).toBe(`<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Leeway" xmlns="http://www.topografix.com/GPX/1/1">
  <rte>
    <name>Fish &amp; &lt;chips&gt;</name>
    <rtept lat="47.6895000" lon="9.2670000"/>
  </rte>
</gpx>
`);
});

it("writes a tiny value without an exponent", () => {
  expect(exportRouteGpx("Equator", [{ lat: 1e-7, lon: 0 }])).toContain('lat="0.0000001"');
});

it("writes a longitude that rounds to 180 as -180", () => {
  expect(exportRouteGpx("Taveuni", [{ lat: 0, lon: 179.99999999 }])).toContain('lon="-180.0000000"');
});

it.each([
  ["route", exportRouteGpx],
  ["track", exportTrackGpx],
])("imports any exported %s again", async (source, exportGpx) => {
  const property = fc.asyncProperty(nameArbitrary, pathArbitrary, async (name, path) => {
    const [trip] = (await importText(exportGpx(name, path))).trips;

    expect(trip).toMatchObject({
      source,
      name: nameSchema.parse(normalizeName(name) || "Trip 1"),
      sourcePointCount: path.length,
    });
    expect(Math.max(...path.map((point, index) => getDistanceKm(point, trip.waypoints[index])))).toBeLessThan(
      0.00002,
    );
  });

  await fc.assert(property, { seed: 1 });
});

it.each([
  ["Überlingen", "Überlingen.gpx"],
  ["../a/b: 50%?", "a b 50.gpx"],
  ["..", "Leeway.gpx"],
])("makes a safe file name of %j", (name, expected) => {
  expect(getGpxFileName(name)).toBe(expected);
});
