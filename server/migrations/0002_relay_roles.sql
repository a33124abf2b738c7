ALTER TABLE "assist_sessions" ALTER COLUMN "match_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "assist_sessions" ADD COLUMN "role" text DEFAULT 'assistant' NOT NULL;--> statement-breakpoint
ALTER TABLE "assist_sessions" ADD COLUMN "pass" text;--> statement-breakpoint
CREATE INDEX "assist_sessions_pass_index" ON "assist_sessions" USING btree ("pass");