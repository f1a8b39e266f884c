CREATE TABLE "idempotency_keys" (
	"caller_id" text NOT NULL,
	"key" text NOT NULL,
	"user_id" uuid,
	"request_hash" text NOT NULL,
	"reply" json,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_caller_id_key_pk" PRIMARY KEY("caller_id","key")
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"kind" text NOT NULL,
	"time_zone" text
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"hits" integer NOT NULL,
	"resets_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "demo_clock" (
	"only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"ahead_ms" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "demo_inbox" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "demo_inbox_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"recipient" text NOT NULL,
	"channel" text NOT NULL,
	"text" text NOT NULL,
	"code" text,
	"at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "demo_seeds" (
	"part" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "challenges" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"language" text NOT NULL,
	"secret" text,
	"guesses" smallint DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "erasures" (
	"service" text NOT NULL,
	"subject" text NOT NULL,
	CONSTRAINT "erasures_service_subject_pk" PRIMARY KEY("service","subject")
);
--> statement-breakpoint
CREATE TABLE "identity_accounts" (
	"id" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	CONSTRAINT "identity_accounts_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "identity_keys" (
	"kid" text PRIMARY KEY NOT NULL,
	"private_jwk" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "identity_sessions" (
	"refresh_token_hash" text PRIMARY KEY NOT NULL,
	"account_id" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_id" text NOT NULL,
	"email" text NOT NULL,
	"respondent_key" uuid DEFAULT gen_random_uuid() NOT NULL,
	"nickname" text,
	"gender" text DEFAULT 'unstated' NOT NULL,
	"age_band" text,
	"preferred_style" text,
	"station_name" text,
	"station_lat" double precision,
	"station_lon" double precision,
	"language" text DEFAULT 'en' NOT NULL,
	"time_zone" text,
	"push_token" text,
	"cut_interval_days" smallint DEFAULT 30 NOT NULL,
	"reminder_on" boolean DEFAULT false NOT NULL,
	"last_cut_at" timestamp with time zone,
	"reminder_due_on" date,
	"remind_at" timestamp with time zone,
	"reminder_scheduled_for" date,
	"reminded_for" date,
	CONSTRAINT "users_auth_id_unique" UNIQUE("auth_id"),
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "audit_log" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_log_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"at" timestamp with time zone NOT NULL,
	"actor" text NOT NULL,
	"action" text NOT NULL,
	"subject" text NOT NULL,
	"details" jsonb
);
--> statement-breakpoint
CREATE TABLE "cut_model_copies" (
	"model_id" uuid PRIMARY KEY NOT NULL,
	"image" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "cut_models" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"image_key" text NOT NULL,
	"gender" text NOT NULL,
	"length" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"link_secret" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "draw_entries" (
	"month" text NOT NULL,
	"key" uuid DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"first_stamp_at" timestamp with time zone,
	"issued" boolean NOT NULL,
	CONSTRAINT "draw_entries_month_key_pk" PRIMARY KEY("month","key")
);
--> statement-breakpoint
CREATE TABLE "draw_terms" (
	"month" text PRIMARY KEY NOT NULL,
	"details" text NOT NULL,
	"prizes" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "draw_winners" (
	"month" text NOT NULL,
	"place" integer NOT NULL,
	"entry_key" uuid NOT NULL,
	"prize" text NOT NULL,
	CONSTRAINT "draw_winners_month_place_pk" PRIMARY KEY("month","place")
);
--> statement-breakpoint
CREATE TABLE "draws" (
	"month" text PRIMARY KEY NOT NULL,
	"drawn_at" timestamp with time zone NOT NULL,
	"seed" text NOT NULL,
	"terms_from" text NOT NULL,
	"details" text NOT NULL,
	"prizes" jsonb NOT NULL,
	"entries" integer NOT NULL,
	"unissued_entries" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "vouchers" (
	"code" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"month" text NOT NULL,
	"prize" text NOT NULL,
	"redeemed_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "operator_stores" (
	"operator_id" uuid NOT NULL,
	"store_id" uuid NOT NULL,
	CONSTRAINT "operator_stores_operator_id_store_id_pk" PRIMARY KEY("operator_id","store_id")
);
--> statement-breakpoint
CREATE TABLE "operators" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"role" text NOT NULL,
	"invited_at" timestamp with time zone NOT NULL,
	CONSTRAINT "operators_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "push_broadcasts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"audience" text NOT NULL,
	"subject" text NOT NULL,
	"wording" jsonb NOT NULL,
	"route" text,
	"send_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_outbox" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"wording" jsonb NOT NULL,
	"route" text,
	"urgent" boolean DEFAULT false NOT NULL,
	"send_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone,
	"attempts" smallint DEFAULT 0 NOT NULL,
	"failures" smallint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"store_id" uuid NOT NULL,
	"name" text NOT NULL,
	"kind" text NOT NULL,
	"key_hash" text NOT NULL,
	"paired_at" timestamp with time zone NOT NULL,
	"seen_at" timestamp with time zone,
	CONSTRAINT "devices_keyHash_unique" UNIQUE("key_hash")
);
--> statement-breakpoint
CREATE TABLE "line_tickets" (
	"barcode" text PRIMARY KEY NOT NULL,
	"store_id" uuid NOT NULL,
	"day" integer NOT NULL,
	"number" integer NOT NULL,
	"issued_at" timestamp with time zone NOT NULL,
	"steps" jsonb NOT NULL,
	"state" text NOT NULL,
	"ended_at" timestamp with time zone,
	"promise_low" integer,
	"promise_high" integer,
	"check_in_id" uuid,
	"user_id" uuid,
	"kind" text,
	"child_age_band" text,
	"travel_minutes" smallint,
	"told_next" boolean,
	"miss_counts" boolean,
	CONSTRAINT "line_tickets_storeId_day_number_unique" UNIQUE("store_id","day","number")
);
--> statement-breakpoint
CREATE TABLE "lines" (
	"store_id" uuid PRIMARY KEY NOT NULL,
	"version" integer DEFAULT 0 NOT NULL,
	"day" integer DEFAULT 1 NOT NULL,
	"day_started_at" timestamp with time zone,
	"next_number" integer DEFAULT 1 NOT NULL,
	"stylists" smallint NOT NULL,
	"paused" boolean DEFAULT false NOT NULL,
	"contact_at" timestamp with time zone,
	"experience" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "promise_tallies" (
	"store_id" uuid NOT NULL,
	"date" date NOT NULL,
	"early" integer NOT NULL,
	"kept" integer NOT NULL,
	"late" integer NOT NULL,
	CONSTRAINT "promise_tallies_date_store_id_pk" PRIMARY KEY("date","store_id")
);
--> statement-breakpoint
CREATE TABLE "store_ratings" (
	"store_id" uuid PRIMARY KEY NOT NULL,
	"letters" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "survey_periods" (
	"store_id" uuid NOT NULL,
	"first_day" date NOT NULL,
	"last_day" date NOT NULL,
	"answers" integer NOT NULL,
	"totals" integer[] NOT NULL,
	"squares" bigint NOT NULL,
	CONSTRAINT "survey_periods_store_id_last_day_pk" PRIMARY KEY("store_id","last_day")
);
--> statement-breakpoint
CREATE TABLE "survey_standings" (
	"store_id" uuid PRIMARY KEY NOT NULL,
	"answers" integer NOT NULL,
	"totals" integer[] NOT NULL,
	"drop" jsonb
);
--> statement-breakpoint
CREATE TABLE "geocoder_turn" (
	"only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"free_at" timestamp with time zone NOT NULL,
	"blocks_in_a_row" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "station_searches" (
	"query_hash" text PRIMARY KEY NOT NULL,
	"stations" json NOT NULL,
	"stale_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stores" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"code" text NOT NULL,
	"name" text NOT NULL,
	"address" text NOT NULL,
	"address_line2" text DEFAULT '' NOT NULL,
	"locality" text DEFAULT '' NOT NULL,
	"area" text DEFAULT '' NOT NULL,
	"postal_code" text DEFAULT '' NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"time_zone" text NOT NULL,
	"seats" smallint,
	"hours" jsonb DEFAULT '{"weekly":[null,null,null,null,null,null,null],"special":{}}'::jsonb NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "stores_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "answers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"store_id" uuid NOT NULL,
	"day" date NOT NULL,
	"respondent_key" uuid NOT NULL,
	"scores" smallint[] NOT NULL,
	"score_total" smallint NOT NULL,
	"gender" text,
	"age_band" text,
	"style" text,
	"comment" text
);
--> statement-breakpoint
CREATE TABLE "tickets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"store_id" uuid NOT NULL,
	"barcode" text NOT NULL,
	"issued" boolean NOT NULL,
	"child_age_band" text,
	"scanned_at" timestamp with time zone NOT NULL,
	"day" date NOT NULL,
	"previous_cut_at" timestamp with time zone,
	"answered_at" timestamp with time zone,
	"stamp_month" text,
	"expired_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "used_barcodes" (
	"barcode" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "live_waits" (
	"store_id" uuid PRIMARY KEY NOT NULL,
	"waiting" smallint NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"low_minutes" smallint,
	"high_minutes" smallint,
	"check_in" boolean
);
--> statement-breakpoint
CREATE TABLE "wait_samples" (
	"store_id" uuid NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"waiting" smallint NOT NULL,
	CONSTRAINT "wait_samples_store_id_at_pk" PRIMARY KEY("store_id","at")
);
--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "identity_sessions" ADD CONSTRAINT "identity_sessions_account_id_identity_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."identity_accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cut_model_copies" ADD CONSTRAINT "cut_model_copies_model_id_cut_models_id_fk" FOREIGN KEY ("model_id") REFERENCES "public"."cut_models"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "draw_entries" ADD CONSTRAINT "draw_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vouchers" ADD CONSTRAINT "vouchers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "operator_stores" ADD CONSTRAINT "operator_stores_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "operator_stores" ADD CONSTRAINT "operator_stores_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_outbox" ADD CONSTRAINT "push_outbox_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "line_tickets" ADD CONSTRAINT "line_tickets_store_id_lines_store_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."lines"("store_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "line_tickets" ADD CONSTRAINT "line_tickets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lines" ADD CONSTRAINT "lines_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "promise_tallies" ADD CONSTRAINT "promise_tallies_store_id_lines_store_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."lines"("store_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "store_ratings" ADD CONSTRAINT "store_ratings_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "survey_periods" ADD CONSTRAINT "survey_periods_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "survey_standings" ADD CONSTRAINT "survey_standings_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "answers" ADD CONSTRAINT "answers_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "live_waits" ADD CONSTRAINT "live_waits_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "idempotency_keys_user_id_index" ON "idempotency_keys" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "demo_inbox_recipient_index" ON "demo_inbox" USING btree ("recipient");--> statement-breakpoint
CREATE INDEX "challenges_email_index" ON "challenges" USING btree ("email");--> statement-breakpoint
CREATE INDEX "identity_sessions_account_id_index" ON "identity_sessions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "users_remind_at_index" ON "users" USING btree ("remind_at") WHERE "users"."remind_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "users_push_token_index" ON "users" USING btree ("push_token") WHERE "users"."push_token" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "draw_entries_user_id_month_index" ON "draw_entries" USING btree ("user_id","month");--> statement-breakpoint
CREATE UNIQUE INDEX "vouchers_user_id_month_index" ON "vouchers" USING btree ("user_id","month");--> statement-breakpoint
CREATE INDEX "vouchers_month_index" ON "vouchers" USING btree ("month");--> statement-breakpoint
CREATE INDEX "push_outbox_urgent_send_at_index" ON "push_outbox" USING btree ("urgent","send_at");--> statement-breakpoint
CREATE INDEX "push_outbox_user_id_index" ON "push_outbox" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "devices_store_id_kind_index" ON "devices" USING btree ("store_id","kind");--> statement-breakpoint
CREATE INDEX "line_tickets_user_id_issued_at_index" ON "line_tickets" USING btree ("user_id","issued_at") WHERE user_id is not null;--> statement-breakpoint
CREATE INDEX "answers_store_id_day_index" ON "answers" USING btree ("store_id","day");--> statement-breakpoint
CREATE INDEX "answers_respondent_key_index" ON "answers" USING btree ("respondent_key");--> statement-breakpoint
CREATE INDEX "tickets_user_id_day_index" ON "tickets" USING btree ("user_id","day");--> statement-breakpoint
CREATE INDEX "tickets_scanned_at_index" ON "tickets" USING btree ("scanned_at") WHERE answered_at is null and expired_at is null;