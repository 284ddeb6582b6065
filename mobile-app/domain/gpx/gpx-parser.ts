import type { Coordinate } from "@leeway/contract/fields";
import { SaxesParser } from "saxes";
import { GpxError } from "./gpx-failure";

export interface GpxPath {
  source: "route" | "track" | "waypoints";
  /** Empty where the file gives none. */
  name: string;
  /** One for each segment of a track. A route has one. */
  segments: Coordinate[][];
}

export interface GpxDocument {
  name: string;
  /** Routes and tracks in file order. */
  paths: GpxPath[];
  /** The loose waypoints, under the name of the first. */
  waypoints: GpxPath;
}

/** Both methods throw a `GpxError` on input that cannot be imported. */
export interface GpxParser {
  write(chunk: string): void;
  close(): GpxDocument;
}

/** `Number` alone would also accept "", "0x1F" and "Infinity". */
const DECIMAL_NUMBER = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
const MAX_ABSOLUTE_DEG = { lat: 90, lon: 180 };
const MAX_REPORTED_VALUE_LENGTH = 40;
/** That of gpx/trk/trkseg/trkpt; nothing deeper is read. */
const MAX_ELEMENT_DEPTH = 4;

/** `skippedLineCount` is the number of lines before the first chunk, for error positions. */
export function createGpxParser(skippedLineCount: number): GpxParser {
  const xmlParser = new SaxesParser();
  const looseWaypoints: Coordinate[] = [];
  const document: GpxDocument = {
    name: "",
    paths: [],
    waypoints: { source: "waypoints", name: "", segments: [looseWaypoints] },
  };
  /** The path of each open element, such as "gpx/rte/name"; empty below `MAX_ELEMENT_DEPTH`. */
  const elementPaths: string[] = [];
  let hasRootElement = false;
  let nameOwner: { name: string } | undefined;

  function parseDegrees(attributes: Record<string, string>, attribute: "lat" | "lon"): number {
    const text = attributes[attribute]?.trim() ?? "";
    const degrees = Number(text);
    if (DECIMAL_NUMBER.test(text) && Math.abs(degrees) <= MAX_ABSOLUTE_DEG[attribute]) return degrees;
    const value = text.slice(0, MAX_REPORTED_VALUE_LENGTH);
    throw new GpxError({
      reason: "badCoordinate",
      line: skippedLineCount + xmlParser.line,
      attribute,
      value,
    });
  }

  function parsePoint(attributes: Record<string, string>): Coordinate {
    return { lat: parseDegrees(attributes, "lat"), lon: parseDegrees(attributes, "lon") };
  }

  function readElement(elementPath: string, attributes: Record<string, string>): void {
    switch (elementPath) {
      case "gpx/rte":
        document.paths.push({ source: "route", name: "", segments: [[]] });
        break;
      case "gpx/trk":
        document.paths.push({ source: "track", name: "", segments: [] });
        break;
      case "gpx/trk/trkseg":
        document.paths.at(-1)?.segments.push([]);
        break;
      case "gpx/rte/rtept":
      case "gpx/trk/trkseg/trkpt":
        document.paths.at(-1)?.segments.at(-1)?.push(parsePoint(attributes));
        break;
      case "gpx/wpt":
        looseWaypoints.push(parsePoint(attributes));
        break;
      case "gpx/rte/name":
      case "gpx/trk/name":
        nameOwner = document.paths.at(-1);
        break;
      case "gpx/wpt/name":
        if (looseWaypoints.length === 1) nameOwner = document.waypoints;
        break;
      // GPX 1.0 has the document's name under the root, and GPX 1.1 under metadata.
      case "gpx/name":
      case "gpx/metadata/name":
        nameOwner = document;
        break;
    }
  }

  function appendNameText(text: string): void {
    if (nameOwner) nameOwner.name += text;
  }

  xmlParser.on("opentag", ({ name, attributes }) => {
    // Files use the GPX 1.0 namespace, the 1.1 namespace or none, so a prefix is ignored.
    const localName = name.slice(name.indexOf(":") + 1);
    if (!hasRootElement && localName !== "gpx") throw new GpxError({ reason: "notGpx", rootElement: name });
    const parentPrefix = hasRootElement ? `${elementPaths.at(-1)}/` : "";
    const elementPath = elementPaths.length < MAX_ELEMENT_DEPTH ? parentPrefix + localName : "";
    hasRootElement = true;
    elementPaths.push(elementPath);
    readElement(elementPath, attributes);
  });
  xmlParser.on("closetag", () => {
    elementPaths.pop();
    nameOwner = undefined;
  });
  xmlParser.on("text", appendNameText);
  xmlParser.on("cdata", appendNameText);
  xmlParser.on("error", () => {
    throw new GpxError(
      hasRootElement
        ? { reason: "malformedXml", line: skippedLineCount + xmlParser.line }
        : { reason: "notXml" },
    );
  });

  return {
    write(chunk: string): void {
      xmlParser.write(chunk);
    },
    close(): GpxDocument {
      xmlParser.close();
      return document;
    },
  };
}
