package uniprot

import (
	"cmp"
	"fmt"
	"io"
	"iter"
	"regexp"
	"strings"

	"foldwell/server/internal/bio"
)

var headerKeyPattern = regexp.MustCompile(` (OS|OX|GN|PE|SV)=`)

func scanFASTA(text io.Reader) iter.Seq2[*Entry, error] {
	return func(yield func(*Entry, error) bool) {
		for record, err := range bio.ScanFASTA(text) {
			var entry *Entry
			if err == nil {
				entry, err = convertFASTARecord(record)
			}
			if !yield(entry, err) || err != nil {
				return
			}
		}
	}
}

// convertFASTARecord reads a header such as ">sp|P00698|LYSC_CHICK Lysozyme C OS=Gallus gallus GN=LYZ".
// In any other header the first word is the accession.
func convertFASTARecord(record bio.SequenceRecord) (*Entry, error) {
	entry := &Entry{Accession: record.Name, Sequence: record.Sequence}
	if fields := strings.Split(record.Name, "|"); len(fields) == 3 {
		entry.Accession, entry.EntryName = fields[1], fields[2]
	}
	if entry.Accession == "" {
		return nil, fmt.Errorf("header of sequence %.20s has no accession", record.Sequence)
	}
	values := headerKeyPattern.Split(record.Description, -1)
	entry.Name = cmp.Or(values[0], entry.EntryName, entry.Accession)
	for index, match := range headerKeyPattern.FindAllStringSubmatch(record.Description, -1) {
		switch match[1] {
		case "OS":
			entry.Organism = values[index+1]
		case "GN":
			entry.Genes = []string{values[index+1]}
		}
	}
	return entry, nil
}
