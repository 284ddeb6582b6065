import { customType } from "drizzle-orm/pg-core";

function normalizeTimestamp(timestamp: string): string {
  return new Date(timestamp).toISOString();
}

/** A timestamptz column that is read and written as an ISO 8601 string, as in the API. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => "timestamp (3) with time zone",
  // PostgreSQL would round digits beyond milliseconds, which Date.parse truncates.
  toDriver: normalizeTimestamp,
  fromDriver: normalizeTimestamp,
});

export const bytea = customType<{ data: Uint8Array<ArrayBuffer> }>({ dataType: () => "bytea" });
