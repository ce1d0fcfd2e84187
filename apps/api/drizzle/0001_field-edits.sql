ALTER TABLE "loads" ADD COLUMN "ticket" text;
