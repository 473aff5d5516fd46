CREATE TABLE "replaced_purchases" (
	"billing_provider" text NOT NULL,
	"store_purchase_id" text NOT NULL,
	CONSTRAINT "replaced_purchases_billing_provider_store_purchase_id_pk" PRIMARY KEY("billing_provider","store_purchase_id")
);
--> statement-breakpoint
CREATE TABLE "revoked_purchases" (
	"billing_provider" text NOT NULL,
	"store_purchase_id" text NOT NULL,
	"period_started_at" timestamp with time zone,
	"observed_at" timestamp with time zone NOT NULL,
	CONSTRAINT "revoked_purchases_billing_provider_store_purchase_id_pk" PRIMARY KEY("billing_provider","store_purchase_id")
);
--> statement-breakpoint
INSERT INTO "replaced_purchases"
	SELECT DISTINCT "billing_provider", "replaced_purchase_id" FROM "purchases" WHERE "replaced_purchase_id" IS NOT NULL;
--> statement-breakpoint
INSERT INTO "revoked_purchases"
	SELECT "billing_provider", "store_purchase_id", "period_started_at", "observed_at" FROM "purchases" WHERE "status" = 'revoked';
--> statement-breakpoint
DELETE FROM "purchases" WHERE "user_id" IS NULL;
--> statement-breakpoint
ALTER TABLE "purchases" DROP CONSTRAINT "purchases_user_id_profiles_id_fk";
--> statement-breakpoint
DROP INDEX "purchases_replaced_purchase_id_index";--> statement-breakpoint
ALTER TABLE "purchases" ALTER COLUMN "user_id" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;