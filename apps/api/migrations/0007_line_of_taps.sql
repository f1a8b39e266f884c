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
CREATE INDEX "line_tickets_store_id_changed_version_index" ON "line_tickets" USING btree ("store_id","changed_version");
