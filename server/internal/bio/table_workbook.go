package bio

import (
	"archive/zip"
	"errors"
	"fmt"
	"io"

	"github.com/xuri/excelize/v2"
)

// excelize holds the archive in memory and unpacks all of it, parts above
// maxInMemoryPartBytes to temporary files.
const (
	maxWorkbookBytes         = 20 << 20
	maxUnpackedWorkbookBytes = 128 << 20
	maxInMemoryPartBytes     = 8 << 20
)

// ReadWorkbookTable reads up to maxRowCount rows of the first visible xlsx sheet that has data,
// with values as the spreadsheet displays them.
func ReadWorkbookTable(reader io.ReaderAt, sizeBytes int64, maxRowCount int) (table Table, err error) {
	if err := checkWorkbookSize(reader, sizeBytes); err != nil {
		return Table{}, err
	}
	workbook, err := excelize.OpenReader(io.NewSectionReader(reader, 0, sizeBytes), excelize.Options{
		UnzipSizeLimit:    maxUnpackedWorkbookBytes,
		UnzipXMLSizeLimit: maxInMemoryPartBytes,
		ShortDatePattern:  "yyyy-mm-dd",
	})
	if err != nil {
		return Table{}, fmt.Errorf("open workbook: %w", err)
	}
	defer func() { err = errors.Join(err, workbook.Close()) }()

	for _, sheetName := range workbook.GetSheetList() {
		if table, err := readSheetTable(workbook, sheetName, maxRowCount); !errors.Is(err, ErrNoRecords) {
			return table, err
		}
	}
	return Table{}, ErrNoRecords
}

// checkWorkbookSize relies on the declared sizes: archive/zip fails on a part that exceeds its own.
func checkWorkbookSize(reader io.ReaderAt, sizeBytes int64) error {
	if sizeBytes > maxWorkbookBytes {
		return fmt.Errorf("%w: %d bytes, maximum %d", ErrTableTooLarge, sizeBytes, maxWorkbookBytes)
	}
	archive, err := zip.NewReader(reader, sizeBytes)
	if err != nil {
		return fmt.Errorf("open workbook archive: %w", err)
	}
	var remainingBytes uint64 = maxUnpackedWorkbookBytes
	for _, part := range archive.File {
		if part.UncompressedSize64 > remainingBytes {
			return fmt.Errorf("%w: over %d bytes unpacked", ErrTableTooLarge, maxUnpackedWorkbookBytes)
		}
		remainingBytes -= part.UncompressedSize64
	}
	return nil
}

// readSheetTable returns ErrNoRecords for an empty or hidden sheet.
func readSheetTable(workbook *excelize.File, sheetName string, maxRowCount int) (table Table, err error) {
	if isVisible, err := workbook.GetSheetVisible(sheetName); err != nil || !isVisible {
		return Table{}, errors.Join(ErrNoRecords, err)
	}
	rows, err := workbook.Rows(sheetName)
	if err != nil {
		return Table{}, fmt.Errorf("open sheet %q: %w", sheetName, err)
	}
	defer func() { err = errors.Join(err, rows.Error(), rows.Close()) }()

	builder := tableBuilder{maxRowCount: maxRowCount}
	for rowNumber := 1; rows.Next(); rowNumber++ {
		cells, err := rows.Columns()
		if err != nil {
			return Table{}, fmt.Errorf("read a row of sheet %q: %w", sheetName, err)
		}
		if !builder.addRow(cells, rowNumber) {
			break
		}
	}
	return builder.buildTable()
}
