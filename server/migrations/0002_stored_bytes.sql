ALTER TABLE "accounts" ADD COLUMN "stored_bytes" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
UPDATE "accounts" SET "stored_bytes" = "totals"."byte_count"
FROM (SELECT "account_id", sum("byte_count") AS "byte_count" FROM "records" GROUP BY "account_id") AS "totals"
WHERE "accounts"."id" = "totals"."account_id";
