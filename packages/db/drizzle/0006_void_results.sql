CREATE TABLE "result_void" (
	"campaign_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"member_id" uuid NOT NULL,
	"since" timestamp with time zone,
	"capture_ids" uuid[],
	"calls" integer NOT NULL,
	"doors" integer NOT NULL,
	"signatures" integer NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"undone_at" timestamp with time zone,
	"settled" boolean DEFAULT false NOT NULL,
	CONSTRAINT "result_void_campaign_id_id_pk" PRIMARY KEY("campaign_id","id")
);
--> statement-breakpoint
ALTER TABLE "result_void" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
DROP INDEX "signature_counts_once";--> statement-breakpoint
ALTER TABLE "attempt" ADD COLUMN "void_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "attempt" ADD COLUMN "block_lifted" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "signature" ADD COLUMN "turn" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "signature" ADD COLUMN "void_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "result_void" ADD CONSTRAINT "result_void_campaign_id_member_id_member_campaign_id_id_fk" FOREIGN KEY ("campaign_id","member_id") REFERENCES "public"."member"("campaign_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "result_void_member" ON "result_void" USING btree ("campaign_id","member_id");--> statement-breakpoint
CREATE INDEX "attempt_voided" ON "attempt" USING btree ("campaign_id","assignment_id") WHERE void_ids <> '{}';--> statement-breakpoint
CREATE INDEX "signature_collector" ON "signature" USING btree ("campaign_id","captured_by","captured_at");--> statement-breakpoint
CREATE UNIQUE INDEX "signature_counts_once" ON "signature" USING btree ("campaign_id","petition_id","matched_voter_id") WHERE status = 'valid' and void_ids = '{}';--> statement-breakpoint
CREATE POLICY "own_campaign" ON "result_void" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
UPDATE "signature" SET "turn" = 1 WHERE "status" = 'duplicate';--> statement-breakpoint
UPDATE "attempt" SET "block_lifted" = true WHERE "outcome" = 'do_not_call' AND "stands" AND NOT EXISTS (
	SELECT FROM "do_not_call" blocked
	WHERE blocked."campaign_id" = "attempt"."campaign_id" AND blocked."phone" = "attempt"."phone_dialled" AND blocked."created_at" <= "attempt"."synced_at");
