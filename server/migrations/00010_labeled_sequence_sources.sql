-- +goose Up
-- Adds the fields of tools.SequenceSource to stored sequences. Without them, a later turn would
-- offer to order a whole precursor, or a structure's chain that has unidentified residues.

-- get_catalog_source is uniprot.Entry.ClassifyProcessing for an entry without CHAIN features.
-- +goose StatementBegin
CREATE FUNCTION get_catalog_source(entry catalog_entries, residues text) RETURNS jsonb LANGUAGE sql AS $$
    WITH cleaved_peptides AS (
        SELECT kind, int4range(start, "end", '[]') AS positions
        FROM jsonb_to_recordset(entry.annotations->'features') AS features(kind text, start integer, "end" integer)
        WHERE kind IN ('SIGNAL', 'TRANSIT', 'PROPEP')
    ), mature_chains AS (
        -- Without a cleaved peptide, range_agg is NULL and there are no rows.
        SELECT unnest(multirange(int4range(1, length(entry.sequence), '[]')) - range_agg(positions)) AS positions
        FROM cleaved_peptides
    )
    SELECT jsonb_strip_nulls(jsonb_build_object(
        'accession', entry.accession,
        'processing', CASE
            WHEN entry.annotations->'isAnnotated' IS NULL THEN 'unannotated'
            WHEN count(*) = 1 THEN 'one_chain'
            WHEN count(*) > 1 THEN 'several_chains'
        END,
        'matureChains', jsonb_agg(
            jsonb_build_object('kind', 'CHAIN', 'start', lower(positions), 'end', upper(positions) - 1) ORDER BY positions),
        'hasPropeptide', EXISTS (SELECT FROM cleaved_peptides WHERE kind = 'PROPEP'),
        'mutatedPositions', (
            SELECT jsonb_agg(index ORDER BY index) FROM generate_series(1, length(residues)) AS index
            WHERE substr(residues, index, 1) <> substr(entry.sequence, index, 1))
    ))
    FROM mature_chains
$$;
-- +goose StatementEnd

-- A chain is named FILE_CHAIN. The name of a catalog sequence, and of its variants, has the accession.
-- +goose StatementBegin
CREATE FUNCTION get_sequence_source(labeled jsonb) RETURNS jsonb LANGUAGE sql AS $$
    SELECT CASE
        WHEN labeled->'residueIds' IS NOT NULL THEN
            jsonb_build_object('structureFileName', regexp_replace(labeled->>'name', '(.)_[^_]*$', '\1'))
        WHEN labeled->>'origin' IN ('catalog', 'design') THEN (
            SELECT get_catalog_source(entry, labeled->>'residues') FROM catalog_entries AS entry
            WHERE accession = ANY (string_to_array(labeled->>'name', ' ')) AND length(sequence) = length(labeled->>'residues')
            LIMIT 1)
    END
$$;
-- +goose StatementEnd

UPDATE turns SET labeled_sequences = (
    SELECT json_agg(coalesce(get_sequence_source(labeled), '{}') || labeled ORDER BY index)
    FROM jsonb_array_elements(labeled_sequences::jsonb) WITH ORDINALITY AS elements(labeled, index)
)
-- jsonb cannot hold the NUL character, which a FASTA header may contain.
WHERE starts_with(labeled_sequences::text, '[{') AND strpos(labeled_sequences::text, '\u0000') = 0;

DROP FUNCTION get_sequence_source, get_catalog_source;

-- +goose Down
-- Earlier versions ignore the added fields.
