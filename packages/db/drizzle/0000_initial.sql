CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"billing_address" text NOT NULL,
	"vat_number" text,
	"rating_avg" double precision DEFAULT 0 NOT NULL,
	"rating_count" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"email_verified" boolean DEFAULT false NOT NULL,
	"name" text DEFAULT '' NOT NULL,
	"image" text,
	"phone" text,
	"role" text,
	"company_id" uuid,
	"is_staff" boolean DEFAULT false NOT NULL,
	"suspended_at" timestamp (3) with time zone,
	"suspension_reason" text,
	"deleted_at" timestamp (3) with time zone,
	"deletion_finished_at" timestamp (3) with time zone,
	"barred_email_hash" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "alert_prefs" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"enabled" boolean DEFAULT true NOT NULL,
	"push" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"mail" jsonb DEFAULT '{}'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"id" uuid PRIMARY KEY NOT NULL,
	"token" text NOT NULL,
	"user_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"registered_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "push_tokens_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "applications" (
	"id" uuid PRIMARY KEY NOT NULL,
	"job_id" uuid NOT NULL,
	"crew_user_id" uuid NOT NULL,
	"note" text,
	"status" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "applications_crew_job_unique" UNIQUE("crew_user_id","job_id")
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"staff_user_id" uuid NOT NULL,
	"action" text NOT NULL,
	"details" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "badges" (
	"id" uuid PRIMARY KEY NOT NULL,
	"crew_user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"is_current" boolean DEFAULT true NOT NULL,
	"status" text NOT NULL,
	"file_id" uuid,
	"expires_on" date,
	"reason" text,
	"uploaded_at" timestamp (3) with time zone NOT NULL,
	"reviewed_at" timestamp (3) with time zone,
	"reminded_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"crew_user_id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"blocked_by" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_crew_user_id_company_id_blocked_by_pk" PRIMARY KEY("crew_user_id","company_id","blocked_by")
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"pencil_id" uuid NOT NULL,
	"job_id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"crew_user_id" uuid NOT NULL,
	"last_date" date NOT NULL,
	"subtotal_pence" bigint NOT NULL,
	"vat_pence" bigint NOT NULL,
	"commission_pence" bigint NOT NULL,
	"total_pence" bigint NOT NULL,
	"status" text NOT NULL,
	"payment_id" uuid,
	"paid_by_user_id" uuid,
	"paid_at" timestamp (3) with time zone,
	"review_prompted_at" timestamp (3) with time zone,
	CONSTRAINT "bookings_pencil_id_unique" UNIQUE("pencil_id")
);
--> statement-breakpoint
CREATE TABLE "secured_days" (
	"crew_user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"job_id" uuid NOT NULL,
	"booking_id" uuid NOT NULL,
	"is_paid" boolean DEFAULT false NOT NULL,
	CONSTRAINT "secured_days_crew_user_id_date_pk" PRIMARY KEY("crew_user_id","date")
);
--> statement-breakpoint
CREATE TABLE "unavailable_days" (
	"crew_user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"block_id" uuid,
	"calendar_source_id" uuid,
	CONSTRAINT "unavailable_days_unique" UNIQUE NULLS NOT DISTINCT("crew_user_id","date","block_id","calendar_source_id")
);
--> statement-breakpoint
CREATE TABLE "call_sheets" (
	"id" uuid PRIMARY KEY NOT NULL,
	"shoot_id" uuid NOT NULL,
	"date" date NOT NULL,
	"address" text NOT NULL,
	"notes" text NOT NULL,
	"sent_by_user_id" uuid NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "call_sheets_shoot_date_unique" UNIQUE("shoot_id","date")
);
--> statement-breakpoint
CREATE TABLE "crew_calls" (
	"call_sheet_id" uuid NOT NULL,
	"booking_id" uuid NOT NULL,
	"call_time" text NOT NULL,
	"revision" integer NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"confirmed_at" timestamp (3) with time zone,
	CONSTRAINT "crew_calls_call_sheet_id_booking_id_pk" PRIMARY KEY("call_sheet_id","booking_id")
);
--> statement-breakpoint
CREATE TABLE "cancellations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"booking_id" uuid NOT NULL,
	"status" text NOT NULL,
	"requested_by" text NOT NULL,
	"requested_by_user_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"answered_by_user_id" uuid,
	"is_agreed" boolean,
	"answer" text,
	"decline_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"email" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invitations_company_email_unique" UNIQUE("company_id","email")
);
--> statement-breakpoint
CREATE TABLE "saved_crew" (
	"company_id" uuid NOT NULL,
	"crew_user_id" uuid NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	CONSTRAINT "saved_crew_company_id_crew_user_id_pk" PRIMARY KEY("company_id","crew_user_id")
);
--> statement-breakpoint
CREATE TABLE "credits" (
	"id" uuid PRIMARY KEY NOT NULL,
	"crew_user_id" uuid NOT NULL,
	"title" text NOT NULL,
	"role" text NOT NULL,
	"company" text,
	"year" smallint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "cvs" (
	"crew_user_id" uuid PRIMARY KEY NOT NULL,
	"bio" text DEFAULT '' NOT NULL,
	"photo_file_id" uuid
);
--> statement-breakpoint
CREATE TABLE "calendar_feeds" (
	"crew_user_id" uuid PRIMARY KEY NOT NULL,
	"token" text NOT NULL,
	CONSTRAINT "calendar_feeds_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "calendar_sources" (
	"id" uuid PRIMARY KEY NOT NULL,
	"crew_user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"name" text NOT NULL,
	"url" text,
	"includes_free_events" boolean DEFAULT false NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"next_refresh_at" timestamp (3) with time zone,
	"problem" text
);
--> statement-breakpoint
CREATE TABLE "day_blocks" (
	"id" uuid PRIMARY KEY NOT NULL,
	"crew_user_id" uuid NOT NULL,
	"note" text,
	"weekdays" smallint[]
);
--> statement-breakpoint
CREATE TABLE "outside_pencils" (
	"id" uuid PRIMARY KEY NOT NULL,
	"crew_user_id" uuid NOT NULL,
	"note" text NOT NULL,
	"dates" date[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "files" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_user_id" uuid NOT NULL,
	"is_public" boolean NOT NULL,
	"content_type" text NOT NULL,
	"content" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "history_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "history_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"pencil_id" uuid NOT NULL,
	"type" text NOT NULL,
	"actor_user_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invoice_counters" (
	"series_key" text PRIMARY KEY NOT NULL,
	"last_sequence" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invoices" (
	"id" uuid PRIMARY KEY NOT NULL,
	"booking_id" uuid NOT NULL,
	"job_id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"crew_user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"issuer" text NOT NULL,
	"series_key" text NOT NULL,
	"sequence" integer NOT NULL,
	"number" text NOT NULL,
	"snapshot" jsonb NOT NULL,
	"lines" jsonb NOT NULL,
	"net_pence" bigint NOT NULL,
	"vat_pence" bigint NOT NULL,
	"total_pence" bigint NOT NULL,
	"issued_at" timestamp (3) with time zone NOT NULL,
	"issued_on" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "jobs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"shoot_id" uuid,
	"template_job_id" uuid,
	"title" text NOT NULL,
	"department" text NOT NULL,
	"grade" text NOT NULL,
	"dates" date[] NOT NULL,
	"superseded_dates" date[] DEFAULT '{}' NOT NULL,
	"last_date" date GENERATED ALWAYS AS (dates[cardinality(dates)]) STORED NOT NULL,
	"call_time" text,
	"places" integer DEFAULT 1 NOT NULL,
	"postcode" text NOT NULL,
	"town" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"x" double precision GENERATED ALWAYS AS (cosd(lat) * cosd(lng)) STORED NOT NULL,
	"y" double precision GENERATED ALWAYS AS (cosd(lat) * sind(lng)) STORED NOT NULL,
	"z" double precision GENERATED ALWAYS AS (sind(lat)) STORED NOT NULL,
	"day_rate_pence" integer NOT NULL,
	"description" text NOT NULL,
	"po_number" text,
	"is_unlisted" boolean DEFAULT false NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"published_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"payload" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"type" text NOT NULL,
	"job_id" uuid,
	"pencil_id" uuid,
	"booking_id" uuid,
	"cancellation_id" uuid,
	"call_sheet_id" uuid,
	"crew_user_id" uuid,
	"message_id" uuid,
	"badge_id" uuid,
	"dedupe_key" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone,
	"mail_due_at" timestamp (3) with time zone,
	"mailed_at" timestamp (3) with time zone,
	"pushed_token_ids" uuid[],
	CONSTRAINT "notifications_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "checkouts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"payer_user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"checkout_id" uuid NOT NULL,
	"booking_id" uuid NOT NULL,
	"subtotal_pence" bigint NOT NULL,
	"vat_pence" bigint NOT NULL,
	"commission_pence" bigint NOT NULL,
	"total_pence" bigint NOT NULL,
	"parties" jsonb,
	"status" text NOT NULL,
	"failed_attempt" text,
	"failure" text,
	"refund_reason" text,
	"refund_refusal" text,
	"status_changed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payout_accounts" (
	"crew_user_id" uuid PRIMARY KEY NOT NULL,
	"payout_account_id" text NOT NULL,
	"payouts_enabled" boolean NOT NULL,
	"onboarding_started_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "payout_accounts_payout_account_id_unique" UNIQUE("payout_account_id")
);
--> statement-breakpoint
CREATE TABLE "pencils" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED BY DEFAULT AS IDENTITY (sequence name "pencils_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"job_id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"crew_user_id" uuid NOT NULL,
	"dates" date[] NOT NULL,
	"day_rate_pence" integer NOT NULL,
	"kit" jsonb NOT NULL,
	"status" text NOT NULL,
	"is_capturing" boolean DEFAULT false NOT NULL,
	"lost_dates" date[] DEFAULT '{}' NOT NULL,
	"announced_rank" integer DEFAULT 1 NOT NULL,
	"has_challenged" boolean DEFAULT false NOT NULL,
	"is_challenged" boolean DEFAULT false NOT NULL,
	"renewal_hours" integer,
	"counter_offer" jsonb,
	"replaced_by_id" uuid,
	"expires_in_hours" integer DEFAULT 48 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "crew_profiles" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"display_name" text NOT NULL,
	"name_vector" "tsvector" GENERATED ALWAYS AS (to_tsvector('simple', translate(regexp_replace(normalize(display_name, nfd), '[\u0300-\u036f''’]', '', 'g'), 'ŁłØø./-', 'LlOo   '))) STORED NOT NULL,
	"department" text NOT NULL,
	"grade" text NOT NULL,
	"day_rate_pence" integer NOT NULL,
	"kit" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"showreel_url" text,
	"photo_url" text,
	"home_postcode" text NOT NULL,
	"town" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"x" double precision GENERATED ALWAYS AS (cosd(lat) * cosd(lng)) STORED NOT NULL,
	"y" double precision GENERATED ALWAYS AS (cosd(lat) * sind(lng)) STORED NOT NULL,
	"z" double precision GENERATED ALWAYS AS (sind(lat)) STORED NOT NULL,
	"travel_radius_miles" integer NOT NULL,
	"min_dot_product" double precision GENERATED ALWAYS AS (cos(travel_radius_miles / 3958.7613::float8)) STORED NOT NULL,
	"trading_name" text,
	"trading_address" text,
	"vat_number" text,
	"rating_avg" double precision DEFAULT 0 NOT NULL,
	"rating_count" integer DEFAULT 0 NOT NULL,
	"insurance_valid_through" date,
	"dbs_valid_through" date,
	"union_valid_through" date,
	"licence_valid_through" date,
	"is_listed" boolean DEFAULT true NOT NULL,
	"diary_confirmed_at" timestamp (3) with time zone NOT NULL,
	"diary_confirmed_on" date GENERATED ALWAYS AS ((diary_confirmed_at at time zone 'Europe/London')::date) STORED NOT NULL,
	"quality" integer GENERATED ALWAYS AS (round(1500 * (rating_avg * rating_count + 4.5 * 5) / (rating_count + 5))::integer + case when insurance_valid_through is null then 0 else 600 end) STORED NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "rate_minimums" (
	"department" text NOT NULL,
	"grade" text NOT NULL,
	"effective_from" date NOT NULL,
	"min_day_rate_pence" integer NOT NULL,
	CONSTRAINT "rate_minimums_department_grade_effective_from_pk" PRIMARY KEY("department","grade","effective_from")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"reporter_user_id" uuid NOT NULL,
	"reported_user_id" uuid NOT NULL,
	"subject_type" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"content" text,
	"reason" text NOT NULL,
	"details" text NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"is_hidden" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reviews" (
	"id" uuid PRIMARY KEY NOT NULL,
	"booking_id" uuid NOT NULL,
	"job_id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"crew_user_id" uuid NOT NULL,
	"author_role" text NOT NULL,
	"author_user_id" uuid NOT NULL,
	"stars" smallint NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"hidden_at" timestamp (3) with time zone,
	CONSTRAINT "reviews_booking_side_unique" UNIQUE("booking_id","author_role")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"token" text NOT NULL,
	"ip_address" text,
	"user_agent" text,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "sign_in_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"challenge" text,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sign_in_requests_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "verifications" (
	"id" uuid PRIMARY KEY NOT NULL,
	"identifier" text NOT NULL,
	"value" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "verifications_identifier_unique" UNIQUE("identifier")
);
--> statement-breakpoint
CREATE TABLE "shoots" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"name" text NOT NULL,
	"dates" date[] NOT NULL,
	"call_time" text,
	"postcode" text NOT NULL,
	"town" text NOT NULL,
	"description" text NOT NULL,
	"po_number" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"thread_id" uuid NOT NULL,
	"sequence" integer NOT NULL,
	"sender_user_id" uuid NOT NULL,
	"client_id" text NOT NULL,
	"text" text NOT NULL,
	"is_masked" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "messages_sequence_unique" UNIQUE("thread_id","sequence"),
	CONSTRAINT "messages_client_id_unique" UNIQUE("sender_user_id","thread_id","client_id")
);
--> statement-breakpoint
CREATE TABLE "thread_read_states" (
	"user_id" uuid NOT NULL,
	"thread_id" uuid NOT NULL,
	"read_sequence" integer NOT NULL,
	"unread_count" integer NOT NULL,
	"last_received_at" timestamp (3) with time zone NOT NULL,
	"burst_message_id" uuid NOT NULL,
	"notify_at" timestamp (3) with time zone,
	CONSTRAINT "thread_read_states_user_id_thread_id_pk" PRIMARY KEY("user_id","thread_id")
);
--> statement-breakpoint
CREATE TABLE "threads" (
	"id" uuid PRIMARY KEY NOT NULL,
	"job_id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"crew_user_id" uuid NOT NULL,
	"last_sequence" integer DEFAULT 0 NOT NULL,
	"last_message_id" uuid,
	CONSTRAINT "threads_job_crew_unique" UNIQUE("job_id","crew_user_id")
);
--> statement-breakpoint
ALTER TABLE "companies" ADD CONSTRAINT "companies_owner_user_id_users_id_fk" FOREIGN KEY ("owner_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_prefs" ADD CONSTRAINT "alert_prefs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_crew_user_id_crew_profiles_user_id_fk" FOREIGN KEY ("crew_user_id") REFERENCES "public"."crew_profiles"("user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_staff_user_id_users_id_fk" FOREIGN KEY ("staff_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "badges" ADD CONSTRAINT "badges_crew_user_id_users_id_fk" FOREIGN KEY ("crew_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "badges" ADD CONSTRAINT "badges_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_crew_user_id_crew_profiles_user_id_fk" FOREIGN KEY ("crew_user_id") REFERENCES "public"."crew_profiles"("user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_pencil_id_pencils_id_fk" FOREIGN KEY ("pencil_id") REFERENCES "public"."pencils"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_crew_user_id_crew_profiles_user_id_fk" FOREIGN KEY ("crew_user_id") REFERENCES "public"."crew_profiles"("user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_paid_by_user_id_users_id_fk" FOREIGN KEY ("paid_by_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "secured_days" ADD CONSTRAINT "secured_days_crew_user_id_crew_profiles_user_id_fk" FOREIGN KEY ("crew_user_id") REFERENCES "public"."crew_profiles"("user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "secured_days" ADD CONSTRAINT "secured_days_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "secured_days" ADD CONSTRAINT "secured_days_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unavailable_days" ADD CONSTRAINT "unavailable_days_crew_user_id_crew_profiles_user_id_fk" FOREIGN KEY ("crew_user_id") REFERENCES "public"."crew_profiles"("user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unavailable_days" ADD CONSTRAINT "unavailable_days_block_id_day_blocks_id_fk" FOREIGN KEY ("block_id") REFERENCES "public"."day_blocks"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unavailable_days" ADD CONSTRAINT "unavailable_days_calendar_source_id_calendar_sources_id_fk" FOREIGN KEY ("calendar_source_id") REFERENCES "public"."calendar_sources"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_sheets" ADD CONSTRAINT "call_sheets_shoot_id_shoots_id_fk" FOREIGN KEY ("shoot_id") REFERENCES "public"."shoots"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_sheets" ADD CONSTRAINT "call_sheets_sent_by_user_id_users_id_fk" FOREIGN KEY ("sent_by_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "crew_calls" ADD CONSTRAINT "crew_calls_call_sheet_id_call_sheets_id_fk" FOREIGN KEY ("call_sheet_id") REFERENCES "public"."call_sheets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "crew_calls" ADD CONSTRAINT "crew_calls_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cancellations" ADD CONSTRAINT "cancellations_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cancellations" ADD CONSTRAINT "cancellations_requested_by_user_id_users_id_fk" FOREIGN KEY ("requested_by_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cancellations" ADD CONSTRAINT "cancellations_answered_by_user_id_users_id_fk" FOREIGN KEY ("answered_by_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_crew" ADD CONSTRAINT "saved_crew_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_crew" ADD CONSTRAINT "saved_crew_crew_user_id_crew_profiles_user_id_fk" FOREIGN KEY ("crew_user_id") REFERENCES "public"."crew_profiles"("user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credits" ADD CONSTRAINT "credits_crew_user_id_crew_profiles_user_id_fk" FOREIGN KEY ("crew_user_id") REFERENCES "public"."crew_profiles"("user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cvs" ADD CONSTRAINT "cvs_crew_user_id_crew_profiles_user_id_fk" FOREIGN KEY ("crew_user_id") REFERENCES "public"."crew_profiles"("user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cvs" ADD CONSTRAINT "cvs_photo_file_id_files_id_fk" FOREIGN KEY ("photo_file_id") REFERENCES "public"."files"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_feeds" ADD CONSTRAINT "calendar_feeds_crew_user_id_crew_profiles_user_id_fk" FOREIGN KEY ("crew_user_id") REFERENCES "public"."crew_profiles"("user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_sources" ADD CONSTRAINT "calendar_sources_crew_user_id_crew_profiles_user_id_fk" FOREIGN KEY ("crew_user_id") REFERENCES "public"."crew_profiles"("user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "day_blocks" ADD CONSTRAINT "day_blocks_crew_user_id_crew_profiles_user_id_fk" FOREIGN KEY ("crew_user_id") REFERENCES "public"."crew_profiles"("user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outside_pencils" ADD CONSTRAINT "outside_pencils_crew_user_id_crew_profiles_user_id_fk" FOREIGN KEY ("crew_user_id") REFERENCES "public"."crew_profiles"("user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_owner_user_id_users_id_fk" FOREIGN KEY ("owner_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "history_events" ADD CONSTRAINT "history_events_pencil_id_pencils_id_fk" FOREIGN KEY ("pencil_id") REFERENCES "public"."pencils"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "history_events" ADD CONSTRAINT "history_events_actor_user_id_users_id_fk" FOREIGN KEY ("actor_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_crew_user_id_crew_profiles_user_id_fk" FOREIGN KEY ("crew_user_id") REFERENCES "public"."crew_profiles"("user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_shoot_id_shoots_id_fk" FOREIGN KEY ("shoot_id") REFERENCES "public"."shoots"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_template_job_id_jobs_id_fk" FOREIGN KEY ("template_job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checkouts" ADD CONSTRAINT "checkouts_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checkouts" ADD CONSTRAINT "checkouts_payer_user_id_users_id_fk" FOREIGN KEY ("payer_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_checkout_id_checkouts_id_fk" FOREIGN KEY ("checkout_id") REFERENCES "public"."checkouts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payout_accounts" ADD CONSTRAINT "payout_accounts_crew_user_id_crew_profiles_user_id_fk" FOREIGN KEY ("crew_user_id") REFERENCES "public"."crew_profiles"("user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pencils" ADD CONSTRAINT "pencils_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pencils" ADD CONSTRAINT "pencils_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pencils" ADD CONSTRAINT "pencils_crew_user_id_crew_profiles_user_id_fk" FOREIGN KEY ("crew_user_id") REFERENCES "public"."crew_profiles"("user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "crew_profiles" ADD CONSTRAINT "crew_profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_user_id_users_id_fk" FOREIGN KEY ("reporter_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reported_user_id_users_id_fk" FOREIGN KEY ("reported_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_crew_user_id_crew_profiles_user_id_fk" FOREIGN KEY ("crew_user_id") REFERENCES "public"."crew_profiles"("user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_author_user_id_users_id_fk" FOREIGN KEY ("author_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shoots" ADD CONSTRAINT "shoots_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_user_id_users_id_fk" FOREIGN KEY ("sender_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_read_states" ADD CONSTRAINT "thread_read_states_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_read_states" ADD CONSTRAINT "thread_read_states_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_crew_user_id_crew_profiles_user_id_fk" FOREIGN KEY ("crew_user_id") REFERENCES "public"."crew_profiles"("user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "companies_name_index" ON "companies" USING gin (to_tsvector('simple', translate(regexp_replace(normalize(name, nfd), '[\u0300-\u036f''’]', '', 'g'), 'ŁłØø./-', 'LlOo   ')));--> statement-breakpoint
CREATE INDEX "users_company_id_index" ON "users" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "users_email_prefix_index" ON "users" USING btree ("email" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "users_name_index" ON "users" USING gin (to_tsvector('simple', translate(regexp_replace(normalize(name, nfd), '[\u0300-\u036f''’]', '', 'g'), 'ŁłØø./-', 'LlOo   ')));--> statement-breakpoint
CREATE INDEX "users_suspended_index" ON "users" USING btree ("id") WHERE suspended_at is not null;--> statement-breakpoint
CREATE INDEX "users_barred_index" ON "users" USING btree ("barred_email_hash") WHERE barred_email_hash is not null;--> statement-breakpoint
CREATE INDEX "users_unfinished_deletion_index" ON "users" USING btree ("deleted_at") WHERE deleted_at is not null and deletion_finished_at is null;--> statement-breakpoint
CREATE INDEX "push_tokens_user_id_index" ON "push_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "push_tokens_session_id_index" ON "push_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "applications_job_id_id_index" ON "applications" USING btree ("job_id","id");--> statement-breakpoint
CREATE UNIQUE INDEX "badges_current_index" ON "badges" USING btree ("crew_user_id","type") WHERE is_current;--> statement-breakpoint
CREATE INDEX "badges_queue_index" ON "badges" USING btree ("id") WHERE is_current and status = 'pending';--> statement-breakpoint
CREATE INDEX "badges_file_id_index" ON "badges" USING btree ("file_id");--> statement-breakpoint
CREATE INDEX "blocks_company_id_crew_user_id_index" ON "blocks" USING btree ("company_id","crew_user_id");--> statement-breakpoint
CREATE INDEX "bookings_job_id_index" ON "bookings" USING btree ("job_id");--> statement-breakpoint
CREATE INDEX "bookings_company_id_last_date_id_index" ON "bookings" USING btree ("company_id","last_date","id");--> statement-breakpoint
CREATE INDEX "bookings_crew_user_id_last_date_id_index" ON "bookings" USING btree ("crew_user_id","last_date","id");--> statement-breakpoint
CREATE INDEX "bookings_review_prompt_index" ON "bookings" USING btree ("last_date") WHERE status = 'paid' and review_prompted_at is null;--> statement-breakpoint
CREATE INDEX "secured_days_job_id_date_index" ON "secured_days" USING btree ("job_id","date");--> statement-breakpoint
CREATE INDEX "secured_days_booking_id_index" ON "secured_days" USING btree ("booking_id");--> statement-breakpoint
CREATE INDEX "unavailable_days_block_id_index" ON "unavailable_days" USING btree ("block_id");--> statement-breakpoint
CREATE INDEX "unavailable_days_calendar_source_id_index" ON "unavailable_days" USING btree ("calendar_source_id");--> statement-breakpoint
CREATE INDEX "crew_calls_booking_id_index" ON "crew_calls" USING btree ("booking_id");--> statement-breakpoint
CREATE INDEX "cancellations_booking_id_id_index" ON "cancellations" USING btree ("booking_id","id");--> statement-breakpoint
CREATE UNIQUE INDEX "cancellations_open_index" ON "cancellations" USING btree ("booking_id") WHERE status = 'open';--> statement-breakpoint
CREATE INDEX "invitations_email_index" ON "invitations" USING btree ("email");--> statement-breakpoint
CREATE INDEX "saved_crew_crew_user_id_index" ON "saved_crew" USING btree ("crew_user_id");--> statement-breakpoint
CREATE INDEX "credits_crew_user_id_index" ON "credits" USING btree ("crew_user_id");--> statement-breakpoint
CREATE INDEX "cvs_photo_file_id_index" ON "cvs" USING btree ("photo_file_id");--> statement-breakpoint
CREATE INDEX "calendar_sources_crew_user_id_index" ON "calendar_sources" USING btree ("crew_user_id");--> statement-breakpoint
CREATE INDEX "calendar_sources_refresh_index" ON "calendar_sources" USING btree ("next_refresh_at") WHERE next_refresh_at is not null;--> statement-breakpoint
CREATE INDEX "day_blocks_crew_user_id_index" ON "day_blocks" USING btree ("crew_user_id");--> statement-breakpoint
CREATE INDEX "outside_pencils_crew_user_id_index" ON "outside_pencils" USING btree ("crew_user_id");--> statement-breakpoint
CREATE INDEX "files_owner_user_id_index" ON "files" USING btree ("owner_user_id");--> statement-breakpoint
CREATE INDEX "history_events_pencil_id_id_index" ON "history_events" USING btree ("pencil_id","id");--> statement-breakpoint
CREATE UNIQUE INDEX "invoices_booking_index" ON "invoices" USING btree ("booking_id","kind","issuer");--> statement-breakpoint
CREATE UNIQUE INDEX "invoices_sequence_index" ON "invoices" USING btree ("series_key","sequence");--> statement-breakpoint
CREATE INDEX "invoices_number_index" ON "invoices" USING btree ("number");--> statement-breakpoint
CREATE INDEX "invoices_company_id_id_index" ON "invoices" USING btree ("company_id","id");--> statement-breakpoint
CREATE INDEX "invoices_crew_user_id_issuer_id_index" ON "invoices" USING btree ("crew_user_id","issuer","id");--> statement-breakpoint
CREATE INDEX "jobs_company_id_id_index" ON "jobs" USING btree ("company_id","id");--> statement-breakpoint
CREATE INDEX "jobs_company_id_status_id_index" ON "jobs" USING btree ("company_id","status","id");--> statement-breakpoint
CREATE INDEX "jobs_search_index" ON "jobs" USING gin (to_tsvector('simple', translate(regexp_replace(normalize("title" || ' ' || coalesce("po_number", ''), nfd), '[\u0300-\u036f''’]', '', 'g'), 'ŁłØø./-', 'LlOo   ')));--> statement-breakpoint
CREATE INDEX "jobs_shoot_id_id_index" ON "jobs" USING btree ("shoot_id","id");--> statement-breakpoint
CREATE INDEX "jobs_feed_index" ON "jobs" USING btree ("department","id","last_date","x","y","z") WHERE status = 'open' and not is_unlisted;--> statement-breakpoint
CREATE INDEX "notifications_unread_message_index" ON "notifications" USING btree ("user_id") WHERE message_id is not null and read_at is null;--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_dedupe_index" ON "notifications" USING btree ("user_id","dedupe_key") WHERE dedupe_key is not null;--> statement-breakpoint
CREATE INDEX "notifications_mail_due_index" ON "notifications" USING btree ("mail_due_at") WHERE mail_due_at is not null;--> statement-breakpoint
CREATE INDEX "payments_checkout_id_index" ON "payments" USING btree ("checkout_id");--> statement-breakpoint
CREATE INDEX "payments_booking_id_index" ON "payments" USING btree ("booking_id");--> statement-breakpoint
CREATE UNIQUE INDEX "payments_live_booking_index" ON "payments" USING btree ("booking_id") WHERE status not in ('voiding', 'voided');--> statement-breakpoint
CREATE INDEX "payments_refund_refused_index" ON "payments" USING btree ("booking_id") WHERE refund_refusal is not null;--> statement-breakpoint
CREATE INDEX "payments_unfinished_index" ON "payments" USING btree ("id") WHERE status in ('open', 'capturing', 'voiding', 'refunding');--> statement-breakpoint
CREATE INDEX "payout_accounts_onboarding_index" ON "payout_accounts" USING btree ("onboarding_started_at") WHERE not payouts_enabled;--> statement-breakpoint
CREATE INDEX "pencils_job_id_id_index" ON "pencils" USING btree ("job_id","id");--> statement-breakpoint
CREATE INDEX "pencils_company_id_id_index" ON "pencils" USING btree ("company_id","id");--> statement-breakpoint
CREATE INDEX "pencils_crew_user_id_id_index" ON "pencils" USING btree ("crew_user_id","id");--> statement-breakpoint
CREATE INDEX "pencils_open_crew_index" ON "pencils" USING btree ("crew_user_id","sequence") WHERE status in ('offered', 'held');--> statement-breakpoint
CREATE INDEX "pencils_open_company_index" ON "pencils" USING btree ("company_id","id") WHERE status in ('offered', 'held');--> statement-breakpoint
CREATE INDEX "pencils_open_expiry_index" ON "pencils" USING btree ("expires_at") WHERE status in ('offered', 'held');--> statement-breakpoint
CREATE INDEX "crew_profiles_department_index" ON "crew_profiles" USING btree ("department");--> statement-breakpoint
CREATE INDEX "crew_profiles_grade_quality_index" ON "crew_profiles" USING btree ("grade","quality","x","y","z","min_dot_product","day_rate_pence","diary_confirmed_on","insurance_valid_through","dbs_valid_through","union_valid_through","licence_valid_through","user_id") WHERE is_listed;--> statement-breakpoint
CREATE INDEX "crew_profiles_quality_index" ON "crew_profiles" USING btree ("quality","x","y","z","min_dot_product","day_rate_pence","diary_confirmed_on","insurance_valid_through","dbs_valid_through","union_valid_through","licence_valid_through","user_id","grade","name_vector") WHERE is_listed;--> statement-breakpoint
CREATE INDEX "crew_profiles_name_index" ON "crew_profiles" USING gin ("name_vector") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "reports_status_id_index" ON "reports" USING btree ("status","id");--> statement-breakpoint
CREATE INDEX "reports_subject_id_index" ON "reports" USING btree ("subject_id");--> statement-breakpoint
CREATE INDEX "reports_reporter_user_id_index" ON "reports" USING btree ("reporter_user_id");--> statement-breakpoint
CREATE INDEX "reports_reported_user_id_index" ON "reports" USING btree ("reported_user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_open_index" ON "reports" USING btree ("reporter_user_id","subject_id") WHERE status = 'open';--> statement-breakpoint
CREATE INDEX "reviews_crew_user_id_author_role_id_index" ON "reviews" USING btree ("crew_user_id","author_role","id");--> statement-breakpoint
CREATE INDEX "reviews_company_id_author_role_id_index" ON "reviews" USING btree ("company_id","author_role","id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_requests_challenge_index" ON "sign_in_requests" USING btree ("challenge");--> statement-breakpoint
CREATE INDEX "shoots_company_id_id_index" ON "shoots" USING btree ("company_id","id");--> statement-breakpoint
CREATE INDEX "thread_read_states_unread_index" ON "thread_read_states" USING btree ("user_id") WHERE unread_count > 0;--> statement-breakpoint
CREATE INDEX "thread_read_states_due_index" ON "thread_read_states" USING btree ("notify_at") WHERE notify_at is not null;--> statement-breakpoint
CREATE INDEX "threads_company_id_last_message_id_index" ON "threads" USING btree ("company_id","last_message_id");--> statement-breakpoint
CREATE INDEX "threads_crew_user_id_last_message_id_index" ON "threads" USING btree ("crew_user_id","last_message_id");