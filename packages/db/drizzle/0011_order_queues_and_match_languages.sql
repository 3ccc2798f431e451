DROP INDEX "queue_entry_ready";--> statement-breakpoint
ALTER TABLE "attempt" ADD COLUMN "language" text;--> statement-breakpoint
ALTER TABLE "phone_assignment" ADD COLUMN "order_by" jsonb;--> statement-breakpoint
ALTER TABLE "phone_assignment" ADD COLUMN "order_slot" integer;--> statement-breakpoint
ALTER TABLE "phone_assignment" ADD COLUMN "first_list_id" uuid;--> statement-breakpoint
ALTER TABLE "phone_assignment" ADD COLUMN "order_version" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "phone_assignment" ADD COLUMN "leave_out" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "phone_assignment" ADD COLUMN "only_assignees" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "phone_assignment" ADD COLUMN "follow_list" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "phone_assignment" ADD COLUMN "follow_after" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "phone_assignment" ADD COLUMN "followed_version" bigint;--> statement-breakpoint
ALTER TABLE "phone_assignment" ADD COLUMN "phone_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "phone_assignment" ADD COLUMN "languages" text[] DEFAULT '{en}' NOT NULL;--> statement-breakpoint
ALTER TABLE "phone_caller" ADD COLUMN "languages" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "phone_hold" ADD COLUMN "order_version" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "phone_hold" ADD COLUMN "drawn_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "queue_entry" ADD COLUMN "on_first_list" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "queue_entry" ADD COLUMN "tier" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "queue_entry" ADD COLUMN "sort_value" double precision DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "queue_entry" ADD COLUMN "language" text DEFAULT 'en' NOT NULL;--> statement-breakpoint
ALTER TABLE "queue_entry" ADD COLUMN "needs_speaker" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "queue_entry" ADD COLUMN "has_phone" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "member" ADD COLUMN "languages" text[];--> statement-breakpoint
CREATE INDEX "phone_caller_speaker" ON "phone_caller" USING btree ("campaign_id","assignment_id") WHERE languages <> '{}';--> statement-breakpoint
CREATE INDEX "queue_entry_ready" ON "queue_entry" USING btree ("assignment_id","time_zone","language","needs_speaker","tier","sort_value","priority","voter_ordinal") WHERE finished is null and wakes_at is null;--> statement-breakpoint
UPDATE "queue_entry" SET "tier" = -1073741824 WHERE "call_back_by" IS NOT NULL;--> statement-breakpoint
UPDATE "queue_entry" SET "has_phone" = false WHERE "phone" IS NULL AND "finished" <> 'bad_number' AND NOT "attempted";--> statement-breakpoint
UPDATE "phone_assignment" a SET "phone_count" = "voter_count" - (
	SELECT count(*) FROM "queue_entry" WHERE "campaign_id" = a."campaign_id" AND "assignment_id" = a."id" AND NOT "has_phone");
