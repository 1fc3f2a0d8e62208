CREATE EXTENSION IF NOT EXISTS pg_trgm;--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS unaccent;--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS btree_gin;--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS btree_gist;--> statement-breakpoint
-- Folds case, accents and white space. unaccent keeps the Greek final sigma and the Hebrew and
-- Arabic vowel marks, so those are handled separately. A generated column requires IMMUTABLE.
CREATE FUNCTION fold_search_text(value text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN regexp_replace(
  regexp_replace(
    translate(lower(public.unaccent('public.unaccent', normalize(value, NFKC))), 'ς', 'σ'),
    '[\u0591-\u05C7\u064B-\u065F\u0670\u0640]', '', 'g'
  ),
  '\s{2,}|[\t\n\r]', ' ', 'g'
);
