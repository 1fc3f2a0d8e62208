ALTER TABLE "channels" ADD COLUMN "connected_at" timestamp (3) with time zone;--> statement-breakpoint
-- The first release did not enqueue the clients that it imported after the CRM was connected.
INSERT INTO "crm_contact_syncs" ("customer_id", "integration_id")
SELECT "customers"."id", "integrations"."id"
FROM "customers"
JOIN "integrations" ON "integrations"."business_id" = "customers"."business_id"
WHERE "integrations"."kind" = 'crm' AND "integrations"."status" <> 'disconnected'
ON CONFLICT ("customer_id") DO NOTHING;
