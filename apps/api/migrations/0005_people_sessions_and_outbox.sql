CREATE TABLE "web_push_keys" (
	"only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"public_key" text NOT NULL,
	"private_key" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "access_tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"refresh_token_hash" text NOT NULL,
	"role_epoch" integer DEFAULT 0 NOT NULL,
	"used_at" timestamp with time zone NOT NULL,
	"ended_at" timestamp with time zone,
	CONSTRAINT "sessions_refresh_token_hash_unique" UNIQUE("refresh_token_hash")
);
--> statement-breakpoint
CREATE TABLE "web_push_subscriptions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"endpoint" text NOT NULL,
	"keys" jsonb NOT NULL,
	"session_id" uuid,
	"barcode" text,
	"language" text,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "web_push_subscriptions_session_id_unique" UNIQUE("session_id"),
	CONSTRAINT "web_push_subscriptions_endpoint_barcode_unique" UNIQUE NULLS NOT DISTINCT("endpoint","barcode")
);
--> statement-breakpoint
DROP INDEX "challenges_email_index";--> statement-breakpoint
DROP INDEX "push_outbox_urgent_send_at_index";--> statement-breakpoint
DROP INDEX "answers_respondent_key_index";--> statement-breakpoint
ALTER TABLE "push_outbox" ALTER COLUMN "user_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "push_outbox" ALTER COLUMN "wording" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "challenges" ADD COLUMN "mailbox" text;--> statement-breakpoint
ALTER TABLE "challenges" ADD COLUMN "client" text;--> statement-breakpoint
ALTER TABLE "erasures" ADD COLUMN "grace_until" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "mailbox" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "person_key" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "unsubscribe_key" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "role_epoch" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "push_token_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "favourite_stores" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "last_visited_store" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "last_opened_result" text;--> statement-breakpoint
ALTER TABLE "draw_entries" ADD COLUMN "duplicate" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "draw_terms" ADD COLUMN "details_translations" jsonb;--> statement-breakpoint
ALTER TABLE "draws" ADD COLUMN "details_translations" jsonb;--> statement-breakpoint
ALTER TABLE "vouchers" ADD COLUMN "redeemed_store_id" uuid;--> statement-breakpoint
ALTER TABLE "operators" ADD COLUMN "mailbox" text;--> statement-breakpoint
ALTER TABLE "push_outbox" ADD COLUMN "barcode" text;--> statement-breakpoint
ALTER TABLE "push_outbox" ADD COLUMN "tag" text;--> statement-breakpoint
ALTER TABLE "push_outbox" ADD COLUMN "browsers_only" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "push_outbox" ADD COLUMN "mail" jsonb;--> statement-breakpoint
ALTER TABLE "push_outbox" ADD COLUMN "lane" text DEFAULT 'ordinary' NOT NULL;--> statement-breakpoint
ALTER TABLE "push_outbox" ADD COLUMN "bulk" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "push_outbox" ADD COLUMN "reached" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "answers" ADD COLUMN "person_key" uuid;--> statement-breakpoint
ALTER TABLE "answers" ADD COLUMN "counted" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "answers" ADD COLUMN "by_operator" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "tickets" ADD COLUMN "from_check_in" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "tickets" ADD COLUMN "withdrawn_at" timestamp with time zone;--> statement-breakpoint
CREATE FUNCTION pg_temp.mailbox_of(email text) RETURNS text LANGUAGE sql IMMUTABLE AS $$
	SELECT CASE WHEN domain IN ('gmail.com', 'googlemail.com') THEN replace(name, '.', '') || '@gmail.com' ELSE name || '@' || domain END
	FROM (SELECT regexp_replace(split_part(lower(email), '@', 1), '(?<=.)\+.*', '') AS name, split_part(lower(email), '@', 2) AS domain) parts
