CREATE TABLE "chain" (
	"only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"settings" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"logo" "bytea",
	"logo_hash" text
);
--> statement-breakpoint
ALTER TABLE "audit_log" ADD COLUMN "store_codes" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "audit_log" ADD COLUMN "changes" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
UPDATE "audit_log" SET "store_codes" = ARRAY(SELECT "code" FROM "stores" WHERE "code" = ANY(string_to_array("subject", ', ')) ORDER BY "code")
WHERE split_part("action", '.', 1) IN ('store', 'stores', 'wait', 'waits', 'device');
