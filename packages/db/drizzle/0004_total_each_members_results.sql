CREATE TABLE "member_total" (
	"campaign_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"channel" text NOT NULL,
	"outcome" text NOT NULL,
	"results" integer NOT NULL,
	"quality" integer NOT NULL,
	"latest_at" timestamp with time zone NOT NULL,
	CONSTRAINT "member_total_campaign_id_member_id_channel_outcome_pk" PRIMARY KEY("campaign_id","member_id","channel","outcome")
);
--> statement-breakpoint
ALTER TABLE "member_total" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE INDEX "attempt_latest" ON "attempt" USING btree ("campaign_id","captured_at","channel") WHERE stands;--> statement-breakpoint
CREATE POLICY "own_campaign" ON "member_total" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
INSERT INTO "member_total" ("campaign_id", "member_id", "channel", "outcome", "results", "quality", "latest_at")
SELECT "campaign_id", "member_id", "channel", "outcome", count(*), count(*) FILTER (WHERE "quality"), max("captured_at")
FROM "attempt" WHERE "stands" GROUP BY 1, 2, 3, 4;
