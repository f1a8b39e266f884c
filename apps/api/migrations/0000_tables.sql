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
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_id" text NOT NULL,
	"email" text NOT NULL,
	CONSTRAINT "users_authId_unique" UNIQUE("auth_id"),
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
CREATE TABLE "stores" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"code" text NOT NULL,
	"name" text NOT NULL,
	"address" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"time_zone" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "stores_code_unique" UNIQUE("code")
);
--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "line_tickets" ADD CONSTRAINT "line_tickets_store_id_lines_store_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."lines"("store_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "line_tickets" ADD CONSTRAINT "line_tickets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lines" ADD CONSTRAINT "lines_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "promise_tallies" ADD CONSTRAINT "promise_tallies_store_id_lines_store_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."lines"("store_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "idempotency_keys_user_id_index" ON "idempotency_keys" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "demo_inbox_recipient_index" ON "demo_inbox" USING btree ("recipient");--> statement-breakpoint
CREATE INDEX "devices_store_id_kind_index" ON "devices" USING btree ("store_id","kind");--> statement-breakpoint
CREATE INDEX "line_tickets_user_id_issued_at_index" ON "line_tickets" USING btree ("user_id","issued_at") WHERE user_id is not null;