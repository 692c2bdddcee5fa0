package bio_test

import (
	"archive/zip"
	"bytes"
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
	"pgregory.net/rapid"

	"foldwell/server/internal/bio"
)

func readTableText(t require.TestingT, text string, maxRowCount int) bio.Table {
	table, err := bio.ReadDelimitedTable(strings.NewReader(text), maxRowCount)
	require.NoError(t, err)
	return table
}

func TestReadDelimitedTableReadsAnySpreadsheetExport(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		text := rapid.SampledFrom([]string{"", "sep=|\n"}).Draw(t, "hint") +
			rapid.SampledFrom([]string{"", "Round 2\n", "Round 2||\n||\n", "Exported|today\n\n"}).Draw(t, "title") +
			"variant|活性|note\nA23V|1.5|\"a, b; c\"\n||\nK7R|0.25|x\nG9S|2|\nL4P|0|y\n"
		text = strings.ReplaceAll(text, "|", rapid.SampledFrom([]string{",", ";", "\t", "|"}).Draw(t, "delimiter"))
		// Spreadsheets write no space after a closing quote, in UTF-8 or UTF-16.
		text = strings.NewReplacer("\" \n", "\"\n", "\"\x00 \x00\n", "\"\x00\n").Replace(drawSavedText(t, text))

		table := readTableText(t, text, 10)

		assert.Equal(t, []string{"variant", "活性", "note"}, table.Columns)
		assert.Equal(t, [][]string{{"A23V", "1.5", "a, b; c"}, {"K7R", "0.25", "x"}, {"G9S", "2", ""}, {"L4P", "0", "y"}}, table.Rows)
	})
}

func TestReadDelimitedTableReportsOmittedRows(t *testing.T) {
	text := "well,value\n" + strings.Repeat("A1,1\n", 3)

	assert.False(t, readTableText(t, text, 3).IsTruncated)
	assert.True(t, readTableText(t, text, 2).IsTruncated)
	assert.Len(t, readTableText(t, text, 2).Rows, 2)
}

func TestReadDelimitedTableNumbersRowsByTheirSourceLine(t *testing.T) {
	table := readTableText(t, "sep=;\r\nRound 2\r\nwell;value\r\nA1;1\r\n\r\nA2;2", 10)

	assert.Equal(t, []int{4, 6}, table.LineNumbers)
}

func TestParseNumberUsesTheDecimalSeparatorOfTheTable(t *testing.T) {
	for text, expected := range map[string]float64{
		"a;b\nx;１．５\n":          1.5,
		"a;b\nx;1,5\n":          1.5,
		"a;b\nx;1,234\ny;0,5\n": 1.234,
		"a;b\nx;1,234\ny;0.5\n": 1234,
		"a;b\nx;1.234\n":        1.234,
		"a;b\nx;1.234,5\n":      1234.5,
		"a;b\nx;−1 200\n":       -1200,
		"a\tb\nx\t2,5E-03\n":    0.0025,
	} {
		table := readTableText(t, text, 10)

		actual, err := table.ParseNumber(table.Rows[0][1])

		require.NoError(t, err, text)
		assert.InDelta(t, expected, actual, 1e-9, text)
	}
}

func TestParseNumberRejectsAmbiguousAndNonNumericCells(t *testing.T) {
	for _, cell := range []string{"1,234", "", "n/a", "NaN", "Inf", "1,2,3"} {
		_, err := bio.Table{}.ParseNumber(cell)

		assert.ErrorContains(t, err, fmt.Sprintf("%q", cell))
	}
}

func TestReadWorkbookTableSkipsEmptySheetsTitlesAndMargins(t *testing.T) {
	workbook := excelize.NewFile()
	_, err := workbook.NewSheet("Data")
	require.NoError(t, err)
	require.NoError(t, workbook.SetCellStr("Data", "B2", "Round 2"))
	require.NoError(t, workbook.SetSheetRow("Data", "B4", &[]string{"variant", "activity"}))
	require.NoError(t, workbook.SetCellStr("Data", "B6", "A23V"))
	require.NoError(t, workbook.SetCellValue("Data", "C6", 1.5))
	content, err := workbook.WriteToBuffer()
	require.NoError(t, err)

	table, err := bio.ReadWorkbookTable(bytes.NewReader(content.Bytes()), int64(content.Len()), 10)

	require.NoError(t, err)
	assert.Equal(t, []string{"variant", "activity"}, table.Columns)
	assert.Equal(t, [][]string{{"A23V", "1.5"}}, table.Rows)
}

func TestReadWorkbookTableRefusesAHighlyCompressedFileBeforeUnpacking(t *testing.T) {
	var content bytes.Buffer
	archive := zip.NewWriter(&content)
	_, err := archive.CreateRaw(&zip.FileHeader{Name: "xl/worksheets/sheet1.xml", Method: zip.Deflate, UncompressedSize64: 1 << 30})
	require.NoError(t, err)
	require.NoError(t, archive.Close())

	_, err = bio.ReadWorkbookTable(bytes.NewReader(content.Bytes()), int64(content.Len()), 10)

	assert.ErrorIs(t, err, bio.ErrTableTooLarge)
}

func FuzzReadDelimitedTable(f *testing.F) {
	f.Add("sep=;\ntitle\na;b\n1;\"2\n")
	f.Add(",,\n\ta\tb\r1")
	f.Fuzz(func(t *testing.T, text string) {
		table, _ := bio.ReadDelimitedTable(strings.NewReader(text), 5)

		assert.LessOrEqual(t, len(table.Rows), 5)
		for _, row := range table.Rows {
			assert.Len(t, row, len(table.Columns))
		}
	})
}
