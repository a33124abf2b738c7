CREATE TABLE "merged_venues" (
	"id" uuid PRIMARY KEY NOT NULL,
	"venue_id" uuid NOT NULL
);
--> statement-breakpoint
ALTER TABLE "reviews" DROP CONSTRAINT "reviews_userId_venueId_unique";--> statement-breakpoint
ALTER TABLE "reports" DROP CONSTRAINT "reports_review_id_reviews_id_fk";
--> statement-breakpoint
ALTER TABLE "reports" DROP CONSTRAINT "reports_replay_slug_replays_slug_fk";
--> statement-breakpoint
ALTER TABLE "reports" ALTER COLUMN "author_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "posting_stopped" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "note" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "venue_id" uuid;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "fingerprint" text;--> statement-breakpoint
ALTER TABLE "reviews" ADD COLUMN "deleted" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "reviews" ADD COLUMN "superseded" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "merged_venues" ADD CONSTRAINT "merged_venues_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "merged_venues_venue_id_index" ON "merged_venues" USING btree ("venue_id");--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_review_id_reviews_id_fk" FOREIGN KEY ("review_id") REFERENCES "public"."reviews"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_replay_slug_replays_slug_fk" FOREIGN KEY ("replay_slug") REFERENCES "public"."replays"("slug") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "reports_venue_id_index" ON "reports" USING btree ("venue_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reviews_venue_id_user_id_index" ON "reviews" USING btree ("venue_id","user_id") WHERE not "reviews"."superseded";--> statement-breakpoint
CREATE INDEX "reviews_user_id_index" ON "reviews" USING btree ("user_id");--> statement-breakpoint
UPDATE "reports" SET "venue_id" = "reviews"."venue_id" FROM "reviews" WHERE "reviews"."id" = "review_id";--> statement-breakpoint
UPDATE "reports" SET "fingerprint" = "replays"."fingerprint" FROM "replays" WHERE "replays"."slug" = "replay_slug";
