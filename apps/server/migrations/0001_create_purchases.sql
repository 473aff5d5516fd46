CREATE TABLE "purchases" (
	"billing_provider" text NOT NULL,
	"store_purchase_id" text NOT NULL,
	"user_id" uuid,
	"product_id" text NOT NULL,
	"status" text NOT NULL,
	"expires_at" timestamp with time zone,
	"grace_period_expires_at" timestamp with time zone,
	"period_started_at" timestamp with time zone,
	"observed_at" timestamp with time zone NOT NULL,
	"replaced_purchase_id" text,
	"requires_acknowledgement" boolean NOT NULL,
	CONSTRAINT "purchases_billing_provider_store_purchase_id_pk" PRIMARY KEY("billing_provider","store_purchase_id")
);
--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "purchases_user_id_index" ON "purchases" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "purchases_replaced_purchase_id_index" ON "purchases" USING btree ("replaced_purchase_id");--> statement-breakpoint
CREATE INDEX "purchases_unacknowledged_index" ON "purchases" USING btree ("observed_at") WHERE "purchases"."requires_acknowledgement";