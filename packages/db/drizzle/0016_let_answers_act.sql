DROP INDEX "attempt_follow_up";--> statement-breakpoint
ALTER TABLE "follow_up" DROP CONSTRAINT "follow_up_campaign_id_call_id_pk";--> statement-breakpoint
ALTER TABLE "attempt" ADD COLUMN "effects" jsonb;--> statement-breakpoint
ALTER TABLE "attempt" ADD COLUMN "corrected_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "follow_up" ADD COLUMN "id" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "follow_up" ADD COLUMN "title" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "follow_up" ADD COLUMN "attempt_id" uuid;--> statement-breakpoint
ALTER TABLE "follow_up" ADD COLUMN "captured_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "follow_up" ADD COLUMN "due_on" date;--> statement-breakpoint
ALTER TABLE "follow_up" ADD COLUMN "invite_id" uuid;--> statement-breakpoint
ALTER TABLE "script_version" ADD COLUMN "talking_points" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "script_version" ADD COLUMN "text_message" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "voter_tag" ADD COLUMN "from_answer" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "voter" ADD COLUMN "says_voted" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "follow_up_attempt" ON "follow_up" USING btree ("campaign_id","attempt_id");--> statement-breakpoint
CREATE INDEX "follow_up_latest" ON "follow_up" USING btree ("campaign_id","captured_at","call_id","title") WHERE attempt_id is not null;--> statement-breakpoint
CREATE INDEX "follow_up_owner" ON "follow_up" USING btree ("campaign_id","owner_id") WHERE owner_id is not null;--> statement-breakpoint
-- A conversation had a row only once someone had owned or finished it. Now each has one, under its first capture.
INSERT INTO "follow_up" ("campaign_id", "id", "call_id", "attempt_id", "captured_at")
SELECT "campaign_id", "id", "id", "id", "captured_at" FROM "attempt" WHERE "stands" AND ("quality" OR "outcome" = 'other_language');--> statement-breakpoint
DO $$ BEGIN
	FOR depth IN 1..100 LOOP
		UPDATE "follow_up" f SET "call_id" = a."supersedes" FROM "attempt" a
		WHERE a."campaign_id" = f."campaign_id" AND a."id" = f."call_id" AND a."supersedes" IS NOT NULL AND f."attempt_id" IS NOT NULL;
		EXIT WHEN NOT FOUND;
	END LOOP;
END $$;--> statement-breakpoint
UPDATE "follow_up" f SET "owner_id" = kept."owner_id", "done_at" = kept."done_at" FROM "follow_up" kept
WHERE kept."campaign_id" = f."campaign_id" AND kept."call_id" = f."call_id" AND kept."attempt_id" IS NULL AND f."attempt_id" IS NOT NULL;--> statement-breakpoint
DELETE FROM "follow_up" f USING "follow_up" other
WHERE other."campaign_id" = f."campaign_id" AND other."call_id" = f."call_id" AND other."attempt_id" IS NOT NULL
	AND (f."attempt_id" IS NULL OR f."attempt_id" > other."attempt_id");--> statement-breakpoint
UPDATE "follow_up" SET "id" = "call_id" WHERE "id" <> "call_id";--> statement-breakpoint
ALTER TABLE "follow_up" ADD CONSTRAINT "follow_up_campaign_id_id_pk" PRIMARY KEY("campaign_id","id");--> statement-breakpoint
ALTER TABLE "follow_up" ADD CONSTRAINT "follow_up_call" UNIQUE("campaign_id","call_id","title");
