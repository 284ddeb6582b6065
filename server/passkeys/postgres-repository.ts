import type { Database } from "../database/connection";
import type { PasskeyRepository } from "./repository";

export function createPostgresPasskeyRepository(_database: Database): PasskeyRepository {
  return {};
}
