import type { QueryResultRow } from "pg";
import type { Database } from "./connection";

/** A prepared statement in plain SQL, for the hottest reads: Drizzle adds about a fifth to their CPU time. */
export function prepareQuery<Row extends QueryResultRow>(
  database: Database,
  name: string,
  text: string,
): (...values: unknown[]) => Promise<Row[]> {
  return async (...values) => (await database.$client.query<Row>({ name, text, values })).rows;
}
