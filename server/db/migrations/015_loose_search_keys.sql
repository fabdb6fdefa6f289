-- Searches ignore accents and apostrophes.
UPDATE outlets SET search_key = loose_key(name) || ' ' || loose_key(address) || ' ' || loose_key(code)
WHERE search_key GLOB '*[^ -&(-~]*';
