import type { FirmwareRelease } from "@leeway/contract/firmware";
import { integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { bytea, isoTimestamp } from "../database/columns";

export const firmwareReleases = pgTable("firmware_releases", {
  id: uuid().primaryKey(),
  target: text().$type<FirmwareRelease["target"]>().notNull(),
  version: text().notNull(),
  models: text().array().notNull(),
  releaseNotes: text("release_notes").notNull(),
  sha256: text().notNull(),
  sizeBytes: integer("size_bytes").notNull(),
  publishedAt: isoTimestamp("published_at").notNull(),
  image: bytea().notNull(),
});
