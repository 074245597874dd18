CREATE SCHEMA "sandbox_provider";
--> statement-breakpoint
CREATE TABLE "sandbox_provider"."checkout_lines" (
	"payment_id" text PRIMARY KEY NOT NULL,
	"checkout_id" text NOT NULL,
	"booking_id" text NOT NULL,
	"description" text NOT NULL,
	"payout_account_id" text NOT NULL,
	"payee_pence" bigint NOT NULL,
	"fee_pence" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sandbox_provider"."checkouts" (
	"id" text PRIMARY KEY NOT NULL,
	"return_url" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sandbox_provider"."onboarding_links" (
	"id" text PRIMARY KEY NOT NULL,
	"payout_account_id" text NOT NULL,
	"return_url" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sandbox_provider"."payments" (
	"id" text PRIMARY KEY NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"card" text,
	"refund_due_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "sandbox_provider"."payout_accounts" (
	"id" text PRIMARY KEY NOT NULL,
	"payouts_enabled" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sandbox_provider"."checkout_lines" ADD CONSTRAINT "checkout_lines_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "sandbox_provider"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sandbox_provider"."checkout_lines" ADD CONSTRAINT "checkout_lines_checkout_id_checkouts_id_fk" FOREIGN KEY ("checkout_id") REFERENCES "sandbox_provider"."checkouts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sandbox_provider"."checkout_lines" ADD CONSTRAINT "checkout_lines_payout_account_id_payout_accounts_id_fk" FOREIGN KEY ("payout_account_id") REFERENCES "sandbox_provider"."payout_accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sandbox_provider"."onboarding_links" ADD CONSTRAINT "onboarding_links_payout_account_id_payout_accounts_id_fk" FOREIGN KEY ("payout_account_id") REFERENCES "sandbox_provider"."payout_accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "checkout_lines_checkout_id_index" ON "sandbox_provider"."checkout_lines" USING btree ("checkout_id");