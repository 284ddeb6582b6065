ALTER TABLE "collection_revisions" DISABLE ROW LEVEL SECURITY;--> statement-breakpoint
DROP TABLE "collection_revisions" CASCADE;--> statement-breakpoint
DROP INDEX "synced_records_user_id_collection_index";--> statement-breakpoint
ALTER TABLE "synced_records" ADD COLUMN "revision" bigint DEFAULT 1 NOT NULL;--> statement-breakpoint
CREATE INDEX "synced_records_user_id_collection_revision_index" ON "synced_records" USING btree ("user_id","collection","revision");