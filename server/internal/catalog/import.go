package catalog

import (
	"context"
	"fmt"
	"io"
	"maps"
	"slices"

	"gorm.io/gorm"

	"foldwell/server/internal/bio"
	"foldwell/server/internal/bio/uniprot"
	"foldwell/server/internal/database"
)

const importBatchSize = 500

// Only a flat file states the length of a sequence. In any other file, a prefix of the stored
// sequence may be a truncated last record, so it does not replace that sequence.
const upsertStatement = `
INSERT INTO catalog_entries AS stored (
	accession, detail_level, annotation_count, annotations, identifiers, tags,
	primary_name_vector, name_vector, text_vector, taxon_vector, pathway_vector, ligand_vector, sequence)
SELECT annotations->>'accession', detail_level, annotation_count, annotations, identifiers, tags,
	strip(to_tsvector('english', primary_name)),
	strip(to_tsvector('english', names)),
	strip(to_tsvector('english', concat_ws(' ', names, details, pathways))),
	strip(to_tsvector('english', taxa)),
	strip(to_tsvector('english', pathways)),
	strip(to_tsvector('english', ligands)),
	sequence
FROM jsonb_to_recordset(?::jsonb) AS document(
	detail_level smallint, annotation_count integer, annotations jsonb, identifiers text[], tags text[],
	primary_name text, names text, details text, taxa text, pathways text, ligands text, sequence text)
ON CONFLICT (accession) DO UPDATE SET
	detail_level = excluded.detail_level, annotation_count = excluded.annotation_count,
	annotations = excluded.annotations, identifiers = excluded.identifiers, tags = excluded.tags,
	primary_name_vector = excluded.primary_name_vector, name_vector = excluded.name_vector,
	text_vector = excluded.text_vector, taxon_vector = excluded.taxon_vector,
	pathway_vector = excluded.pathway_vector, ligand_vector = excluded.ligand_vector,
	sequence = CASE WHEN excluded.detail_level < ? AND starts_with(stored.sequence, excluded.sequence)
		THEN stored.sequence ELSE excluded.sequence END
WHERE excluded.detail_level >= stored.detail_level`

// ImportEntries adds or replaces the entries of a UniProtKB flat file or a UniProt FASTA file,
// gzipped or not, and returns their number. It calls reportProgress after each batch.
// After an error the catalog is unchanged.
func ImportEntries(ctx context.Context, db *gorm.DB, reader io.Reader, reportProgress func(entryCount int)) (int, error) {
	entryCount := 0
	err := runImport(ctx, db, func(tx *gorm.DB) error {
		// One statement cannot upsert a row twice, so a batch holds each accession once.
		batch := map[string]searchDocument{}
		for entry, err := range uniprot.ScanEntries(reader) {
			if err != nil {
				return err
			}
			level := fastaDetail
			if entry.IsAnnotated {
				level = flatFileDetail
			}
			batch[entry.Accession] = newSearchDocument(entry, level)
			if entryCount++; entryCount%importBatchSize == 0 {
				if err := upsertDocuments(tx, slices.Collect(maps.Values(batch))); err != nil {
					return err
				}
				clear(batch)
				reportProgress(entryCount)
			}
		}
		if entryCount == 0 {
			return bio.ErrNoRecords
		}
		return upsertDocuments(tx, slices.Collect(maps.Values(batch)))
	})
	return entryCount, err
}

// runImport calls writeEntries in one transaction. Its first update locks out other imports.
func runImport(ctx context.Context, db *gorm.DB, writeEntries func(tx *gorm.DB) error) error {
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("UPDATE catalog_state SET revision = revision + 1").Error; err != nil {
			return fmt.Errorf("increment catalog revision: %w", err)
		}
		if err := writeEntries(tx); err != nil {
			return err
		}
		// Searches scan the index's pending list sequentially until it is merged.
		return tx.Exec(`UPDATE catalog_state SET entry_count = (SELECT count(*) FROM catalog_entries);
			SELECT gin_clean_pending_list('catalog_entries_search');
			ANALYZE catalog_entries`).Error
	})
}

func upsertDocuments(tx *gorm.DB, documents []searchDocument) error {
	if len(documents) == 0 {
		return nil
	}
	if err := tx.Exec(upsertStatement, database.JSON[[]searchDocument]{Data: documents}, int(flatFileDetail)).Error; err != nil {
		return fmt.Errorf("upsert %d catalog entries: %w", len(documents), err)
	}
	return nil
}
