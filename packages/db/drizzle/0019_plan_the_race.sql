CREATE TABLE "contest" (
	"campaign_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"layer_id" text NOT NULL,
	"office" text NOT NULL,
	"source" text NOT NULL,
	"position" integer NOT NULL,
	"candidates" json NOT NULL,
	"by_area" json NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "contest_campaign_id_id_pk" PRIMARY KEY("campaign_id","id")
);
--> statement-breakpoint
ALTER TABLE "contest" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "vote_goal" (
	"campaign_id" uuid NOT NULL,
	"election_id" uuid NOT NULL,
	"votes" integer NOT NULL,
	"turnout" integer,
	"percent" double precision,
	"past_id" uuid,
	"set_at" timestamp with time zone NOT NULL,
	CONSTRAINT "vote_goal_campaign_id_election_id_pk" PRIMARY KEY("campaign_id","election_id")
);
--> statement-breakpoint
ALTER TABLE "vote_goal" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "kept_field" ADD COLUMN "is_layer" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE POLICY "own_campaign" ON "contest" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_campaign" ON "vote_goal" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);