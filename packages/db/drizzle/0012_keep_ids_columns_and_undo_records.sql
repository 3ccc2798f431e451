CREATE TABLE "import_batch" (
	"campaign_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"import_id" uuid NOT NULL,
	"listings" "bytea" NOT NULL,
	"added" integer[] NOT NULL,
	"removed" integer[] NOT NULL,
	"missing" integer[] NOT NULL,
	CONSTRAINT "import_batch_campaign_id_import_id_id_pk" PRIMARY KEY("campaign_id","import_id","id")
);
--> statement-breakpoint
ALTER TABLE "import_batch" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "import_change" (
	"campaign_id" uuid NOT NULL,
	"import_id" uuid NOT NULL,
	"ordinal" integer NOT NULL,
	"before" jsonb NOT NULL,
	"after" jsonb NOT NULL,
	CONSTRAINT "import_change_campaign_id_import_id_ordinal_pk" PRIMARY KEY("campaign_id","import_id","ordinal")
);
--> statement-breakpoint
ALTER TABLE "import_change" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "kept_field" (
	"campaign_id" uuid NOT NULL,
	"key" text NOT NULL,
	"slot" integer NOT NULL,
	"label" text NOT NULL,
	"kind" text NOT NULL,
	"is_shown" boolean DEFAULT false NOT NULL,
	CONSTRAINT "kept_field_campaign_id_key_pk" PRIMARY KEY("campaign_id","key")
);
--> statement-breakpoint
ALTER TABLE "kept_field" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "kept_row" (
	"campaign_id" uuid NOT NULL,
	"ordinal" integer NOT NULL,
	"cells" text NOT NULL,
	CONSTRAINT "kept_row_campaign_id_ordinal_pk" PRIMARY KEY("campaign_id","ordinal")
);
--> statement-breakpoint
ALTER TABLE "kept_row" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "voter_tag" (
	"campaign_id" uuid NOT NULL,
	"tag" text NOT NULL,
	"ordinal" integer NOT NULL,
	CONSTRAINT "voter_tag_campaign_id_tag_ordinal_pk" PRIMARY KEY("campaign_id","tag","ordinal")
);
--> statement-breakpoint
ALTER TABLE "voter_tag" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "former_voter" (
	"campaign_id" uuid NOT NULL,
	"key" text NOT NULL,
	"ordinal" integer NOT NULL,
	"merged_into" integer,
	"birth_year" smallint,
	"id_sources" text[] DEFAULT '{}' NOT NULL,
	CONSTRAINT "former_voter_campaign_id_key_ordinal_pk" PRIMARY KEY("campaign_id","key","ordinal")
);
--> statement-breakpoint
ALTER TABLE "former_voter" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "voter" DROP CONSTRAINT "voter_external_id";--> statement-breakpoint
ALTER TABLE "import_rejection" ADD COLUMN "ordinal" integer;--> statement-breakpoint
ALTER TABLE "voter_import" ADD COLUMN "sequence" integer;--> statement-breakpoint
ALTER TABLE "voter_import" ADD COLUMN "source" text;--> statement-breakpoint
ALTER TABLE "voter" ADD COLUMN "state_id" text;--> statement-breakpoint
ALTER TABLE "voter" ADD COLUMN "county_id" text;--> statement-breakpoint
ALTER TABLE "voter" ADD COLUMN "van_id" text;--> statement-breakpoint
ALTER TABLE "voter" ADD COLUMN "vendor_id" text;--> statement-breakpoint
ALTER TABLE "voter" ADD COLUMN "other_id" text;--> statement-breakpoint
ALTER TABLE "voter" ADD COLUMN "suffix" text;--> statement-breakpoint
ALTER TABLE "voter" ADD COLUMN "language" text;--> statement-breakpoint
ALTER TABLE "voter" ADD COLUMN "missing_from" text;--> statement-breakpoint
ALTER TABLE "import_batch" ADD CONSTRAINT "import_batch_campaign_id_import_id_voter_import_campaign_id_id_fk" FOREIGN KEY ("campaign_id","import_id") REFERENCES "public"."voter_import"("campaign_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
UPDATE "voter" SET "van_id" = CASE WHEN "id_kind" IS NOT NULL THEN "external_id" END,
	"other_id" = CASE WHEN "id_kind" IS NULL THEN "external_id" END
WHERE "external_id" IS NOT NULL;--> statement-breakpoint
CREATE INDEX "import_change_voter" ON "import_change" USING btree ("campaign_id","ordinal");--> statement-breakpoint
CREATE INDEX "voter_tag_voter" ON "voter_tag" USING btree ("campaign_id","ordinal");--> statement-breakpoint
CREATE INDEX "voter_state_id" ON "voter" USING btree ("campaign_id","state_id") WHERE state_id is not null;--> statement-breakpoint
CREATE INDEX "voter_other_id" ON "voter" USING btree ("campaign_id","other_id") WHERE other_id is not null;--> statement-breakpoint
CREATE INDEX "voter_van_id" ON "voter" USING btree ("campaign_id","van_id") WHERE van_id is not null;--> statement-breakpoint
CREATE INDEX "voter_county_id" ON "voter" USING btree ("campaign_id","county_id") WHERE county_id is not null;--> statement-breakpoint
CREATE INDEX "voter_vendor_id" ON "voter" USING btree ("campaign_id","vendor_id") WHERE vendor_id is not null;--> statement-breakpoint
CREATE INDEX "voter_born" ON "voter" USING btree ("campaign_id","dob","last_name") WHERE dob is not null;--> statement-breakpoint
CREATE POLICY "own_campaign" ON "import_batch" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_campaign" ON "import_change" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_campaign" ON "kept_field" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_campaign" ON "kept_row" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_campaign" ON "voter_tag" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_campaign" ON "former_voter" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);