ALTER TABLE "member" ADD COLUMN "merged_into" uuid;--> statement-breakpoint
CREATE INDEX "member_campaign_id_merged_into_index" ON "member" USING btree ("campaign_id","merged_into");