CREATE TABLE "shift" (
	"campaign_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"invite_id" uuid NOT NULL,
	"name" text NOT NULL,
	"place" text,
	"starts_at" timestamp with time zone NOT NULL,
	"ends_at" timestamp with time zone NOT NULL,
	"time_zone" text NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"canceled_at" timestamp with time zone,
	CONSTRAINT "shift_campaign_id_id_pk" PRIMARY KEY("campaign_id","id")
);
--> statement-breakpoint
ALTER TABLE "shift" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "shift_sign_up" (
	"campaign_id" uuid NOT NULL,
	"shift_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"language" text NOT NULL,
	"known_revision" integer NOT NULL,
	"reminded_at" timestamp with time zone,
	CONSTRAINT "shift_sign_up_campaign_id_shift_id_member_id_pk" PRIMARY KEY("campaign_id","shift_id","member_id")
);
--> statement-breakpoint
ALTER TABLE "shift_sign_up" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "member" ADD COLUMN "mobile" text;--> statement-breakpoint
ALTER TABLE "member" ADD COLUMN "contact_email" text;--> statement-breakpoint
ALTER TABLE "member" ADD COLUMN "contact_asked_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "member" ADD COLUMN "not_twin_of" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "shift" ADD CONSTRAINT "shift_campaign_id_invite_id_invite_campaign_id_id_fk" FOREIGN KEY ("campaign_id","invite_id") REFERENCES "public"."invite"("campaign_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shift_sign_up" ADD CONSTRAINT "shift_sign_up_campaign_id_shift_id_shift_campaign_id_id_fk" FOREIGN KEY ("campaign_id","shift_id") REFERENCES "public"."shift"("campaign_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shift_sign_up" ADD CONSTRAINT "shift_sign_up_campaign_id_member_id_member_campaign_id_id_fk" FOREIGN KEY ("campaign_id","member_id") REFERENCES "public"."member"("campaign_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "shift_invite" ON "shift" USING btree ("campaign_id","invite_id");--> statement-breakpoint
CREATE INDEX "shift_sign_up_member" ON "shift_sign_up" USING btree ("campaign_id","member_id");--> statement-breakpoint
CREATE INDEX "attempt_member_time" ON "attempt" USING btree ("campaign_id","member_id","captured_at") WHERE stands;--> statement-breakpoint
CREATE POLICY "own_campaign" ON "shift" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_campaign" ON "shift_sign_up" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);