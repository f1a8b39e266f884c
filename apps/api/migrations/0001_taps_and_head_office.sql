ALTER TABLE "stores" ALTER COLUMN "lat" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "stores" ALTER COLUMN "lon" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "stores" ADD COLUMN "name_translations" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "stores" ADD COLUMN "phone" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "stores" ADD COLUMN "website" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "stores" ADD COLUMN "times_edited_at" timestamp with time zone;--> statement-breakpoint
CREATE TABLE "chain" (
	"only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"settings" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"logo" "bytea",
	"logo_hash" text
);
--> statement-breakpoint
ALTER TABLE "audit_log" ADD COLUMN "store_codes" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "audit_log" ADD COLUMN "changes" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
CREATE TABLE "legal_texts" (
	"page" text NOT NULL,
	"language" text NOT NULL,
	"text" text NOT NULL,
	"reviewed_at" timestamp with time zone NOT NULL,
	CONSTRAINT "legal_texts_page_language_pk" PRIMARY KEY("page","language")
);
--> statement-breakpoint
CREATE TABLE "price_lists" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"store_id" uuid,
	"prices" jsonb NOT NULL,
	CONSTRAINT "price_lists_store_id_unique" UNIQUE NULLS NOT DISTINCT("store_id")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"store_id" uuid NOT NULL,
	"text" text NOT NULL,
	"sent_at" timestamp with time zone NOT NULL,
	"dealt_with_at" timestamp with time zone,
	"dealt_with_by" text
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"text" text NOT NULL,
	"text_translations" jsonb NOT NULL,
	"store_codes" text[],
	"starts_at" timestamp with time zone NOT NULL,
	"ends_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "price_lists" ADD CONSTRAINT "price_lists_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "messages_user_id_index" ON "messages" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "messages_sent_at_index" ON "messages" USING btree ("sent_at") WHERE "messages"."dealt_with_at" is null;--> statement-breakpoint
CREATE INDEX "messages_dealt_with_at_index" ON "messages" USING btree ("dealt_with_at");--> statement-breakpoint
UPDATE "audit_log" SET "store_codes" = ARRAY(SELECT "code" FROM "stores" WHERE "code" = ANY(regexp_split_to_array("subject", ',? ')) ORDER BY "code")
WHERE split_part("action", '.', 1) IN ('store', 'stores', 'wait', 'waits', 'device');--> statement-breakpoint
CREATE TABLE "clock_watch" (
	"only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"trusted_at" timestamp with time zone NOT NULL,
	"leap_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "job_runs" (
	"name" text PRIMARY KEY NOT NULL,
	"due_at" timestamp with time zone NOT NULL,
	"failed" boolean DEFAULT false NOT NULL
);--> statement-breakpoint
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
ALTER TABLE "users" ADD CONSTRAINT "users_unsubscribe_key_unique" UNIQUE("unsubscribe_key");--> statement-breakpoint
ALTER TABLE "push_outbox" DROP COLUMN "urgent";--> statement-breakpoint
ALTER TABLE "devices" ADD COLUMN "paired_by" text;--> statement-breakpoint
UPDATE "devices" SET "paired_by" = (
	SELECT a."actor" FROM "audit_log" a JOIN "stores" s ON s."code" = a."subject"
	WHERE a."action" = 'device.pair' AND s."id" = "devices"."store_id"
		AND a."at" BETWEEN "devices"."paired_at" AND "devices"."paired_at" + interval '10 seconds'
	ORDER BY a."at" LIMIT 1);--> statement-breakpoint
ALTER TABLE "lines" ADD COLUMN "changed_at" timestamp with time zone, ADD COLUMN "date" date,
	ADD COLUMN "day_ends_at" timestamp with time zone, ADD COLUMN "last_numbers" jsonb, ADD COLUMN "series" jsonb,
	ADD COLUMN "issuing" boolean DEFAULT false NOT NULL, ADD COLUMN "closure" jsonb, ADD COLUMN "presses" jsonb;--> statement-breakpoint
ALTER TABLE "line_tickets" ADD COLUMN "date" date, ADD COLUMN "day_ends_at" timestamp with time zone,
	ADD COLUMN "party" integer, ADD COLUMN "taps" jsonb, ADD COLUMN "told" jsonb,
	ADD COLUMN "watched" boolean DEFAULT false NOT NULL, ADD COLUMN "due_at" timestamp with time zone,
	ADD COLUMN "booked" boolean DEFAULT false NOT NULL, ADD COLUMN "replaced" boolean DEFAULT false NOT NULL,
	ADD COLUMN "excused" boolean DEFAULT false NOT NULL, ADD COLUMN "ending" text,
	ADD COLUMN "turn_at" timestamp with time zone, ADD COLUMN "started_at" timestamp with time zone,
	ADD COLUMN "finished_at" timestamp with time zone, ADD COLUMN "chair" smallint,
	ADD COLUMN "changed_version" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
