import { createTextSchema } from "@leeway/contract/fields";
import { type Poi, poiSchema } from "@leeway/contract/pois";
import * as z from "zod";
import type { SkippedRecord } from "../imports/import-records";
import { parseRecord } from "../imports/parse-record";
import { geometrySchema, getGeometryCenter } from "./geometry";
import { getPoiDetails, getPoiKind, isClosedToPublic } from "./osm-tags";

const OSM_ID = /^(node|way|relation)\/\d{1,20}$/;

const documentSchema = z.discriminatedUnion(
  "type",
  [
    z.object({ type: z.literal("FeatureCollection"), features: z.unknown().array() }),
    z.looseObject({ type: z.literal("Feature") }),
  ],
  "expected a GeoJSON FeatureCollection or Feature",
);

const featureSchema = z.looseObject({
  type: z.literal("Feature"),
  properties: z.looseObject({ tags: z.looseObject({}).optional().catch(undefined) }).nullish(),
});

const textSchema = createTextSchema(1_000);
const importedPoiSchema = poiSchema.extend({
  name: textSchema,
  address: textSchema,
  phone: textSchema,
  website: textSchema,
  openingHours: textSchema,
  cuisine: textSchema,
});
const locatedFeatureSchema = z.object({ geometry: geometrySchema });

function parseFeature(input: unknown, location: string): Poi | SkippedRecord {
  const feature = parseRecord(featureSchema, input, location);
  // osmtogeojson nests the tags; other converters put them directly in the properties.
  const tags = { ...feature.properties, ...feature.properties?.tags };
  const kind = getPoiKind(tags);
  if (!kind) return { skipReason: "neither a restaurant nor a slipway" };
  if (isClosedToPublic(tags)) return { skipReason: "closed to the public" };

  const details = getPoiDetails(tags, kind);
  const namedLocation = `${location} (${details.name})`;
  const { lat, lon } = getGeometryCenter(parseRecord(locatedFeatureSchema, feature, namedLocation).geometry);
  // Any other feature id may be a row number, which an unrelated point in the next file would share.
  const osmId = [feature.id, tags["@id"]].map(String).find((id) => OSM_ID.test(id));
  const id = osmId ?? `${kind}/${lat},${lon}`;
  return parseRecord(importedPoiSchema, { id, lat, lon, ...details }, namedLocation);
}

export function parsePoiGeoJson(json: unknown, path: string): (Poi | SkippedRecord)[] {
  const document = parseRecord(documentSchema, json, path);
  const features = document.type === "Feature" ? [document] : document.features;
  return features.map((feature, index) => parseFeature(feature, `${path}, feature ${index + 1}`));
}
