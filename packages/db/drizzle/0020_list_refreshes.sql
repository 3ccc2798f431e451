CREATE TABLE "list_refresh" (
	"campaign_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"list_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"came" integer[] NOT NULL,
	"went" integer[] NOT NULL,
	"count" integer NOT NULL,
	"refreshed_at" timestamp with time zone NOT NULL,
	"earlier_ordinals" integer[],
	"earlier_refreshed_at" timestamp with time zone,
	"undone_at" timestamp with time zone,
	CONSTRAINT "list_refresh_campaign_id_id_pk" PRIMARY KEY("campaign_id","id")
);
--> statement-breakpoint
ALTER TABLE "list_refresh" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "list_refresh" ADD CONSTRAINT "list_refresh_campaign_id_list_id_saved_list_campaign_id_id_fk" FOREIGN KEY ("campaign_id","list_id") REFERENCES "public"."saved_list"("campaign_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "list_refresh_list" ON "list_refresh" USING btree ("campaign_id","list_id");--> statement-breakpoint
CREATE POLICY "own_campaign" ON "list_refresh" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);