ALTER TABLE "users" ALTER COLUMN "email_verified" SET DEFAULT true;--> statement-breakpoint
UPDATE "users" SET "email_verified" = true WHERE NOT "email_verified";
