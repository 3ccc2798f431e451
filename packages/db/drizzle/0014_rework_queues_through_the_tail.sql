INSERT INTO "queue_tail" ("campaign_id", "assignment_id", "position", "voter_ordinals")
SELECT e."campaign_id", e."assignment_id", 1000000 + "voter_ordinal" / 250, array_agg("voter_ordinal" ORDER BY "voter_ordinal")
FROM "queue_entry" e JOIN "phone_assignment" a ON a."campaign_id" = e."campaign_id" AND a."id" = e."assignment_id"
WHERE "voter_ordinal" >= a."rework_from" GROUP BY 1, 2, 3;--> statement-breakpoint
DELETE FROM "queue_tail" t USING "phone_assignment" a
WHERE a."campaign_id" = t."campaign_id" AND a."id" = t."assignment_id" AND a."status" = 'preparing';--> statement-breakpoint
DELETE FROM "queue_entry" e USING "phone_assignment" a
WHERE a."campaign_id" = e."campaign_id" AND a."id" = e."assignment_id" AND a."status" = 'preparing';--> statement-breakpoint
DELETE FROM "phone_assignment" WHERE "status" = 'preparing';--> statement-breakpoint
ALTER TABLE "queue_tail" ADD COLUMN "first_ordinals" integer[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "phone_assignment" DROP COLUMN "rework_from";