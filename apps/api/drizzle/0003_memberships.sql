UPDATE "auth_users" SET "name" = "users"."display_name" FROM "users" WHERE "users"."auth_id" = "auth_users"."id";--> statement-breakpoint
DELETE FROM "users" WHERE "company_id" IS NULL;--> statement-breakpoint
ALTER TABLE "users" DROP CONSTRAINT "users_pkey";--> statement-breakpoint
ALTER TABLE "users" ALTER COLUMN "company_id" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ALTER COLUMN "role" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_id_company_id_pk" PRIMARY KEY("id","company_id");--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "left_at" timestamptz;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "mail_failed_at" timestamptz;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "last_sync_at" timestamptz;--> statement-breakpoint
CREATE UNIQUE INDEX "users_one_company" ON "users" USING btree ("id") WHERE auth_id is not null and left_at is null;--> statement-breakpoint
ALTER TABLE "auth_sessions" ADD COLUMN "ended_at" timestamptz;--> statement-breakpoint
UPDATE "auth_sessions" SET "ended_at" = now() WHERE "user_id" IN (SELECT "auth_id" FROM "users" WHERE NOT "active");
