CREATE TABLE "auth_account" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"account_id" text NOT NULL,
	"provider_id" text NOT NULL,
	"access_token" text,
	"refresh_token" text,
	"id_token" text,
	"access_token_expires_at" timestamp with time zone,
	"refresh_token_expires_at" timestamp with time zone,
	"scope" text,
	"password" text,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "account_subject" UNIQUE("provider_id","account_id")
);
--> statement-breakpoint
CREATE TABLE "auth_session" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"token" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"ip_address" text,
	"user_agent" text,
	"join_request" text,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "auth_session_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "auth_user" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"email_verified" boolean DEFAULT false NOT NULL,
	"image" text,
	"is_anonymous" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "auth_user_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "user_campaign" (
	"user_id" text NOT NULL,
	"campaign_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"role" text NOT NULL,
	CONSTRAINT "user_campaign_user_id_campaign_id_pk" PRIMARY KEY("user_id","campaign_id"),
	CONSTRAINT "user_campaign_memberId_unique" UNIQUE("member_id")
);
--> statement-breakpoint
CREATE TABLE "auth_verification" (
	"id" text PRIMARY KEY NOT NULL,
	"identifier" text NOT NULL,
	"value" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "assistant_message" (
	"campaign_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"member_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"role" text NOT NULL,
	"text" text NOT NULL,
	"actions" jsonb NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "assistant_message_campaign_id_id_pk" PRIMARY KEY("campaign_id","id")
);
--> statement-breakpoint
ALTER TABLE "assistant_message" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "attempt" (
	"campaign_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"voter_id" uuid NOT NULL,
	"voter_ordinal" integer NOT NULL,
	"member_id" uuid NOT NULL,
	"assignment_id" uuid NOT NULL,
	"channel" text NOT NULL,
	"outcome" text,
	"supersedes" uuid,
	"stands" boolean DEFAULT true NOT NULL,
	"phone_dialled" text,
	"script_version_id" uuid,
	"answers" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"support" smallint,
	"quality" boolean DEFAULT false NOT NULL,
	"quality_reasons" text[] DEFAULT '{}' NOT NULL,
	"notes" text DEFAULT '' NOT NULL,
	"call_back_at" timestamp with time zone,
	"captured_at" timestamp with time zone NOT NULL,
	"synced_at" timestamp with time zone NOT NULL,
	CONSTRAINT "attempt_campaign_id_id_pk" PRIMARY KEY("campaign_id","id")
);
--> statement-breakpoint
ALTER TABLE "attempt" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "audit_entry" (
	"campaign_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"member_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"summary" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "audit_entry_campaign_id_id_pk" PRIMARY KEY("campaign_id","id")
);
--> statement-breakpoint
ALTER TABLE "audit_entry" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "campaign" (
	"campaign_id" uuid NOT NULL,
	"name" text NOT NULL,
	"level" text NOT NULL,
	"state" char(2) NOT NULL,
	"is_sample" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "campaign_campaign_id_pk" PRIMARY KEY("campaign_id")
);
--> statement-breakpoint
ALTER TABLE "campaign" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "member" (
	"campaign_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"user_id" text,
	"role" text NOT NULL,
	"display_name" text NOT NULL,
	"map_appearance" text DEFAULT 'auto' NOT NULL,
	"joins_every_phone_bank" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"last_seen_at" timestamp with time zone,
	"removed_at" timestamp with time zone,
	CONSTRAINT "member_campaign_id_id_pk" PRIMARY KEY("campaign_id","id"),
	CONSTRAINT "member_user" UNIQUE("campaign_id","user_id")
);
--> statement-breakpoint
ALTER TABLE "member" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "member_photo" (
	"campaign_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"member_id" uuid NOT NULL,
	"type" text NOT NULL,
	"content" "bytea" NOT NULL,
	CONSTRAINT "member_photo_campaign_id_member_id_pk" PRIMARY KEY("campaign_id","member_id"),
	CONSTRAINT "member_photo_address" UNIQUE("campaign_id","id")
);
--> statement-breakpoint
ALTER TABLE "member_photo" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "call_block" (
	"campaign_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"title" text NOT NULL,
	"starts_at" timestamp with time zone NOT NULL,
	"ends_at" timestamp with time zone NOT NULL,
	"prospect_ids" uuid[] NOT NULL,
	CONSTRAINT "call_block_campaign_id_id_pk" PRIMARY KEY("campaign_id","id")
);
--> statement-breakpoint
ALTER TABLE "call_block" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "call_log" (
	"campaign_id" uuid NOT NULL,
	"block_id" uuid NOT NULL,
	"donor_id" uuid NOT NULL,
	"outcome" text NOT NULL,
	"pledge_cents" bigint,
	"logged_at" timestamp with time zone NOT NULL,
	CONSTRAINT "call_log_campaign_id_block_id_donor_id_pk" PRIMARY KEY("campaign_id","block_id","donor_id")
);
--> statement-breakpoint
ALTER TABLE "call_log" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "donation" (
	"campaign_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"donor_id" uuid NOT NULL,
	"cents" bigint NOT NULL,
	"date" date NOT NULL,
	"source" text NOT NULL,
	"source_ref" text NOT NULL,
	"refunded" boolean DEFAULT false NOT NULL,
	"recipient_id" text,
	"other_committee" boolean DEFAULT false NOT NULL,
	"payout_id" text,
	"payout_cents" bigint,
	CONSTRAINT "donation_campaign_id_id_pk" PRIMARY KEY("campaign_id","id"),
	CONSTRAINT "donation_source_ref" UNIQUE("campaign_id","source_ref")
);
--> statement-breakpoint
ALTER TABLE "donation" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "donor" (
	"campaign_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"name_key" text NOT NULL,
	"email" text,
	"phone" text,
	"band_by_hand" text,
	"contact_preference" text NOT NULL,
	"total_cents" bigint DEFAULT 0 NOT NULL,
	"voter_id" uuid,
	"version" bigint NOT NULL,
	CONSTRAINT "donor_campaign_id_id_pk" PRIMARY KEY("campaign_id","id"),
	CONSTRAINT "donor_email" UNIQUE("campaign_id","email")
);
--> statement-breakpoint
ALTER TABLE "donor" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "file_chunk" (
	"campaign_id" uuid NOT NULL,
	"file_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"content" "bytea" NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "file_chunk_campaign_id_file_id_position_pk" PRIMARY KEY("campaign_id","file_id","position")
);
--> statement-breakpoint
ALTER TABLE "file_chunk" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "follow_up" (
	"campaign_id" uuid NOT NULL,
	"call_id" uuid NOT NULL,
	"owner_id" uuid,
	"done_at" timestamp with time zone,
	CONSTRAINT "follow_up_campaign_id_call_id_pk" PRIMARY KEY("campaign_id","call_id")
);
--> statement-breakpoint
ALTER TABLE "follow_up" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "import_rejection" (
	"campaign_id" uuid NOT NULL,
	"import_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"row" integer NOT NULL,
	"kind" text NOT NULL,
	"reason" text NOT NULL,
	"cells" jsonb NOT NULL,
	CONSTRAINT "import_rejection_campaign_id_import_id_position_pk" PRIMARY KEY("campaign_id","import_id","position")
);
--> statement-breakpoint
ALTER TABLE "import_rejection" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "voter_import" (
	"campaign_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"file_id" uuid,
	"file_bytes" bigint NOT NULL,
	"outline" jsonb NOT NULL,
	"fingerprint" text NOT NULL,
	"sample" jsonb NOT NULL,
	"mapping" jsonb NOT NULL,
	"choices" jsonb NOT NULL,
	"status" text NOT NULL,
	"message" text,
	"position" integer DEFAULT 0 NOT NULL,
	"progress" real DEFAULT 0 NOT NULL,
	"tally" jsonb NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"started_at" timestamp with time zone,
	CONSTRAINT "voter_import_campaign_id_id_pk" PRIMARY KEY("campaign_id","id")
);
--> statement-breakpoint
ALTER TABLE "voter_import" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "installation_fact" (
	"name" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limit" (
	"key" text PRIMARY KEY NOT NULL,
	"used" integer NOT NULL,
	"resets_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "actblue_connection" (
	"campaign_id" uuid NOT NULL,
	"webhook_digest" text,
	"last_webhook_at" timestamp with time zone,
	"sealed_keys" text,
	"entity_id" text,
	"sync_id" uuid,
	"pending_reports" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"has_history" boolean DEFAULT false NOT NULL,
	"last_sync_at" timestamp with time zone,
	"last_error" text,
	CONSTRAINT "actblue_connection_campaign_id_pk" PRIMARY KEY("campaign_id")
);
--> statement-breakpoint
ALTER TABLE "actblue_connection" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "bank_connection" (
	"campaign_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"item_id" text NOT NULL,
	"sealed_token" text NOT NULL,
	"name" text NOT NULL,
	"account_keys" text[] NOT NULL,
	"cursor" text DEFAULT '' NOT NULL,
	"syncing" boolean DEFAULT false NOT NULL,
	"needs_reconnect" boolean DEFAULT false NOT NULL,
	"last_sync_at" timestamp with time zone,
	"last_error" text,
	CONSTRAINT "bank_connection_campaign_id_id_pk" PRIMARY KEY("campaign_id","id")
);
--> statement-breakpoint
ALTER TABLE "bank_connection" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "bank_deposit" (
	"campaign_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"connection_id" uuid NOT NULL,
	"source_ref" text NOT NULL,
	"cents" bigint NOT NULL,
	"date" date NOT NULL,
	"description" text NOT NULL,
	"set_aside" boolean DEFAULT false NOT NULL,
	CONSTRAINT "bank_deposit_campaign_id_id_pk" PRIMARY KEY("campaign_id","id"),
	CONSTRAINT "bank_deposit_source_ref" UNIQUE("campaign_id","source_ref")
);
--> statement-breakpoint
ALTER TABLE "bank_deposit" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "pending_bank_connection" (
	"campaign_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"sealed_link_token" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "pending_bank_connection_campaign_id_id_pk" PRIMARY KEY("campaign_id","id")
);
--> statement-breakpoint
ALTER TABLE "pending_bank_connection" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "invite" (
	"campaign_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"code" char(6) NOT NULL,
	"role" text NOT NULL,
	"assignment_ids" uuid[],
	"returning_member_id" uuid,
	"max_uses" integer NOT NULL,
	"uses" integer DEFAULT 0 NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"revoked_at" timestamp with time zone,
	CONSTRAINT "invite_campaign_id_id_pk" PRIMARY KEY("campaign_id","id")
);
--> statement-breakpoint
ALTER TABLE "invite" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "invite_code" (
	"code" char(6) PRIMARY KEY NOT NULL,
	"campaign_id" uuid NOT NULL,
	"invite_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invite_use" (
	"campaign_id" uuid NOT NULL,
	"invite_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"seconds_taken" real,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "invite_use_campaign_id_invite_id_member_id_pk" PRIMARY KEY("campaign_id","invite_id","member_id")
);
--> statement-breakpoint
ALTER TABLE "invite_use" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "layer" (
	"campaign_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"number" integer NOT NULL,
	"name" text NOT NULL,
	"kind" text NOT NULL,
	"label_field" text,
	"linked_to" text,
	"file_id" uuid NOT NULL,
	"topology" json NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "layer_campaign_id_id_pk" PRIMARY KEY("campaign_id","id")
);
--> statement-breakpoint
ALTER TABLE "layer" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "saved_list" (
	"campaign_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"filters" jsonb,
	"voter_ordinals" integer[] NOT NULL,
	"count" integer NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"refreshed_at" timestamp with time zone,
	"revision" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "saved_list_campaign_id_id_pk" PRIMARY KEY("campaign_id","id")
);
--> statement-breakpoint
ALTER TABLE "saved_list" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "notice" (
	"campaign_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"member_id" uuid NOT NULL,
	"text" text NOT NULL,
	"path" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "notice_campaign_id_id_pk" PRIMARY KEY("campaign_id","id")
);
--> statement-breakpoint
ALTER TABLE "notice" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "petition" (
	"campaign_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"threshold" integer NOT NULL,
	"jurisdiction" text NOT NULL,
	"valid_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "petition_campaign_id_id_pk" PRIMARY KEY("campaign_id","id")
);
--> statement-breakpoint
ALTER TABLE "petition" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "signature" (
	"campaign_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"petition_id" uuid NOT NULL,
	"name" text NOT NULL,
	"address" text NOT NULL,
	"dob" date NOT NULL,
	"image" "bytea" NOT NULL,
	"matched_voter_id" uuid,
	"matched_voter_ordinal" integer,
	"status" text NOT NULL,
	"captured_by" uuid NOT NULL,
	"captured_at" timestamp with time zone NOT NULL,
	CONSTRAINT "signature_campaign_id_id_pk" PRIMARY KEY("campaign_id","id")
);
--> statement-breakpoint
ALTER TABLE "signature" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "do_not_call" (
	"campaign_id" uuid NOT NULL,
	"phone" text NOT NULL,
	"source" text NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"member_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "do_not_call_campaign_id_phone_pk" PRIMARY KEY("campaign_id","phone")
);
--> statement-breakpoint
ALTER TABLE "do_not_call" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "handout" (
	"campaign_id" uuid NOT NULL,
	"assignment_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"voter_ordinal" integer NOT NULL,
	"phone" text NOT NULL,
	"call_id" uuid NOT NULL,
	"script_version_id" uuid NOT NULL,
	"handed_at" timestamp with time zone NOT NULL,
	"skipped_until" timestamp with time zone,
	CONSTRAINT "handout_campaign_id_assignment_id_member_id_voter_ordinal_phone_pk" PRIMARY KEY("campaign_id","assignment_id","member_id","voter_ordinal","phone")
);
--> statement-breakpoint
ALTER TABLE "handout" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "phone_assignment" (
	"campaign_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"list_id" uuid NOT NULL,
	"script_id" uuid NOT NULL,
	"status" text NOT NULL,
	"queue_order" text NOT NULL,
	"rest_hours" double precision NOT NULL,
	"max_tries" smallint NOT NULL,
	"hourly_cap" integer NOT NULL,
	"calling_hours" jsonb,
	"pass_started_at" timestamp with time zone,
	"voter_count" integer DEFAULT 0 NOT NULL,
	"time_zones" text[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "phone_assignment_campaign_id_id_pk" PRIMARY KEY("campaign_id","id")
);
--> statement-breakpoint
ALTER TABLE "phone_assignment" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "phone_caller" (
	"campaign_id" uuid NOT NULL,
	"assignment_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"last_seen_at" timestamp with time zone NOT NULL,
	"active_until" timestamp with time zone NOT NULL,
	"hour_ends_at" timestamp with time zone NOT NULL,
	"drawn_this_hour" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "phone_caller_campaign_id_assignment_id_member_id_pk" PRIMARY KEY("campaign_id","assignment_id","member_id")
);
--> statement-breakpoint
ALTER TABLE "phone_caller" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "phone_hold" (
	"campaign_id" uuid NOT NULL,
	"assignment_id" uuid NOT NULL,
	"phone" text NOT NULL,
	"call_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"member_id" uuid NOT NULL,
	"held_until" timestamp with time zone NOT NULL,
	"dialled" boolean DEFAULT false NOT NULL,
	CONSTRAINT "phone_hold_campaign_id_phone_pk" PRIMARY KEY("campaign_id","phone")
);
--> statement-breakpoint
ALTER TABLE "phone_hold" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "queue_entry" (
	"campaign_id" uuid NOT NULL,
	"assignment_id" uuid NOT NULL,
	"voter_ordinal" integer NOT NULL,
	"priority" integer NOT NULL,
	"phone" text,
	"time_zone" text NOT NULL,
	"finished" text,
	"due_at" timestamp with time zone,
	"wakes_at" timestamp with time zone,
	"call_back_by" uuid,
	"tries" smallint DEFAULT 0 NOT NULL,
	"scored" boolean NOT NULL,
	"attempted" boolean DEFAULT false NOT NULL,
	"contacted" boolean DEFAULT false NOT NULL,
	CONSTRAINT "queue_entry_campaign_id_assignment_id_voter_ordinal_pk" PRIMARY KEY("campaign_id","assignment_id","voter_ordinal")
);
--> statement-breakpoint
ALTER TABLE "queue_entry" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "script" (
	"campaign_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"current_version_id" uuid NOT NULL,
	"deleted_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "script_campaign_id_id_pk" PRIMARY KEY("campaign_id","id")
);
--> statement-breakpoint
ALTER TABLE "script" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "script_version" (
	"campaign_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"script_id" uuid NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"questions" jsonb NOT NULL,
	"closing" text DEFAULT '' NOT NULL,
	"voicemail" text DEFAULT '' NOT NULL,
	"paid_for_by" text DEFAULT '' NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "script_version_campaign_id_id_pk" PRIMARY KEY("campaign_id","id")
);
--> statement-breakpoint
ALTER TABLE "script_version" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "street_county" (
	"campaign_id" uuid NOT NULL,
	"fips" char(5) NOT NULL,
	"load_id" uuid NOT NULL,
	"edge_count" integer NOT NULL,
	"loaded_at" timestamp with time zone NOT NULL,
	CONSTRAINT "street_county_campaign_id_fips_pk" PRIMARY KEY("campaign_id","fips")
);
--> statement-breakpoint
ALTER TABLE "street_county" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "street_edge" (
	"campaign_id" uuid NOT NULL,
	"load_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"name" text NOT NULL,
	"root" text NOT NULL,
	"line" jsonb NOT NULL,
	"left_range" jsonb,
	"right_range" jsonb,
	"drawn" boolean NOT NULL,
	"major" boolean NOT NULL,
	"west" real NOT NULL,
	"south" real NOT NULL,
	"east" real NOT NULL,
	"north" real NOT NULL,
	CONSTRAINT "street_edge_campaign_id_load_id_position_pk" PRIMARY KEY("campaign_id","load_id","position")
);
--> statement-breakpoint
ALTER TABLE "street_edge" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "turf" (
	"campaign_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"list_id" uuid NOT NULL,
	"script_id" uuid,
	"polygon" jsonb NOT NULL,
	"voter_ordinals" integer[] NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"dispatched_at" timestamp with time zone,
	CONSTRAINT "turf_campaign_id_id_pk" PRIMARY KEY("campaign_id","id")
);
--> statement-breakpoint
ALTER TABLE "turf" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "turf_holder" (
	"campaign_id" uuid NOT NULL,
	"turf_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"opened_at" timestamp with time zone,
	CONSTRAINT "turf_holder_campaign_id_turf_id_member_id_pk" PRIMARY KEY("campaign_id","turf_id","member_id")
);
--> statement-breakpoint
ALTER TABLE "turf_holder" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "van_export" (
	"campaign_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"assignment_id" uuid NOT NULL,
	"result_names" jsonb NOT NULL,
	"count" integer NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "van_export_campaign_id_id_pk" PRIMARY KEY("campaign_id","id")
);
--> statement-breakpoint
ALTER TABLE "van_export" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "van_export_row" (
	"campaign_id" uuid NOT NULL,
	"call_id" uuid NOT NULL,
	"attempt_id" uuid NOT NULL,
	"export_id" uuid NOT NULL,
	CONSTRAINT "van_export_row_campaign_id_call_id_pk" PRIMARY KEY("campaign_id","call_id")
);
--> statement-breakpoint
ALTER TABLE "van_export_row" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "counter" (
	"campaign_id" uuid NOT NULL,
	"name" text NOT NULL,
	"value" bigint NOT NULL,
	CONSTRAINT "counter_campaign_id_name_pk" PRIMARY KEY("campaign_id","name")
);
--> statement-breakpoint
ALTER TABLE "counter" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "voter" (
	"campaign_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"ordinal" integer NOT NULL,
	"external_id" text,
	"id_kind" text,
	"match_key" uuid,
	"first_name" text NOT NULL,
	"last_name" text NOT NULL,
	"dob" date,
	"birth_year" smallint,
	"is_year_from_age" boolean DEFAULT false NOT NULL,
	"gender" text,
	"party" text,
	"address" text NOT NULL,
	"unit" text,
	"city" text,
	"state" text,
	"zip" text,
	"building_key" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"placement" text NOT NULL,
	"time_zone" text NOT NULL,
	"precinct" text,
	"district" text,
	"phone" text,
	"spare_phones" text[] DEFAULT '{}' NOT NULL,
	"vote_history_count" smallint,
	"voted_in" text[],
	"support_score" smallint,
	"already_voted" boolean DEFAULT false NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"departed" text,
	"corrected_fields" text[] DEFAULT '{}' NOT NULL,
	CONSTRAINT "voter_campaign_id_id_pk" PRIMARY KEY("campaign_id","id"),
	CONSTRAINT "voter_ordinal" UNIQUE("campaign_id","ordinal"),
	CONSTRAINT "voter_external_id" UNIQUE("campaign_id","external_id")
);
--> statement-breakpoint
ALTER TABLE "voter" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "voter_change" (
	"campaign_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"ordinals" integer[] NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "voter_change_campaign_id_version_pk" PRIMARY KEY("campaign_id","version")
);
--> statement-breakpoint
ALTER TABLE "voter_change" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "assignee" (
	"campaign_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"assignment_id" uuid NOT NULL,
	"kind" text NOT NULL,
	CONSTRAINT "assignee_campaign_id_member_id_assignment_id_pk" PRIMARY KEY("campaign_id","member_id","assignment_id")
);
--> statement-breakpoint
ALTER TABLE "assignee" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "auth_account" ADD CONSTRAINT "auth_account_user_id_auth_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."auth_user"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "auth_session" ADD CONSTRAINT "auth_session_user_id_auth_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."auth_user"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_campaign" ADD CONSTRAINT "user_campaign_user_id_auth_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."auth_user"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assistant_message" ADD CONSTRAINT "assistant_message_campaign_id_member_id_member_campaign_id_id_fk" FOREIGN KEY ("campaign_id","member_id") REFERENCES "public"."member"("campaign_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempt" ADD CONSTRAINT "attempt_campaign_id_voter_id_voter_campaign_id_id_fk" FOREIGN KEY ("campaign_id","voter_id") REFERENCES "public"."voter"("campaign_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "member_photo" ADD CONSTRAINT "member_photo_campaign_id_member_id_member_campaign_id_id_fk" FOREIGN KEY ("campaign_id","member_id") REFERENCES "public"."member"("campaign_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_log" ADD CONSTRAINT "call_log_campaign_id_block_id_call_block_campaign_id_id_fk" FOREIGN KEY ("campaign_id","block_id") REFERENCES "public"."call_block"("campaign_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_log" ADD CONSTRAINT "call_log_campaign_id_donor_id_donor_campaign_id_id_fk" FOREIGN KEY ("campaign_id","donor_id") REFERENCES "public"."donor"("campaign_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "donation" ADD CONSTRAINT "donation_campaign_id_donor_id_donor_campaign_id_id_fk" FOREIGN KEY ("campaign_id","donor_id") REFERENCES "public"."donor"("campaign_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_rejection" ADD CONSTRAINT "import_rejection_campaign_id_import_id_voter_import_campaign_id_id_fk" FOREIGN KEY ("campaign_id","import_id") REFERENCES "public"."voter_import"("campaign_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invite_use" ADD CONSTRAINT "invite_use_campaign_id_invite_id_invite_campaign_id_id_fk" FOREIGN KEY ("campaign_id","invite_id") REFERENCES "public"."invite"("campaign_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invite_use" ADD CONSTRAINT "invite_use_campaign_id_member_id_member_campaign_id_id_fk" FOREIGN KEY ("campaign_id","member_id") REFERENCES "public"."member"("campaign_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signature" ADD CONSTRAINT "signature_campaign_id_petition_id_petition_campaign_id_id_fk" FOREIGN KEY ("campaign_id","petition_id") REFERENCES "public"."petition"("campaign_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signature" ADD CONSTRAINT "signature_campaign_id_matched_voter_id_voter_campaign_id_id_fk" FOREIGN KEY ("campaign_id","matched_voter_id") REFERENCES "public"."voter"("campaign_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signature" ADD CONSTRAINT "signature_campaign_id_captured_by_member_campaign_id_id_fk" FOREIGN KEY ("campaign_id","captured_by") REFERENCES "public"."member"("campaign_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "phone_assignment" ADD CONSTRAINT "phone_assignment_campaign_id_script_id_script_campaign_id_id_fk" FOREIGN KEY ("campaign_id","script_id") REFERENCES "public"."script"("campaign_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "script_version" ADD CONSTRAINT "script_version_campaign_id_script_id_script_campaign_id_id_fk" FOREIGN KEY ("campaign_id","script_id") REFERENCES "public"."script"("campaign_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "turf" ADD CONSTRAINT "turf_campaign_id_script_id_script_campaign_id_id_fk" FOREIGN KEY ("campaign_id","script_id") REFERENCES "public"."script"("campaign_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "turf_holder" ADD CONSTRAINT "turf_holder_campaign_id_turf_id_turf_campaign_id_id_fk" FOREIGN KEY ("campaign_id","turf_id") REFERENCES "public"."turf"("campaign_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "van_export_row" ADD CONSTRAINT "van_export_row_campaign_id_export_id_van_export_campaign_id_id_fk" FOREIGN KEY ("campaign_id","export_id") REFERENCES "public"."van_export"("campaign_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignee" ADD CONSTRAINT "assignee_campaign_id_member_id_member_campaign_id_id_fk" FOREIGN KEY ("campaign_id","member_id") REFERENCES "public"."member"("campaign_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "auth_account_user_id_index" ON "auth_account" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "auth_session_user_id_index" ON "auth_session" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "auth_session_join_request_index" ON "auth_session" USING btree ("join_request");--> statement-breakpoint
CREATE INDEX "auth_verification_identifier_index" ON "auth_verification" USING btree ("identifier");--> statement-breakpoint
CREATE INDEX "assistant_message_member" ON "assistant_message" USING btree ("campaign_id","member_id","position");--> statement-breakpoint
CREATE INDEX "attempt_voter" ON "attempt" USING btree ("campaign_id","voter_id");--> statement-breakpoint
CREATE INDEX "attempt_number" ON "attempt" USING btree ("campaign_id","phone_dialled") WHERE phone_dialled is not null;--> statement-breakpoint
CREATE INDEX "attempt_member" ON "attempt" USING btree ("campaign_id","member_id","assignment_id");--> statement-breakpoint
CREATE INDEX "attempt_supersedes" ON "attempt" USING btree ("campaign_id","supersedes") WHERE supersedes is not null;--> statement-breakpoint
CREATE INDEX "attempt_assignment" ON "attempt" USING btree ("campaign_id","assignment_id","captured_at");--> statement-breakpoint
CREATE INDEX "attempt_synced" ON "attempt" USING btree ("campaign_id","assignment_id","synced_at");--> statement-breakpoint
CREATE INDEX "attempt_follow_up" ON "attempt" USING btree ("campaign_id","captured_at","id") WHERE stands and (quality or outcome = 'other_language');--> statement-breakpoint
CREATE INDEX "audit_entry_time" ON "audit_entry" USING btree ("campaign_id","created_at");--> statement-breakpoint
CREATE INDEX "call_log_donor" ON "call_log" USING btree ("campaign_id","donor_id");--> statement-breakpoint
CREATE INDEX "donation_donor" ON "donation" USING btree ("campaign_id","donor_id");--> statement-breakpoint
CREATE INDEX "donor_name" ON "donor" USING btree ("campaign_id","name_key");--> statement-breakpoint
CREATE INDEX "donor_voter" ON "donor" USING btree ("campaign_id","voter_id");--> statement-breakpoint
CREATE INDEX "donor_version" ON "donor" USING btree ("campaign_id","version","id");--> statement-breakpoint
CREATE INDEX "invite_use_member" ON "invite_use" USING btree ("campaign_id","member_id");--> statement-breakpoint
CREATE INDEX "notice_member" ON "notice" USING btree ("campaign_id","member_id");--> statement-breakpoint
CREATE UNIQUE INDEX "signature_counts_once" ON "signature" USING btree ("campaign_id","petition_id","matched_voter_id") WHERE status = 'valid';--> statement-breakpoint
CREATE INDEX "signature_in_order" ON "signature" USING btree ("campaign_id","petition_id","captured_at","id");--> statement-breakpoint
CREATE INDEX "signature_voter" ON "signature" USING btree ("campaign_id","matched_voter_id");--> statement-breakpoint
CREATE INDEX "phone_hold_caller" ON "phone_hold" USING btree ("campaign_id","assignment_id","member_id");--> statement-breakpoint
CREATE INDEX "queue_entry_phone" ON "queue_entry" USING btree ("phone","campaign_id","assignment_id") WHERE phone is not null;--> statement-breakpoint
CREATE INDEX "queue_entry_ready" ON "queue_entry" USING btree ("assignment_id","time_zone","priority","voter_ordinal") WHERE finished is null and wakes_at is null;--> statement-breakpoint
CREATE INDEX "queue_entry_waiting" ON "queue_entry" USING btree ("campaign_id","assignment_id","time_zone","wakes_at") WHERE finished is null and wakes_at is not null;--> statement-breakpoint
CREATE INDEX "queue_entry_progress" ON "queue_entry" USING btree ("campaign_id","assignment_id","contacted") WHERE attempted;--> statement-breakpoint
CREATE INDEX "street_edge_root" ON "street_edge" USING btree ("campaign_id","root");--> statement-breakpoint
CREATE INDEX "street_edge_bounds" ON "street_edge" USING btree ("campaign_id","south","north","west","east");--> statement-breakpoint
CREATE INDEX "van_export_row_attempt" ON "van_export_row" USING btree ("campaign_id","attempt_id");--> statement-breakpoint
CREATE INDEX "voter_match_key" ON "voter" USING btree ("campaign_id","match_key");--> statement-breakpoint
CREATE INDEX "voter_signer" ON "voter" USING btree ("campaign_id","birth_year","building_key" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "voter_inactive" ON "voter" USING btree ("campaign_id") WHERE not active;--> statement-breakpoint
CREATE INDEX "voter_zip_only" ON "voter" USING btree ("campaign_id","zip") WHERE placement = 'zip' and active;--> statement-breakpoint
CREATE INDEX "assignee_assignment" ON "assignee" USING btree ("campaign_id","assignment_id");--> statement-breakpoint
CREATE POLICY "own_campaign" ON "assistant_message" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_campaign" ON "attempt" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_campaign" ON "audit_entry" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_campaign" ON "campaign" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_campaign" ON "member" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_campaign" ON "member_photo" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_campaign" ON "call_block" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_campaign" ON "call_log" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_campaign" ON "donation" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_campaign" ON "donor" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_campaign" ON "file_chunk" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_campaign" ON "follow_up" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_campaign" ON "import_rejection" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_campaign" ON "voter_import" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_campaign" ON "actblue_connection" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_campaign" ON "bank_connection" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_campaign" ON "bank_deposit" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_campaign" ON "pending_bank_connection" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_campaign" ON "invite" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_campaign" ON "invite_use" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_campaign" ON "layer" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_campaign" ON "saved_list" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_campaign" ON "notice" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_campaign" ON "petition" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_campaign" ON "signature" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_campaign" ON "do_not_call" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_campaign" ON "handout" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_campaign" ON "phone_assignment" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_campaign" ON "phone_caller" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_campaign" ON "phone_hold" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_campaign" ON "queue_entry" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_campaign" ON "script" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_campaign" ON "script_version" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_campaign" ON "street_county" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_campaign" ON "street_edge" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_campaign" ON "turf" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_campaign" ON "turf_holder" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_campaign" ON "van_export" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_campaign" ON "van_export_row" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_campaign" ON "counter" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_campaign" ON "voter" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_campaign" ON "voter_change" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_campaign" ON "assignee" AS PERMISSIVE FOR ALL TO public USING (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid) WITH CHECK (campaign_id = nullif(current_setting('app.campaign_id', true), '')::uuid);