CREATE TABLE "queue_tail" (
	"campaign_id" uuid NOT NULL,
	"assignment_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"voter_ordinals" integer[] NOT NULL,
	CONSTRAINT "queue_tail_campaign_id_assignment_id_position_pk" PRIMARY KEY("campaign_id","assignment_id","position")
);
--> statement-breakpoint
ALTER TABLE "queue_tail" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE POLICY "own_campaign" ON "queue_tail" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);