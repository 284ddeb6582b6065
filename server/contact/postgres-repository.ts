import type { Database } from "../database/connection";
import type { ContactMessageRepository } from "./repository";

export function createPostgresContactMessageRepository(_database: Database): ContactMessageRepository {
  return {};
}
