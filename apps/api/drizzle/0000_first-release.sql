CREATE TABLE "auth_accounts" (
	"id" text PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"user_id" text NOT NULL,
	"account_id" text NOT NULL,
	"provider_id" text NOT NULL,
	"access_token" text,
	"refresh_token" text,
	"id_token" text,
	"access_token_expires_at" timestamp with time zone,
	"refresh_token_expires_at" timestamp with time zone,
	"scope" text,
	"password" text
);
--> statement-breakpoint
CREATE TABLE "auth_sessions" (
	"id" text PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"user_id" text NOT NULL,
	"token" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"ip_address" text,
	"user_agent" text,
	CONSTRAINT "auth_sessions_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "auth_users" (
	"id" text PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"email_verified" boolean NOT NULL,
	"image" text,
	CONSTRAINT "auth_users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "auth_verifications" (
	"id" text PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"identifier" text NOT NULL,
	"value" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"hits" timestamptz[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"time_zone" text NOT NULL,
	"default_unit" text NOT NULL,
	"tracking_policy" text DEFAULT 'off' NOT NULL,
	"edit_window_days" integer DEFAULT 7 NOT NULL,
	"created_at" timestamptz DEFAULT now() NOT NULL,
	"last_change" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "feed_marks" (
	"company_id" uuid NOT NULL,
	"run_id" uuid NOT NULL,
	"last_change" bigint NOT NULL,
	CONSTRAINT "feed_marks_company_id_run_id_pk" PRIMARY KEY("company_id","run_id")
);
--> statement-breakpoint
CREATE TABLE "integration_keys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"label" text NOT NULL,
	"hash" text NOT NULL,
	"created_at" timestamptz DEFAULT now() NOT NULL,
	"revoked_at" timestamptz,
	CONSTRAINT "integration_keys_hash_unique" UNIQUE("hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid,
	"auth_id" text,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"role" text,
	"active" boolean DEFAULT true NOT NULL,
	"tracking_consent" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "loads" (
	"id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"change" bigint NOT NULL,
	"updated_at" timestamptz NOT NULL,
	"edited_by" json,
	"user_id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"shift_id" uuid NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"material_id" uuid NOT NULL,
	"other_site_id" uuid,
	"at" timestamptz NOT NULL,
	"quantity" numeric(7, 3) NOT NULL,
	"unit" text NOT NULL,
	"direction" text NOT NULL,
	"note" text NOT NULL,
	CONSTRAINT "loads_id_company_id_pk" PRIMARY KEY("id","company_id")
);
--> statement-breakpoint
CREATE TABLE "materials" (
	"id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"change" bigint NOT NULL,
	"updated_at" timestamptz NOT NULL,
	"edited_by" json,
	"status" text NOT NULL,
	"name" text NOT NULL,
	"default_unit" text NOT NULL,
	CONSTRAINT "materials_id_company_id_pk" PRIMARY KEY("id","company_id")
);
--> statement-breakpoint
CREATE TABLE "points" (
	"id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"shift_id" uuid NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"accuracy_m" double precision NOT NULL,
	"at" timestamptz NOT NULL,
	CONSTRAINT "points_shift_id_company_id_id_pk" PRIMARY KEY("shift_id","company_id","id")
);
--> statement-breakpoint
CREATE TABLE "shifts" (
	"id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"change" bigint NOT NULL,
	"updated_at" timestamptz NOT NULL,
	"edited_by" json,
	"user_id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"vehicle_id" uuid,
	"start_at" timestamptz NOT NULL,
	"end_at" timestamptz,
	"break_minutes" integer NOT NULL,
	"state" text NOT NULL,
	"tracking" boolean NOT NULL,
	"no_tracking" boolean NOT NULL,
	"minutes" integer,
	"hours" double precision,
	CONSTRAINT "shifts_id_company_id_pk" PRIMARY KEY("id","company_id")
);
--> statement-breakpoint
CREATE TABLE "sites" (
	"id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"change" bigint NOT NULL,
	"updated_at" timestamptz NOT NULL,
	"edited_by" json,
	"status" text NOT NULL,
	"name" text NOT NULL,
	"customer_name" text,
	"address" text,
	"lat" double precision,
	"lon" double precision,
	CONSTRAINT "sites_id_company_id_pk" PRIMARY KEY("id","company_id")
);
--> statement-breakpoint
CREATE TABLE "vehicles" (
	"id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"change" bigint NOT NULL,
	"updated_at" timestamptz NOT NULL,
	"edited_by" json,
	"status" text NOT NULL,
	"registration" text NOT NULL,
	"label" text,
	"type" text NOT NULL,
	CONSTRAINT "vehicles_id_company_id_pk" PRIMARY KEY("id","company_id")
);
--> statement-breakpoint
CREATE TABLE "write_log" (
	"company_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"write_id" uuid NOT NULL,
	"record_id" uuid NOT NULL,
	"received_at" timestamptz NOT NULL,
	"entity" text NOT NULL,
	"outcome" text NOT NULL,
	"payload" json,
	CONSTRAINT "write_log_write_id_user_id_company_id_pk" PRIMARY KEY("write_id","user_id","company_id")
);
--> statement-breakpoint
ALTER TABLE "auth_accounts" ADD CONSTRAINT "auth_accounts_user_id_auth_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."auth_users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "auth_sessions" ADD CONSTRAINT "auth_sessions_user_id_auth_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."auth_users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feed_marks" ADD CONSTRAINT "feed_marks_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "integration_keys" ADD CONSTRAINT "integration_keys_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "auth_verifications_by_identifier" ON "auth_verifications" USING btree ("identifier");--> statement-breakpoint
CREATE INDEX "users_by_company" ON "users" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "loads_by_change" ON "loads" USING btree ("company_id","change");--> statement-breakpoint
CREATE INDEX "loads_by_time" ON "loads" USING btree ("company_id","at","id");--> statement-breakpoint
CREATE INDEX "loads_by_shift" ON "loads" USING btree ("shift_id");--> statement-breakpoint
CREATE INDEX "materials_by_change" ON "materials" USING btree ("company_id","change");--> statement-breakpoint
CREATE INDEX "shifts_by_change" ON "shifts" USING btree ("company_id","change");--> statement-breakpoint
CREATE INDEX "shifts_by_time" ON "shifts" USING btree ("company_id","start_at","id");--> statement-breakpoint
CREATE INDEX "shifts_by_user" ON "shifts" USING btree ("user_id","start_at");--> statement-breakpoint
CREATE INDEX "shifts_open" ON "shifts" USING btree ("user_id") WHERE state = 'open' and not deleted;--> statement-breakpoint
CREATE INDEX "sites_by_change" ON "sites" USING btree ("company_id","change");--> statement-breakpoint
CREATE INDEX "vehicles_by_change" ON "vehicles" USING btree ("company_id","change");