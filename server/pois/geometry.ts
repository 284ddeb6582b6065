import { type Coordinate, coordinateSchema } from "@leeway/contract/fields";
import * as z from "zod";

const positionSchema = z
  .tuple([coordinateSchema.shape.lon, coordinateSchema.shape.lat], z.unknown())
  .transform(([lon, lat]): Coordinate => ({ lat, lon }));
const lineSchema = positionSchema.array().min(1);
const polygonSchema = lineSchema.array().min(1);

export const geometrySchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("Point"), coordinates: positionSchema }),
  z.object({ type: z.literal(["MultiPoint", "LineString"]), coordinates: lineSchema }),
  z.object({ type: z.literal(["MultiLineString", "Polygon"]), coordinates: polygonSchema }),
  z.object({ type: z.literal("MultiPolygon"), coordinates: polygonSchema.array().min(1) }),
]);

/** The 7 decimals of OpenStreetMap, about 1 cm. */
function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(7));
}

function getMidrange(values: number[]): number {
  return (
    (values.reduce((min, value) => Math.min(min, value)) +
      values.reduce((max, value) => Math.max(max, value))) /
    2
  );
}

/** The centre of the bounding box, also of a shape that lies on the 180° meridian. */
export function getGeometryCenter({ coordinates }: z.infer<typeof geometrySchema>): Coordinate {
  const points = [coordinates].flat(3);
  const lons = points.map(({ lon }) => lon);
  const crossesAntimeridian = lons.some((lon) => lon > 90) && lons.some((lon) => lon < -90);
  const centerLon = getMidrange(crossesAntimeridian ? lons.map((lon) => (lon < 0 ? lon + 360 : lon)) : lons);
  return {
    lat: roundDegrees(getMidrange(points.map(({ lat }) => lat))),
    lon: roundDegrees(centerLon > 180 ? centerLon - 360 : centerLon),
  };
}