$$;
--> statement-breakpoint
UPDATE "challenges" SET "mailbox" = pg_temp.mailbox_of("email"), "client" = '';
--> statement-breakpoint
UPDATE "operators" SET "mailbox" = pg_temp.mailbox_of("email");
--> statement-breakpoint
UPDATE "users" SET "mailbox" = person.mailbox, "person_key" = person.key, "last_visited_store" = (
	SELECT "code" FROM "tickets" JOIN "stores" ON "stores"."id" = "store_id" WHERE "user_id" = "users"."id" ORDER BY "scanned_at" DESC LIMIT 1
), "last_opened_result" = (SELECT max("month") FROM "vouchers" WHERE "user_id" = "users"."id" AND "redeemed_at" IS NOT NULL)
FROM (
	SELECT "id", pg_temp.mailbox_of("email") AS mailbox, first_value("respondent_key") OVER (PARTITION BY pg_temp.mailbox_of("email") ORDER BY "id") AS key FROM "users"
) person WHERE person."id" = "users"."id";
--> statement-breakpoint
DROP FUNCTION pg_temp.mailbox_of;
--> statement-breakpoint
-- The sessions of someone whose role was taken away must not come back with a new invitation.
UPDATE "users" SET "role_epoch" = 1
WHERE "email" IN (SELECT "subject" FROM "audit_log" WHERE "action" = 'operator.remove') AND "email" NOT IN (SELECT "email" FROM "operators");
--> statement-breakpoint
-- A deleted account's answers stay one person's, under their own key.
UPDATE "answers" SET "person_key" = known.person_key, "by_operator" = known.by_operator, "counted" = known.nth <= 3
FROM (
	SELECT a."id", coalesce(u."person_key", a."respondent_key") AS person_key, coalesce(u."mailbox" IN (SELECT "mailbox" FROM "operators"), false) AS by_operator,
		row_number() OVER (PARTITION BY coalesce(u."person_key", a."respondent_key"), a."store_id", to_char(a."day", 'YYYY-MM') ORDER BY a."day", a."id") AS nth
	FROM "answers" a LEFT JOIN "users" u USING ("respondent_key")
) known WHERE known."id" = "answers"."id";
--> statement-breakpoint
-- Draws already held do not change.
UPDATE "draw_entries" SET "duplicate" = true
FROM (
	SELECT e."month", e."key", row_number() OVER (PARTITION BY u."person_key", e."month" ORDER BY e."issued" DESC, e."first_stamp_at", e."key") AS nth
	FROM "draw_entries" e JOIN "users" u ON u."id" = e."user_id" WHERE e."month" NOT IN (SELECT "month" FROM "draws")
) ranked WHERE ranked.nth > 1 AND (ranked."month", ranked."key") = ("draw_entries"."month", "draw_entries"."key");
--> statement-breakpoint
UPDATE "push_outbox" SET "lane" = 'urgent' WHERE "urgent";
--> statement-breakpoint
-- Earlier backups hold this key. Refresh tokens do not depend on it, so nobody is signed out.
DELETE FROM "identity_keys";
--> statement-breakpoint
ALTER TABLE "challenges" ALTER COLUMN "mailbox" SET NOT NULL, ALTER COLUMN "client" SET NOT NULL;
--> statement-breakpoint
ALTER TABLE "operators" ALTER COLUMN "mailbox" SET NOT NULL;
--> statement-breakpoint
ALTER TABLE "users" ALTER COLUMN "mailbox" SET NOT NULL;
--> statement-breakpoint
ALTER TABLE "answers" ALTER COLUMN "person_key" SET NOT NULL;
--> statement-breakpoint
ALTER TABLE "access_tokens" ADD CONSTRAINT "access_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "web_push_subscriptions" ADD CONSTRAINT "web_push_subscriptions_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "access_tokens_session_id_index" ON "access_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "web_push_subscriptions_barcode_index" ON "web_push_subscriptions" USING btree ("barcode");--> statement-breakpoint
ALTER TABLE "vouchers" ADD CONSTRAINT "vouchers_redeemed_store_id_stores_id_fk" FOREIGN KEY ("redeemed_store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "challenges_mailbox_index" ON "challenges" USING btree ("mailbox");--> statement-breakpoint
CREATE INDEX "challenges_client_index" ON "challenges" USING btree ("client");--> statement-breakpoint
CREATE INDEX "users_mailbox_index" ON "users" USING btree ("mailbox");--> statement-breakpoint
CREATE INDEX "users_person_key_index" ON "users" USING btree ("person_key");--> statement-breakpoint
CREATE INDEX "operators_mailbox_index" ON "operators" USING btree ("mailbox");--> statement-breakpoint
CREATE INDEX "push_outbox_lane_bulk_send_at_index" ON "push_outbox" USING btree ("lane","bulk","send_at");--> statement-breakpoint
CREATE INDEX "push_outbox_tag_index" ON "push_outbox" USING btree ("tag") WHERE "push_outbox"."tag" is not null;--> statement-breakpoint
CREATE INDEX "answers_person_key_index" ON "answers" USING btree ("person_key");--> statement-breakpoint
CREATE INDEX "tickets_barcode_index" ON "tickets" USING btree ("barcode") WHERE answered_at is null;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_unsubscribe_key_unique" UNIQUE("unsubscribe_key");