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
