package catalog

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"io"
	"math"
	"slices"
	"strings"
	"unicode/utf8"

	"gorm.io/gorm"

	"foldwell/server/internal/bio"
	"foldwell/server/internal/bio/uniprot"
	"foldwell/server/internal/database"
)

const (
	maxMeasurementCount = 200_000
	maxPH               = 14
)

var errNotUTF8 = errors.New(`content is not UTF-8 text; save the file as "CSV UTF-8"`)

var measurementColumns = []string{"accession", "name", "organism", "ec_number", "optimum_ph", "kcat_per_second", "sequence"}

// An empty cell keeps the value of an earlier import, so pH and kcat may come from separate files.
const updateMeasurementsStatement = `
UPDATE catalog_entries AS stored SET
	imported_ph = coalesce(imported."optimumPh", imported_ph),
	imported_kcat = coalesce(imported."kcatPerSecond", imported_kcat)
FROM jsonb_to_recordset(?::jsonb) AS imported(accession text, "optimumPh" float8, "kcatPerSecond" float8)
WHERE stored.accession = imported.accession`

// ImportMeasurements sets the optimum pH and kcat of the proteins in a CSV file, gzipped or not, with
// measurementColumns, adds those that the catalog lacks, and returns the number of rows.
// It calls reportProgress after each batch. After an error the catalog is unchanged.
func ImportMeasurements(ctx context.Context, db *gorm.DB, reader io.Reader, reportProgress func(entryCount int)) (int, error) {
	entries, err := readMeasurements(reader)
	if err != nil {
		return 0, err
	}
	entryCount := 0
	err = runImport(ctx, db, func(tx *gorm.DB) error {
		if err := addLineages(tx, entries); err != nil {
			return err
		}
		for batch := range slices.Chunk(entries, importBatchSize) {
			documents := make([]searchDocument, len(batch))
			for index, entry := range batch {
				documents[index] = newSearchDocument(entry, measurementDetail)
			}
			if err := upsertDocuments(tx, documents); err != nil {
				return err
			}
			if err := tx.Exec(updateMeasurementsStatement, database.JSON[[]*uniprot.Entry]{Data: batch}).Error; err != nil {
				return fmt.Errorf("update %d measurements: %w", len(batch), err)
			}
			entryCount += len(batch)
			reportProgress(entryCount)
		}
		return nil
	})
	return entryCount, err
}

// readMeasurementTable returns a table that has measurementColumns, spelled as they are there.
func readMeasurementTable(reader io.Reader) (bio.Table, error) {
	content, err := bio.DecompressInput(reader)
	if err != nil {
		return bio.Table{}, err
	}
	table, err := bio.ReadDelimitedTable(content, maxMeasurementCount)
	switch {
	case err != nil:
		return bio.Table{}, err
	case hasUndecodableCell(table.Columns):
		return bio.Table{}, errNotUTF8
	case table.IsTruncated:
		return bio.Table{}, fmt.Errorf("file exceeds the limit of %d rows", maxMeasurementCount)
	case len(table.Rows) == 0:
		return bio.Table{}, bio.ErrNoRecords
	}
	for index, column := range table.Columns {
		table.Columns[index] = strings.Join(strings.Fields(joinWords(strings.ToLower(column))), "_")
	}
	for _, column := range measurementColumns {
		if !slices.Contains(table.Columns, column) {
			return bio.Table{}, fmt.Errorf("header lacks the column %s; expected %s", column, strings.Join(measurementColumns, ","))
		}
	}
	return table, nil
}

func hasUndecodableCell(row []string) bool {
	return slices.ContainsFunc(row, func(cell string) bool { return strings.ContainsRune(cell, utf8.RuneError) })
}

func readMeasurements(reader io.Reader) ([]*uniprot.Entry, error) {
	table, err := readMeasurementTable(reader)
	if err != nil {
		return nil, err
	}
	entries := make([]*uniprot.Entry, len(table.Rows))
	lineNumbersByAccession := map[string]int{}
	for index, row := range table.Rows {
		lineNumber := table.LineNumbers[index]
		entry, err := parseMeasurementRow(table, row)
		if err != nil {
			return nil, fmt.Errorf("line %d: %w", lineNumber, err)
		}
		if earlierLineNumber, isDuplicate := lineNumbersByAccession[entry.Accession]; isDuplicate {
			return nil, fmt.Errorf("line %d: accession %s repeats line %d", lineNumber, entry.Accession, earlierLineNumber)
		}
		entries[index], lineNumbersByAccession[entry.Accession] = entry, lineNumber
	}
	return entries, nil
}

func parseMeasurementRow(table bio.Table, row []string) (*uniprot.Entry, error) {
	if hasUndecodableCell(row) {
		return nil, errNotUTF8
	}
	getCell := func(column string) string { return row[slices.Index(table.Columns, column)] }
	parseValue := func(column string, maxValue float64) (*float64, error) {
		if getCell(column) == "" {
			return nil, nil
		}
		value, err := table.ParseNumber(getCell(column))
		if err != nil {
			return nil, fmt.Errorf("%s: %w", column, err)
		}
		if value <= 0 || value > maxValue {
			return nil, fmt.Errorf("%s %g is outside the range (0, %g]", column, value, maxValue)
		}
		return &value, nil
	}
	optimumPH, phErr := parseValue("optimum_ph", maxPH)
	kcatPerSecond, kcatErr := parseValue("kcat_per_second", math.Inf(1))
	entry := &uniprot.Entry{
		Accession:     strings.ToUpper(getCell("accession")),
		Name:          cmp.Or(getCell("name"), getCell("accession")),
		Organism:      getCell("organism"),
		ECNumbers:     strings.Fields(strings.ReplaceAll(getCell("ec_number"), ";", " ")),
		OptimumPH:     optimumPH,
		KcatPerSecond: kcatPerSecond,
		Sequence:      strings.ToUpper(strings.Join(strings.Fields(getCell("sequence")), "")),
	}
	if entry.Accession == "" {
		return nil, errors.New("accession is empty")
	}
	if !uniprot.IsResidueText(entry.Sequence) || bio.DetectSequenceType(entry.Sequence) != bio.SequenceTypeProtein {
		return nil, fmt.Errorf("sequence %.20q of %s is not a protein sequence", entry.Sequence, entry.Accession)
	}
	return entry, errors.Join(phErr, kcatErr)
}
