import type { Database } from "../database/connection";
import type { DealerRepository } from "./repository";

export function createPostgresDealerRepository(_database: Database): DealerRepository {
  return {};
}
