DROP INDEX "place_keys_key_population_index";--> statement-breakpoint
CREATE INDEX "place_keys_key_index" ON "place_keys" USING btree ("key","is_alternate","population","place_id");