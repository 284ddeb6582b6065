import { LIMITS } from "@leeway/contract/limits";
import { describe, expect, it, vi } from "vitest";
import { importGpx } from "../import-gpx";
import { importText } from "./import-text";

const ROUTE_POINTS = '<rtept lat="47.6" lon="9.2"><name>Buoy</name></rtept><rtept lat="47.7" lon="9.2"/>';
const SEGMENT = '<trkseg><trkpt lat="47.6" lon="9.2"/></trkseg>';
const LONG_TRACK = `<gpx><trk><trkseg>${Array.from(
  { length: 5000 },
  (_, index) => `<trkpt lat="${47 + Math.sin(index / 50) / 100}" lon="${9 + index / 10_000}"/>`,
).join("\n")}</trkseg></trk></gpx>`;

async function importTrips(body) {
  return (await importText(`<gpx xmlns="http://www.topografix.com/GPX/1/1">${body}</gpx>`)).trips;
}

describe("trips", () => {
  it("imports a route", async () => {
    expect(await importTrips(`<rte><name>Mainau</name>${ROUTE_POINTS}</rte>`)).toEqual([
      {
        source: "route",
        name: "Mainau",
        waypoints: [
          { lat: 47.6, lon: 9.2 },
          { lat: 47.7, lon: 9.2 },
        ],
        distanceKm: expect.closeTo(11.13),
        sourcePointCount: 2,
      },
    ]);
  });

  it("offers segments that lie far apart as separate trips", async () => {
    const farSegment = '<trkseg><trkpt lat="47.7" lon="9.2"/></trkseg>';

    const trips = await importTrips(`<trk><name>Log</name>${SEGMENT}${farSegment}</trk>`);

    expect(trips).toMatchObject([
      { name: "Log (1/2)", distanceKm: 0 },
      { name: "Log (2/2)", distanceKm: 0 },
    ]);
  });

  it("joins the segments of a track that follow on from each other", async () => {
    const [trip] = await importTrips(`<trk>${SEGMENT}<trkseg/>${SEGMENT}</trk>`);

    expect(trip.waypoints).toHaveLength(2);
  });

  it("makes one trip of a waypoint-only file", async () => {
    const trips = await importTrips('<wpt lat="1" lon="2"/><wpt lat="3" lon="4"/>');

    expect(trips).toMatchObject([
      {
        source: "waypoints",
        waypoints: [
          { lat: 1, lon: 2 },
          { lat: 3, lon: 4 },
        ],
      },
    ]);
  });

  it("offers only the routes and tracks that have points", async () => {
    const trips = await importTrips(
      `<wpt lat="1" lon="2"/><rte/><rte>${ROUTE_POINTS}</rte><trk>${SEGMENT}</trk>`,
    );

    expect(trips.map((trip) => trip.source)).toEqual(["route", "track"]);
  });

  it("simplifies a long track to the waypoint limit", async () => {
    const [trip] = (await importText(LONG_TRACK)).trips;

    expect(trip.sourcePointCount).toBe(5000);
    expect(trip.waypoints.length).toBeLessThanOrEqual(LIMITS.pointsPerRoute);
  });

  it.each([
    ["a namespace prefix", '<g:gpx xmlns:g="urn:gpx"><g:wpt lat="1" lon="2"/></g:gpx>'],
    [
      "a BOM and blank lines before the declaration",
      '\ufeff\n\n<?xml version="1.0"?><gpx><wpt lat="1" lon="2"/></gpx>',
    ],
    ["padded, signed and exponent numbers", '<gpx><wpt lat=" +1. " lon="0.2E1"/></gpx>'],
  ])("reads a file with %s", async (_, text) => {
    expect(await importText(text)).toMatchObject({ trips: [{ waypoints: [{ lat: 1, lon: 2 }] }] });
  });
});

describe("names", () => {
  it("numbers unnamed trips", async () => {
    const trips = await importTrips(`<rte>${ROUTE_POINTS}</rte><trk><name> </name>${SEGMENT}</trk>`);

    expect(trips.map((trip) => trip.name)).toEqual(["Trip 1", "Trip 2"]);
  });

  it("gives a single unnamed trip the document's name", async () => {
    const [trip] = await importTrips(
      `<metadata><name>Lindau</name><author><name>Ada</name></author></metadata><rte>${ROUTE_POINTS}</rte>`,
    );

    expect(trip.name).toBe("Lindau");
  });

  it("decodes entities and CDATA", async () => {
    const [trip] = await importTrips(`<rte><name>A &amp;\n <![CDATA[<B>]]></name>${ROUTE_POINTS}</rte>`);

    expect(trip.name).toBe("A & <B>");
  });

  it("cuts a long name without splitting a surrogate pair", async () => {
    const [trip] = await importTrips(`<rte><name>${"a".repeat(59)}🚤</name>${ROUTE_POINTS}</rte>`);

    expect(trip.name).toBe("a".repeat(59));
  });
});

describe("failures", () => {
  it.each([
    [" \n", { reason: "empty" }],
    ["lat,lon\n47,9", { reason: "notXml" }],
    ["<kml></kml>", { reason: "notGpx", rootElement: "kml" }],
    ["<gpx><rte/></gpx>", { reason: "noPoints" }],
    ['<gpx>\n<wpt lat="1" lon="2"/>', { reason: "malformedXml", line: 2 }],
    [
      '\n<gpx>\n<wpt lat="91" lon="2"/></gpx>',
      { reason: "badCoordinate", line: 3, attribute: "lat", value: "91" },
    ],
    [
      '<gpx><wpt lat="1" lon="9,5"/></gpx>',
      { reason: "badCoordinate", line: 1, attribute: "lon", value: "9,5" },
    ],
    ['<gpx><wpt lat="1"/></gpx>', { reason: "badCoordinate", line: 1, attribute: "lon", value: "" }],
  ])("names the cause for %j", async (text, failure) => {
    expect(await importText(text)).toEqual({ status: "failed", failure });
  });

  it("refuses a file over the size limit without reading it", async () => {
    const readText = vi.fn();

    const result = await importGpx(
      { byteCount: LIMITS.gpxFileBytes + 1, readText },
      { getFallbackName: String },
    );

    expect(result).toEqual({ status: "failed", failure: { reason: "tooLarge" } });
    expect(readText).not.toHaveBeenCalled();
  });
});

describe("a large file", () => {
  it("reports progress that rises to 1", async () => {
    const ratios = [];

    await importText(LONG_TRACK, { onProgress: (ratio) => ratios.push(ratio) });

    expect(ratios[0]).toBeLessThan(0.5);
    expect(ratios.at(-1)).toBe(1);
  });

  it("yields to a timer that cancels it", async () => {
    const controller = new AbortController();
    setTimeout(() => controller.abort(), 0);

    expect(await importText(LONG_TRACK, { signal: controller.signal })).toEqual({ status: "cancelled" });
  });
});
