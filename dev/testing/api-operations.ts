import { randomUUID } from "node:crypto";
import { createApi } from "@leeway/server/api";
import { createMemoryDependencies } from "../fake-api/memory-dependencies";

interface JsonSchema {
  type?: string | string[];
  format?: string;
  enum?: unknown[];
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
  properties?: Record<string, JsonSchema>;
  items?: JsonSchema;
  prefixItems?: JsonSchema[];
  minItems?: number;
  minimum?: number;
}

interface OperationDescription {
  security?: unknown[];
  parameters?: { in: string; name: string; schema: JsonSchema }[];
  requestBody?: { content: { "application/json": { schema: JsonSchema } } };
}

export interface Operation extends OperationDescription {
  /** The method and the path, such as "PUT /trips/{id}". */
  name: string;
  method: string;
  path: string;
}

export interface RequestInput {
  path: Record<string, unknown>;
  query: Record<string, unknown>;
  body?: unknown;
}

/** Valid values for the string fields whose rules the OpenAPI document does not express as a format. */
const SAMPLE_STRINGS: Record<string, string> = {
  email: "sample@example.com",
  code: "123456",
  model: "Leeway 6",
  serial: "SAMPLE123",
  controlFw: "2.3.1",
  moduleFw: "1.8.2",
  lat: "47.6",
  lon: "9.4",
  bbox: "9,47,10,48",
  clientDataJSON: Buffer.from("{}").toString("base64url"),
};

/** Every route in /openapi.json, so that a table-driven test also covers a route that is added later. */
export async function listOperations(): Promise<Operation[]> {
  const response = await createApi(createMemoryDependencies()).request("/openapi.json");
  const { paths }: { paths: Record<string, Record<string, OperationDescription>> } = await response.json();
  return Object.entries(paths).flatMap(([path, descriptions]) =>
    Object.entries(descriptions).map(([lowerCaseMethod, description]) => {
      const method = lowerCaseMethod.toUpperCase();
      return { ...description, name: `${method} ${path}`, method, path };
    }),
  );
}

function buildSample(schema: JsonSchema, fieldName: string, id: string): unknown {
  const [alternative] = schema.anyOf ?? schema.oneOf ?? [];
  if (alternative) return buildSample(alternative, fieldName, id);
  if (schema.enum) return schema.enum[0];
  if (schema.format === "uuid") return id;
  if (schema.format === "date-time") return new Date().toISOString();
  const buildItem = (item: JsonSchema = {}) => buildSample(item, fieldName, id);

  switch ([schema.type].flat()[0]) {
    case "object":
      return Object.fromEntries(
        Object.entries(schema.properties ?? {}).map(([name, field]) => [name, buildSample(field, name, id)]),
      );
    case "array":
      return (schema.prefixItems ?? Array(schema.minItems || 1).fill(schema.items)).map(buildItem);
    case "number":
    case "integer":
      return Math.max(schema.minimum ?? 1, 1);
    case "boolean":
      return false;
    default:
      return SAMPLE_STRINGS[fieldName] ?? "sample";
  }
}

/** Builds valid input with every optional field. Each UUID in it is `id`. */
export function buildSampleInput(
  { parameters = [], requestBody }: Operation,
  id: string = randomUUID(),
): RequestInput {
  const buildParameters = (location: string) =>
    Object.fromEntries(
      parameters
        .filter((parameter) => parameter.in === location)
        .map(({ name, schema }) => [name, buildSample(schema, name, id)]),
    );
  const bodySchema = requestBody?.content["application/json"].schema;
  return {
    path: buildParameters("path"),
    query: buildParameters("query"),
    body: bodySchema && buildSample(bodySchema, "", id),
  };
}

export function buildUrl(operation: Operation, { path, query }: RequestInput): string {
  // Unlike encodeURIComponent, URLSearchParams accepts unpaired surrogates.
  const encodeValue = (value: unknown) => new URLSearchParams({ "": String(value) }).toString().slice(1);
  const queryString = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeValue(value)}`);
  return `${operation.path.replace(/\{(\w+)\}/g, (_, name) => encodeValue(path[name]))}?${queryString.join("&")}`;
}
