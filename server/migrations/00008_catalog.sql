-- +goose Up
CREATE TABLE catalog_entries (
    accession text PRIMARY KEY,
    -- An import replaces an entry only with one of at least the same detail level.
    detail_level smallint NOT NULL,
    annotation_count integer NOT NULL,
    annotations jsonb NOT NULL,
    -- Lower-case accessions, gene names and protein names.
    identifiers text[] NOT NULL,
    tags text[] NOT NULL,
    primary_name_vector tsvector NOT NULL,
    name_vector tsvector NOT NULL,
    text_vector tsvector NOT NULL,
    taxon_vector tsvector NOT NULL,
    pathway_vector tsvector NOT NULL,
    ligand_vector tsvector NOT NULL,
    -- Values from import-measurements outrank annotated ones and survive import-catalog.
    imported_ph float8,
    imported_kcat float8,
    optimum_ph float8 GENERATED ALWAYS AS (coalesce(imported_ph, (annotations->'optimumPh')::float8)) STORED,
    kcat_per_second float8 GENERATED ALWAYS AS (coalesce(imported_kcat, (annotations->'kcatPerSecond')::float8)) STORED,
    optimum_celsius float8 GENERATED ALWAYS AS ((annotations->'optimumCelsius')::float8) STORED,
    sequence text NOT NULL
);

-- The server loads every sequence, which is slow if they are stored out of line.
ALTER TABLE catalog_entries ALTER COLUMN sequence SET STORAGE MAIN;

CREATE INDEX catalog_entries_search ON catalog_entries
    USING gin (identifiers, tags, name_vector, text_vector, taxon_vector, pathway_vector, ligand_vector);
CREATE INDEX catalog_entries_optimum_ph ON catalog_entries (optimum_ph) WHERE optimum_ph IS NOT NULL;
CREATE INDEX catalog_entries_optimum_celsius ON catalog_entries (optimum_celsius) WHERE optimum_celsius IS NOT NULL;

-- One row. Each import increments revision, which makes running servers reload the sequences.
CREATE TABLE catalog_state (
    revision bigint NOT NULL,
    entry_count integer NOT NULL
);
INSERT INTO catalog_state VALUES (0, 0);

-- +goose Down
DROP TABLE catalog_state, catalog_entries;
