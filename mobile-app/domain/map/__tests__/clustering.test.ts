import { describe, expect, it } from "vitest";
import { createClusterIndex } from "../clustering";
import { getLegibleWaypointIndexes } from "../legible-waypoints";
import { getViewportBounds } from "../viewport";

const CENTER = { lat: 47.65, lon: 9.3 };
const DENSE_GRID = Array.from({ length: 2000 }, (_, index) => ({
  lat: 47.55 + Math.floor(index / 40) * 0.004,
  lon: 9.2 + (index % 40) * 0.005,
}));

function createRegion(center, zoom) {
  return { bounds: getViewportBounds({ center, zoom }, { width: 390, height: 700 }), zoom };
}

describe("createClusterIndex", () => {
  it("shows 2,000 points as a few dozen markers", () => {
    expect(createClusterIndex(DENSE_GRID).getEntries(createRegion(CENTER, 11)).length).toBeLessThan(50);
  });

  it("counts every point once", () => {
    const entries = createClusterIndex(DENSE_GRID).getEntries(createRegion(CENTER, 11));

    expect(entries.reduce((sum, entry) => sum + (entry.kind === "cluster" ? entry.count : 1), 0)).toBe(2000);
  });

  it("dissolves a cluster at its expansion zoom", () => {
    const index = createClusterIndex([CENTER, { ...CENTER, lon: 9.301 }]);
    const [cluster] = index.getEntries(createRegion(CENTER, 10));

    const entries = index.getEntries(createRegion(cluster.coordinate, cluster.expansionZoom - 0.01));

    expect(entries.map((entry) => entry.kind)).toEqual(["item", "item"]);
  });

  it("finds items on both sides of the 180° meridian", () => {
    const items = [
      { lat: 0, lon: 179.9 },
      { lat: 0, lon: -179.9 },
    ];

    const entries = createClusterIndex([...items, CENTER]).getEntries(createRegion({ lat: 0, lon: 180 }, 11));

    expect(entries).toEqual(items.map((item) => ({ kind: "item", item })));
  });
});

describe("getLegibleWaypointIndexes", () => {
  const longTrip = Array.from({ length: 500 }, (_, index) => ({
    lat: CENTER.lat,
    lon: 9.2 + index * 0.0004,
  }));

  it("keeps every waypoint of a short trip", () => {
    expect(getLegibleWaypointIndexes(longTrip.slice(0, 3), createRegion(CENTER, 11))).toEqual([0, 1, 2]);
  });

  it("keeps only the ends of a long trip that is far zoomed out", () => {
    expect(getLegibleWaypointIndexes(longTrip, createRegion(CENTER, 5))).toEqual([0, 499]);
  });

  it("reveals neighbouring waypoints when zoomed in", () => {
    expect(getLegibleWaypointIndexes(longTrip, createRegion(CENTER, 18))).toEqual(
      expect.arrayContaining([249, 250, 251]),
    );
  });
});