-- Each day of each line gets its date and its end: an hour after closing, or 04:00 at a store that does not close.
CREATE TABLE "line_days" AS
WITH "begun" AS (
	SELECT l."store_id", l."day", l."day_started_at" AS "started_at", NULL::timestamptz AS "last_ended_at"
	FROM "lines" l WHERE l."day_started_at" IS NOT NULL
	UNION ALL
	SELECT t."store_id", t."day", min(t."issued_at"), max(t."ended_at")
	FROM "line_tickets" t JOIN "lines" l USING ("store_id")
	WHERE t."day" <> l."day" OR l."day_started_at" IS NULL GROUP BY t."store_id", t."day"
)
SELECT b."store_id", b."day", e."date",
	-- The hours may have changed since a past day. What its end cancelled or finished ended on a whole minute.
	CASE WHEN b."last_ended_at" = date_trunc('minute', b."last_ended_at") THEN b."last_ended_at"
		ELSE greatest(e."ends_at", b."last_ended_at" + interval '1 second') END AS "ends_at"
FROM "begun" b JOIN "stores" s ON s."id" = b."store_id", LATERAL (
	SELECT d."date", m."ends_at"
	FROM generate_series(-1, 1) AS n,
		LATERAL (SELECT (b."started_at" AT TIME ZONE s."time_zone")::date + n AS "date") d,
		LATERAL (SELECT coalesce(s."hours" -> 'special' -> to_char(d."date", 'YYYY-MM-DD'),
			s."hours" -> 'weekly' -> (extract(isodow FROM d."date")::int - 1)) -> -1 AS "period") p,
		LATERAL (SELECT (d."date" + interval '1 minute' * CASE
			WHEN p."period" ->> 'closes' IS NULL OR (p."period" ->> 'closes')::int - (p."period" ->> 'opens')::int = 1440 THEN 1680
			ELSE (p."period" ->> 'closes')::int + 60 END) AT TIME ZONE s."time_zone" AS "ends_at") m
	WHERE m."ends_at" > b."started_at" ORDER BY n LIMIT 1
) e;--> statement-breakpoint
UPDATE "lines" l SET "changed_at" = 'epoch', "series" = '[]', "presses" = '[]',
	"last_numbers" = CASE WHEN "next_number" > 1 THEN jsonb_build_object('0', "next_number" - 1) ELSE '{}' END,
	"issuing" = EXISTS (SELECT FROM "devices" d WHERE d."store_id" = l."store_id" AND d."kind" IN ('counter', 'kiosk')),
	"date" = '2000-01-01', "day_ends_at" = '2000-01-02T00:00:00Z';--> statement-breakpoint
UPDATE "lines" l SET "date" = d."date", "day_ends_at" = d."ends_at"
FROM "line_days" d WHERE d."store_id" = l."store_id" AND d."day" = l."day";--> statement-breakpoint
-- A miss is now worked out from its hold, so it is no tap.
UPDATE "line_tickets" t SET "date" = d."date", "day_ends_at" = d."ends_at",
	"taps" = (
		SELECT coalesce(jsonb_agg(s.step || jsonb_build_object('id', s.n::text, 'seen', s.n - 1, 'device', NULL) ORDER BY s.n), '[]')
		FROM jsonb_array_elements(t."steps") WITH ORDINALITY AS s(step, n) WHERE s.step ->> 'step' <> 'miss'),
	"told" = CASE WHEN t."told_next" THEN '["leave", "next"]' WHEN t."check_in_id" IS NULL THEN '[]' ELSE '["leave"]' END::jsonb,
	"due_at" = t."issued_at" + interval '1 minute' * t."travel_minutes",
	"excused" = t."state" = 'missed' AND t."miss_counts" IS FALSE,
	"ending" = CASE WHEN t."state" <> 'cancelled' THEN NULL WHEN t."ended_at" >= d."ends_at" THEN 'day_ended'
		WHEN t."steps" -> -1 ->> 'step' = 'remove' THEN 'removed' ELSE 'gave_up' END,
	"turn_at" = CASE WHEN t."steps" -> 0 ->> 'step' IN ('call', 'absent', 'start')
		THEN to_timestamp((t."steps" -> 0 ->> 'atMs')::numeric / 1000) END,
	"started_at" = (
		SELECT to_timestamp((step ->> 'atMs')::numeric / 1000) FROM jsonb_array_elements(t."steps") AS step
		WHERE step ->> 'step' = 'start' LIMIT 1),
	"finished_at" = CASE WHEN t."state" = 'done' AND t."ended_at" < d."ends_at" THEN t."ended_at" END
