CREATE TABLE "access_tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"sign_in_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "access_tokens" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "codes" (
	"key" text PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"email" text,
	"hash" text NOT NULL,
	"wrong_tries" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "codes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "credentials" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"password_hash" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "credentials" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"sign_in_id" uuid NOT NULL,
	"used" boolean DEFAULT false NOT NULL,
	"ends_at" timestamp with time zone
);
--> statement-breakpoint
ALTER TABLE "refresh_tokens" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sign_ins" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"device_name" text NOT NULL,
	"stamp_key" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"last_used_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sign_ins" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "attendance_records" (
	"club_id" uuid NOT NULL,
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"session_id" uuid NOT NULL,
	"person_ref" uuid NOT NULL,
	"mark" text NOT NULL,
	"taken_by" uuid,
	"claimed_at" timestamp with time zone NOT NULL,
	"taken_at" timestamp with time zone NOT NULL,
	CONSTRAINT "attendance_records_in_club" UNIQUE("id","club_id"),
	CONSTRAINT "attendance_once" UNIQUE("session_id","person_ref","claimed_at","mark","taken_by")
);
--> statement-breakpoint
ALTER TABLE "attendance_records" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "bookings" (
	"club_id" uuid NOT NULL,
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"session_id" uuid NOT NULL,
	"starts_at" timestamp with time zone NOT NULL,
	"person_ref" uuid NOT NULL,
	"booked_by" uuid,
	"turn" integer NOT NULL,
	"status" text NOT NULL,
	"paid_with" text NOT NULL,
	"pass_id" uuid,
	"price" integer NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"held_until" timestamp with time zone,
	"cancel_reason" text,
	CONSTRAINT "bookings_in_club" UNIQUE("id","club_id")
);
--> statement-breakpoint
ALTER TABLE "bookings" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "calendar_feeds" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"key" text NOT NULL,
	CONSTRAINT "calendar_feeds_key" UNIQUE("key")
);
--> statement-breakpoint
ALTER TABLE "calendar_feeds" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "blocks" (
	"club_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "blocks_once" PRIMARY KEY("user_id","club_id","blocked_id")
);
--> statement-breakpoint
ALTER TABLE "blocks" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "messages" (
	"club_id" uuid NOT NULL,
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"thread_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"revision" integer NOT NULL,
	"author_id" uuid,
	"client_id" text,
	"body" text NOT NULL,
	"sent_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	CONSTRAINT "messages_in_club" UNIQUE("id","club_id"),
	CONSTRAINT "messages_in_order" UNIQUE("thread_id","position"),
	CONSTRAINT "messages_by_revision" UNIQUE("thread_id","revision"),
	CONSTRAINT "messages_once" UNIQUE("author_id","thread_id","client_id")
);
--> statement-breakpoint
ALTER TABLE "messages" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "thread_readers" (
	"club_id" uuid NOT NULL,
	"thread_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"read_to" integer NOT NULL,
	"heard_to" integer NOT NULL,
	"has_posted" boolean DEFAULT false NOT NULL,
	"muted" boolean DEFAULT false NOT NULL,
	CONSTRAINT "thread_readers_once" PRIMARY KEY("thread_id","user_id")
);
--> statement-breakpoint
ALTER TABLE "thread_readers" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "message_reports" (
	"club_id" uuid NOT NULL,
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"message_id" uuid NOT NULL,
	"reporter_id" uuid,
	"reason" text NOT NULL,
	"copy" text NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "message_reports_in_club" UNIQUE("id","club_id"),
	CONSTRAINT "message_reports_once" UNIQUE("message_id","reporter_id")
);
--> statement-breakpoint
ALTER TABLE "message_reports" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "threads" (
	"club_id" uuid NOT NULL,
	"id" uuid PRIMARY KEY NOT NULL,
	"subject_id" uuid,
	"counter" integer DEFAULT 0 NOT NULL,
	"last_message_at" timestamp with time zone,
	CONSTRAINT "threads_in_club" UNIQUE("id","club_id")
);
--> statement-breakpoint
ALTER TABLE "threads" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "log_entries" (
	"club_id" uuid NOT NULL,
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigserial NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"kind" text NOT NULL,
	"actor_id" uuid,
	"person_ref" uuid,
	"invitation_id" uuid,
	"details" jsonb DEFAULT '{}'::jsonb NOT NULL,
	CONSTRAINT "log_entries_in_club" UNIQUE("id","club_id")
);
--> statement-breakpoint
ALTER TABLE "log_entries" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "clubs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"kind" text NOT NULL,
	"join_code" text NOT NULL,
	"join_by_code" boolean DEFAULT true NOT NULL,
	"currency" text NOT NULL,
	"time_zone" text NOT NULL,
	"platform_fee_flat" integer NOT NULL,
	"payment_instructions" text DEFAULT '' NOT NULL,
	"refund_policy" text DEFAULT '' NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"closed_at" timestamp with time zone,
	CONSTRAINT "clubs_join_code" UNIQUE("join_code")
);
--> statement-breakpoint
ALTER TABLE "clubs" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "device_preferences" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"device_id" text NOT NULL,
	"platform" text NOT NULL,
	"reminders" boolean NOT NULL,
	"chat" boolean NOT NULL,
	"announcements" boolean NOT NULL,
	"changes" boolean NOT NULL,
	"lead_hours" integer NOT NULL,
	"all_off" boolean NOT NULL,
	"saved_last" boolean NOT NULL,
	"seen_at" timestamp with time zone NOT NULL,
	CONSTRAINT "device_preferences_device" UNIQUE("user_id","device_id")
);
--> statement-breakpoint
ALTER TABLE "device_preferences" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "mail_subscriptions" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"key" uuid DEFAULT gen_random_uuid() NOT NULL,
	"subscribed" boolean DEFAULT true NOT NULL,
	CONSTRAINT "mail_subscriptions_key" UNIQUE("key")
);
--> statement-breakpoint
ALTER TABLE "mail_subscriptions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token" text NOT NULL,
	"sign_in_id" uuid NOT NULL,
	"preference_id" uuid NOT NULL,
	CONSTRAINT "push_tokens_token" UNIQUE("token"),
	CONSTRAINT "push_tokens_device" UNIQUE("preference_id")
);
--> statement-breakpoint
ALTER TABLE "push_tokens" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" uuid NOT NULL,
	"key_hash" text NOT NULL,
	"body_hash" text NOT NULL,
	"sealed_result" text,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_user_id_key_hash_pk" PRIMARY KEY("user_id","key_hash")
);
--> statement-breakpoint
ALTER TABLE "idempotency_keys" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "invitations" (
	"club_id" uuid NOT NULL,
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"role" text NOT NULL,
	"name" text,
	"sort_name" text GENERATED ALWAYS AS (left(lower(translate(regexp_replace(normalize(coalesce(name, email), NFD), '[\u0300-\u036f]', '', 'g'), 'ØøŁłĐđı’''', 'oollddi')), 120)) STORED NOT NULL,
	"children" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"status" text NOT NULL,
	"invited_by" uuid,
	"sent_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "invitations_in_club" UNIQUE("id","club_id"),
	CONSTRAINT "invitations_address" UNIQUE("email","club_id")
);
--> statement-breakpoint
ALTER TABLE "invitations" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "club_members" (
	"club_id" uuid NOT NULL,
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"person_ref" uuid NOT NULL,
	"sort_name" text NOT NULL,
	"role" text NOT NULL,
	"status" text NOT NULL,
	"guardian_only" boolean DEFAULT false NOT NULL,
	"removed" boolean DEFAULT false NOT NULL,
	"joined_at" timestamp with time zone NOT NULL,
	CONSTRAINT "club_members_in_club" UNIQUE("id","club_id"),
	CONSTRAINT "club_members_person" UNIQUE("person_ref","club_id")
);
--> statement-breakpoint
ALTER TABLE "club_members" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "memberships" (
	"club_id" uuid NOT NULL,
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"person_ref" uuid NOT NULL,
	"payment_id" uuid,
	"plan_id" uuid NOT NULL,
	"status" text NOT NULL,
	"starts_on" date,
	"ends_on" date,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "memberships_in_club" UNIQUE("id","club_id")
);
--> statement-breakpoint
ALTER TABLE "memberships" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "pass_types" (
	"club_id" uuid NOT NULL,
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"price" integer NOT NULL,
	"uses" integer NOT NULL,
	"valid_months" integer,
	"retired" boolean DEFAULT false NOT NULL,
	CONSTRAINT "pass_types_in_club" UNIQUE("id","club_id")
);
--> statement-breakpoint
ALTER TABLE "pass_types" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "passes" (
	"club_id" uuid NOT NULL,
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"person_ref" uuid NOT NULL,
	"payment_id" uuid,
	"pass_type_id" uuid NOT NULL,
	"uses" integer NOT NULL,
	"uses_left" integer NOT NULL,
	"expires_on" date,
	"cancelled" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "passes_in_club" UNIQUE("id","club_id"),
	CONSTRAINT "passes_uses_left" CHECK ("passes"."uses_left" between 0 and "passes"."uses")
);
--> statement-breakpoint
ALTER TABLE "passes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "payment_sums" (
	"club_id" uuid NOT NULL,
	"heading" text NOT NULL,
	"count" integer NOT NULL,
	"amount" bigint NOT NULL,
	"fee" bigint NOT NULL,
	CONSTRAINT "payment_sums_once" PRIMARY KEY("club_id","heading")
);
--> statement-breakpoint
ALTER TABLE "payment_sums" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "payments" (
	"club_id" uuid NOT NULL,
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"payer_name" text NOT NULL,
	"person_ref" uuid,
	"item_type" text NOT NULL,
	"item_id" uuid NOT NULL,
	"item_name" text NOT NULL,
	"months" integer,
	"uses" integer,
	"booking_id" uuid,
	"amount" integer NOT NULL,
	"fee" integer NOT NULL,
	"method" text NOT NULL,
	"status" text NOT NULL,
	"dropped_at" timestamp with time zone,
	"dropped" boolean GENERATED ALWAYS AS (dropped_at is not null) STORED NOT NULL,
	"refund" text,
	"reference" text NOT NULL,
	"provider_ref" text,
	"checkout_url" text,
	"ask_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	"paid_at" timestamp with time zone,
	"dated_at" timestamp with time zone GENERATED ALWAYS AS (coalesce(paid_at, created_at)) STORED NOT NULL,
	"refunded_at" timestamp with time zone,
	"refunded_by" uuid,
	"summed_as" text,
	"summed" boolean GENERATED ALWAYS AS (summed_as is not distinct from (case
  when refund in ('due', 'undecided') then 'toRefund'
  when status in ('paid', 'refunded') then status
  when status = 'pending' and dropped_at is null then 'unpaid' end)) STORED NOT NULL,
	CONSTRAINT "payments_in_club" UNIQUE("id","club_id")
);
--> statement-breakpoint
ALTER TABLE "payments" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "plans" (
	"club_id" uuid NOT NULL,
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"price" integer NOT NULL,
	"period_months" integer NOT NULL,
	"retired" boolean DEFAULT false NOT NULL,
	CONSTRAINT "plans_in_club" UNIQUE("id","club_id")
);
--> statement-breakpoint
ALTER TABLE "plans" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "outbox" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"lane" text NOT NULL,
	"kind" text NOT NULL,
	"data" jsonb NOT NULL,
	"from_club_id" uuid,
	"user_id" uuid,
	"email" text,
	"push_token_id" uuid,
	"queued_at" timestamp with time zone NOT NULL,
	"due_at" timestamp with time zone,
	"tries" integer DEFAULT 0 NOT NULL,
	"failure" text
);
--> statement-breakpoint
ALTER TABLE "outbox" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "people" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"sort_name" text GENERATED ALWAYS AS (left(lower(translate(regexp_replace(normalize(name, NFD), '[\u0300-\u036f]', '', 'g'), 'ØøŁłĐđı’''', 'oollddi')), 120)) STORED NOT NULL,
	"guardian_id" uuid,
	"date_of_birth" date,
	CONSTRAINT "people_sort_name" UNIQUE("id","sort_name")
);
--> statement-breakpoint
ALTER TABLE "people" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"verified" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_email" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "users" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "rate_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"resets_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "rate_counters" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "reminders" (
	"user_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"starts_at" timestamp with time zone NOT NULL,
	"device_id" text NOT NULL,
	CONSTRAINT "reminders_once" PRIMARY KEY("user_id","session_id","starts_at","device_id")
);
--> statement-breakpoint
ALTER TABLE "reminders" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sessions" (
	"club_id" uuid NOT NULL,
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"category" text NOT NULL,
	"starts_at" timestamp with time zone NOT NULL,
	"ends_at" timestamp with time zone NOT NULL,
	"venue" text NOT NULL,
	"capacity" integer NOT NULL,
	"price" integer NOT NULL,
	"coach_id" uuid,
	"status" text NOT NULL,
	"repeat_id" uuid,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sessions_in_club" UNIQUE("id","club_id"),
	CONSTRAINT "sessions_start" UNIQUE("id","club_id","starts_at")
);
--> statement-breakpoint
ALTER TABLE "sessions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "access_tokens" ADD CONSTRAINT "access_tokens_sign_in_id_sign_ins_id_fk" FOREIGN KEY ("sign_in_id") REFERENCES "public"."sign_ins"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "codes" ADD CONSTRAINT "codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credentials" ADD CONSTRAINT "credentials_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_sign_in_id_sign_ins_id_fk" FOREIGN KEY ("sign_in_id") REFERENCES "public"."sign_ins"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_ins" ADD CONSTRAINT "sign_ins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance_records" ADD CONSTRAINT "attendance_records_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance_records" ADD CONSTRAINT "attendance_records_taken_by_people_id_fk" FOREIGN KEY ("taken_by") REFERENCES "public"."people"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance_records" ADD CONSTRAINT "attendance_session" FOREIGN KEY ("session_id","club_id") REFERENCES "public"."sessions"("id","club_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance_records" ADD CONSTRAINT "attendance_person" FOREIGN KEY ("person_ref","club_id") REFERENCES "public"."club_members"("person_ref","club_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_booked_by_people_id_fk" FOREIGN KEY ("booked_by") REFERENCES "public"."people"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_pass" FOREIGN KEY ("pass_id","club_id") REFERENCES "public"."passes"("id","club_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_person" FOREIGN KEY ("person_ref","club_id") REFERENCES "public"."club_members"("person_ref","club_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_session" FOREIGN KEY ("session_id","club_id","starts_at") REFERENCES "public"."sessions"("id","club_id","starts_at") ON DELETE no action ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "calendar_feeds" ADD CONSTRAINT "calendar_feeds_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_user" FOREIGN KEY ("user_id","club_id") REFERENCES "public"."club_members"("person_ref","club_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked" FOREIGN KEY ("blocked_id","club_id") REFERENCES "public"."club_members"("person_ref","club_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_author_id_people_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."people"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_thread" FOREIGN KEY ("thread_id","club_id") REFERENCES "public"."threads"("id","club_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_readers" ADD CONSTRAINT "thread_readers_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_readers" ADD CONSTRAINT "thread_readers_thread" FOREIGN KEY ("thread_id","club_id") REFERENCES "public"."threads"("id","club_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_readers" ADD CONSTRAINT "thread_readers_user" FOREIGN KEY ("user_id","club_id") REFERENCES "public"."club_members"("person_ref","club_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "message_reports" ADD CONSTRAINT "message_reports_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "message_reports" ADD CONSTRAINT "message_reports_reporter_id_people_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."people"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "message_reports" ADD CONSTRAINT "message_reports_message" FOREIGN KEY ("message_id","club_id") REFERENCES "public"."messages"("id","club_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_subject" FOREIGN KEY ("subject_id","club_id") REFERENCES "public"."sessions"("id","club_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "log_entries" ADD CONSTRAINT "log_entries_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "log_entries" ADD CONSTRAINT "log_entries_actor_id_people_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."people"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "log_entries" ADD CONSTRAINT "log_entries_person_ref_people_id_fk" FOREIGN KEY ("person_ref") REFERENCES "public"."people"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_preferences" ADD CONSTRAINT "device_preferences_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mail_subscriptions" ADD CONSTRAINT "mail_subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_sign_in_id_sign_ins_id_fk" FOREIGN KEY ("sign_in_id") REFERENCES "public"."sign_ins"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_preference_id_device_preferences_id_fk" FOREIGN KEY ("preference_id") REFERENCES "public"."device_preferences"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_invited_by_people_id_fk" FOREIGN KEY ("invited_by") REFERENCES "public"."people"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "club_members" ADD CONSTRAINT "club_members_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "club_members" ADD CONSTRAINT "club_members_name" FOREIGN KEY ("person_ref","sort_name") REFERENCES "public"."people"("id","sort_name") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_person" FOREIGN KEY ("person_ref","club_id") REFERENCES "public"."club_members"("person_ref","club_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_payment" FOREIGN KEY ("payment_id","club_id") REFERENCES "public"."payments"("id","club_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_plan" FOREIGN KEY ("plan_id","club_id") REFERENCES "public"."plans"("id","club_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pass_types" ADD CONSTRAINT "pass_types_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passes" ADD CONSTRAINT "passes_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passes" ADD CONSTRAINT "passes_person" FOREIGN KEY ("person_ref","club_id") REFERENCES "public"."club_members"("person_ref","club_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passes" ADD CONSTRAINT "passes_payment" FOREIGN KEY ("payment_id","club_id") REFERENCES "public"."payments"("id","club_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passes" ADD CONSTRAINT "passes_type" FOREIGN KEY ("pass_type_id","club_id") REFERENCES "public"."pass_types"("id","club_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_sums" ADD CONSTRAINT "payment_sums_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_user_id_people_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."people"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_person_ref_people_id_fk" FOREIGN KEY ("person_ref") REFERENCES "public"."people"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_refunded_by_people_id_fk" FOREIGN KEY ("refunded_by") REFERENCES "public"."people"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plans" ADD CONSTRAINT "plans_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outbox" ADD CONSTRAINT "outbox_from_club_id_clubs_id_fk" FOREIGN KEY ("from_club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outbox" ADD CONSTRAINT "outbox_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outbox" ADD CONSTRAINT "outbox_push_token_id_push_tokens_id_fk" FOREIGN KEY ("push_token_id") REFERENCES "public"."push_tokens"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "people" ADD CONSTRAINT "people_guardian_id_people_id_fk" FOREIGN KEY ("guardian_id") REFERENCES "public"."people"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_id_people_id_fk" FOREIGN KEY ("id") REFERENCES "public"."people"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_coach_id_people_id_fk" FOREIGN KEY ("coach_id") REFERENCES "public"."people"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_coach" FOREIGN KEY ("coach_id","club_id") REFERENCES "public"."club_members"("person_ref","club_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "access_tokens_sign_in" ON "access_tokens" USING btree ("sign_in_id");--> statement-breakpoint
CREATE INDEX "access_tokens_expiry" ON "access_tokens" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "codes_user" ON "codes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "codes_expiry" ON "codes" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "refresh_tokens_sign_in" ON "refresh_tokens" USING btree ("sign_in_id");--> statement-breakpoint
CREATE INDEX "refresh_tokens_end" ON "refresh_tokens" USING btree ("ends_at");--> statement-breakpoint
CREATE INDEX "sign_ins_user" ON "sign_ins" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "sign_ins_last_use" ON "sign_ins" USING btree ("last_used_at");--> statement-breakpoint
CREATE INDEX "attendance_by_person" ON "attendance_records" USING btree ("person_ref","club_id","session_id");--> statement-breakpoint
CREATE INDEX "attendance_by_taker" ON "attendance_records" USING btree ("taken_by");--> statement-breakpoint
CREATE UNIQUE INDEX "bookings_once" ON "bookings" USING btree ("session_id","person_ref") WHERE "bookings"."status" <> 'cancelled';--> statement-breakpoint
CREATE INDEX "bookings_places" ON "bookings" USING btree ("club_id","starts_at","session_id","status","held_until","person_ref") WHERE "bookings"."status" <> 'cancelled';--> statement-breakpoint
CREATE INDEX "bookings_by_turn" ON "bookings" USING btree ("session_id","turn");--> statement-breakpoint
CREATE INDEX "bookings_by_person" ON "bookings" USING btree ("person_ref","club_id","starts_at","session_id","id");--> statement-breakpoint
CREATE INDEX "bookings_by_booker" ON "bookings" USING btree ("booked_by");--> statement-breakpoint
CREATE INDEX "bookings_held" ON "bookings" USING btree ("held_until") WHERE "bookings"."held_until" is not null;--> statement-breakpoint
CREATE INDEX "bookings_by_pass" ON "bookings" USING btree ("pass_id") WHERE "bookings"."pass_id" is not null;--> statement-breakpoint
CREATE INDEX "blocks_by_blocked" ON "blocks" USING btree ("blocked_id","club_id");--> statement-breakpoint
CREATE INDEX "thread_readers_by_user" ON "thread_readers" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "thread_readers_behind" ON "thread_readers" USING btree ("user_id","club_id") WHERE "thread_readers"."heard_to" > "thread_readers"."read_to";--> statement-breakpoint
CREATE INDEX "message_reports_by_reporter" ON "message_reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "message_reports_in_order" ON "message_reports" USING btree ("club_id",("status" = 'open'),"created_at","id");--> statement-breakpoint
CREATE INDEX "threads_by_subject" ON "threads" USING btree ("subject_id");--> statement-breakpoint
CREATE INDEX "threads_by_latest" ON "threads" USING btree ("club_id","last_message_at","id");--> statement-breakpoint
CREATE INDEX "log_entries_in_order" ON "log_entries" USING btree ("club_id","position");--> statement-breakpoint
CREATE INDEX "log_entries_by_actor" ON "log_entries" USING btree ("actor_id");--> statement-breakpoint
CREATE INDEX "log_entries_by_person" ON "log_entries" USING btree ("person_ref");--> statement-breakpoint
CREATE INDEX "log_entries_by_invitation" ON "log_entries" USING btree ("invitation_id");--> statement-breakpoint
CREATE INDEX "push_tokens_sign_in" ON "push_tokens" USING btree ("sign_in_id");--> statement-breakpoint
CREATE INDEX "idempotency_keys_age" ON "idempotency_keys" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "invitations_by_name" ON "invitations" USING btree ("club_id","status","sort_name","id");--> statement-breakpoint
CREATE INDEX "invitations_by_sender" ON "invitations" USING btree ("invited_by");--> statement-breakpoint
CREATE INDEX "invitations_expiry" ON "invitations" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "club_members_by_name" ON "club_members" USING btree ("club_id","status","sort_name","id");--> statement-breakpoint
CREATE INDEX "club_members_by_role" ON "club_members" USING btree ("club_id","status","role");--> statement-breakpoint
CREATE INDEX "memberships_by_person" ON "memberships" USING btree ("person_ref","club_id");--> statement-breakpoint
CREATE INDEX "memberships_by_payment" ON "memberships" USING btree ("payment_id");--> statement-breakpoint
CREATE INDEX "pass_types_by_price" ON "pass_types" USING btree ("club_id","price","id");--> statement-breakpoint
CREATE INDEX "passes_by_person" ON "passes" USING btree ("person_ref","club_id");--> statement-breakpoint
CREATE INDEX "passes_by_payment" ON "passes" USING btree ("payment_id");--> statement-breakpoint
CREATE UNIQUE INDEX "payments_one_open" ON "payments" USING btree ("person_ref","item_id") WHERE ("payments"."status" in ('created', 'pending') and not "payments"."dropped");--> statement-breakpoint
CREATE INDEX "payments_by_date" ON "payments" USING btree ("club_id","dated_at","id");--> statement-breakpoint
CREATE INDEX "payments_by_start" ON "payments" USING btree ("club_id","created_at","id");--> statement-breakpoint
CREATE INDEX "payments_to_sum" ON "payments" USING btree ("club_id","dated_at") WHERE not "payments"."summed";--> statement-breakpoint
CREATE INDEX "payments_by_status" ON "payments" USING btree ("club_id","status","dated_at","id");--> statement-breakpoint
CREATE INDEX "payments_by_type" ON "payments" USING btree ("club_id","item_type","dated_at","id");--> statement-breakpoint
CREATE INDEX "payments_to_refund" ON "payments" USING btree ("club_id","dated_at","id") WHERE "payments"."refund" in ('due', 'undecided');--> statement-breakpoint
CREATE INDEX "payments_by_item" ON "payments" USING btree ("club_id","item_id","dated_at","id");--> statement-breakpoint
CREATE INDEX "payments_by_payer" ON "payments" USING btree ("user_id","club_id","dated_at","id");--> statement-breakpoint
CREATE INDEX "payments_by_person" ON "payments" USING btree ("person_ref","item_id");--> statement-breakpoint
CREATE INDEX "payments_by_booking" ON "payments" USING btree ("booking_id");--> statement-breakpoint
CREATE INDEX "payments_by_reference" ON "payments" USING btree ("reference");--> statement-breakpoint
CREATE INDEX "payments_by_refunder" ON "payments" USING btree ("refunded_by");--> statement-breakpoint
CREATE INDEX "payments_to_ask" ON "payments" USING btree ("ask_at") WHERE "payments"."ask_at" is not null;--> statement-breakpoint
CREATE INDEX "plans_by_price" ON "plans" USING btree ("club_id","price","id");--> statement-breakpoint
CREATE INDEX "outbox_due" ON "outbox" USING btree ("lane","due_at");--> statement-breakpoint
CREATE INDEX "outbox_user" ON "outbox" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "outbox_email" ON "outbox" USING btree ("email") WHERE "outbox"."email" is not null;--> statement-breakpoint
CREATE INDEX "outbox_push_token" ON "outbox" USING btree ("push_token_id");--> statement-breakpoint
CREATE INDEX "people_guardian" ON "people" USING btree ("guardian_id");--> statement-breakpoint
CREATE INDEX "rate_counters_reset" ON "rate_counters" USING btree ("resets_at");--> statement-breakpoint
CREATE INDEX "reminders_by_start" ON "reminders" USING btree ("starts_at");--> statement-breakpoint
CREATE INDEX "sessions_by_start" ON "sessions" USING btree ("club_id","starts_at","id","ends_at");--> statement-breakpoint
CREATE INDEX "sessions_by_category" ON "sessions" USING btree ("club_id","category","starts_at","id","ends_at");--> statement-breakpoint
CREATE INDEX "sessions_by_coach" ON "sessions" USING btree ("coach_id","club_id","starts_at","id");--> statement-breakpoint
CREATE INDEX "sessions_by_length" ON "sessions" USING btree ("club_id",("ends_at" - "starts_at"));--> statement-breakpoint
CREATE INDEX "sessions_by_repeat" ON "sessions" USING btree ("repeat_id","starts_at");--> statement-breakpoint
CREATE POLICY "this_club" ON "attendance_records" AS PERMISSIVE FOR ALL TO "hatstand_club" USING ("attendance_records"."club_id" = (select nullif(current_setting('hatstand.club_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "this_club" ON "bookings" AS PERMISSIVE FOR ALL TO "hatstand_club" USING ("bookings"."club_id" = (select nullif(current_setting('hatstand.club_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "this_club" ON "blocks" AS PERMISSIVE FOR ALL TO "hatstand_club" USING ("blocks"."club_id" = (select nullif(current_setting('hatstand.club_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "this_club" ON "messages" AS PERMISSIVE FOR ALL TO "hatstand_club" USING ("messages"."club_id" = (select nullif(current_setting('hatstand.club_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "this_club" ON "thread_readers" AS PERMISSIVE FOR ALL TO "hatstand_club" USING ("thread_readers"."club_id" = (select nullif(current_setting('hatstand.club_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "this_club" ON "message_reports" AS PERMISSIVE FOR ALL TO "hatstand_club" USING ("message_reports"."club_id" = (select nullif(current_setting('hatstand.club_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "this_club" ON "threads" AS PERMISSIVE FOR ALL TO "hatstand_club" USING ("threads"."club_id" = (select nullif(current_setting('hatstand.club_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "this_club" ON "log_entries" AS PERMISSIVE FOR ALL TO "hatstand_club" USING ("log_entries"."club_id" = (select nullif(current_setting('hatstand.club_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "this_club" ON "clubs" AS PERMISSIVE FOR ALL TO "hatstand_club" USING ("clubs"."id" = (select nullif(current_setting('hatstand.club_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "own" ON "idempotency_keys" AS PERMISSIVE FOR ALL TO "hatstand_club" USING ("idempotency_keys"."user_id" = (select nullif(current_setting('hatstand.user_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "this_club" ON "invitations" AS PERMISSIVE FOR ALL TO "hatstand_club" USING ("invitations"."club_id" = (select nullif(current_setting('hatstand.club_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "this_club" ON "club_members" AS PERMISSIVE FOR ALL TO "hatstand_club" USING ("club_members"."club_id" = (select nullif(current_setting('hatstand.club_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "this_club" ON "memberships" AS PERMISSIVE FOR ALL TO "hatstand_club" USING ("memberships"."club_id" = (select nullif(current_setting('hatstand.club_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "this_club" ON "pass_types" AS PERMISSIVE FOR ALL TO "hatstand_club" USING ("pass_types"."club_id" = (select nullif(current_setting('hatstand.club_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "this_club" ON "passes" AS PERMISSIVE FOR ALL TO "hatstand_club" USING ("passes"."club_id" = (select nullif(current_setting('hatstand.club_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "this_club" ON "payment_sums" AS PERMISSIVE FOR ALL TO "hatstand_club" USING ("payment_sums"."club_id" = (select nullif(current_setting('hatstand.club_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "this_club" ON "payments" AS PERMISSIVE FOR ALL TO "hatstand_club" USING ("payments"."club_id" = (select nullif(current_setting('hatstand.club_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "this_club" ON "plans" AS PERMISSIVE FOR ALL TO "hatstand_club" USING ("plans"."club_id" = (select nullif(current_setting('hatstand.club_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "club_or_own_family" ON "people" AS PERMISSIVE FOR SELECT TO "hatstand_club" USING ("people"."id" = (select nullif(current_setting('hatstand.user_id', true), '')::uuid) or "people"."guardian_id" = (select nullif(current_setting('hatstand.user_id', true), '')::uuid) or exists (select from club_members where person_ref = "people"."id"));--> statement-breakpoint
CREATE POLICY "club_or_self" ON "users" AS PERMISSIVE FOR SELECT TO "hatstand_club" USING ("users"."id" = (select nullif(current_setting('hatstand.user_id', true), '')::uuid) or exists (select from club_members where person_ref = "users"."id"));--> statement-breakpoint
CREATE POLICY "this_club" ON "sessions" AS PERMISSIVE FOR ALL TO "hatstand_club" USING ("sessions"."club_id" = (select nullif(current_setting('hatstand.club_id', true), '')::uuid));