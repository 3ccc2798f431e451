ALTER TABLE "auth_session" RENAME COLUMN "token" TO "token_hash";--> statement-breakpoint
ALTER TABLE "auth_session" RENAME CONSTRAINT "auth_session_token_unique" TO "auth_session_tokenHash_unique";--> statement-breakpoint
UPDATE "auth_session" SET "token_hash" = encode(sha256(convert_to("token_hash", 'UTF8')), 'hex');--> statement-breakpoint
ALTER TABLE "invite" ALTER COLUMN "code" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "invite_code" ALTER COLUMN "code" SET DATA TYPE text;
