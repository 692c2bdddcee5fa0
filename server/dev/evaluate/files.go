package main

import (
	"bytes"
	"compress/gzip"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"slices"
	"strconv"
	"strings"

	"foldwell/server/internal/bio"
	"foldwell/server/internal/bio/mutation"
)

// listDataFiles returns the paths that match pattern, gzipped or not, without the .gz extension.
func listDataFiles(directory, pattern string) ([]string, error) {
	names, err := fs.Glob(os.DirFS(directory), pattern+"*")
	for index, name := range names {
		names[index] = filepath.Join(directory, strings.TrimSuffix(name, ".gz"))
	}
	return slices.Compact(names), err
}

// readDataFile returns the content of path, or else the decompressed content of path + ".gz".
func readDataFile(path string) ([]byte, error) {
	content, err := os.ReadFile(path)
	if !errors.Is(err, fs.ErrNotExist) {
		return content, err
	}
	if content, err = os.ReadFile(path + ".gz"); err != nil {
		return nil, err
	}
	reader, err := gzip.NewReader(bytes.NewReader(content))
	if err != nil {
		return nil, fmt.Errorf("decompress %s.gz: %w", path, err)
	}
	return io.ReadAll(reader)
}

// labeledRow is a CSV row's cells by column name, with its numeric label.
type labeledRow struct {
	cells map[string]string
	label float64
}

func readLabeledRows(path, labelColumn string) ([]labeledRow, error) {
	content, err := readDataFile(path)
	if err != nil {
		return nil, err
	}
	records, err := csv.NewReader(bytes.NewReader(content)).ReadAll()
	if err != nil {
		return nil, fmt.Errorf("read %s: %w", path, err)
	}
	if len(records) < 2 {
		return nil, fmt.Errorf("read %s: %w", path, bio.ErrNoRecords)
	}
	rows := make([]labeledRow, len(records)-1)
	for index, record := range records[1:] {
		rows[index].cells = map[string]string{}
		for columnIndex, column := range records[0] {
			rows[index].cells[column] = record[columnIndex]
		}
		if rows[index].label, err = strconv.ParseFloat(rows[index].cells[labelColumn], 64); err != nil {
			return nil, fmt.Errorf("read column %s of %s, line %d: %w", labelColumn, path, index+2, err)
		}
	}
	return rows, nil
}

// readProfile returns the profile of an alignment, and its first row.
func readProfile(path string) (profile *mutation.Profile, query string, err error) {
	content, err := readDataFile(path)
	if err != nil {
		return nil, "", err
	}
	records, err := bio.ReadMultipleAlignment(bytes.NewReader(content), mutation.MaxAlignmentRowCount)
	if err != nil {
		return nil, "", fmt.Errorf("read %s: %w", path, err)
	}
	query = records[0].Sequence
	rows, err := mutation.ProjectAlignment(query, records)
	return mutation.NewProfile(query, rows), query, err
}
