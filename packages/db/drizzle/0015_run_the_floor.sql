CREATE TABLE "floor_message" (
	"campaign_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"assignment_id" uuid NOT NULL,
	"sender_id" uuid NOT NULL,
	"recipient_id" uuid,
	"text" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "floor_message_campaign_id_id_pk" PRIMARY KEY("campaign_id","id")
);
--> statement-breakpoint
ALTER TABLE "floor_message" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "floor_presence" (
	"campaign_id" uuid NOT NULL,
	"assignment_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"activity" text DEFAULT 'idle' NOT NULL,
	"call_id" uuid,
	"reported_at" timestamp with time zone NOT NULL,
	"window_id" uuid,
	"left_at" timestamp with time zone,
	"hand_raised_at" timestamp with time zone,
	CONSTRAINT "floor_presence_campaign_id_assignment_id_member_id_pk" PRIMARY KEY("campaign_id","assignment_id","member_id")
);
--> statement-breakpoint
ALTER TABLE "floor_presence" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "phone_floor" (
	"campaign_id" uuid NOT NULL,
	"assignment_id" uuid NOT NULL,
	"captain_id" uuid,
	"goal_target" integer,
	"goal_measure" text,
	"goal_set_at" timestamp with time zone,
	CONSTRAINT "phone_floor_campaign_id_assignment_id_pk" PRIMARY KEY("campaign_id","assignment_id")
);
--> statement-breakpoint
ALTER TABLE "phone_floor" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE INDEX "floor_message_latest" ON "floor_message" USING btree ("campaign_id","assignment_id","created_at");--> statement-breakpoint
CREATE POLICY "own_campaign" ON "floor_message" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_campaign" ON "floor_presence" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_campaign" ON "phone_floor" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);