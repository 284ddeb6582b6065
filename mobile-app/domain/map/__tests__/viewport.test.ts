import { expect, it } from "vitest";
import { splitAtAntimeridian } from "../antimeridian";
import { projectThumbnail } from "../thumbnail";
import { projectCoordinate, resolveCamera, unprojectOffset } from "../viewport";

const SIZE = { width: 100, height: 60 };
const EASTBOUND_ACROSS_MERIDIAN = [
  { lat: 0, lon: 179 },
  { lat: 0, lon: -179 },
];

it("unprojects a projected coordinate across the 180° meridian", () => {
  const viewport = { center: { lat: -17, lon: 179.9 }, zoom: 9 };

  const coordinate = unprojectOffset(viewport, projectCoordinate(viewport, { lat: -16.8, lon: -179.8 }));

  expect(coordinate).toEqual({ lat: expect.closeTo(-16.8, 6), lon: expect.closeTo(-179.8, 6) });
});

it("keeps the present zoom for a centre request without one", () => {
  expect(resolveCamera({ kind: "center", center: { lat: 47, lon: 9 } }, SIZE, 8).zoom).toBe(8);
});

it("caps the zoom when fitting a single point", () => {
  const bounds = { west: 9, south: 47, east: 9, north: 47 };

  expect(resolveCamera({ kind: "bounds", bounds }, SIZE).zoom).toBe(15);
});

it("draws an eastbound thumbnail across the 180° meridian from left to right", () => {
  expect(projectThumbnail(EASTBOUND_ACROSS_MERIDIAN, SIZE, 10)).toEqual([
    { x: expect.closeTo(10), y: expect.closeTo(30) },
    { x: expect.closeTo(90), y: expect.closeTo(30) },
  ]);
});

it("draws a northbound thumbnail from bottom to top", () => {
  const points = projectThumbnail(
    [
      { lat: 47, lon: 9 },
      { lat: 48, lon: 9 },
    ],
    SIZE,
    10,
  );

  expect(points.map((point) => point.y)).toEqual([expect.closeTo(50), expect.closeTo(10)]);
});

it("centres the thumbnail of a single waypoint", () => {
  expect(projectThumbnail([{ lat: 47, lon: 9 }], SIZE, 10)).toEqual([
    { x: expect.closeTo(50), y: expect.closeTo(30) },
  ]);
});

it("splits a leg at the latitude where it crosses the 180° meridian", () => {
  expect(
    splitAtAntimeridian([
      { lat: 0, lon: -179 },
      { lat: 4, lon: 177 },
    ]),
  ).toEqual([
    [
      { lat: 0, lon: -179 },
      { lat: 1, lon: -180 },
    ],
    [
      { lat: 1, lon: 180 },
      { lat: 4, lon: 177 },
    ],
  ]);
});
