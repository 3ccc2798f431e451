CREATE TABLE "request_receipt" (
	"digest" text PRIMARY KEY NOT NULL,
	"campaign_id" uuid,
	"made" text,
	"reply" text,
	"created_at" timestamp with time zone NOT NULL
);
