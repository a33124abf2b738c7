CREATE TABLE "news" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"from_id" uuid,
	"subject_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"facts" jsonb NOT NULL,
	"announced" boolean DEFAULT false NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "news_subjectId_userId_unique" UNIQUE("subject_id","user_id")
);
--> statement-breakpoint
-- Added to the generated steps: waiting invitations become news, under the ids that devices know.
INSERT INTO "news" ("id", "user_id", "from_id", "subject_id", "kind", "facts", "expires_at")
SELECT i."id", i."user_id", p."owner_id", p."id", 'plan_invited',
	jsonb_build_object('planId', p."id", 'title', p."title", 'startsAt', (extract(epoch FROM p."starts_at") * 1000)::bigint),
	p."ends_at"
FROM "notifications" n JOIN "plan_invites" i ON i."id" = n."invite_id" JOIN "plans" p ON p."id" = i."plan_id"
WHERE i."status" = 'invited' AND NOT p."cancelled";--> statement-breakpoint
ALTER TABLE "notifications" DISABLE ROW LEVEL SECURITY;--> statement-breakpoint
DROP TABLE "notifications" CASCADE;--> statement-breakpoint
ALTER TABLE "auth_tokens" DROP CONSTRAINT "auth_tokens_user_id_users_id_fk";
--> statement-breakpoint
ALTER TABLE "plans" DROP CONSTRAINT "plans_owner_id_users_id_fk";
--> statement-breakpoint
ALTER TABLE "auth_tokens" ALTER COLUMN "user_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "plans" ALTER COLUMN "owner_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "plan_invites" ADD COLUMN "answer_revision" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "plans" ADD COLUMN "moved_revision" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "news" ADD CONSTRAINT "news_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "news" ADD CONSTRAINT "news_from_id_users_id_fk" FOREIGN KEY ("from_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "news_user_id_index" ON "news" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "news_from_id_index" ON "news" USING btree ("from_id");--> statement-breakpoint
ALTER TABLE "auth_tokens" ADD CONSTRAINT "auth_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plans" ADD CONSTRAINT "plans_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
-- Added to the generated steps: a plan with an unconfirmed answer has moved.
UPDATE "plans" SET "moved_revision" = "revision"
WHERE "id" IN (SELECT "plan_id" FROM "plan_invites" WHERE "changed_since_answer");
