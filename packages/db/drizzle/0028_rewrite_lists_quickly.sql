CREATE INDEX "donor_phone" ON "donor" USING btree ("campaign_id","phone");--> statement-breakpoint
-- Ordinals barely compress, and trying takes longer than writing them.
ALTER TABLE "saved_list" ALTER COLUMN "voter_ordinals" SET STORAGE EXTERNAL;--> statement-breakpoint
ALTER TABLE "list_refresh" ALTER COLUMN "earlier_ordinals" SET STORAGE EXTERNAL;
