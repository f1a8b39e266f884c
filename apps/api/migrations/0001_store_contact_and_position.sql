ALTER TABLE "stores" ALTER COLUMN "lat" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "stores" ALTER COLUMN "lon" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "stores" ADD COLUMN "name_translations" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "stores" ADD COLUMN "phone" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "stores" ADD COLUMN "website" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "stores" ADD COLUMN "times_edited_at" timestamp with time zone;