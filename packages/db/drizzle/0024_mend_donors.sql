CREATE TABLE "donor_import" (
	"campaign_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"builds_on" uuid[] NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "donor_import_campaign_id_id_pk" PRIMARY KEY("campaign_id","id")
);
--> statement-breakpoint
ALTER TABLE "donor_import" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "donor_import_change" (
	"campaign_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"import_id" uuid NOT NULL,
	"of" text NOT NULL,
	"row_id" uuid NOT NULL,
	"before" jsonb NOT NULL,
	"after" jsonb NOT NULL,
	CONSTRAINT "donor_import_change_campaign_id_import_id_id_pk" PRIMARY KEY("campaign_id","import_id","id")
);
--> statement-breakpoint
ALTER TABLE "donor_import_change" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "gift_question" (
	"campaign_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"import_id" uuid NOT NULL,
	"source_ref" text NOT NULL,
	"gift" jsonb NOT NULL,
	"like_id" uuid NOT NULL,
	"answer" text,
	CONSTRAINT "gift_question_campaign_id_id_pk" PRIMARY KEY("campaign_id","id")
);
--> statement-breakpoint
ALTER TABLE "gift_question" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "removed_gift" (
	"campaign_id" uuid NOT NULL,
	"source_ref" text NOT NULL,
	"import_id" uuid,
	CONSTRAINT "removed_gift_campaign_id_source_ref_pk" PRIMARY KEY("campaign_id","source_ref")
);
--> statement-breakpoint
ALTER TABLE "removed_gift" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "donor_alias" (
	"campaign_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"donor_id" uuid NOT NULL,
	"name" text NOT NULL,
	"name_key" text NOT NULL,
	"email" text,
	"phone" text,
	"lent" text[] NOT NULL,
	"import_id" uuid,
	CONSTRAINT "donor_alias_campaign_id_id_pk" PRIMARY KEY("campaign_id","id")
);
--> statement-breakpoint
ALTER TABLE "donor_alias" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "removed_donor" (
	"campaign_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"version" bigint NOT NULL,
	CONSTRAINT "removed_donor_campaign_id_version_id_pk" PRIMARY KEY("campaign_id","version","id")
);
--> statement-breakpoint
ALTER TABLE "removed_donor" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "donor" DROP CONSTRAINT "donor_email";--> statement-breakpoint
ALTER TABLE "call_log" DROP CONSTRAINT "call_log_campaign_id_block_id_donor_id_pk";--> statement-breakpoint
ALTER TABLE "call_log" ADD COLUMN "id" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "call_log" ADD COLUMN "callback_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "call_log" ADD COLUMN "member_id" uuid;--> statement-breakpoint
ALTER TABLE "donation" ADD COLUMN "alias_id" uuid;--> statement-breakpoint
ALTER TABLE "donation" ADD COLUMN "import_id" uuid;--> statement-breakpoint
ALTER TABLE "donor" ADD COLUMN "import_id" uuid;--> statement-breakpoint
ALTER TABLE "donor_import_change" ADD CONSTRAINT "donor_import_change_campaign_id_import_id_donor_import_campaign_id_id_fk" FOREIGN KEY ("campaign_id","import_id") REFERENCES "public"."donor_import"("campaign_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gift_question" ADD CONSTRAINT "gift_question_campaign_id_import_id_donor_import_campaign_id_id_fk" FOREIGN KEY ("campaign_id","import_id") REFERENCES "public"."donor_import"("campaign_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "donor_alias" ADD CONSTRAINT "donor_alias_campaign_id_donor_id_donor_campaign_id_id_fk" FOREIGN KEY ("campaign_id","donor_id") REFERENCES "public"."donor"("campaign_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "gift_question_import" ON "gift_question" USING btree ("campaign_id","import_id");--> statement-breakpoint
CREATE INDEX "donor_alias_donor" ON "donor_alias" USING btree ("campaign_id","donor_id");--> statement-breakpoint
CREATE INDEX "donor_alias_email" ON "donor_alias" USING btree ("campaign_id","email");--> statement-breakpoint
CREATE INDEX "donor_alias_name" ON "donor_alias" USING btree ("campaign_id","name_key");--> statement-breakpoint
CREATE INDEX "donor_by_email" ON "donor" USING btree ("campaign_id","email");--> statement-breakpoint
CREATE POLICY "own_campaign" ON "donor_import" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_campaign" ON "donor_import_change" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_campaign" ON "gift_question" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_campaign" ON "removed_gift" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_campaign" ON "donor_alias" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_campaign" ON "removed_donor" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
ALTER TABLE "call_log" ADD CONSTRAINT "call_log_campaign_id_id_pk" PRIMARY KEY("campaign_id","id");--> statement-breakpoint
UPDATE "call_log" SET "callback_at" = "logged_at" WHERE "outcome" = 'callback';
