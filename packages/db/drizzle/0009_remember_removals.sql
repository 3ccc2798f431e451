CREATE TABLE "removal" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"campaign_id" uuid NOT NULL,
	"assignment_ids" uuid[] NOT NULL,
	"removed_at" timestamp with time zone NOT NULL,
	"late_since" timestamp with time zone
);
--> statement-breakpoint
ALTER TABLE "removal" ADD CONSTRAINT "removal_user_id_auth_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."auth_user"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "removal_user_id_index" ON "removal" USING btree ("user_id");