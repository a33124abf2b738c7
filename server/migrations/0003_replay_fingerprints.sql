CREATE TABLE "hidden_matches" (
	"owner_id" uuid NOT NULL,
	"fingerprint" text NOT NULL,
	CONSTRAINT "hidden_matches_owner_id_fingerprint_pk" PRIMARY KEY("owner_id","fingerprint")
);
--> statement-breakpoint
ALTER TABLE "replays" ADD COLUMN "fingerprint" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "hidden_matches" ADD CONSTRAINT "hidden_matches_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
UPDATE "replays" SET "fingerprint" = coalesce((
	SELECT string_agg((event->>0) || ':' || (event->>1), ' ' ORDER BY place)
	FROM (
		SELECT event, place
		FROM "synced_records" AS record, json_array_elements(record.content::json->'log') WITH ORDINALITY AS log(event, place)
		WHERE record.owner_id = replays.owner_id AND record.id = replays.match_id AND record.kind = 'match' AND json_typeof(event) = 'array'
		ORDER BY place LIMIT 5
	) AS rallies
), '');
