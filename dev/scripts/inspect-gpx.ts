import { readFile, stat } from "node:fs/promises";
import { LIMITS } from "@leeway/contract/limits";
import { program } from "commander";
import type { GpxFailure } from "@/domain/gpx/gpx-failure";
import { importGpx } from "@/domain/gpx/import-gpx";

function describeFailure(failure: GpxFailure): string {
  switch (failure.reason) {
    case "tooLarge":
      return `the file exceeds the limit of ${LIMITS.gpxFileBytes / 1024 / 1024} MB`;
    case "empty":
      return "the file is empty";
    case "notXml":
      return "the file is not XML in UTF-8";
    case "notGpx":
      return `the root element is <${failure.rootElement}>, expected <gpx>`;
    case "malformedXml":
      return `line ${failure.line}: the XML is malformed or truncated`;
    case "badCoordinate":
      return `line ${failure.line}: ${failure.attribute}="${failure.value}" is not a valid value in decimal degrees, such as 47.69`;
    case "noPoints":
      return "the file has no route point, track point or waypoint";
  }
}

async function inspectGpx(path: string): Promise<void> {
  const result = await importGpx(
    { byteCount: (await stat(path)).size, readText: () => readFile(path, "utf8") },
    { getFallbackName: (tripNumber) => `Imported trip ${tripNumber}` },
  );
  if (result.status === "failed") throw new Error(`${path}: ${describeFailure(result.failure)}`);
  if (result.status === "cancelled") return;
  const summaries = result.trips.map(({ name, waypoints, distanceKm }) => ({
    name,
    waypointCount: waypoints.length,
    distanceKm,
  }));
  console.log(JSON.stringify(summaries, null, 2));
}

await program
  .name("inspect-gpx")
  .description("Prints the trips that the app would import from a GPX file, as JSON.")
  .argument("<file>")
  .action(inspectGpx)
  .parseAsync()
  .catch((error: Error) => program.error(error.message));
