CREATE INDEX "donor_phone" ON "donor" USING btree ("campaign_id","phone");--> statement-breakpoint
-- Ordinals barely compress, and trying takes longer than writing them.
DO $$ BEGIN
	ALTER TABLE "saved_list" ALTER COLUMN "voter_ordinals" SET STORAGE EXTERNAL;
	ALTER TABLE "list_refresh" ALTER COLUMN "earlier_ordinals" SET STORAGE EXTERNAL;
EXCEPTION
	-- Citus refuses this on a table that is already sharded, which then goes on compressing.
	WHEN feature_not_supported THEN NULL;
END $$;
