import type { Coordinate } from "@leeway/contract/fields";
import { LIMITS } from "@leeway/contract/limits";
import { getPathLengthKm } from "../geo/geodesy";
import { simplifyPath } from "../track/simplify-path";
import { GpxError, type GpxFailure } from "./gpx-failure";
import { createGpxParser, type GpxDocument, type GpxPath } from "./gpx-parser";
import { joinNearSegments } from "./join-segments";
import { appendNameSuffix, normalizeName } from "./names";

export interface GpxFile {
  byteCount: number;
  readText(): Promise<string>;
}

export interface GpxImportOptions {
  /** Names an unnamed trip. `tripNumber` starts at 1. */
  getFallbackName(tripNumber: number): string;
  /** `ratio` rises to 1. */
  onProgress?(ratio: number): void;
  signal?: AbortSignal;
}

export interface ImportedTrip {
  source: GpxPath["source"];
  name: string;
  waypoints: Coordinate[];
  distanceKm: number;
  /** Above `waypoints.length` where the path was simplified to the waypoint limit. */
  sourcePointCount: number;
}

export type GpxImportResult =
  | { status: "imported"; trips: ImportedTrip[] }
  | { status: "failed"; failure: GpxFailure }
  | { status: "cancelled" };

const CHUNK_LENGTH = 64 * 1024;

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Null when cancelled. */
async function parseDocument(
  text: string,
  { onProgress, signal }: GpxImportOptions,
): Promise<GpxDocument | null> {
  // XML forbids whitespace before its declaration, but hand-edited files have it.
  const startIndex = text.search(/\S/);
  if (startIndex === -1) throw new GpxError({ reason: "empty" });
  const parser = createGpxParser(text.slice(0, startIndex).split("\n").length - 1);

  for (let index = startIndex; index < text.length; index += CHUNK_LENGTH) {
    if (index > startIndex) await yieldToEventLoop();
    if (signal?.aborted) return null;
    parser.write(text.slice(index, index + CHUNK_LENGTH));
    onProgress?.(Math.min((index + CHUNK_LENGTH) / text.length, 1));
  }
  return parser.close();
}

/** Loose waypoints beside a route or track are landmarks, so they form a trip only in a file without either. */
function selectPaths({ name, paths, waypoints }: GpxDocument): GpxPath[] {
  const nonEmptyPaths = paths.filter((path) => path.segments.some((points) => points.length > 0));
  if (nonEmptyPaths.length === 1)
    return nonEmptyPaths.map((path) => ({ ...path, name: path.name.trim() || name }));
  if (nonEmptyPaths.length > 1) return nonEmptyPaths;
  const waypointCount = waypoints.segments.flat().length;
  if (waypointCount === 0) throw new GpxError({ reason: "noPoints" });
  const singleWaypointName = waypointCount === 1 ? waypoints.name.trim() : "";
  return [{ ...waypoints, name: singleWaypointName || name }];
}

async function importTrips(text: string, options: GpxImportOptions): Promise<GpxImportResult> {
  const document = await parseDocument(text, options);
  if (!document) return { status: "cancelled" };

  const trips: ImportedTrip[] = [];
  for (const [pathIndex, { source, name, segments }] of selectPaths(document).entries()) {
    const pathName = normalizeName(name) || normalizeName(options.getFallbackName(pathIndex + 1));
    const parts = joinNearSegments(segments);
    for (const [partIndex, points] of parts.entries()) {
      if (points.length > LIMITS.pointsPerRoute) await yieldToEventLoop();
      if (options.signal?.aborted) return { status: "cancelled" };
      const waypoints = simplifyPath(points, LIMITS.pointsPerRoute);
      trips.push({
        source,
        name: parts.length > 1 ? appendNameSuffix(pathName, ` (${partIndex + 1}/${parts.length})`) : pathName,
        waypoints,
        distanceKm: getPathLengthKm(waypoints),
        sourcePointCount: points.length,
      });
    }
  }
  return { status: "imported", trips };
}

/** Returns every trip in `file`, for the user to choose from. Rejects only when `file.readText` does. */
export async function importGpx(file: GpxFile, options: GpxImportOptions): Promise<GpxImportResult> {
  if (file.byteCount > LIMITS.gpxFileBytes) return { status: "failed", failure: { reason: "tooLarge" } };
  try {
    return await importTrips(await file.readText(), options);
  } catch (error) {
    if (error instanceof GpxError) return { status: "failed", failure: error.failure };
    throw error;
  }
}
