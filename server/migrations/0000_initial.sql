CREATE TABLE "email_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"tries_left" integer NOT NULL,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"created_at" bigint NOT NULL,
	"time_zone" text DEFAULT 'UTC' NOT NULL,
	"disclaimer_accepted_at" bigint,
	"premium" boolean DEFAULT false NOT NULL,
	"premium_expires_at" bigint,
	"version" bigint DEFAULT 0 NOT NULL,
	"history_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"used" integer NOT NULL,
	"resets_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "passkey_challenges" (
	"challenge_hash" text PRIMARY KEY NOT NULL,
	"purpose" text NOT NULL,
	"user_id" uuid,
	"new_user_id" uuid,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "passkeys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"credential_id" text NOT NULL,
	"public_key" text NOT NULL,
	"counter" bigint NOT NULL,
	"made_on" text NOT NULL,
	"created_at" bigint NOT NULL,
	"last_used_at" bigint,
	CONSTRAINT "passkeys_by_credential" UNIQUE("credential_id")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"jpeg" "bytea" NOT NULL,
	"unused_since" bigint,
	CONSTRAINT "photos_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "entitlements" (
	"kind" text NOT NULL,
	"id" text NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" bigint,
	CONSTRAINT "entitlements_kind_id_pk" PRIMARY KEY("kind","id")
);
--> statement-breakpoint
CREATE TABLE "briefings" (
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"json_bytes" integer NOT NULL,
	"id" text COLLATE "C" NOT NULL,
	"updated_at" bigint NOT NULL,
	"updated_by" text NOT NULL,
	"deleted" boolean NOT NULL,
	"status" text NOT NULL,
	"text" text NOT NULL,
	"chips" jsonb NOT NULL,
	"worded_by_ai" boolean NOT NULL,
	"shown" jsonb NOT NULL,
	"date" date NOT NULL,
	"metrics_used" jsonb NOT NULL,
	"full" boolean NOT NULL,
	"basis" text NOT NULL,
	CONSTRAINT "briefings_pkey" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "chat_messages" (
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"json_bytes" integer NOT NULL,
	"id" text COLLATE "C" NOT NULL,
	"updated_at" bigint NOT NULL,
	"updated_by" text NOT NULL,
	"deleted" boolean NOT NULL,
	"status" text NOT NULL,
	"text" text NOT NULL,
	"chips" jsonb NOT NULL,
	"worded_by_ai" boolean NOT NULL,
	"shown" jsonb NOT NULL,
	"role" text NOT NULL,
	"sources_used" jsonb NOT NULL,
	"created_at" bigint NOT NULL,
	"outcome" text,
	"chart" jsonb NOT NULL,
	"plan" jsonb,
	CONSTRAINT "chat_messages_pkey" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "source_connections" (
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"json_bytes" integer NOT NULL,
	"id" text COLLATE "C" NOT NULL,
	"updated_at" bigint NOT NULL,
	"updated_by" text NOT NULL,
	"deleted" boolean NOT NULL,
	"provider" text NOT NULL,
	"device_id" text,
	"status" text NOT NULL,
	"metrics" jsonb NOT NULL,
	"last_sync_at" bigint,
	"progress" double precision,
	"reason" text,
	"access_ended_at" bigint,
	"error_message" text,
	CONSTRAINT "source_connections_pkey" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "sleep_sessions" (
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"json_bytes" integer NOT NULL,
	"id" text COLLATE "C" NOT NULL,
	"updated_at" bigint NOT NULL,
	"updated_by" text NOT NULL,
	"deleted" boolean NOT NULL,
	"source" text NOT NULL,
	"writer" text NOT NULL,
	"date" date NOT NULL,
	"start" bigint,
	"end" bigint,
	"start_offset_min" smallint,
	"end_offset_min" smallint,
	"asleep_min" double precision NOT NULL,
	"awake_min" double precision,
	"rem_min" double precision,
	"light_min" double precision,
	"deep_min" double precision,
	"unstaged_min" double precision,
	"efficiency" double precision,
	"stages" json,
	CONSTRAINT "sleep_sessions_pkey" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "vital_samples" (
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"json_bytes" integer NOT NULL,
	"id" text COLLATE "C" NOT NULL,
	"updated_at" bigint NOT NULL,
	"updated_by" text NOT NULL,
	"deleted" boolean NOT NULL,
	"source" text NOT NULL,
	"writer" text NOT NULL,
	"type" text NOT NULL,
	"method" text NOT NULL,
	"value" double precision NOT NULL,
	"date" date NOT NULL,
	"recorded_at" bigint,
	"offset_min" smallint,
	CONSTRAINT "vital_samples_pkey" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "workouts" (
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"json_bytes" integer NOT NULL,
	"id" text COLLATE "C" NOT NULL,
	"updated_at" bigint NOT NULL,
	"updated_by" text NOT NULL,
	"deleted" boolean NOT NULL,
	"source" text NOT NULL,
	"writer" text NOT NULL,
	"external_id" text NOT NULL,
	"type" text NOT NULL,
	"date" date NOT NULL,
	"start" bigint NOT NULL,
	"end" bigint NOT NULL,
	"offset_min" smallint NOT NULL,
	"duration_min" double precision NOT NULL,
	"distance_km" double precision,
	"avg_hr" smallint,
	"max_hr" smallint,
	"kcal" integer,
	"device_model" text,
	CONSTRAINT "workouts_pkey" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "habit_entries" (
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"json_bytes" integer NOT NULL,
	"id" text COLLATE "C" NOT NULL,
	"updated_at" bigint NOT NULL,
	"updated_by" text NOT NULL,
	"deleted" boolean NOT NULL,
	"habit_id" text NOT NULL,
	"date" date NOT NULL,
	"done" boolean,
	"amount" double precision,
	CONSTRAINT "habit_entries_pkey" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "habits" (
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"json_bytes" integer NOT NULL,
	"id" text COLLATE "C" NOT NULL,
	"updated_at" bigint NOT NULL,
	"updated_by" text NOT NULL,
	"deleted" boolean NOT NULL,
	"name" text NOT NULL,
	"kind" text NOT NULL,
	"unit" text,
	"archived" boolean NOT NULL,
	"created_at" bigint NOT NULL,
	"merged_into" text,
	CONSTRAINT "habits_pkey" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "meals" (
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"json_bytes" integer NOT NULL,
	"id" text COLLATE "C" NOT NULL,
	"updated_at" bigint NOT NULL,
	"updated_by" text NOT NULL,
	"deleted" boolean NOT NULL,
	"date" date NOT NULL,
	"eaten_at" bigint NOT NULL,
	"offset_min" smallint NOT NULL,
	"meal_type" text NOT NULL,
	"name" text NOT NULL,
	"photo_key" text,
	"kcal" integer NOT NULL,
	"protein_g" double precision NOT NULL,
	"carbs_g" double precision NOT NULL,
	"fat_g" double precision NOT NULL,
	"notes" text,
	CONSTRAINT "meals_pkey" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "user_settings" (
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"json_bytes" integer NOT NULL,
	"id" text COLLATE "C" NOT NULL,
	"updated_at" bigint NOT NULL,
	"updated_by" text NOT NULL,
	"deleted" boolean NOT NULL,
	"value" jsonb,
	CONSTRAINT "user_settings_pkey" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "daily_summaries" (
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"summary" json NOT NULL,
	CONSTRAINT "daily_summaries_pkey" PRIMARY KEY("user_id","date")
);
--> statement-breakpoint
CREATE TABLE "wearable_grants" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"provider" text NOT NULL,
	"account_id" text NOT NULL,
	"sealed_tokens" text,
	"state" jsonb NOT NULL,
	"due_at" bigint,
	"lease_id" uuid,
	"lease_until" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "wearable_grants_one_each" UNIQUE("user_id","provider")
);
--> statement-breakpoint
CREATE TABLE "wearable_inbox" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "wearable_inbox_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"grant_id" uuid NOT NULL,
	"events" text NOT NULL,
	"received_at" bigint NOT NULL,
	"due_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "wearable_links" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"provider" text NOT NULL,
	"return_url" text NOT NULL,
	"state_hash" text NOT NULL,
	"verifier" text,
	"code_hash" text,
	"account_id" text,
	"sealed_tokens" text,
	"scopes" text[],
	"expires_at" bigint NOT NULL,
	CONSTRAINT "wearable_links_stateHash_unique" UNIQUE("state_hash")
);
--> statement-breakpoint
CREATE TABLE "wearable_pauses" (
	"provider" text PRIMARY KEY NOT NULL,
	"until" bigint NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passkey_challenges" ADD CONSTRAINT "passkey_challenges_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passkeys" ADD CONSTRAINT "passkeys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "briefings" ADD CONSTRAINT "briefings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "source_connections" ADD CONSTRAINT "source_connections_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sleep_sessions" ADD CONSTRAINT "sleep_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vital_samples" ADD CONSTRAINT "vital_samples_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workouts" ADD CONSTRAINT "workouts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "habit_entries" ADD CONSTRAINT "habit_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "habits" ADD CONSTRAINT "habits_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meals" ADD CONSTRAINT "meals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_settings" ADD CONSTRAINT "user_settings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "daily_summaries" ADD CONSTRAINT "daily_summaries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wearable_grants" ADD CONSTRAINT "wearable_grants_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wearable_inbox" ADD CONSTRAINT "wearable_inbox_grant_id_wearable_grants_id_fk" FOREIGN KEY ("grant_id") REFERENCES "public"."wearable_grants"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wearable_links" ADD CONSTRAINT "wearable_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_by_expiry" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "passkey_challenges_by_user" ON "passkey_challenges" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "passkeys_by_user" ON "passkeys" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "entitlements_by_user" ON "entitlements" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "briefings_by_version" ON "briefings" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "briefings_by_date" ON "briefings" USING btree ("user_id",date);--> statement-breakpoint
CREATE INDEX "chat_messages_by_version" ON "chat_messages" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "source_connections_by_version" ON "source_connections" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "sleep_sessions_by_version" ON "sleep_sessions" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "sleep_sessions_by_date" ON "sleep_sessions" USING btree ("user_id",date);--> statement-breakpoint
CREATE INDEX "vital_samples_by_version" ON "vital_samples" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "vital_samples_by_date" ON "vital_samples" USING btree ("user_id",date);--> statement-breakpoint
CREATE INDEX "workouts_by_version" ON "workouts" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "workouts_by_date" ON "workouts" USING btree ("user_id",date);--> statement-breakpoint
CREATE INDEX "habit_entries_by_version" ON "habit_entries" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "habit_entries_by_date" ON "habit_entries" USING btree ("user_id",date);--> statement-breakpoint
CREATE INDEX "habits_by_version" ON "habits" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "meals_by_version" ON "meals" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "meals_by_date" ON "meals" USING btree ("user_id",date);--> statement-breakpoint
CREATE INDEX "user_settings_by_version" ON "user_settings" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "wearable_grants_provider_account_id_index" ON "wearable_grants" USING btree ("provider","account_id");--> statement-breakpoint
CREATE INDEX "wearable_grants_due_at_index" ON "wearable_grants" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "wearable_inbox_grant_id_id_index" ON "wearable_inbox" USING btree ("grant_id","id");--> statement-breakpoint
CREATE INDEX "wearable_inbox_due_at_index" ON "wearable_inbox" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "wearable_links_user_id_index" ON "wearable_links" USING btree ("user_id");