-- The keys of the message search index: the four characters at every offset of search_text, fewer
-- at its end. The start of business_id leads each key, so a search reads only its own business's
-- entries. A tsvector holds at most 1 MB, hence the limit of 40,000 characters. The cost keeps the
-- planner from computing the keys when it can read them from the index.
CREATE FUNCTION get_search_keys(business_id uuid, search_text text) RETURNS tsvector
LANGUAGE plpgsql IMMUTABLE STRICT COST 10000 AS $$
DECLARE
  prefix text := left(business_id::text, 8);
  characters text[] := string_to_array(left(search_text, 40000), NULL);
BEGIN
  RETURN array_to_tsvector(ARRAY(
    SELECT concat(
      prefix, unnest(characters), unnest(characters[2:]), unnest(characters[3:]), unnest(characters[4:])
    )
  ));
END $$;--> statement-breakpoint
-- Matches the keys of every text that contains term. A term of fewer than four characters is the
-- start of a key. The cast to text quotes a key for the tsquery syntax.
CREATE FUNCTION get_search_query(business_id uuid, term text) RETURNS tsquery
LANGUAGE plpgsql IMMUTABLE STRICT AS $$
DECLARE
  prefix text := left(business_id::text, 8);
BEGIN
  IF length(term) < 4 THEN
    RETURN (array_to_tsvector(ARRAY[prefix || term])::text || ':*')::tsquery;
  END IF;
  RETURN (
    SELECT string_agg(array_to_tsvector(ARRAY[prefix || substr(term, start, 4)])::text, ' & ')
    FROM generate_series(1, length(term) - 3) AS start
  )::tsquery;
END $$;
