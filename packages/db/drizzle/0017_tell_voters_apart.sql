CREATE TABLE "distinct_pair" (
	"campaign_id" uuid NOT NULL,
	"lower_ordinal" integer NOT NULL,
	"higher_ordinal" integer NOT NULL,
	CONSTRAINT "distinct_pair_campaign_id_lower_ordinal_higher_ordinal_pk" PRIMARY KEY("campaign_id","lower_ordinal","higher_ordinal")
);
--> statement-breakpoint
ALTER TABLE "distinct_pair" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE POLICY "own_campaign" ON "distinct_pair" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);