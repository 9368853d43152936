CREATE TABLE "catalogue_imports" (
	"number" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "catalogue_imports_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"bundled_fingerprint" text,
	"imported_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "images" (
	"name" text PRIMARY KEY NOT NULL,
	"content" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pantry_records" (
	"kind" text NOT NULL,
	"id" text NOT NULL,
	"bundled" boolean NOT NULL,
	"format_version" smallint DEFAULT 1 NOT NULL,
	"record" json NOT NULL,
	CONSTRAINT "pantry_records_kind_id_pk" PRIMARY KEY("kind","id")
);
--> statement-breakpoint
CREATE TABLE "recipes" (
	"id" text PRIMARY KEY NOT NULL,
	"status" text NOT NULL,
	"bundled" boolean NOT NULL,
	"format_version" smallint DEFAULT 1 NOT NULL,
	"record" json NOT NULL,
	"built" text,
	"revision" integer NOT NULL,
	"import_id" uuid NOT NULL
);
