CREATE TABLE "contact_messages" (
	"request_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"topic" text NOT NULL,
	"product_id" uuid,
	"message" text NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "dealers" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"phone" text NOT NULL,
	"email" text NOT NULL,
	"address" text NOT NULL,
	"unit_vector" "cube" GENERATED ALWAYS AS (cube(array[cosd(lat) * cosd(lon), cosd(lat) * sind(lon), sind(lat)])) STORED
);
--> statement-breakpoint
CREATE TABLE "firmware_releases" (
	"id" uuid PRIMARY KEY NOT NULL,
	"target" text NOT NULL,
	"version" text NOT NULL,
	"models" text[] NOT NULL,
	"release_notes" text NOT NULL,
	"sha256" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL,
	"image" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "passkey_challenges" (
	"challenge_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "passkeys" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"credential_id" text NOT NULL,
	"public_key" "bytea" NOT NULL,
	"signature_count" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone,
	CONSTRAINT "passkeys_credential_id_unique" UNIQUE("credential_id")
);
--> statement-breakpoint
CREATE TABLE "place_keys" (
	"place_id" text collate "C" NOT NULL,
	"key" text collate "C" NOT NULL,
	"is_alternate" boolean NOT NULL,
	"population" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "places" (
	"id" text collate "C" PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"region" text NOT NULL,
	"country" text NOT NULL,
	"country_code" text NOT NULL,
	"population" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pois" (
	"id" text PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"address" text NOT NULL,
	"phone" text NOT NULL,
	"website" text NOT NULL,
	"opening_hours" text NOT NULL,
	"cuisine" text NOT NULL,
	"has_fee" boolean
);
--> statement-breakpoint
CREATE TABLE "forecasts" (
	"id" text PRIMARY KEY NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"steps" json NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"unit_vector" "cube" GENERATED ALWAYS AS (cube(array[cosd(lat) * cosd(lon), cosd(lat) * sind(lon), sind(lat)])) STORED
);
--> statement-breakpoint
ALTER TABLE "contact_messages" ADD CONSTRAINT "contact_messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passkey_challenges" ADD CONSTRAINT "passkey_challenges_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passkeys" ADD CONSTRAINT "passkeys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "contact_messages_user_id_index" ON "contact_messages" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "dealers_unit_vector_index" ON "dealers" USING gist ("unit_vector");--> statement-breakpoint
CREATE INDEX "dealers_map_point_index" ON "dealers" USING gist (point(lon, lat));--> statement-breakpoint
CREATE INDEX "passkeys_user_id_index" ON "passkeys" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "place_keys_place_id_index" ON "place_keys" USING btree ("place_id");--> statement-breakpoint
CREATE INDEX "place_keys_key_population_index" ON "place_keys" USING btree ("key","population");--> statement-breakpoint
CREATE INDEX "place_keys_prefix_1_index" ON "place_keys" USING btree (left(key, 1),"population") WHERE not is_alternate;--> statement-breakpoint
CREATE INDEX "place_keys_prefix_2_index" ON "place_keys" USING btree (left(key, 2),"population") WHERE not is_alternate;--> statement-breakpoint
CREATE INDEX "place_keys_prefix_3_index" ON "place_keys" USING btree (left(key, 3),"population") WHERE not is_alternate;--> statement-breakpoint
CREATE INDEX "pois_map_point_index" ON "pois" USING gist (point(lon, lat));--> statement-breakpoint
CREATE INDEX "forecasts_unit_vector_index" ON "forecasts" USING gist ("unit_vector");