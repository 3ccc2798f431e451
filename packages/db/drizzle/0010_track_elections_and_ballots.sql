CREATE TABLE "ballot_block" (
	"campaign_id" uuid NOT NULL,
	"election_id" uuid NOT NULL,
	"block" integer NOT NULL,
	"statuses" "bytea" NOT NULL,
	CONSTRAINT "ballot_block_campaign_id_election_id_block_pk" PRIMARY KEY("campaign_id","election_id","block")
);
--> statement-breakpoint
ALTER TABLE "ballot_block" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "ballot_change" (
	"campaign_id" uuid NOT NULL,
	"election_id" uuid NOT NULL,
	"block" integer NOT NULL,
	"import_id" uuid NOT NULL,
	"turn" integer NOT NULL,
	"replaced" "bytea" NOT NULL,
	CONSTRAINT "ballot_change_campaign_id_election_id_block_import_id_pk" PRIMARY KEY("campaign_id","election_id","block","import_id")
);
--> statement-breakpoint
ALTER TABLE "ballot_change" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "election" (
	"campaign_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"date" date NOT NULL,
	"is_date_exact" boolean DEFAULT true NOT NULL,
	"origin" text DEFAULT 'admin' NOT NULL,
	"is_chosen" boolean DEFAULT false NOT NULL,
	"is_marked" boolean DEFAULT false NOT NULL,
	CONSTRAINT "election_campaign_id_id_pk" PRIMARY KEY("campaign_id","id")
);
--> statement-breakpoint
ALTER TABLE "election" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "ballot_block" ADD CONSTRAINT "ballot_block_campaign_id_election_id_election_campaign_id_id_fk" FOREIGN KEY ("campaign_id","election_id") REFERENCES "public"."election"("campaign_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ballot_change" ADD CONSTRAINT "ballot_change_campaign_id_election_id_election_campaign_id_id_fk" FOREIGN KEY ("campaign_id","election_id") REFERENCES "public"."election"("campaign_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "ballot_change_import" ON "ballot_change" USING btree ("campaign_id","import_id","block");--> statement-breakpoint
CREATE POLICY "own_campaign" ON "ballot_block" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_campaign" ON "ballot_change" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_campaign" ON "election" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
-- Nothing says which election the "already voted" marks were for, so theirs has no exact day.
INSERT INTO "election" ("campaign_id", "id", "name", "date", "is_date_exact", "origin", "is_marked")
SELECT "campaign_id", md5("campaign_id"::text)::uuid, 'Current election', make_date(extract(year FROM now())::int, 12, 31), false, 'ballots', true
FROM "voter" WHERE "already_voted" GROUP BY 1;--> statement-breakpoint
-- Vote history named elections as "2024-11 general", "2024-03-19 primary", "2016-06 other" or "2024 primary".
INSERT INTO "election" ("campaign_id", "id", "name", "date", "is_date_exact", "origin")
SELECT "campaign_id", md5("campaign_id"::text || "key")::uuid,
	CASE WHEN "kind" = 'general' OR length("written") = 4 THEN left("written", 4) ELSE to_char("day", 'FMMonth YYYY') END || ' ' || replace("kind", 'other', 'election'),
	CASE WHEN "kind" = 'general' THEN "day" + 1 + (8 - extract(dow FROM "day")::int) % 7 ELSE "day" END,
	"kind" = 'general' OR length("written") = 10, 'history'
FROM (
	SELECT "campaign_id", "key", split_part("key", ' ', 1) AS "written", substring("key" FROM ' (.*)') AS "kind",
		left(split_part("key", ' ', 1) || '-01-01', 10)::date AS "day"
	FROM (SELECT DISTINCT "campaign_id", unnest("voted_in") AS "key" FROM "voter") AS "named" WHERE "key" ~ '^\d{4}'
) AS "parts";--> statement-breakpoint
INSERT INTO "ballot_block" ("campaign_id", "election_id", "block", "statuses")
SELECT "campaign_id", "election_id", "ordinal" / 1024,
	decode(replace(replace(bit_or(B'1'::bit(1024) >> ("ordinal" % 1024))::text, '0', '00'), '1', '03'), 'hex')
FROM (
	SELECT "campaign_id", "ordinal", md5("campaign_id"::text || "key")::uuid AS "election_id"
	FROM (SELECT "campaign_id", "ordinal", unnest(array_append("voted_in", CASE WHEN "already_voted" THEN '' END)) AS "key" FROM "voter") AS "named"
	WHERE "key" ~ '^(\d{4}|$)'
) AS "votes" GROUP BY 1, 2, 3;
