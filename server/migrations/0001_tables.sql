CREATE TYPE "public"."assistant_tone" AS ENUM('friendly', 'formal', 'concise');--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('owner', 'staff');--> statement-breakpoint
CREATE TYPE "public"."visit_source" AS ENUM('ai', 'staff', 'provider');--> statement-breakpoint
CREATE TYPE "public"."visit_status" AS ENUM('pending', 'booked', 'confirmed', 'completed', 'cancelled', 'no_show');--> statement-breakpoint
CREATE TYPE "public"."business_type" AS ENUM('salon', 'clinic', 'fitness', 'other');--> statement-breakpoint
CREATE TYPE "public"."onboarding_step" AS ENUM('business', 'channel', 'tone', 'done');--> statement-breakpoint
CREATE TYPE "public"."channel_kind" AS ENUM('telegram_bot', 'telegram_business', 'whatsapp', 'instagram');--> statement-breakpoint
CREATE TYPE "public"."connection_status" AS ENUM('disconnected', 'connecting', 'connected', 'error');--> statement-breakpoint
CREATE TYPE "public"."handoff_reason" AS ENUM('keyword', 'uncertain', 'unverified_content', 'reply_limit', 'timeout', 'model_error', 'send_failed', 'channel_error', 'attachment', 'booking_unavailable', 'booking_cutoff', 'visit_not_found', 'staff_request');--> statement-breakpoint
CREATE TYPE "public"."follow_up_reason" AS ENUM('customer_replied', 'chat_hidden', 'upcoming_visit', 'needs_human', 'opted_out', 'rule_disabled', 'rule_changed', 'rule_deleted', 'visit_cancelled', 'visit_started', 'visit_not_completed', 'calendar_disconnected', 'booked_too_late', 'quiet_hours', 'overdue', 'already_sent', 'no_chat', 'channel_error', 'recipient_unreachable', 'window_closed', 'transient', 'unknown_outcome', 'rejected', 'expired');--> statement-breakpoint
CREATE TYPE "public"."follow_up_state" AS ENUM('scheduled', 'sent', 'cancelled', 'failed');--> statement-breakpoint
CREATE TYPE "public"."follow_up_trigger" AS ENUM('no_reply', 'reminder', 'post_visit');--> statement-breakpoint
CREATE TYPE "public"."integration_kind" AS ENUM('booking', 'crm');--> statement-breakpoint
CREATE TYPE "public"."integration_provider" AS ENUM('built_in_calendar', 'easy_appointments', 'espocrm');--> statement-breakpoint
CREATE TYPE "public"."issue_category" AS ENUM('bug', 'channel', 'ai', 'other');--> statement-breakpoint
CREATE TYPE "public"."media_status" AS ENUM('downloading', 'failed', 'refused');--> statement-breakpoint
CREATE TYPE "public"."message_kind" AS ENUM('text', 'image', 'document', 'audio', 'voice', 'video', 'sticker', 'location', 'contact', 'story_mention', 'unsupported');--> statement-breakpoint
CREATE TYPE "public"."message_purpose" AS ENUM('start_command', 'handoff_notice', 'visit_notice', 'follow_up');--> statement-breakpoint
CREATE TYPE "public"."message_sender" AS ENUM('customer', 'ai', 'staff', 'system');--> statement-breakpoint
CREATE TYPE "public"."message_status" AS ENUM('pending', 'sent', 'delivered', 'failed', 'deleted');--> statement-breakpoint
CREATE TYPE "public"."send_failure_code" AS ENUM('channel_error', 'recipient_unreachable', 'window_closed', 'transient', 'unknown_outcome', 'rejected', 'expired');--> statement-breakpoint
CREATE TYPE "public"."device_platform" AS ENUM('ios', 'android');--> statement-breakpoint
CREATE TABLE "assistant_configs" (
	"business_id" uuid PRIMARY KEY NOT NULL,
	"is_enabled" boolean DEFAULT true NOT NULL,
	"tone" "assistant_tone" DEFAULT 'friendly' NOT NULL,
	"greeting" text DEFAULT '' NOT NULL,
	"instructions" text DEFAULT '' NOT NULL,
	"allowed_languages" text[] DEFAULT '{"en","es","pt","fr","de","it","tr","pl","ru","uk","kk","ar","he","id"}' NOT NULL,
	"may_book" boolean DEFAULT true NOT NULL,
	"handoff_keywords" text[],
	"is_tested" boolean DEFAULT false NOT NULL,
	"is_checklist_hidden" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "faq_daily_uses" (
	"faq_id" uuid NOT NULL,
	"day" date NOT NULL,
	"use_count" integer NOT NULL,
	CONSTRAINT "faq_daily_uses_key" PRIMARY KEY("faq_id","day")
);
--> statement-breakpoint
CREATE TABLE "faq_suggestions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"source_message_id" uuid NOT NULL,
	"question" text NOT NULL,
	"answer" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "faqs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"question" text NOT NULL,
	"answer" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"role" "role" NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"name" text NOT NULL,
	"language" text DEFAULT 'en' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "booking_clients" (
	"integration_id" uuid NOT NULL,
	"external_id" text NOT NULL,
	"customer_id" uuid NOT NULL,
	"name" text NOT NULL,
	"phone" text,
	CONSTRAINT "booking_clients_integration_id_external_id_pk" PRIMARY KEY("integration_id","external_id")
);
--> statement-breakpoint
CREATE TABLE "booking_policies" (
	"business_id" uuid PRIMARY KEY NOT NULL,
	"minimum_notice_minutes" integer NOT NULL,
	"cancellation_cutoff_minutes" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "services" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"integration_id" uuid NOT NULL,
	"external_id" text,
	"name" text NOT NULL,
	"duration_minutes" integer NOT NULL,
	"price" numeric(12, 2),
	"capacity" integer DEFAULT 1 NOT NULL,
	"is_archived" boolean DEFAULT false NOT NULL,
	"sort_order" bigint GENERATED BY DEFAULT AS IDENTITY (sequence name "services_sort_order_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1)
);
--> statement-breakpoint
CREATE TABLE "specialist_services" (
	"specialist_id" uuid NOT NULL,
	"service_id" uuid NOT NULL,
	CONSTRAINT "specialist_services_specialist_id_service_id_pk" PRIMARY KEY("specialist_id","service_id")
);
--> statement-breakpoint
CREATE TABLE "specialists" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"integration_id" uuid NOT NULL,
	"external_id" text,
	"name" text NOT NULL,
	"working_hours" jsonb,
	"timezone" text,
	"is_archived" boolean DEFAULT false NOT NULL,
	"sort_order" bigint GENERATED BY DEFAULT AS IDENTITY (sequence name "specialists_sort_order_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1)
);
--> statement-breakpoint
CREATE TABLE "time_off" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"integration_id" uuid NOT NULL,
	"specialist_id" uuid,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"note" text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "visits" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"integration_id" uuid NOT NULL,
	"customer_id" uuid NOT NULL,
	"service_id" uuid NOT NULL,
	"specialist_id" uuid NOT NULL,
	"service_name" text NOT NULL,
	"specialist_name" text NOT NULL,
	"price" numeric(12, 2),
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"status" "visit_status" NOT NULL,
	"booked_by" "visit_source" NOT NULL,
	"is_imported_history" boolean DEFAULT false NOT NULL,
	"external_id" text,
	"seat_index" integer,
	"moved_visit_id" uuid,
	"notifies_customer" boolean DEFAULT true NOT NULL,
	"unannounced_change" text,
	"unannounced_since" timestamp (3) with time zone,
	"idempotency_key" uuid,
	"revision" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "businesses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"type" "business_type" DEFAULT 'other' NOT NULL,
	"timezone" text DEFAULT 'UTC' NOT NULL,
	"default_language" text DEFAULT 'en' NOT NULL,
	"address" text,
	"opening_hours" jsonb,
	"currency" text,
	"onboarding_step" "onboarding_step" DEFAULT 'business' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "channel_authorizations" (
	"state_hash" text PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"return_url" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "channels" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"kind" "channel_kind" NOT NULL,
	"platform" text NOT NULL,
	"external_account_id" text NOT NULL,
	"account_name" text NOT NULL,
	"share_url" text,
	"secret_id" uuid,
	"status" "connection_status" NOT NULL,
	"supports_delete" boolean NOT NULL,
	"last_error" text,
	"last_error_at" timestamp (3) with time zone,
	"next_check_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pending_message_changes" (
	"channel_id" uuid NOT NULL,
	"external_chat_id" text NOT NULL,
	"external_message_id" text NOT NULL,
	"body" text,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "pending_message_changes_pk" PRIMARY KEY("channel_id","external_chat_id","external_message_id")
);
--> statement-breakpoint
CREATE TABLE "secrets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"ciphertext" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "chats" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"channel_id" uuid NOT NULL,
	"customer_id" uuid NOT NULL,
	"external_chat_id" text NOT NULL,
	"handle" text,
	"last_message_at" timestamp (3) with time zone NOT NULL,
	"last_customer_message_at" timestamp (3) with time zone,
	"unread_count" integer DEFAULT 0 NOT NULL,
	"is_hidden" boolean DEFAULT false NOT NULL,
	"is_profile_pending" boolean DEFAULT false NOT NULL,
	"ai_paused_until" timestamp (3) with time zone,
	"needs_human" boolean DEFAULT false NOT NULL,
	"handoff_reason" "handoff_reason",
	"handed_off_at" timestamp (3) with time zone,
	"handoff_reminded_at" timestamp (3) with time zone,
	"answered_sequence" bigint DEFAULT 0 NOT NULL,
	"reply_deadline" timestamp (3) with time zone,
	"next_reply_deadline" timestamp (3) with time zone,
	"lease_token" uuid,
	"lease_until" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "crm_contact_syncs" (
	"customer_id" uuid PRIMARY KEY NOT NULL,
	"integration_id" uuid NOT NULL,
	"pending_change_count" integer DEFAULT 1 NOT NULL,
	"last_attempt_at" timestamp (3) with time zone,
	"synced_name" text,
	"synced_phone" text
);
--> statement-breakpoint
CREATE TABLE "crm_visit_logs" (
	"visit_id" uuid PRIMARY KEY NOT NULL,
	"contact_id" text NOT NULL,
	"status" "visit_status" NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "customers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"name" text NOT NULL,
	"phone" text,
	"is_phone_verified" boolean DEFAULT false NOT NULL,
	"language" text,
	"notes" text DEFAULT '' NOT NULL,
	"tags" text[] DEFAULT '{}' NOT NULL,
	"avatar_file_id" uuid,
	"booking_client_id" text,
	"crm_id" text,
	"are_follow_ups_enabled" boolean DEFAULT true NOT NULL,
	"search_text" text GENERATED ALWAYS AS (fold_search_text(name) || chr(10) || regexp_replace(coalesce(phone, ''), '[^0-9]', '', 'g')) STORED NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "files" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"path" text NOT NULL,
	"name" text NOT NULL,
	"mime_type" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"width" integer,
	"height" integer,
	"duration_ms" integer,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "follow_up_jobs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"rule_id" uuid,
	"trigger" "follow_up_trigger" NOT NULL,
	"chat_id" uuid,
	"visit_id" uuid,
	"triggered_at" timestamp (3) with time zone NOT NULL,
	"visit_starts_at" timestamp (3) with time zone,
	"due_at" timestamp (3) with time zone NOT NULL,
	"state" "follow_up_state" NOT NULL,
	"reason" "follow_up_reason",
	"enqueued_at" timestamp (3) with time zone,
	"message_id" uuid
);
--> statement-breakpoint
CREATE TABLE "follow_up_quiet_hours" (
	"business_id" uuid PRIMARY KEY NOT NULL,
	"start_time" text NOT NULL,
	"end_time" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "follow_up_rules" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"trigger" "follow_up_trigger" NOT NULL,
	"hours" integer NOT NULL,
	"template" text NOT NULL,
	"translations" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"enabled" boolean DEFAULT true NOT NULL,
	"planned_timezone" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "follow_up_templates" (
	"channel_id" uuid NOT NULL,
	"name" text NOT NULL,
	"language" text NOT NULL,
	"status" text NOT NULL,
	CONSTRAINT "follow_up_templates_key" PRIMARY KEY("channel_id","name")
);
--> statement-breakpoint
CREATE TABLE "integrations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"kind" "integration_kind" NOT NULL,
	"provider" "integration_provider" NOT NULL,
	"status" "connection_status" NOT NULL,
	"base_url" text,
	"secret_id" uuid,
	"timezones" text[] DEFAULT '{}' NOT NULL,
	"last_error" text,
	"last_sync_at" timestamp (3) with time zone,
	"next_sync_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"email" text NOT NULL,
	"role" "role" NOT NULL,
	"code_hash" text NOT NULL,
	"code_ciphertext" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "invitations_code_hash_unique" UNIQUE("code_hash")
);
--> statement-breakpoint
CREATE TABLE "issue_reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"user_id" uuid,
	"category" "issue_category" NOT NULL,
	"text" text NOT NULL,
	"screenshot_file_id" uuid,
	"app_version" text,
	"device" text,
	"logs" text,
	"mailed_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "worker_pools" (
	"id" text PRIMARY KEY NOT NULL,
	"heartbeat_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "messages_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"business_id" uuid NOT NULL,
	"chat_id" uuid NOT NULL,
	"sender" "message_sender" NOT NULL,
	"staff_user_id" uuid,
	"staff_name" text,
	"kind" "message_kind" DEFAULT 'text' NOT NULL,
	"purpose" "message_purpose",
	"body" text NOT NULL,
	"search_text" text GENERATED ALWAYS AS (fold_search_text(body)) STORED,
	"file_id" uuid,
	"media_status" "media_status",
	"failed_media" jsonb,
	"visit_id" uuid,
	"template" jsonb,
	"sources" jsonb,
	"reply_duration_ms" integer,
	"external_message_id" text,
	"external_part_ids" text[] DEFAULT '{}' NOT NULL,
	"idempotency_key" uuid,
	"status" "message_status" NOT NULL,
	"failure_code" "send_failure_code",
	"is_failure_reported" boolean DEFAULT false NOT NULL,
	"send_started_at" timestamp (3) with time zone,
	"retry_at" timestamp (3) with time zone,
	"send_deadline" timestamp (3) with time zone,
	"send_attempt_count" integer DEFAULT 0 NOT NULL,
	"edited_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "device_tokens" (
	"token" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"platform" "device_platform" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notification_preferences" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"handoffs" boolean NOT NULL,
	"unanswered_messages" boolean NOT NULL,
	"visit_changes" boolean NOT NULL,
	"channel_errors" boolean NOT NULL,
	"message_previews" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "password_resets" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"code_ciphertext" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "assistant_configs" ADD CONSTRAINT "assistant_configs_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "faq_daily_uses" ADD CONSTRAINT "faq_daily_uses_faq_id_faqs_id_fk" FOREIGN KEY ("faq_id") REFERENCES "public"."faqs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "faq_suggestions" ADD CONSTRAINT "faq_suggestions_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "faqs" ADD CONSTRAINT "faqs_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booking_clients" ADD CONSTRAINT "booking_clients_integration_id_integrations_id_fk" FOREIGN KEY ("integration_id") REFERENCES "public"."integrations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booking_clients" ADD CONSTRAINT "booking_clients_customer_id_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booking_policies" ADD CONSTRAINT "booking_policies_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "services" ADD CONSTRAINT "services_integration_id_integrations_id_fk" FOREIGN KEY ("integration_id") REFERENCES "public"."integrations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "specialist_services" ADD CONSTRAINT "specialist_services_specialist_id_specialists_id_fk" FOREIGN KEY ("specialist_id") REFERENCES "public"."specialists"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "specialist_services" ADD CONSTRAINT "specialist_services_service_id_services_id_fk" FOREIGN KEY ("service_id") REFERENCES "public"."services"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "specialists" ADD CONSTRAINT "specialists_integration_id_integrations_id_fk" FOREIGN KEY ("integration_id") REFERENCES "public"."integrations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_off" ADD CONSTRAINT "time_off_integration_id_integrations_id_fk" FOREIGN KEY ("integration_id") REFERENCES "public"."integrations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_off" ADD CONSTRAINT "time_off_specialist_id_specialists_id_fk" FOREIGN KEY ("specialist_id") REFERENCES "public"."specialists"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_integration_id_integrations_id_fk" FOREIGN KEY ("integration_id") REFERENCES "public"."integrations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_customer_id_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_service_id_services_id_fk" FOREIGN KEY ("service_id") REFERENCES "public"."services"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_specialist_id_specialists_id_fk" FOREIGN KEY ("specialist_id") REFERENCES "public"."specialists"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_moved_visit_id_visits_id_fk" FOREIGN KEY ("moved_visit_id") REFERENCES "public"."visits"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "channel_authorizations" ADD CONSTRAINT "channel_authorizations_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "channels" ADD CONSTRAINT "channels_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "channels" ADD CONSTRAINT "channels_secret_id_secrets_id_fk" FOREIGN KEY ("secret_id") REFERENCES "public"."secrets"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_message_changes" ADD CONSTRAINT "pending_message_changes_channel_id_channels_id_fk" FOREIGN KEY ("channel_id") REFERENCES "public"."channels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "secrets" ADD CONSTRAINT "secrets_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chats" ADD CONSTRAINT "chats_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chats" ADD CONSTRAINT "chats_channel_id_channels_id_fk" FOREIGN KEY ("channel_id") REFERENCES "public"."channels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chats" ADD CONSTRAINT "chats_customer_id_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "crm_contact_syncs" ADD CONSTRAINT "crm_contact_syncs_customer_id_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "crm_contact_syncs" ADD CONSTRAINT "crm_contact_syncs_integration_id_integrations_id_fk" FOREIGN KEY ("integration_id") REFERENCES "public"."integrations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "crm_visit_logs" ADD CONSTRAINT "crm_visit_logs_visit_id_visits_id_fk" FOREIGN KEY ("visit_id") REFERENCES "public"."visits"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "customers" ADD CONSTRAINT "customers_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "customers" ADD CONSTRAINT "customers_avatar_file_id_files_id_fk" FOREIGN KEY ("avatar_file_id") REFERENCES "public"."files"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follow_up_jobs" ADD CONSTRAINT "follow_up_jobs_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follow_up_jobs" ADD CONSTRAINT "follow_up_jobs_rule_id_follow_up_rules_id_fk" FOREIGN KEY ("rule_id") REFERENCES "public"."follow_up_rules"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follow_up_jobs" ADD CONSTRAINT "follow_up_jobs_chat_id_chats_id_fk" FOREIGN KEY ("chat_id") REFERENCES "public"."chats"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follow_up_jobs" ADD CONSTRAINT "follow_up_jobs_visit_id_visits_id_fk" FOREIGN KEY ("visit_id") REFERENCES "public"."visits"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follow_up_jobs" ADD CONSTRAINT "follow_up_jobs_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follow_up_quiet_hours" ADD CONSTRAINT "follow_up_quiet_hours_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follow_up_rules" ADD CONSTRAINT "follow_up_rules_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follow_up_templates" ADD CONSTRAINT "follow_up_templates_channel_id_channels_id_fk" FOREIGN KEY ("channel_id") REFERENCES "public"."channels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "integrations" ADD CONSTRAINT "integrations_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "integrations" ADD CONSTRAINT "integrations_secret_id_secrets_id_fk" FOREIGN KEY ("secret_id") REFERENCES "public"."secrets"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "issue_reports" ADD CONSTRAINT "issue_reports_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "issue_reports" ADD CONSTRAINT "issue_reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "issue_reports" ADD CONSTRAINT "issue_reports_screenshot_file_id_files_id_fk" FOREIGN KEY ("screenshot_file_id") REFERENCES "public"."files"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_chat_id_chats_id_fk" FOREIGN KEY ("chat_id") REFERENCES "public"."chats"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_staff_user_id_users_id_fk" FOREIGN KEY ("staff_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_preferences" ADD CONSTRAINT "notification_preferences_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "password_resets" ADD CONSTRAINT "password_resets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "faq_suggestions_source_index" ON "faq_suggestions" USING btree ("business_id","source_message_id");--> statement-breakpoint
CREATE INDEX "faqs_business_index" ON "faqs" USING btree ("business_id","created_at");--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_business_index" ON "users" USING btree ("business_id");--> statement-breakpoint
CREATE INDEX "booking_clients_customer_id_index" ON "booking_clients" USING btree ("customer_id");--> statement-breakpoint
CREATE UNIQUE INDEX "services_external_id_unique" ON "services" USING btree ("integration_id","external_id");--> statement-breakpoint
CREATE INDEX "specialist_services_service_id_index" ON "specialist_services" USING btree ("service_id");--> statement-breakpoint
CREATE UNIQUE INDEX "specialists_external_id_unique" ON "specialists" USING btree ("integration_id","external_id");--> statement-breakpoint
CREATE INDEX "time_off_ends_at_index" ON "time_off" USING btree ("integration_id","ends_at");--> statement-breakpoint
CREATE INDEX "visits_business_starts_at_index" ON "visits" USING btree ("business_id","starts_at");--> statement-breakpoint
CREATE INDEX "visits_business_created_at_index" ON "visits" USING btree ("business_id","created_at");--> statement-breakpoint
CREATE INDEX "visits_customer_starts_at_index" ON "visits" USING btree ("customer_id","starts_at");--> statement-breakpoint
CREATE INDEX "visits_service_id_index" ON "visits" USING btree ("service_id");--> statement-breakpoint
CREATE INDEX "visits_specialist_id_index" ON "visits" USING btree ("specialist_id");--> statement-breakpoint
CREATE INDEX "visits_period_index" ON "visits" USING gist ("business_id",tstzrange("starts_at", "ends_at"));--> statement-breakpoint
CREATE INDEX "visits_active_ends_at_index" ON "visits" USING btree ("business_id","ends_at") WHERE "visits"."status" in ('booked', 'confirmed');--> statement-breakpoint
CREATE INDEX "visits_pending_index" ON "visits" USING btree ("updated_at") WHERE "visits"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "visits_unannounced_index" ON "visits" USING btree ("unannounced_since") WHERE "visits"."unannounced_since" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "visits_external_id_unique" ON "visits" USING btree ("integration_id","external_id");--> statement-breakpoint
CREATE UNIQUE INDEX "visits_idempotency_key_unique" ON "visits" USING btree ("business_id","idempotency_key");--> statement-breakpoint
CREATE UNIQUE INDEX "visits_moved_visit_id_unique" ON "visits" USING btree ("moved_visit_id");--> statement-breakpoint
CREATE UNIQUE INDEX "channels_business_account_index" ON "channels" USING btree ("business_id","kind","external_account_id");--> statement-breakpoint
CREATE UNIQUE INDEX "channels_active_account_index" ON "channels" USING btree ("platform","external_account_id") WHERE "channels"."status" <> 'disconnected';--> statement-breakpoint
CREATE INDEX "channels_next_check_index" ON "channels" USING btree ("next_check_at");--> statement-breakpoint
CREATE INDEX "secrets_business_index" ON "secrets" USING btree ("business_id");--> statement-breakpoint
CREATE UNIQUE INDEX "chats_external_id_index" ON "chats" USING btree ("channel_id","external_chat_id");--> statement-breakpoint
CREATE INDEX "chats_list_index" ON "chats" USING btree ("business_id","last_message_at","id");--> statement-breakpoint
CREATE INDEX "chats_channel_index" ON "chats" USING btree ("channel_id","last_message_at","id");--> statement-breakpoint
CREATE INDEX "chats_profile_pending_index" ON "chats" USING btree ("created_at") WHERE "chats"."is_profile_pending";--> statement-breakpoint
CREATE INDEX "chats_customer_index" ON "chats" USING btree ("customer_id");--> statement-breakpoint
CREATE INDEX "chats_reply_deadline_index" ON "chats" USING btree ("reply_deadline") WHERE "chats"."reply_deadline" is not null;--> statement-breakpoint
CREATE INDEX "chats_paused_index" ON "chats" USING btree ("business_id","last_message_at","id","ai_paused_until") WHERE "chats"."ai_paused_until" is not null;--> statement-breakpoint
CREATE INDEX "chats_hidden_index" ON "chats" USING btree ("business_id","last_message_at","id") WHERE "chats"."is_hidden";--> statement-breakpoint
CREATE INDEX "chats_unread_index" ON "chats" USING btree ("business_id","last_message_at","id") WHERE "chats"."unread_count" > 0;--> statement-breakpoint
CREATE INDEX "chats_needs_human_index" ON "chats" USING btree ("business_id","last_message_at","id") WHERE "chats"."needs_human";--> statement-breakpoint
CREATE INDEX "crm_contact_syncs_pending_index" ON "crm_contact_syncs" USING btree ("integration_id","last_attempt_at" NULLS FIRST) WHERE "crm_contact_syncs"."pending_change_count" > 0;--> statement-breakpoint
CREATE INDEX "customers_list_index" ON "customers" USING btree ("business_id","search_text","id");--> statement-breakpoint
CREATE INDEX "customers_search_index" ON "customers" USING gin ("business_id","search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "customers_phone_index" ON "customers" USING btree ("business_id","phone") WHERE "customers"."phone" is not null;--> statement-breakpoint
CREATE INDEX "customers_booking_client_index" ON "customers" USING btree ("business_id","booking_client_id") WHERE "customers"."booking_client_id" is not null;--> statement-breakpoint
CREATE INDEX "customers_avatar_index" ON "customers" USING btree ("avatar_file_id") WHERE "customers"."avatar_file_id" is not null;--> statement-breakpoint
CREATE INDEX "files_business_index" ON "files" USING btree ("business_id");--> statement-breakpoint
CREATE UNIQUE INDEX "follow_up_jobs_no_reply_unique" ON "follow_up_jobs" USING btree ("chat_id","rule_id") WHERE "follow_up_jobs"."state" = 'scheduled';--> statement-breakpoint
CREATE INDEX "follow_up_jobs_due_index" ON "follow_up_jobs" USING btree ("due_at") WHERE "follow_up_jobs"."state" = 'scheduled';--> statement-breakpoint
CREATE INDEX "follow_up_jobs_list_index" ON "follow_up_jobs" USING btree ("business_id","due_at","id");--> statement-breakpoint
CREATE INDEX "follow_up_jobs_state_index" ON "follow_up_jobs" USING btree ("business_id","state","due_at","id");--> statement-breakpoint
CREATE INDEX "follow_up_jobs_rule_index" ON "follow_up_jobs" USING btree ("rule_id","state");--> statement-breakpoint
CREATE INDEX "follow_up_jobs_chat_index" ON "follow_up_jobs" USING btree ("chat_id");--> statement-breakpoint
CREATE INDEX "follow_up_jobs_visit_index" ON "follow_up_jobs" USING btree ("visit_id") WHERE "follow_up_jobs"."visit_id" is not null;--> statement-breakpoint
CREATE INDEX "follow_up_jobs_message_index" ON "follow_up_jobs" USING btree ("message_id") WHERE "follow_up_jobs"."message_id" is not null;--> statement-breakpoint
CREATE INDEX "follow_up_rules_business_index" ON "follow_up_rules" USING btree ("business_id");--> statement-breakpoint
CREATE UNIQUE INDEX "integrations_business_provider_unique" ON "integrations" USING btree ("business_id","provider");--> statement-breakpoint
CREATE UNIQUE INDEX "integrations_active_kind_unique" ON "integrations" USING btree ("business_id","kind") WHERE "integrations"."status" <> 'disconnected';--> statement-breakpoint
CREATE INDEX "integrations_next_sync_at_index" ON "integrations" USING btree ("next_sync_at");--> statement-breakpoint
CREATE UNIQUE INDEX "invitations_business_email_index" ON "invitations" USING btree ("business_id","email");--> statement-breakpoint
CREATE INDEX "issue_reports_business_index" ON "issue_reports" USING btree ("business_id");--> statement-breakpoint
CREATE INDEX "issue_reports_screenshot_index" ON "issue_reports" USING btree ("screenshot_file_id");--> statement-breakpoint
CREATE INDEX "messages_thread_index" ON "messages" USING btree ("chat_id","sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_external_id_index" ON "messages" USING btree ("chat_id","external_message_id");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_idempotency_key_index" ON "messages" USING btree ("chat_id","idempotency_key") WHERE "messages"."idempotency_key" is not null;--> statement-breakpoint
CREATE INDEX "messages_pending_index" ON "messages" USING btree ("chat_id","sequence") WHERE "messages"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "messages_unreported_failure_index" ON "messages" USING btree ("chat_id") WHERE "messages"."status" = 'failed' and not "messages"."is_failure_reported";--> statement-breakpoint
CREATE INDEX "messages_statistics_index" ON "messages" USING btree ("business_id","created_at","chat_id","sender","reply_duration_ms") WHERE "messages"."sender" in ('ai', 'staff') and "messages"."status" in ('sent', 'delivered');--> statement-breakpoint
CREATE INDEX "messages_failed_index" ON "messages" USING btree ("business_id") WHERE "messages"."status" = 'failed';--> statement-breakpoint
CREATE INDEX "messages_file_index" ON "messages" USING btree ("file_id") WHERE "messages"."file_id" is not null;--> statement-breakpoint
CREATE INDEX "messages_staff_user_index" ON "messages" USING btree ("staff_user_id") WHERE "messages"."staff_user_id" is not null;--> statement-breakpoint
CREATE INDEX "messages_search_index" ON "messages" USING gin ("business_id","search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "device_tokens_session_index" ON "device_tokens" USING btree ("session_id");