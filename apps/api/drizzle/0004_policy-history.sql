ALTER TABLE "companies" ADD COLUMN "earlier_policies" json DEFAULT '[]'::json NOT NULL;
