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
UPDATE "audit_log" SET "store_codes" = ARRAY(SELECT "code" FROM "stores" WHERE "code" = ANY(string_to_array("subject", ' ')) ORDER BY "code")
WHERE "action" IN ('stores.import', 'waits.import') AND "store_codes" = '{}';