FROM "line_days" d WHERE d."store_id" = t."store_id" AND d."day" = t."day";--> statement-breakpoint
UPDATE "line_tickets" t SET "party" = p."first"
FROM (
	SELECT "check_in_id", min("number") AS "first" FROM "line_tickets" GROUP BY "check_in_id" HAVING count(*) > 1
) p WHERE p."check_in_id" = t."check_in_id";--> statement-breakpoint
DROP TABLE "line_days";--> statement-breakpoint
ALTER TABLE "lines" ALTER COLUMN "changed_at" SET NOT NULL, ALTER COLUMN "date" SET NOT NULL,
	ALTER COLUMN "day_ends_at" SET NOT NULL, ALTER COLUMN "last_numbers" SET NOT NULL,
	ALTER COLUMN "series" SET NOT NULL, ALTER COLUMN "presses" SET NOT NULL,
	DROP COLUMN "day_started_at", DROP COLUMN "next_number";--> statement-breakpoint
ALTER TABLE "line_tickets" ALTER COLUMN "date" SET NOT NULL, ALTER COLUMN "day_ends_at" SET NOT NULL,
	ALTER COLUMN "taps" SET NOT NULL, ALTER COLUMN "told" SET NOT NULL,
	DROP CONSTRAINT "line_tickets_storeId_day_number_unique",
	DROP COLUMN "steps", DROP COLUMN "told_next", DROP COLUMN "miss_counts";--> statement-breakpoint
DROP TABLE "promise_tallies";--> statement-breakpoint
CREATE TABLE "bookings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"store_id" uuid NOT NULL,
	"arrive_at" timestamp with time zone NOT NULL,
	"occupants" jsonb NOT NULL,
	"travel_minutes" smallint NOT NULL,
	"made_at" timestamp with time zone NOT NULL,
	"told_to_leave" boolean DEFAULT false NOT NULL,
	"outcome" text
);--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "bookings_store_id_arrive_at_index" ON "bookings" USING btree ("store_id","arrive_at");--> statement-breakpoint
CREATE INDEX "bookings_user_id_index" ON "bookings" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "bookings_coming_index" ON "bookings" USING btree ("arrive_at") WHERE outcome is null;--> statement-breakpoint
CREATE INDEX "line_tickets_store_id_date_number_index" ON "line_tickets" USING btree ("store_id","date","number");--> statement-breakpoint
CREATE INDEX "line_tickets_store_id_ended_at_index" ON "line_tickets" USING btree ("store_id","ended_at");--> statement-breakpoint
CREATE INDEX "line_tickets_store_id_changed_version_index" ON "line_tickets" USING btree ("store_id","changed_version");--> statement-breakpoint
CREATE TABLE "report_chain_days" (
	"date" date PRIMARY KEY NOT NULL,
	"tally" json NOT NULL,
	"hours" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "report_days" (
	"store_id" uuid NOT NULL,
	"date" date NOT NULL,
	"tally" json NOT NULL,
	"tally_so_far" json NOT NULL,
	"hours" json NOT NULL,
	"workload" json,
	CONSTRAINT "report_days_store_id_date_pk" PRIMARY KEY("store_id","date")
);
--> statement-breakpoint
CREATE TABLE "report_marks" (
	"store_id" uuid PRIMARY KEY NOT NULL,
	"line_version" integer NOT NULL,
	"date" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "weekly_mails" (
	"operator_id" uuid PRIMARY KEY NOT NULL,
	"language" text NOT NULL,
	"sent_on" date NOT NULL
);
--> statement-breakpoint
ALTER TABLE "report_days" ADD CONSTRAINT "report_days_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_marks" ADD CONSTRAINT "report_marks_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "weekly_mails" ADD CONSTRAINT "weekly_mails_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
-- A store keeps the cut times and the reach of its ranges that it had learnt.
UPDATE "lines" SET "experience" = jsonb_build_object(
	'turns', '[]'::jsonb,
	'totals', (
		SELECT jsonb_build_object(
			'queuedTurns', 0, 'queuedMinutes', 0, 'stylistMinutes', 0,
			'cuts', count(*), 'cutMinutes', coalesce(sum(seconds::float8 / 60), 0), 'cutMinutesSquared', coalesce(sum((seconds::float8 / 60) ^ 2), 0),
			'openEnds', 0, 'promptEnds', 0, 'lateEnds', 0
		)
		FROM jsonb_array_elements_text("experience" -> 'cutSeconds') AS seconds
	),
	'reachBelow', "experience" -> 'reachBelow',
	'reachAbove', "experience" -> 'reachAbove'
) WHERE "experience" -> 'cutSeconds' IS NOT NULL;
--> statement-breakpoint
UPDATE "tickets" t SET "withdrawn_at" = coalesce(p."ended_at", t."scanned_at") FROM "line_tickets" p
WHERE p."barcode" = t."barcode" AND t."answered_at" IS NULL AND (p."state" = 'missed' OR p."ending" IN ('removed', 'gave_up'));
--> statement-breakpoint
INSERT INTO "clock_watch" ("trusted_at") SELECT max("at") FROM (
	SELECT max("at") AS "at" FROM "audit_log" UNION ALL SELECT max("scanned_at") FROM "tickets"
	UNION ALL SELECT max("updated_at") FROM "live_waits") AS seen
HAVING max("at") IS NOT NULL;
