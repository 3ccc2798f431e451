ALTER TABLE "signature" ADD COLUMN "is_doubtful" boolean;--> statement-breakpoint
ALTER TABLE "signature" ADD COLUMN "decided_by" uuid;--> statement-breakpoint
ALTER TABLE "signature" ADD COLUMN "decided_at" timestamp with time zone;