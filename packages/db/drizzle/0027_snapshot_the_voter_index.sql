CREATE TABLE "voter_snapshot" (
	"campaign_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"stamp" text NOT NULL,
	"version" bigint NOT NULL,
	"sizes" jsonb,
	"taken_at" timestamp with time zone NOT NULL,
	CONSTRAINT "voter_snapshot_campaign_id_id_pk" PRIMARY KEY("campaign_id","id")
);
--> statement-breakpoint
ALTER TABLE "voter_snapshot" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "voter_snapshot_chunk" (
	"campaign_id" uuid NOT NULL,
	"snapshot_id" uuid NOT NULL,
	"part" text NOT NULL,
	"position" integer NOT NULL,
	"content" "bytea" NOT NULL,
	CONSTRAINT "voter_snapshot_chunk_campaign_id_snapshot_id_part_position_pk" PRIMARY KEY("campaign_id","snapshot_id","part","position")
);
--> statement-breakpoint
ALTER TABLE "voter_snapshot_chunk" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "voter_snapshot_chunk" ADD CONSTRAINT "voter_snapshot_chunk_campaign_id_snapshot_id_voter_snapshot_campaign_id_id_fk" FOREIGN KEY ("campaign_id","snapshot_id") REFERENCES "public"."voter_snapshot"("campaign_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "voter_snapshot_one_writer" ON "voter_snapshot" USING btree ("campaign_id") WHERE sizes is null;--> statement-breakpoint
CREATE POLICY "own_campaign" ON "voter_snapshot" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_campaign" ON "voter_snapshot_chunk" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
-- Compressing the chunks would cost more time than reading them whole.
ALTER TABLE "voter_snapshot_chunk" ALTER COLUMN "content" SET STORAGE EXTERNAL;
