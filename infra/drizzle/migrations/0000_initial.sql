CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "accounts_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"owner_id" uuid PRIMARY KEY NOT NULL,
	"plan" text NOT NULL,
	"status" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"store" text,
	"store_subscription_id" text,
	CONSTRAINT "subscriptions_store_unique" UNIQUE("store","store_subscription_id")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"role" text NOT NULL,
	"display_name" text NOT NULL,
	"language" text NOT NULL,
	"theme" text NOT NULL,
	"time_zone" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"trial_ends_at" timestamp (3) with time zone,
	"push_token" text
);
--> statement-breakpoint
CREATE TABLE "email_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "oauth_identities" (
	"provider" text NOT NULL,
	"subject" text NOT NULL,
	"account_id" uuid NOT NULL,
	"client_id" text NOT NULL,
	"refresh_token" text,
	CONSTRAINT "oauth_identities_provider_subject_pk" PRIMARY KEY("provider","subject")
);
--> statement-breakpoint
CREATE TABLE "oauth_nonces" (
	"nonce_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"subject" text NOT NULL,
	"name" text NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "rate_limits_subject_name_pk" PRIMARY KEY("subject","name")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "coaching_records" (
	"link_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "coaching_records_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"partner_id" uuid NOT NULL,
	"suggestion_id" text NOT NULL,
	"date" date NOT NULL,
	"done_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "coaching_records_link_id_id_pk" PRIMARY KEY("link_id","id")
);
--> statement-breakpoint
CREATE TABLE "links" (
	"id" uuid PRIMARY KEY NOT NULL,
	"tracker_id" uuid NOT NULL,
	"partner_id" uuid,
	"status" text NOT NULL,
	"code" text,
	"code_expires_at" timestamp (3) with time zone NOT NULL,
	"linked_at" date,
	CONSTRAINT "links_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"link_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "messages_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"sender_id" uuid NOT NULL,
	"text" text NOT NULL,
	"opener_id" text,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"is_read" boolean NOT NULL,
	CONSTRAINT "messages_link_id_id_pk" PRIMARY KEY("link_id","id")
);
--> statement-breakpoint
CREATE TABLE "partner_notes" (
	"partner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"date" date NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "partner_notes_partner_id_id_pk" PRIMARY KEY("partner_id","id")
);
--> statement-breakpoint
CREATE TABLE "shared_days" (
	"tracker_id" uuid PRIMARY KEY NOT NULL,
	"date" date NOT NULL,
	"fields" json
);
--> statement-breakpoint
CREATE TABLE "anniversaries" (
	"tracker_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"month" integer NOT NULL,
	"day" integer NOT NULL,
	"title" text NOT NULL,
	CONSTRAINT "anniversaries_tracker_id_id_pk" PRIMARY KEY("tracker_id","id")
);
--> statement-breakpoint
CREATE TABLE "day_logs" (
	"tracker_id" uuid NOT NULL,
	"date" date NOT NULL,
	"revision" integer NOT NULL,
	"period_flag" text NOT NULL,
	"is_one_day_period" boolean NOT NULL,
	"symptoms" jsonb NOT NULL,
	"other_fields" jsonb NOT NULL,
	"edit_times" jsonb NOT NULL,
	CONSTRAINT "day_logs_tracker_id_date_pk" PRIMARY KEY("tracker_id","date")
);
--> statement-breakpoint
CREATE TABLE "pattern_alerts" (
	"tracker_id" uuid NOT NULL,
	"symptom_id" text NOT NULL,
	"severity" text NOT NULL,
	"cycle_day" integer NOT NULL,
	"cycles_matched" integer NOT NULL,
	"expected_date" date,
	CONSTRAINT "pattern_alerts_tracker_id_symptom_id_cycle_day_pk" PRIMARY KEY("tracker_id","symptom_id","cycle_day")
);
--> statement-breakpoint
CREATE TABLE "trackers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"revision" integer NOT NULL,
	"records_epoch" integer NOT NULL,
	"records_deleted_at" timestamp (3) with time zone,
	"cycle_settings" jsonb NOT NULL,
	"cycle_settings_edit_times" jsonb NOT NULL,
	"sharing_settings" jsonb NOT NULL,
	"linked_at" date
);
--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_id_accounts_id_fk" FOREIGN KEY ("id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "oauth_identities" ADD CONSTRAINT "oauth_identities_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coaching_records" ADD CONSTRAINT "coaching_records_link_id_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "links" ADD CONSTRAINT "links_tracker_id_trackers_id_fk" FOREIGN KEY ("tracker_id") REFERENCES "public"."trackers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "links" ADD CONSTRAINT "links_partner_id_users_id_fk" FOREIGN KEY ("partner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_link_id_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "partner_notes" ADD CONSTRAINT "partner_notes_partner_id_users_id_fk" FOREIGN KEY ("partner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shared_days" ADD CONSTRAINT "shared_days_tracker_id_trackers_id_fk" FOREIGN KEY ("tracker_id") REFERENCES "public"."trackers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "anniversaries" ADD CONSTRAINT "anniversaries_tracker_id_trackers_id_fk" FOREIGN KEY ("tracker_id") REFERENCES "public"."trackers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "day_logs" ADD CONSTRAINT "day_logs_tracker_id_trackers_id_fk" FOREIGN KEY ("tracker_id") REFERENCES "public"."trackers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pattern_alerts" ADD CONSTRAINT "pattern_alerts_tracker_id_trackers_id_fk" FOREIGN KEY ("tracker_id") REFERENCES "public"."trackers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trackers" ADD CONSTRAINT "trackers_id_users_id_fk" FOREIGN KEY ("id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "oauth_identities_account_id_index" ON "oauth_identities" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "sessions_account_id_index" ON "sessions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "coaching_records_link_id_sequence_index" ON "coaching_records" USING btree ("link_id","sequence");--> statement-breakpoint
CREATE INDEX "links_tracker_id_index" ON "links" USING btree ("tracker_id");--> statement-breakpoint
CREATE INDEX "links_partner_id_index" ON "links" USING btree ("partner_id");--> statement-breakpoint
CREATE UNIQUE INDEX "links_open_tracker_index" ON "links" USING btree ("tracker_id") WHERE "links"."status" <> 'unlinked';--> statement-breakpoint
CREATE UNIQUE INDEX "links_active_partner_index" ON "links" USING btree ("partner_id") WHERE "links"."status" = 'active';--> statement-breakpoint
CREATE INDEX "messages_link_id_sequence_index" ON "messages" USING btree ("link_id","sequence");--> statement-breakpoint
CREATE INDEX "messages_unread_index" ON "messages" USING btree ("link_id") WHERE not "messages"."is_read";--> statement-breakpoint
CREATE INDEX "day_logs_tracker_id_revision_index" ON "day_logs" USING btree ("tracker_id","revision");--> statement-breakpoint
CREATE INDEX "day_logs_history_index" ON "day_logs" USING btree ("tracker_id","date","period_flag","is_one_day_period","symptoms") WHERE ("day_logs"."period_flag" <> 'none' or "day_logs"."symptoms" @? '$.* ? (@ != "mild")');