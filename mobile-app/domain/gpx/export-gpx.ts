import type { Coordinate } from "@leeway/contract/fields";
import { normalizeName } from "./names";

export const GPX_MIME_TYPE = "application/gpx+xml";

/** About 1 cm. */
const DECIMAL_COUNT = 7;

function formatNameElement(name: string): string {
  const text = normalizeName(name).replaceAll("&", "&amp;").replaceAll("<", "&lt;").replaceAll(">", "&gt;");
  return `<name>${text}</name>`;
}

/** `toFixed` ignores the locale and writes no exponent, which xsd:decimal forbids. */
function formatPointAttributes({ lat, lon }: Coordinate): string {
  const roundedLon = Number(lon.toFixed(DECIMAL_COUNT));
  // The GPX schema excludes a longitude of +180.
  const validLon = roundedLon === 180 ? -180 : roundedLon;
  return `lat="${lat.toFixed(DECIMAL_COUNT)}" lon="${validLon.toFixed(DECIMAL_COUNT)}"`;
}

function formatDocument(bodyLines: readonly string[]): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Leeway" xmlns="http://www.topografix.com/GPX/1/1">',
    ...bodyLines.map((line) => `  ${line}`),
    "</gpx>\n",
  ].join("\n");
}

/** A trip, as a GPX 1.1 route. */
export function exportRouteGpx(name: string, waypoints: readonly Coordinate[]): string {
  return formatDocument([
    "<rte>",
    `  ${formatNameElement(name)}`,
    ...waypoints.map((waypoint) => `  <rtept ${formatPointAttributes(waypoint)}/>`),
    "</rte>",
  ]);
}

/** An outing, as a GPX 1.1 track. */
export function exportTrackGpx(name: string, track: readonly Coordinate[]): string {
  return formatDocument([
    "<trk>",
    `  ${formatNameElement(name)}`,
    "  <trkseg>",
    ...track.map((point) => `    <trkpt ${formatPointAttributes(point)}/>`),
    "  </trkseg>",
    "</trk>",
  ]);
}
