CREATE TABLE "settled_venues" (
	"fingerprint" text PRIMARY KEY NOT NULL
);
